import type { Page } from '@serambi/contracts/common';
import type { ManagedResident, ResidentQuery } from '@serambi/contracts/residents';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { api } from '../../common/api/client';
import { useRefetchOn } from '../../common/api/realtime';
import { tableQueryOptions } from '../../common/data/paged-table';

export function useResidents(
  query: ResidentQuery,
): UseInfiniteQueryResult<
  InfiniteData<Page<ManagedResident> & { counts: Record<string, number> }>
> {
  useRefetchOn(['residents.changed'], ['/manager/residents']);
  return api.useInfiniteQuery(
    'get',
    '/manager/residents',
    { params: { query } },
    tableQueryOptions,
  );
}
