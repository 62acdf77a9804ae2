import { writeStoredSession } from '@serambi/mobile/src/common/session/stored-session';
import type { SecureStorage } from '@serambi/mobile/src/ports/storage';

function storeFragmentTokens(secureStorage: SecureStorage, url: URL): boolean {
  const fragment = new URLSearchParams(url.hash.slice(1));
  const sessionToken = fragment.get('sessionToken');
  if (!sessionToken) return false;
  void writeStoredSession(secureStorage, {
    id: crypto.randomUUID(),
    sessionToken,
    // Without a refresh token, the login ends when its session token does.
    refreshToken: fragment.get('refreshToken') ?? sessionToken,
    isBiometricEnabled: false,
  });
  history.replaceState(null, '', url.pathname + url.search);
  return true;
}

/** Signs in with the tokens of an address that ends in `#sessionToken=…&refreshToken=…`. */
export function installTestLogin(secureStorage: SecureStorage): void {
  storeFragmentTokens(secureStorage, new URL(location.href));
  // A navigation that changes only the fragment does not load the page again.
  window.addEventListener('hashchange', ({ newURL }) => {
    if (storeFragmentTokens(secureStorage, new URL(newURL))) location.reload();
  });
}
