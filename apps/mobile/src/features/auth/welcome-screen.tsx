import { minTouchTarget } from '@serambi/design-tokens';
import {
  Banner,
  Button,
  Column,
  PressableScale,
  Screen,
  Text,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSessionState } from '../../common/session/session-context';
import { BrandHeader } from './brand-header';
import { WelcomeIllustration } from './welcome-illustration';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { signOutReason } = useSessionState();
  const isNarrow = useIsNarrowLayout();
  return (
    <Screen header={<BrandHeader />}>
      {signOutReason === 'deleted' && <Banner tone="info" message={t('signIn.deleted')} />}
      {!isNarrow && <WelcomeIllustration />}
      <Column gap="sm">
        <Text role="heading" variant="title">
          {t('welcome.title')}
        </Text>
        <Text color="textSecondary">{t('welcome.message')}</Text>
      </Column>
      <Column gap="md">
        <Button
          icon="qr-code-outline"
          label={t('welcome.scan')}
          onPress={() => router.navigate('/scan')}
        />
        <Button
          variant="tinted"
          label={t('welcome.form')}
          onPress={() => router.navigate('/register')}
        />
        <PressableScale style={styles.signIn} onPress={() => router.navigate('/sign-in')}>
          <Text color="textSecondary" align="center">
            {t('welcome.registered')}{' '}
            <Text variant="bodyStrong" color="accent">
              {t('signIn.title')}
            </Text>
          </Text>
        </PressableScale>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  signIn: { minHeight: minTouchTarget, justifyContent: 'center' },
});
