import { DAY_MS } from '@serambi/contracts/common';
import { COMMUNITY_LIMITS, type ListingStatus } from '@serambi/contracts/community';

const LIFETIME_MS = COMMUNITY_LIMITS.listingLifetimeDays * DAY_MS;
const RENEWAL_WINDOW_MS = 7 * DAY_MS;

export type ListingAction = 'reserve' | 'release' | 'markSold' | 'undoSold' | 'renew';

interface ListingState {
  status: ListingStatus;
  createdAt: Date;
}

export function getExpiryTime({ createdAt }: ListingState): Date {
  return new Date(createdAt.getTime() + LIFETIME_MS);
}

/** Listings created or renewed at or before the result have expired. */
export function getExpiryCutoff(now: Date): Date {
  return new Date(now.getTime() - LIFETIME_MS);
}

export function getListingStatus(listing: ListingState, now: Date): ListingStatus {
  return listing.status !== 'sold' && getExpiryTime(listing) <= now ? 'expired' : listing.status;
}

/** Renewal moves a listing to the top of the market, so it waits for the listing's last week. */
export function getAllowedActions(
  listing: ListingState,
  now: Date,
): Record<ListingAction, boolean> {
  const status = getListingStatus(listing, now);
  const isExpiring = getExpiryTime(listing).getTime() - now.getTime() <= RENEWAL_WINDOW_MS;
  return {
    reserve: status === 'available',
    release: status === 'reserved',
    markSold: status !== 'sold',
    undoSold: status === 'sold',
    renew: status !== 'sold' && isExpiring,
  };
}
