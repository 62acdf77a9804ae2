import type { InvalidationMap } from '@serambi/api-client';

export const ACCOUNT_INVALIDATIONS: InvalidationMap = {
  'resident.status': ['/me', '/me/household'],
  'estate.updated': ['/me'],
};
