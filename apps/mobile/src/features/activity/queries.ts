import { cursorPagination, flattenPages } from '@serambi/api-client';
import type { ActivityItem, ActivityType } from '@serambi/contracts/activity';
import type { Page } from '@serambi/contracts/common';
import {
  type InfiniteData,
  onlineManager,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useLayoutEffect } from 'react';
import { persistedQuery } from '../../common/queries/query-cache';
import { useApi } from '../../common/session/session-context';

type ActivityPages = InfiniteData<Page<ActivityItem>>;
type ListRequest = { params: { query: { type?: ActivityType } } };

const LISTS_KEY = ['get', '/activity'];

const getListRequest = (type?: ActivityType): ListRequest => ({ params: { query: { type } } });
const getListKey = (type?: ActivityType): QueryKey => [...LISTS_KEY, getListRequest(type)];

export function useActivityList(
  type: ActivityType | undefined,
): UseInfiniteQueryResult<ActivityPages> {
  const queryClient = useQueryClient();

  // Every cached page is refetched after each event, so a list reopens with its first page alone.
  useLayoutEffect(() => {
    const data = queryClient.getQueryData<ActivityPages>(getListKey(type));
    if (!data || data.pages.length <= 1 || !onlineManager.isOnline()) return;
    const firstPage = { pages: data.pages.slice(0, 1), pageParams: [null] };
    queryClient.setQueryData(getListKey(type), firstPage, { updatedAt: 0 });
  }, [queryClient, type]);

  /** Lets a filter apply at once, and offline. */
  function filterCachedItems(): ActivityPages | undefined {
    const items = flattenPages(queryClient.getQueryData<ActivityPages>(getListKey())).filter(
      (item) => item.type === type,
    );
    return items.length > 0
      ? { pages: [{ items, nextCursor: null }], pageParams: [null] }
      : undefined;
  }

  return useApi().useInfiniteQuery('get', '/activity', getListRequest(type), {
    ...cursorPagination,
    ...persistedQuery,
    placeholderData: filterCachedItems,
  });
}

/** Starts from the lists' copy of the item, so that it also opens offline. */
export function useActivityItem(id: string): UseQueryResult<ActivityItem> {
  const queryClient = useQueryClient();
  const findCachedItem = (): ActivityItem | undefined =>
    queryClient
      .getQueriesData<ActivityPages>({ queryKey: LISTS_KEY })
      .flatMap(([, data]) => flattenPages(data))
      .find((item) => item.id === id);
  return useApi().useQuery(
    'get',
    '/activity/{id}',
    { params: { path: { id } } },
    { initialData: findCachedItem, initialDataUpdatedAt: 0 },
  );
}
