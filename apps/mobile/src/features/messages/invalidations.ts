import type { InvalidationMap, QueryPath } from '@serambi/api-client';

export const CONVERSATION_PATHS: readonly QueryPath[] = [
  '/community/conversations',
  '/community/conversations/{id}',
  '/community/conversations/{id}/messages',
  '/community/listings/{id}',
  '/community/summary',
];

export const MESSAGE_INVALIDATIONS: InvalidationMap = {
  'community.conversation.changed': CONVERSATION_PATHS,
};
