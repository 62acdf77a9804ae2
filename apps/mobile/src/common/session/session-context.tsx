import { type ApiClient, createApiClient } from '@serambi/api-client';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
  useSyncExternalStore,
} from 'react';
import { useAdapters } from '../adapters-context';
import { createQueryClient } from '../queries/query-cache';
import { useRequiredContext } from '../use-required-context';
import type { Session } from './open-session';
import { type SessionState, SessionStore } from './session-store';

const SessionStoreContext = createContext<SessionStore | null>(null);
const SessionContext = createContext<Session | null>(null);
const ApiContext = createContext<ApiClient | null>(null);

/** Restores the stored session, and gives the screens before sign-in an anonymous client. */
export function SessionStoreProvider({ children }: PropsWithChildren): ReactElement {
  const adapters = useAdapters();
  const [{ store, api, queryClient }] = useState(() => ({
    store: new SessionStore(adapters),
    api: createApiClient({ serverUrl: adapters.serverUrl }),
    queryClient: createQueryClient(adapters.connectivity),
  }));

  useEffect(() => {
    void store.restoreSession().then(() => store.sendSignOuts());
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) void store.sendSignOuts();
    });
  }, [store]);

  return (
    <SessionStoreContext value={store}>
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    </SessionStoreContext>
  );
}

/** Renders `children` with the current session's client and cache, and nothing without one. */
export function SessionScope({ children }: PropsWithChildren): ReactElement | null {
  const { session } = useSessionState();
  if (!session) return null;
  return (
    <SessionContext key={session.id} value={session}>
      <ApiContext value={session.api}>
        <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    </SessionContext>
  );
}

export function useSessionStore(): SessionStore {
  return useRequiredContext(SessionStoreContext, 'SessionStoreContext');
}

export function useSessionState(): SessionState {
  const store = useSessionStore();
  return useSyncExternalStore(store.subscribe, store.getState);
}

export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}
