import { flattenPages } from '@serambi/api-client';
import type { FeedFilter, Post } from '@serambi/contracts/community';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useErrorToast } from '../../../common/i18n/use-error-toast';
import { useServerEvent } from '../../../common/realtime/use-server-event';
import { useApi } from '../../../common/session/session-context';
import { truncateFeed } from '../posts/post-cache';
import { type PagedQueryResult, persistedContentList } from '../queries';

interface Feed {
  query: PagedQueryResult<Post>;
  /** Without the posts that neighbours have added since the list was first shown. */
  posts: Post[];
  hasNewPosts: boolean;
  showNewPosts(): Promise<void>;
}

/** A feed that never moves by itself: no refetch inserts a neighbour's post until it is asked to. */
export function useFeed(filter: FeedFilter): Feed {
  const api = useApi();
  const queryClient = useQueryClient();
  const showError = useErrorToast('community');
  const request = { params: { query: { filter } } };
  const query = api.useInfiniteQuery('get', '/community/posts', request, {
    ...persistedContentList,
    refetchOnMount: 'always',
  });
  const firstPageQuery = useQuery({
    queryKey: ['community-first-page', filter],
    queryFn: async () => (await api.http.GET('/community/posts', request)).data?.items ?? [],
    enabled: false,
    gcTime: 0,
  });
  const loadedPosts = flattenPages(query.data);
  const isLive = filter !== 'mine' && filter !== 'bookmarked';

  // The creation time of the newest post shown. It is null until the first fetch has settled.
  const [cutoff, setCutoff] = useState<string | null>(null);
  if (isLive && cutoff === null && loadedPosts[0] && !query.isFetching)
    setCutoff(loadedPosts[0].createdAt);
  const isNewPost = (post: Post): boolean =>
    cutoff !== null && post.createdAt > cutoff && !post.author.isMe;

  useServerEvent('community.post.created', () => {
    if (isLive) void (cutoff === null ? query : firstPageQuery).refetch();
  });
  useEffect(() => () => truncateFeed(queryClient, filter), [queryClient, filter]);

  async function showNewPosts(): Promise<void> {
    truncateFeed(queryClient, filter);
    const { data, error } = await query.refetch();
    if (error) return showError(error);
    // An announced post may have been deleted since, and must not stay announced.
    const creationTimes = [...flattenPages(data), ...(firstPageQuery.data ?? [])].map(
      (post) => post.createdAt,
    );
    setCutoff(creationTimes.sort().at(-1) ?? null);
  }

  return {
    query,
    posts: loadedPosts.filter((post) => !isNewPost(post)),
    hasNewPosts: loadedPosts.some(isNewPost) || (firstPageQuery.data?.some(isNewPost) ?? false),
    showNewPosts,
  };
}
