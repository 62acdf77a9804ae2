import type { KeyValueStorage } from '../../ports/storage';

const ACCOUNT_KEY_PREFIX = 'account.';

function getKeyPrefix(sessionId: string): string {
  return `${ACCOUNT_KEY_PREFIX}${sessionId}.`;
}

/** Unencrypted storage of one sign-in, for cached queries and drafts. */
export class AccountStorage {
  private readonly storage: KeyValueStorage;
  private readonly keyPrefix: string;
  private isClosed = false;

  constructor(storage: KeyValueStorage, sessionId: string) {
    this.storage = storage;
    this.keyPrefix = getKeyPrefix(sessionId);
  }

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.keyPrefix + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.isClosed) await this.storage.setItem(this.keyPrefix + key, value);
  }

  removeItem(key: string): Promise<void> {
    return this.storage.removeItem(this.keyPrefix + key);
  }

  /** Ignores later writes, so that a throttled save cannot outlive a sign-out. */
  close(): void {
    this.isClosed = true;
  }
}

/** Removes the data of every sign-in except `currentSessionId`. */
export async function removeEndedAccountData(
  storage: KeyValueStorage,
  currentSessionId: string | undefined,
): Promise<void> {
  const endedKeys = (await storage.getAllKeys()).filter(
    (key) =>
      key.startsWith(ACCOUNT_KEY_PREFIX) &&
      !(currentSessionId && key.startsWith(getKeyPrefix(currentSessionId))),
  );
  await Promise.all(endedKeys.map((key) => storage.removeItem(key)));
}
