import { isApiError, NetworkError, shouldRetryQuery } from '@serambi/api-client';
import { DAY_MS, SECOND_MS } from '@serambi/contracts/common';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import {
  type AsyncStorage,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { Connectivity } from '../../ports/device';

declare module '@tanstack/react-query' {
  interface Register {
    /** `maxAgeMs` ends the persistence of a result that has not been fetched for that long. */
    queryMeta: { isPersisted?: boolean; maxAgeMs?: number };
  }
}

const PERSISTED_CACHE_MAX_AGE_MS = 30 * DAY_MS;
const PERSISTED_PAGE_COUNT = 2;

/**
 * Query options that keep the result for an offline cold start. The storage is not encrypted, so
 * the result must hold no pass code, link or token.
 */
export const persistedQuery = { meta: { isPersisted: true }, gcTime: Number.POSITIVE_INFINITY };

export function createQueryClient(connectivity: Connectivity): QueryClient {
  function handleError(error: Error): void {
    if (error instanceof NetworkError) connectivity.checkConnection();
    // The status banner and the visible features follow /me.
    if (isApiError(error, 'resident_not_approved', 'unit_inactive', 'feature_disabled')) {
      void queryClient.invalidateQueries({ queryKey: ['get', '/me'] }, { cancelRefetch: false });
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError: handleError }),
    mutationCache: new MutationCache({ onError: handleError }),
    defaultOptions: {
      queries: { staleTime: 30 * SECOND_MS, retry: shouldRetryQuery },
      // The default mode would hold a mutation while offline and send it on reconnection.
      mutations: { networkMode: 'always', retry: 0 },
    },
  });
  return queryClient;
}

/** Bounds the size of a persisted list, however far it was scrolled. Other data is unchanged. */
function truncatePages(data: Partial<InfiniteData<unknown>> | null): unknown {
  if (!data?.pages || !data.pageParams) return data;
  return {
    pages: data.pages.slice(0, PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, PERSISTED_PAGE_COUNT),
  };
}

/** Restores the persisted queries, and saves them until the returned function is called. */
export async function persistQueries(
  queryClient: QueryClient,
  storage: AsyncStorage,
): Promise<() => void> {
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'queries' }),
    buster: Constants.expoConfig?.version,
  };
  await persistQueryClientRestore({
    ...options,
    maxAge: PERSISTED_CACHE_MAX_AGE_MS,
    hydrateOptions: { defaultOptions: { queries: { gcTime: persistedQuery.gcTime } } },
    // An unreadable cache has been discarded, and is refilled from the server.
  }).catch(() => undefined);
  await queryClient.invalidateQueries({ refetchType: 'none' });
  return persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true &&
        state.data !== undefined &&
        Date.now() - state.dataUpdatedAt < (meta.maxAgeMs ?? Number.POSITIVE_INFINITY),
      serializeData: truncatePages,
    },
  });
}
