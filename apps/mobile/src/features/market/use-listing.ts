import type { Listing } from '@serambi/contracts/community';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../common/session/session-context';
import { buildIdParams, persistedContentQuery } from '../community/queries';

export function useListing(id: string): UseQueryResult<Listing, unknown> {
  return useApi().useQuery(
    'get',
    '/community/listings/{id}',
    buildIdParams(id),
    persistedContentQuery,
  );
}
