import { formatShortCode, type Pass } from '@serambi/contracts/passes';
import { spacing } from '@serambi/design-tokens';
import { Column, createStyles, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

/** A pass code encodes as a version 2 symbol. */
const MODULE_COUNT = 25;
const QUIET_ZONE_MODULE_COUNT = 4;
const MODULE_SIZE = 7;
const QR_SIZE = (MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT) * MODULE_SIZE;
// The library measures the quiet zone before it scales the symbol down to make room for it.
const QUIET_ZONE = (QR_SIZE / MODULE_COUNT) * QUIET_ZONE_MODULE_COUNT;

export function PassCodes({ code, shortCode }: Pick<Pass, 'code' | 'shortCode'>): ReactElement {
  const { t } = useTranslation('passes');
  const styles = useStyles();
  return (
    <Column align="center" style={styles.container}>
      <View accessible role="img" aria-label={t('ticket.qrCode')} style={styles.qrFrame}>
        <QRCode
          value={code}
          size={QR_SIZE}
          quietZone={QUIET_ZONE}
          color="black"
          backgroundColor="white"
        />
      </View>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('ticket.shortCode')}
      </Text>
      <Text selectable variant="title" align="center" isTabular style={styles.shortCode}>
        {formatShortCode(shortCode)}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(({ colorScheme }) => ({
  container: { paddingBottom: spacing.md },
  qrFrame: {
    // In the light theme the quiet zone is itself the margin.
    marginVertical: colorScheme === 'dark' ? spacing.lg : 0,
    padding: spacing.xs,
    borderRadius: spacing.md,
    backgroundColor: 'white',
  },
  shortCode: { fontSize: 26, lineHeight: 32, letterSpacing: 1.5 },
}));
