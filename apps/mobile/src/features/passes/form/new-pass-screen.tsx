import { StackScreen } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '../../../common/queries/query-state';
import { usePassOverview } from '../pass-queries';
import { PassForm } from './pass-form';

/** Query parameters, such as `visitorName`, prefill the form: see `createInitialValues`. */
export function NewPassScreen(): ReactElement {
  const { t } = useTranslation('passes');
  const overview = usePassOverview();
  if (overview.data) return <PassForm doors={overview.data.doors} />;
  return (
    <StackScreen title={t('newPass')}>
      <QueryState query={overview}>{null}</QueryState>
    </StackScreen>
  );
}
