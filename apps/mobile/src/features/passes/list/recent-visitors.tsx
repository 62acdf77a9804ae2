import { Chip, ChipRow, Field } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanGrantAccess } from '../../../common/resident/resident-context';
import { openPassForm } from '../form/open-pass-form';
import { usePassOverview } from '../pass-queries';

export function RecentVisitors(): ReactElement | null {
  const { t } = useTranslation('passes');
  const canGrantAccess = useCanGrantAccess();
  const visitors = usePassOverview().data?.recentVisitors;
  if (!visitors?.length) return null;
  return (
    <Field label={t('inviteAgain')}>
      <ChipRow accessibilityLabel={t('inviteAgain')}>
        {visitors.map((visitor) => (
          <Chip
            key={visitor.visitorName}
            label={visitor.visitorName}
            isDisabled={!canGrantAccess}
            onPress={() => openPassForm(visitor)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
