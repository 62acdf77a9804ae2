import waitFor from 'p-wait-for';

const POLL_INTERVAL_MS = 200;

/** Resolves when `url` answers without a server error. Rejects when `signal` aborts first. */
export function waitForUrl(url: string, signal?: AbortSignal): Promise<void> {
  async function isResponding(): Promise<boolean> {
    signal?.throwIfAborted();
    const response = await fetch(url).catch(() => null);
    await response?.body?.cancel();
    return response !== null && response.status < 500;
  }
  return waitFor(isResponding, { interval: POLL_INTERVAL_MS });
}
