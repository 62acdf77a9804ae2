import type { ImageSource } from 'expo-image';
import { useMemo, useSyncExternalStore } from 'react';
import { useSession } from '../session/session-context';

/** Returns the source for a file URL from the server, with the session's current token. */
export function useImageSource(path: string | null | undefined): ImageSource | null {
  const { api, credentials } = useSession();
  const token = useSyncExternalStore(
    credentials.subscribeToRotation,
    () => credentials.getCredential().token,
  );
  return useMemo(
    () =>
      path
        ? {
            uri: api.serverUrl + path,
            cacheKey: path,
            headers: { authorization: `Bearer ${token}` },
          }
        : null,
    [api, path, token],
  );
}
