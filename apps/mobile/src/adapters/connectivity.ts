import NetInfo from '@react-native-community/netinfo';
import { createApiClient } from '@serambi/api-client';
import { SECOND_MS } from '@serambi/contracts/common';
import type { Connectivity } from '../ports/device';

const OFFLINE_CHECK_INTERVAL_MS = 3 * SECOND_MS;

export function createConnectivity(serverUrl: string): Connectivity {
  const { http } = createApiClient({ serverUrl });
  const listeners = new Set<(isOnline: boolean) => void>();
  let latestCheckId = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function checkServer(hasNetwork: boolean): Promise<void> {
    clearTimeout(retryTimer);
    const checkId = ++latestCheckId;
    const isOnline =
      hasNetwork &&
      (await http.GET('/health').then(
        () => true,
        () => false,
      ));
    if (checkId !== latestCheckId) return;
    for (const listener of listeners) listener(isOnline);
    if (hasNetwork && !isOnline && listeners.size > 0) {
      retryTimer = setTimeout(() => checkServer(true), OFFLINE_CHECK_INTERVAL_MS);
    }
  }

  // NetInfo's own check contacts Google by default, and on Android the system overrides its result.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe(listener) {
      listeners.add(listener);
      const unsubscribe = NetInfo.addEventListener(
        ({ isConnected }) => void checkServer(isConnected !== false),
      );
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    checkConnection: () => void checkServer(true),
  };
}
