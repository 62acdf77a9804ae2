import type { InvalidationMap } from '@serambi/api-client';

export const ACTIVITY_INVALIDATIONS: InvalidationMap = {
  'access.recorded': ['/activity'],
  'call.ended': ['/activity'],
  'guardlog.created': ['/activity'],
};
