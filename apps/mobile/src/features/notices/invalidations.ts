import type { InvalidationMap } from '@serambi/api-client';

export const NOTICE_INVALIDATIONS: InvalidationMap = {
  'notice.posted': ['/notices'],
  'notices.changed': ['/notices', '/notices/{id}'],
};
