import { useEffect } from 'react';
import { useIsOnline } from '../../common/queries/use-is-online';
import { useApi, useSessionState } from '../../common/session/session-context';

/** Mirrors this phone's fingerprint setting, which can change offline, to its device record. */
export function useBiometricSync(): void {
  const { isBiometricEnabled } = useSessionState();
  const isOnline = useIsOnline();
  const { mutate } = useApi().useMutation('patch', '/devices/current');
  useEffect(() => {
    if (isOnline) mutate({ body: { biometricEnabled: isBiometricEnabled } });
  }, [isOnline, isBiometricEnabled, mutate]);
}
