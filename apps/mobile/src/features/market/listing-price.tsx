import type { ListingSummary, ListingType } from '@serambi/contracts/community';
import type { ColorName } from '@serambi/design-tokens';
import { Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useListingText } from './use-listing-text';

const TYPE_COLORS: Record<ListingType, ColorName> = {
  sale: 'text',
  giveaway: 'success',
  request: 'info',
};

export function ListingPrice({
  listing,
  variant,
}: {
  listing: ListingSummary;
  variant: 'heading' | 'title';
}): ReactElement {
  const { getPriceLabel } = useListingText();
  return (
    <Text variant={variant} color={TYPE_COLORS[listing.type]}>
      {getPriceLabel(listing)}
    </Text>
  );
}
