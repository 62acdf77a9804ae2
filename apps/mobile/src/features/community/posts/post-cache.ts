import { flattenPages, type QueryPath } from '@serambi/api-client';
import type { Page } from '@serambi/contracts/common';
import type { FeedFilter, Post, PostDetail } from '@serambi/contracts/community';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { buildIdParams } from '../queries';

const FEED_KEY = ['get', '/community/posts'];

/** Replaces the item `id` in every cached page of `path`. It is removed if `update` returns null. */
export function updateCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  path: QueryPath,
  id: string,
  update: (item: Item) => Item | null,
): void {
  queryClient.setQueriesData<InfiniteData<Page<Item>>>({ queryKey: ['get', path] }, (data) => {
    if (!data || !flattenPages(data).some((item) => item.id === id)) return undefined;
    const pages = data.pages.map((page) => ({
      ...page,
      items: page.items.flatMap((item) => (item.id === id ? (update(item) ?? []) : item)),
    }));
    return { ...data, pages };
  });
}

/** Changes a post in the feeds and on its own screen, without refetching a feed. */
export function updateCachedPost(
  queryClient: QueryClient,
  id: string,
  getChanges: (post: Post) => Partial<PostDetail>,
): void {
  const applyChanges = (post: Post): Post => ({ ...post, ...getChanges(post) });
  updateCachedItem(queryClient, '/community/posts', id, applyChanges);
  queryClient.setQueryData<Post>(
    ['get', '/community/posts/{id}', buildIdParams(id)],
    (post) => post && applyChanges(post),
  );
}

/** Finds the item `id` in the cached pages of `path`. */
export function findCachedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  path: QueryPath,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey: ['get', path] })
    .flatMap(([, data]) => flattenPages(data))
    .find((item) => item.id === id);
}

export function findCachedPost(queryClient: QueryClient, id: string): Post | undefined {
  return findCachedItem(queryClient, '/community/posts', id);
}

/** Drops all but the first page of a feed, so that its next refetch is one request. */
export function truncateFeed(queryClient: QueryClient, filter: FeedFilter): void {
  queryClient.setQueryData<InfiniteData<Page<Post>>>(
    [...FEED_KEY, { params: { query: { filter } } }],
    (data) =>
      data && data.pages.length > 1
        ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
        : undefined,
  );
}
