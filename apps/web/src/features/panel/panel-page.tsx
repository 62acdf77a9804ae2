'use client';

import { type ReactElement, useEffect, useState } from 'react';
import { PairingForm } from './pairing-form';
import { Panel } from './panel';

const TOKEN_STORAGE_KEY = 'panel/token';

/** The browser releases the lock whenever the page is hidden. */
function keepScreenOn(): () => void {
  const requestLock = (): void => void navigator.wakeLock?.request().catch(() => undefined);
  requestLock();
  document.addEventListener('visibilitychange', requestLock);
  return () => document.removeEventListener('visibilitychange', requestLock);
}

export function PanelPage(): ReactElement | null {
  // Undefined until the page runs in a browser.
  const [token, setToken] = useState<string | null>();
  const [wasRevoked, setWasRevoked] = useState(false);
  useEffect(() => setToken(localStorage.getItem(TOKEN_STORAGE_KEY)), []);
  useEffect(keepScreenOn, []);

  function storeToken(newToken: string): void {
    localStorage.setItem(TOKEN_STORAGE_KEY, newToken);
    setToken(newToken);
  }

  function removeToken(): void {
    localStorage.removeItem(TOKEN_STORAGE_KEY);
    setToken(null);
    setWasRevoked(true);
  }

  if (token === undefined) return null;
  return (
    <main data-kiosk className="h-dvh">
      {token ? (
        <Panel token={token} mediaDevices={navigator.mediaDevices} onRevoked={removeToken} />
      ) : (
        <PairingForm wasRevoked={wasRevoked} onPaired={storeToken} />
      )}
    </main>
  );
}
