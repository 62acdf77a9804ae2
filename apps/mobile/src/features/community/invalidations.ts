import type { InvalidationMap, QueryPath } from '@serambi/api-client';

/** Every query that needs a membership. */
export const MEMBER_PATHS: readonly QueryPath[] = [
  '/community/blocked-members',
  '/community/conversations',
  '/community/conversations/{id}',
  '/community/conversations/{id}/messages',
  '/community/listings',
  '/community/listings/{id}',
  '/community/members/{id}',
  '/community/notifications',
  '/community/posts',
  '/community/posts/{id}',
  '/community/posts/{id}/comments',
  '/community/providers',
  '/community/providers/{id}',
  '/community/saved-searches',
  '/community/search',
];

/** What a change of visibility, such as a block or a report, makes stale. */
export const COMMUNITY_PATHS: readonly QueryPath[] = ['/community/summary', ...MEMBER_PATHS];

export const POST_PATHS: readonly QueryPath[] = [
  '/community/posts/{id}',
  '/community/posts/{id}/comments',
  '/community/summary',
];

export const NOTIFICATION_PATHS: readonly QueryPath[] = [
  '/community/notifications',
  '/community/summary',
];

/** The feed is absent from the post events, because `usePostChanges` updates one post at a time. */
export const COMMUNITY_INVALIDATIONS: InvalidationMap = {
  'community.post.created': ['/community/summary'],
  'community.post.changed': [...POST_PATHS, '/community/notifications'],
  'community.notifications.changed': NOTIFICATION_PATHS,
  'community.membership.changed': COMMUNITY_PATHS,
};
