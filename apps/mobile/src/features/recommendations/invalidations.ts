import type { InvalidationMap, QueryPath } from '@serambi/api-client';

export const PROVIDER_PATHS: readonly QueryPath[] = [
  '/community/providers',
  '/community/providers/{id}',
  '/community/posts/{id}',
  '/community/posts/{id}/comments',
];

export const RECOMMENDATION_INVALIDATIONS: InvalidationMap = {
  'community.provider.changed': PROVIDER_PATHS,
};
