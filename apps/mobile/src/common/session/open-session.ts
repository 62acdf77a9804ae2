import {
  type ApiClient,
  createApiClient,
  RealtimeClient,
  type TokenSession,
} from '@serambi/api-client';
import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '../../ports';
import { createQueryClient, persistQueries } from '../queries/query-cache';
import { AccountStorage } from './account-storage';
import { type CredentialCallbacks, createCredentials } from './create-credentials';
import type { StoredSession } from './stored-session';

/** Everything that belongs to one sign-in. No part of it is shared with the next. */
export interface Session {
  id: string;
  api: ApiClient;
  credentials: TokenSession;
  queryClient: QueryClient;
  realtime: RealtimeClient;
  storage: AccountStorage;
  close(): Promise<void>;
}

export async function openSession(
  stored: StoredSession,
  adapters: Pick<Adapters, 'serverUrl' | 'connectivity' | 'storage'>,
  callbacks: CredentialCallbacks,
): Promise<Session> {
  const { id } = stored;
  const { serverUrl } = adapters;
  const credentials = createCredentials(serverUrl, stored, callbacks);
  const api = createApiClient({ serverUrl, credentials });
  const realtime = new RealtimeClient(api);
  const storage = new AccountStorage(adapters.storage, id);
  const queryClient = createQueryClient(adapters.connectivity);
  const stopPersisting = await persistQueries(queryClient, storage);

  function closeSession(): Promise<void> {
    realtime.disconnect();
    stopPersisting();
    storage.close();
    return credentials.close();
  }

  return { id, api, credentials, queryClient, realtime, storage, close: closeSession };
}
