import { cursorPagination } from '@serambi/api-client';
import type { Page } from '@serambi/contracts/common';
import type {
  Pass,
  PassGroup,
  PassListItem,
  PassOverview,
  PassTab,
} from '@serambi/contracts/passes';
import {
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { persistedQuery } from '../../common/queries/query-cache';
import { useInvalidatePaths } from '../../common/queries/use-invalidate-paths';
import { useApi } from '../../common/session/session-context';
import { PASS_LIST_PATHS } from './invalidations';

// Only the overview and the tabs are persisted. A pass or a group holds credentials.

export function createIdParams(id: string): { params: { path: { id: string } } } {
  return { params: { path: { id } } };
}

export function usePassOverview(): UseQueryResult<PassOverview> {
  return useApi().useQuery('get', '/passes/overview', undefined, persistedQuery);
}

export function usePassList(
  query: { tab: PassTab } | { q: string },
): UseInfiniteQueryResult<InfiniteData<Page<PassListItem>>> {
  const options = { ...cursorPagination, ...('tab' in query && persistedQuery) };
  return useApi().useInfiniteQuery('get', '/passes', { params: { query } }, options);
}

interface PassCache {
  storePass(pass: Pass): void;
  storeGroup(group: PassGroup): void;
}

/** Stores a mutation's result, so that screens update without waiting for the socket event. */
export function usePassCache(): PassCache {
  const api = useApi();
  const queryClient = useQueryClient();
  const invalidatePaths = useInvalidatePaths();
  return {
    storePass(pass) {
      const { queryKey } = api.queryOptions('get', '/passes/{id}', createIdParams(pass.id));
      queryClient.setQueryData(queryKey, pass);
      void invalidatePaths(...PASS_LIST_PATHS, '/pass-groups/{id}');
    },
    storeGroup(group) {
      const { queryKey } = api.queryOptions('get', '/pass-groups/{id}', createIdParams(group.id));
      queryClient.setQueryData(queryKey, group);
      void invalidatePaths(...PASS_LIST_PATHS, '/passes/{id}');
    },
  };
}
