import { isApiError } from '@serambi/api-client';
import type { Post, PostDetail } from '@serambi/contracts/community';
import { type UseQueryResult, useMutation, useQueryClient } from '@tanstack/react-query';
import { useServerEvent } from '../../../common/realtime/use-server-event';
import { useApi } from '../../../common/session/session-context';
import { buildIdParams, persistedContentQuery } from '../queries';
import { findCachedPost, updateCachedItem } from './post-cache';

/** Starts from a cached feed, so that a listed post opens at once and offline. */
export function usePost(id: string): UseQueryResult<PostDetail, unknown> {
  const queryClient = useQueryClient();
  return useApi().useQuery('get', '/community/posts/{id}', buildIdParams(id), {
    ...persistedContentQuery,
    staleTime: 0,
    initialData() {
      const post = findCachedPost(queryClient, id);
      return post && { ...post, acceptedComment: null };
    },
  });
}

/** Keeps each post of the cached feeds current, with one request for each change. */
export function usePostChanges(): void {
  const { http } = useApi();
  const queryClient = useQueryClient();

  // The scope runs the requests in sequence, so an older response cannot replace a newer one.
  const { mutate: refreshPost } = useMutation({
    scope: { id: 'community-post-changes' },
    mutationFn: (id: string) => http.GET('/community/posts/{id}', buildIdParams(id)),
    onSuccess: ({ data }, id) =>
      updateCachedItem<Post>(queryClient, '/community/posts', id, (post) => data ?? post),
    onError(error, id) {
      if (isApiError(error, 'not_found'))
        updateCachedItem(queryClient, '/community/posts', id, () => null);
    },
  });

  useServerEvent('community.post.changed', ({ postId }) => {
    if (findCachedPost(queryClient, postId)) refreshPost(postId);
  });
}
