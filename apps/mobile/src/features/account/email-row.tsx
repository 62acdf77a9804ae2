import { ListRow } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatEmail } from '../../common/format-email';
import { useResident } from '../../common/resident/resident-context';

export function EmailRow({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation('account');
  const { email, isEmailConfirmed } = useResident();
  // An account from the earlier app has no email.
  const action = email ? t('email.confirm') : t('email.add');
  return (
    <ListRow
      icon="mail-outline"
      tone={isEmailConfirmed ? 'success' : 'warning'}
      title={isEmailConfirmed ? t('email.confirmed') : action}
      subtitle={formatEmail(email)}
      onPress={onPress}
    />
  );
}
