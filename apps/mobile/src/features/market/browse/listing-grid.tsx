import { joinDetails } from '@serambi/contracts/common';
import type { ListingQuery, ListingSummary } from '@serambi/contracts/community';
import { radii, spacing } from '@serambi/design-tokens';
import {
  Card,
  Column,
  PagedList,
  Row,
  Skeleton,
  Text,
  useIsNarrowLayout,
} from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPagedListProps } from '../../../common/queries/paged-list-props';
import { QueryState } from '../../../common/queries/query-state';
import { useApi } from '../../../common/session/session-context';
import { useTimeFormatter } from '../../../common/time/use-time-formatter';
import { useMemberText } from '../../community/members/use-member-text';
import { persistedContentList } from '../../community/queries';
import { ListingPrice } from '../listing-price';
import { ListingStatusBadge } from '../listing-status-badge';
import { ListingThumbnail } from '../listing-thumbnail';

function ListingTile({ listing }: { listing: ListingSummary }): ReactElement {
  const { getBlockLabel } = useMemberText();
  const { formatElapsed } = useTimeFormatter();
  return (
    <Card onPress={() => router.navigate(`/community/listings/${listing.id}`)} style={styles.tile}>
      <ListingThumbnail listing={listing} />
      <View style={styles.text}>
        <ListingPrice listing={listing} variant="heading" />
        <Text numberOfLines={2} style={styles.title}>
          {listing.title}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {joinDetails(getBlockLabel(listing.block), formatElapsed(listing.listedAt))}
        </Text>
      </View>
      {(listing.status !== 'available' || listing.moderation) && (
        <View style={styles.status}>
          <ListingStatusBadge listing={listing} />
        </View>
      )}
    </Card>
  );
}

function GridSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row accessible role="progressbar" aria-label={t('loading')} gap="md">
      {['left', 'right'].map((column) => (
        <Column key={column} flex={1} gap="md">
          <Skeleton height={236} radius={radii.card} />
          <Skeleton height={236} radius={radii.card} />
        </Column>
      ))}
    </Row>
  );
}

interface ListingGridProps {
  filters: Omit<ListingQuery, 'cursor'>;
  header?: ReactNode;
  empty: ReactNode;
}

export function ListingGrid({ filters, header, empty }: ListingGridProps): ReactElement {
  const columnCount = useIsNarrowLayout() ? 1 : 2;
  const query = useApi().useInfiniteQuery(
    'get',
    '/community/listings',
    { params: { query: filters } },
    persistedContentList,
  );
  return (
    <PagedList
      key={JSON.stringify(filters)}
      {...getPagedListProps(query)}
      hasFloatingButton
      numColumns={columnCount}
      getKey={({ id }) => id}
      renderItem={(listing) => <ListingTile listing={listing} />}
      header={header}
      empty={
        <QueryState query={query} skeleton={<GridSkeleton />}>
          {empty}
        </QueryState>
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 0, overflow: 'hidden' },
  text: { gap: 2, padding: spacing.md, paddingTop: 10 },
  title: { fontSize: 14, lineHeight: 19 },
  status: { position: 'absolute', top: 10, left: 10, right: 10 },
});
