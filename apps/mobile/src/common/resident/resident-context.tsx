import type { Feature } from '@serambi/contracts/estates';
import type { Profile } from '@serambi/contracts/residents';
import { Column, Screen, Spinner } from '@serambi/ui-mobile';
import { useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { persistedQuery } from '../queries/query-cache';
import { QueryState } from '../queries/query-state';
import { useIsOnline } from '../queries/use-is-online';
import { SessionScope, useApi } from '../session/session-context';
import { useRequiredContext } from '../use-required-context';

const APPROVAL_POLL_INTERVAL_MS = 5000;

const ResidentContext = createContext<Profile | null>(null);

function ResidentProvider({ children }: PropsWithChildren): ReactElement {
  const query = useApi().useQuery('get', '/me', undefined, {
    ...persistedQuery,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && APPROVAL_POLL_INTERVAL_MS,
  });
  if (query.data) return <ResidentContext value={query.data}>{children}</ResidentContext>;
  return (
    <Screen>
      <Column flex={1} justify="center">
        <QueryState query={query} skeleton={<Spinner />}>
          {null}
        </QueryState>
      </Column>
    </Screen>
  );
}

/** Renders `children` inside the session, once its resident is known from the cache or server. */
export function ResidentScope({ children }: PropsWithChildren): ReactElement {
  return (
    <SessionScope>
      <ResidentProvider>{children}</ResidentProvider>
    </SessionScope>
  );
}

/** The signed-in resident, with their unit and estate. */
export function useResident(): Profile {
  return useRequiredContext(ResidentContext, 'ResidentContext');
}

/** Returns a function that shows the profile that a mutation returned. */
export function useSetResident(): (profile: Profile) => Promise<void> {
  const queryClient = useQueryClient();
  return async (profile) => {
    const queryKey = ['get', '/me'];
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, profile);
  };
}

export function useIsFeatureEnabled(feature: Feature): boolean {
  return useResident().estate.enabledFeatures.includes(feature);
}

/** Whether door and pass actions are enabled: the phone is online and the unit is active. */
export function useCanGrantAccess(): boolean {
  const isOnline = useIsOnline();
  const { status, unit } = useResident();
  return isOnline && status === 'approved' && unit.accessStatus === 'active';
}
