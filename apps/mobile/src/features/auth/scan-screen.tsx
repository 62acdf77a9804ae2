import { parseEstateQrPayload } from '@serambi/contracts/estates';
import { radii } from '@serambi/design-tokens';
import {
  Banner,
  Button,
  Column,
  createStyles,
  EmptyState,
  StackScreen,
  Text,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../common/adapters-context';
import { goBackToWelcome } from '../../common/go-back';

export function ScanScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { qrScanner, haptics } = useAdapters();
  const [isCameraAvailable, setIsCameraAvailable] = useState<boolean | null>(null);
  const [hasSeenUnknownCode, setHasSeenUnknownCode] = useState(false);
  const hasScanned = useRef(false);

  useEffect(() => {
    qrScanner.requestPermission().then(setIsCameraAvailable, () => setIsCameraAvailable(false));
  }, [qrScanner]);

  function handleScan(payload: string): void {
    if (hasScanned.current) return;
    const estateId = parseEstateQrPayload(payload);
    setHasSeenUnknownCode(!estateId);
    if (!estateId) return;
    hasScanned.current = true;
    haptics.playFeedback('success');
    router.replace({ pathname: '/register', params: { estateId } });
  }

  return (
    <StackScreen
      title={t('welcome.scan')}
      onBack={goBackToWelcome}
      footer={
        <Button
          variant={isCameraAvailable === false ? 'primary' : 'tinted'}
          label={t('welcome.form')}
          onPress={() => router.replace('/register')}
        />
      }
    >
      {isCameraAvailable === false ? (
        <Column flex={1} justify="center">
          <EmptyState
            icon="camera-outline"
            title={t('scan.denied.title')}
            message={t('scan.denied.message')}
          />
        </Column>
      ) : (
        <>
          <View style={styles.viewfinder}>
            {isCameraAvailable && (
              <qrScanner.Camera onScan={handleScan} onError={() => setIsCameraAvailable(false)} />
            )}
            <View style={styles.target} />
          </View>
          {hasSeenUnknownCode ? (
            <Banner tone="error" message={t('scan.unknownCode')} />
          ) : (
            <Text color="textSecondary" align="center">
              {t('scan.instruction')}
            </Text>
          )}
        </>
      )}
    </StackScreen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewfinder: {
    flex: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  target: {
    width: 220,
    height: 220,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.onInverse,
    boxShadow: `0 0 0 600px ${colors.scrim}`,
  },
}));
