import { cursorPagination } from '@serambi/api-client';
import { DAY_MS, type Page } from '@serambi/contracts/common';
import type { CommunitySummary } from '@serambi/contracts/community';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { persistedQuery } from '../../common/queries/query-cache';
import { useApi } from '../../common/session/session-context';

export type PagedQueryResult<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

/** Query options that keep content readable offline for three days after it was last fetched. */
export const persistedContentQuery = {
  ...persistedQuery,
  meta: { ...persistedQuery.meta, maxAgeMs: 3 * DAY_MS },
};

export const persistedContentList = { ...cursorPagination, ...persistedContentQuery };

export function useCommunitySummary(): UseQueryResult<CommunitySummary, unknown> {
  return useApi().useQuery('get', '/community/summary', undefined, persistedQuery);
}

/** The request options of a route whose only parameter is `{id}`. */
export function buildIdParams(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}
