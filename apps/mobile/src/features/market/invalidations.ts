import type { InvalidationMap, QueryPath } from '@serambi/api-client';
import { NOTIFICATION_PATHS } from '../community/invalidations';

export const LISTING_PATHS: readonly QueryPath[] = [
  '/community/listings',
  '/community/listings/{id}',
  '/community/conversations/{id}',
  '/community/members/{id}',
  '/community/search',
];

/** A saved search's notification disappears with its listing. */
export const MARKET_INVALIDATIONS: InvalidationMap = {
  'community.listing.changed': [...LISTING_PATHS, ...NOTIFICATION_PATHS],
};
