import { flattenPages } from '@serambi/api-client';
import type { Page } from '@serambi/contracts/common';
import { onlineManager } from '@tanstack/react-query';

interface PagedQuery<Item> {
  data: { pages: Page<Item>[] } | undefined;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
  refetch(): unknown;
}

interface PagedListQueryProps<Item> {
  items: Item[];
  isLoadingMore: boolean;
  onLoadMore(): void;
  onRefresh(): unknown;
}

/** Wraps a pull-to-refresh handler, whose indicator would otherwise spin until reconnection. */
export function createRefreshHandler(refetch: () => unknown): () => unknown {
  return () => onlineManager.isOnline() && refetch();
}

/** Connects an infinite query to `PagedList`. */
export function getPagedListProps<Item>(query: PagedQuery<Item>): PagedListQueryProps<Item> {
  return {
    items: flattenPages(query.data),
    isLoadingMore: query.isFetchingNextPage,
    onLoadMore: () => query.hasNextPage && query.fetchNextPage(),
    onRefresh: createRefreshHandler(query.refetch),
  };
}
