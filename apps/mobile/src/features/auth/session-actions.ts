import type { SessionTokens } from '@serambi/contracts/auth';
import type { Profile } from '@serambi/contracts/residents';
import type { SessionStore } from '../../common/session/session-store';

/** Replaces a locked session, if there is one. Its own resident keeps fingerprint login. */
export async function signIn(
  store: SessionStore,
  identifier: string,
  tokens: SessionTokens,
): Promise<void> {
  const { session, isBiometricEnabled } = store.getState();
  const resident = session?.queryClient.getQueryData<Profile>(['get', '/me']);
  const isSameResident = identifier === resident?.mobile || identifier === resident?.email;
  await store.signIn(tokens, { isBiometricEnabled: isBiometricEnabled && isSameResident });
}
