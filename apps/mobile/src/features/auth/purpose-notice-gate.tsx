import { findDataProtectionContact } from '@serambi/contracts/estates';
import { PURPOSE_NOTICE_VERSION } from '@serambi/contracts/residents';
import { Button, Column, Screen, Text } from '@serambi/ui-mobile';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useResident, useSetResident } from '../../common/resident/resident-context';
import { useApi } from '../../common/session/session-context';
import { BrandHeader } from './brand-header';
import { PrivacyDetails } from './privacy-details';

/** Shows the purpose notice before `children` to a resident who has not accepted this version. */
export function PurposeNoticeGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const { purposeNoticeVersion, estate } = useResident();
  const acceptance = useApi().useMutation('put', '/me/purpose-notice', {
    onSuccess: useSetResident(),
  });

  // Doors do not wait for the request. If it fails, the notice returns at the next start.
  if ((purposeNoticeVersion ?? 0) >= PURPOSE_NOTICE_VERSION || !acceptance.isIdle) return children;

  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <Button
          label={t('common:continue')}
          onPress={() => acceptance.mutate({ body: { version: PURPOSE_NOTICE_VERSION } })}
        />
      }
    >
      <Column gap="sm">
        <Text role="heading" variant="title">
          {t('privacy.readMore')}
        </Text>
        <Text color="textSecondary">{t('privacy.accountSummary')}</Text>
      </Column>
      <PrivacyDetails dataProtectionContact={findDataProtectionContact(estate.contacts)} />
    </Screen>
  );
}
