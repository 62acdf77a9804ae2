import { spacing } from '@serambi/design-tokens';
import { Badge, Row } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from './use-is-online';

export function OfflineChip(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Row testID="offline-chip" aria-live="polite" style={{ paddingBottom: spacing.sm }}>
      <Badge icon="cloud-offline-outline" tone="warning" label={t('offline.chip')} />
    </Row>
  );
}
