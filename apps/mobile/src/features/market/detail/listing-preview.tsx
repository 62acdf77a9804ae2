import type { ListingSummary } from '@serambi/contracts/community';
import { radii } from '@serambi/design-tokens';
import { Column, createStyles, Row, Text } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { AuthenticatedImage } from '../../../common/images/authenticated-image';
import { CAROUSEL_ASPECT_RATIO } from '../../community/photos/photo-carousel';
import { ListingPrice } from '../listing-price';
import { ListingStatusBadge } from '../listing-status-badge';

export function ListingHeading({ listing }: { listing: ListingSummary }): ReactElement {
  const isOpenRequest = listing.type === 'request' && listing.status === 'available';
  return (
    <>
      <Row wrap gap="sm" justify="space-between">
        <ListingPrice listing={listing} variant="title" />
        {!isOpenRequest && <ListingStatusBadge listing={listing} />}
      </Row>
      <Text role="heading" variant="heading">
        {listing.title}
      </Text>
    </>
  );
}

/** The fields of a grid tile in the layout of the listing screen, which opens at once and offline. */
export function ListingPreview({ listing }: { listing: ListingSummary }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {listing.thumbnailUrl && (
        <AuthenticatedImage
          path={listing.thumbnailUrl}
          accessibilityLabel=""
          style={styles.cover}
        />
      )}
      <Column gap="xs">
        <ListingHeading listing={listing} />
      </Column>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  cover: {
    aspectRatio: CAROUSEL_ASPECT_RATIO,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
}));
