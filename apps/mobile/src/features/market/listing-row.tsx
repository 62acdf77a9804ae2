import { joinDetails } from '@serambi/contracts/common';
import type { ListingSummary } from '@serambi/contracts/community';
import { ListRow } from '@serambi/ui-mobile';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListingThumbnail } from './listing-thumbnail';
import { useListingText } from './use-listing-text';

export function ListingRow({
  listing,
  hasChevron,
}: {
  listing: ListingSummary;
  hasChevron?: boolean;
}): ReactElement {
  const { getPriceLabel, getStatusLabel } = useListingText();
  const isOpenRequest = listing.type === 'request' && listing.status === 'available';
  return (
    <ListRow
      leading={<ListingThumbnail listing={listing} size={52} />}
      title={listing.title}
      subtitle={joinDetails(getPriceLabel(listing), !isOpenRequest && getStatusLabel(listing))}
      numberOfLines={2}
      hasChevron={hasChevron}
      onPress={() => router.navigate(`/community/listings/${listing.id}`)}
    />
  );
}
