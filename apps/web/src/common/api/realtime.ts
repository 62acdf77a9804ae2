import { invalidatePaths, type QueryPath, RealtimeClient } from '@serambi/api-client';
import type { ServerEventName } from '@serambi/contracts/events';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { api, queryClient, refetchQueries } from './client';

const realtime = new RealtimeClient({ serverUrl: '', credentials: api.credentials });

/** Keeps the staff socket open while the caller is mounted. */
export function useRealtimeConnection(): { isOffline: boolean } {
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => {
    const markOffline = (): void => setIsOffline(true);
    realtime.socket.on('connect_error', markOffline);
    const unsubscribe = realtime.subscribeToSync(() => {
      setIsOffline(false);
      void refetchQueries();
    });
    realtime.connect();
    return () => {
      unsubscribe();
      realtime.socket.off('connect_error', markOffline);
      realtime.disconnect();
    };
  }, []);
  return { isOffline };
}

/** Refetches the queries of `paths` whenever one of `eventNames` arrives. */
export function useRefetchOn(eventNames: ServerEventName[], paths: QueryPath[]): void {
  const unhandledEventCount = useRef(0);
  // Events during a refetch cause one more. Restarting it for each could keep it from finishing.
  const handleEvent = useEffectEvent(async (name: ServerEventName) => {
    if (!eventNames.includes(name)) return;
    unhandledEventCount.current += 1;
    if (unhandledEventCount.current > 1) return;
    while (unhandledEventCount.current > 0) {
      const eventCount = unhandledEventCount.current;
      await invalidatePaths(queryClient, paths);
      unhandledEventCount.current -= eventCount;
    }
  });
  useEffect(() => {
    const listener = (name: ServerEventName): void => void handleEvent(name);
    realtime.socket.onAny(listener);
    return () => void realtime.socket.offAny(listener);
  }, []);
}
