import { spacing } from '@serambi/design-tokens';
import { ListRow, Skeleton } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../common/queries/use-is-online';

/** Takes the place of a section's rows while their query has no data. `OfflineChip` gives the cause. */
export function QueryStatusRow({
  query,
  subject,
}: {
  subject: 'household' | 'settings' | 'devices';
  query: { isError: boolean; refetch(): unknown };
}): ReactElement {
  const { t } = useTranslation(['common', 'account']);
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <ListRow
        icon="cloud-offline-outline"
        tone="neutral"
        title={t(`account:notLoaded.${subject}`)}
      />
    );
  }
  if (!query.isError) return <Skeleton height={42} style={{ marginVertical: spacing.md }} />;
  return (
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={t('loadFailed')}
      subtitle={t('retry')}
      onPress={() => query.refetch()}
    />
  );
}
