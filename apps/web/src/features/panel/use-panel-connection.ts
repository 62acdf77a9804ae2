import {
  type ApiClient,
  createApiClient,
  createFixedCredentials,
  RealtimeClient,
} from '@serambi/api-client';
import type { PanelSettings } from '@serambi/contracts/calls';
import { type Dispatch, useEffect, useEffectEvent, useReducer, useState } from 'react';
import {
  getActiveCall,
  HOME_SCREEN,
  type PanelAction,
  type PanelScreen,
  reducePanel,
} from './panel-reducer';

const SETTINGS_REFETCH_INTERVAL_MS = 60_000;
/** The server's own event normally ends a call within this time of its deadline. */
const DEADLINE_MARGIN_MS = 2000;

export interface PanelConnection {
  api: ApiClient;
  realtime: RealtimeClient;
  settings: PanelSettings | undefined;
  isOffline: boolean;
  screen: PanelScreen;
  dispatch: Dispatch<PanelAction>;
}

/** Keeps the panel's settings and call in step with the server, across any loss of connection. */
export function usePanelConnection(token: string, onRevoked: () => void): PanelConnection {
  const [{ api, realtime }] = useState(() => {
    const client = createApiClient({
      serverUrl: '',
      credentials: createFixedCredentials(token, onRevoked),
    });
    return { api: client, realtime: new RealtimeClient(client) };
  });
  const [screen, dispatch] = useReducer(reducePanel, HOME_SCREEN);
  const [isOffline, setIsOffline] = useState(false);
  const settings = api.useQuery('get', '/hardware/panel', undefined, {
    gcTime: 0,
    refetchInterval: SETTINGS_REFETCH_INTERVAL_MS,
  });
  const activeCall = getActiveCall(screen);

  const synchronize = useEffectEvent(async () => {
    setIsOffline(false);
    void settings.refetch();
    const response = await api.http.GET('/hardware/calls/current').catch(() => null);
    if (response?.data?.call) dispatch({ type: 'callReceived', call: response.data.call });
    else if (response && activeCall) dispatch({ type: 'callExpired', callId: activeCall.id });
  });

  useEffect(() => {
    const markOffline = (): void => setIsOffline(true);
    const connect = (): void => realtime.connect();
    const unsubscribers = [
      realtime.subscribeToSync(() => synchronize()),
      realtime.subscribe('panel.call.updated', (call) => dispatch({ type: 'callReceived', call })),
    ];
    realtime.socket.on('connect_error', markOffline).on('disconnect', markOffline);
    window.addEventListener('online', connect);
    connect();
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      realtime.socket.off('connect_error', markOffline).off('disconnect', markOffline);
      window.removeEventListener('online', connect);
      realtime.disconnect();
    };
  }, [realtime]);

  useEffect(() => {
    if (!activeCall) return;
    const delayMs = Date.parse(activeCall.expiresAt) - api.clock.getTime() + DEADLINE_MARGIN_MS;
    const timer = setTimeout(
      () => dispatch({ type: 'callExpired', callId: activeCall.id }),
      delayMs,
    );
    return () => clearTimeout(timer);
  }, [api, activeCall]);

  return { api, realtime, settings: settings.data, isOffline, screen, dispatch };
}
