import { SwitchRow, useToast } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { useErrorToast } from '../../common/i18n/use-error-toast';
import { useSessionState, useSessionStore } from '../../common/session/session-context';

export function BiometricRow(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { showToast } = useToast();
  const { biometrics } = useAdapters();
  const store = useSessionStore();
  const { isBiometricEnabled } = useSessionState();

  async function confirmEnrollment(): Promise<boolean> {
    if (!(await biometrics.isEnrolled())) {
      showToast({ tone: 'error', message: t('security.notEnrolled') });
      return false;
    }
    const result = await biometrics.authenticateUser({
      message: t('security.biometricPrompt'),
      cancelLabel: t('common:cancel'),
    });
    if (result === 'failed' || result === 'unavailable')
      showToast({ tone: 'error', message: t('security.notRecognized') });
    return result === 'success';
  }

  const update = useMutation({
    async mutationFn(isEnabled: boolean) {
      if (!isEnabled || (await confirmEnrollment())) await store.setBiometricEnabled(isEnabled);
    },
    onError: useErrorToast(),
  });

  return (
    <SwitchRow
      icon="finger-print"
      title={t('security.biometric')}
      subtitle={t('security.biometricHint')}
      isDisabled={update.isPending}
      value={isBiometricEnabled}
      onChange={(isEnabled) => update.mutate(isEnabled)}
    />
  );
}
