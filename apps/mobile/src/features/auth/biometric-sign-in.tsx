import { Banner, Button, Column, IconCircle, Screen, Text } from '@serambi/ui-mobile';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../common/adapters-context';
import { useSessionStore } from '../../common/session/session-context';
import { MAX_BIOMETRIC_ATTEMPTS, useAuthFlow } from './auth-flow-context';
import { BrandHeader } from './brand-header';

export function BiometricSignIn({ onUseCode }: { onUseCode(): void }): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { biometrics } = useAdapters();
  const store = useSessionStore();
  const { remainingBiometricAttempts, setRemainingBiometricAttempts } = useAuthFlow();

  const authentication = useMutation({
    mutationFn: () =>
      biometrics.authenticateUser({
        message: t('biometric.prompt'),
        cancelLabel: t('common:cancel'),
      }),
    onSettled(result) {
      if (result === 'success') store.unlockSession();
      else if (result === 'failed') setRemainingBiometricAttempts(remainingBiometricAttempts - 1);
      else if (result !== 'cancelled') setRemainingBiometricAttempts(0);
    },
  });

  return (
    <Screen header={<BrandHeader />}>
      <Column flex={1} align="center" justify="center" gap="md">
        <IconCircle icon="finger-print" size={112} />
        <Text role="heading" variant="title" align="center">
          {t('biometric.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('biometric.message')}
        </Text>
      </Column>
      {remainingBiometricAttempts < MAX_BIOMETRIC_ATTEMPTS && (
        <Banner
          tone="error"
          message={t('biometric.failed', { count: remainingBiometricAttempts })}
        />
      )}
      <Column gap="md">
        <Button
          icon="finger-print"
          label={t('biometric.action')}
          isLoading={authentication.isPending}
          onPress={() => authentication.mutate()}
        />
        <Button variant="tinted" label={t('biometric.useCode')} onPress={onUseCode} />
      </Column>
    </Screen>
  );
}
