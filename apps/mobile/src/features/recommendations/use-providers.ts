import type { ProviderCategory, ProviderSummary } from '@serambi/contracts/community';
import { useApi } from '../../common/session/session-context';
import { type PagedQueryResult, persistedContentList } from '../community/queries';

export function useProviders(category?: ProviderCategory): PagedQueryResult<ProviderSummary> {
  return useApi().useInfiniteQuery(
    'get',
    '/community/providers',
    { params: { query: { category } } },
    persistedContentList,
  );
}
