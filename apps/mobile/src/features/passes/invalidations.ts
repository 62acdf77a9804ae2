import type { InvalidationMap } from '@serambi/api-client';

export const PASS_LIST_PATHS = ['/passes', '/passes/overview'] as const;

export const PASS_INVALIDATIONS: InvalidationMap = {
  'pass.updated': [...PASS_LIST_PATHS, '/passes/{id}', '/pass-groups/{id}'],
  'access.recorded': ['/passes/{id}/history'],
  'doors.updated': ['/passes/overview'],
};
