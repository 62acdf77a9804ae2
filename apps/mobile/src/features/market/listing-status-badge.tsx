import type { ListingStatus, ListingSummary } from '@serambi/contracts/community';
import { Badge, type Tone } from '@serambi/ui-mobile';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListingText } from './use-listing-text';

const STATUS_TONES: Record<ListingStatus, Tone> = {
  available: 'success',
  reserved: 'warning',
  sold: 'neutral',
  expired: 'neutral',
};

export function ListingStatusBadge({ listing }: { listing: ListingSummary }): ReactElement {
  const { t } = useTranslation('community');
  const { getStatusLabel } = useListingText();
  return listing.moderation ? (
    <Badge
      tone="warning"
      icon="eye-off-outline"
      label={t(`moderation.${listing.moderation.status}.badge`)}
    />
  ) : (
    <Badge tone={STATUS_TONES[listing.status]} label={getStatusLabel(listing)} />
  );
}
