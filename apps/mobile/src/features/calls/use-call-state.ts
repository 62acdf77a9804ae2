import type { IncomingCall } from '@serambi/contracts/calls';
import type { Profile } from '@serambi/contracts/residents';
import { focusManager } from '@tanstack/react-query';
import { type Dispatch, useEffect, useReducer } from 'react';
import { useAdapters } from '../../common/adapters-context';
import { persistedQuery } from '../../common/queries/query-cache';
import type { Session } from '../../common/session/open-session';
import { useSession } from '../../common/session/session-context';
import { type CallAction, type CallState, reduceCall } from './call-reducer';

function canTakeCalls({ status, unit, estate }: Profile): boolean {
  return (
    status === 'approved' &&
    unit.accessStatus === 'active' &&
    estate.enabledFeatures.includes('intercom')
  );
}

/** Skips a request that the server would refuse. A stale profile never causes a skip. */
async function requestCurrentCall({
  api,
  queryClient,
}: Pick<Session, 'api' | 'queryClient'>): Promise<{ data?: { call: IncomingCall | null } } | null> {
  const profileQuery = api.queryOptions('get', '/me', undefined, persistedQuery);
  const isEligible =
    canTakeCalls(await queryClient.ensureQueryData(profileQuery)) ||
    canTakeCalls(await queryClient.fetchQuery(profileQuery));
  return isEligible ? api.http.GET('/calls/current') : null;
}

/** Follows the unit's call by socket events, and fetches it whenever some may have been missed. */
export function useCallState(): [CallState | null, Dispatch<CallAction>] {
  const { api, queryClient, realtime } = useSession();
  const { pushGateway } = useAdapters();
  const [state, dispatch] = useReducer(reduceCall, null);

  useEffect(() => {
    let eventCount = 0;
    const dispatchEvent = (action: CallAction): void => {
      eventCount += 1;
      dispatch(action);
    };
    // A response that an event overtook may be older than that event.
    const fetchCall = async (): Promise<void> => {
      const initialEventCount = eventCount;
      const response = await requestCurrentCall({ api, queryClient }).catch(() => null);
      if (eventCount !== initialEventCount) await fetchCall();
      else if (response?.data) dispatch({ type: 'received', call: response.data.call });
    };

    const unsubscribers = [
      realtime.subscribe('call.ringing', (call) => dispatchEvent({ type: 'received', call })),
      realtime.subscribe('call.updated', (call) => dispatchEvent({ type: 'received', call })),
      realtime.subscribe('call.answered_elsewhere', (event) =>
        dispatchEvent({ type: 'answeredElsewhere', ...event }),
      ),
      realtime.subscribe('call.ended', (event) => dispatchEvent({ type: 'ended', ...event })),
      realtime.subscribeToSync(fetchCall),
      pushGateway.onMessage(fetchCall),
      focusManager.subscribe((isFocused) => isFocused && fetchCall()),
    ];
    void fetchCall();
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
    };
  }, [api, queryClient, realtime, pushGateway]);

  return [state, dispatch];
}
