import { type InvalidationMap, subscribeToInvalidations } from '@serambi/api-client';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters } from '../adapters-context';
import { useSession } from '../session/session-context';

/** Keeps the session's socket connected, and refetches the queries that its events make stale. */
export function useRealtimeConnection(invalidationMaps: readonly InvalidationMap[]): void {
  const { connectivity } = useAdapters();
  const { realtime, queryClient } = useSession();

  useEffect(() => {
    const connectIfAvailable = (isAvailable: boolean): void => {
      if (isAvailable) realtime.connect();
    };
    const checkConnection = (): void => connectivity.checkConnection();
    const unsubscribers = [
      subscribeToInvalidations(realtime, queryClient, invalidationMaps),
      onlineManager.subscribe(connectIfAvailable),
      focusManager.subscribe(connectIfAvailable),
    ];
    realtime.socket.on('disconnect', checkConnection);
    realtime.connect();
    return () => {
      for (const unsubscribe of unsubscribers) unsubscribe();
      realtime.socket.off('disconnect', checkConnection);
      realtime.disconnect();
    };
  }, [realtime, queryClient, connectivity, invalidationMaps]);
}
