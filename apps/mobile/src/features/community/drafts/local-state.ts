import { useQuery } from '@tanstack/react-query';
import { createContext } from 'react';
import type { z } from 'zod';
import { useAdapters } from '../../../common/adapters-context';
import { parseStoredJson } from '../../../common/parse-stored-json';
import { useSession } from '../../../common/session/session-context';
import { useRequiredContext } from '../../../common/use-required-context';
import { type OutgoingMessage, storedOutboxSchema } from '../../messages/outbox/outbox-reducer';
import { type Drafts, storedDraftsSchema } from './draft-reducer';
import { createStoredState, type StoredState } from './stored-state';

/** What the member has written and the server does not have yet. */
interface LocalState {
  drafts: StoredState<Drafts>;
  outbox: StoredState<OutgoingMessage[]>;
}

export const LocalStateContext = createContext<LocalState | null>(null);

/** Reads the local state from the account's storage, once per session. */
export function useLoadedLocalState(): LocalState | undefined {
  const { storage } = useSession();
  const { crashReporter } = useAdapters();

  async function loadState<State>(
    key: string,
    schema: z.ZodType<State>,
    emptyState: State,
  ): Promise<StoredState<State>> {
    const json = await storage.getItem(key).catch(() => null);
    return createStoredState(parseStoredJson(json, schema) ?? emptyState, (state) => {
      storage.setItem(key, JSON.stringify(state)).catch(crashReporter.reportError);
    });
  }

  return useQuery({
    queryKey: ['community-local-state'],
    queryFn: async () => ({
      drafts: await loadState('community.drafts', storedDraftsSchema, {}),
      outbox: await loadState('community.outbox', storedOutboxSchema, []),
    }),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: Number.POSITIVE_INFINITY,
  }).data;
}

export function useLocalState(): LocalState {
  return useRequiredContext(LocalStateContext, 'LocalStateContext');
}
