/** Encrypted storage for credentials, readable while the phone is locked. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage for preferences and cached data. */
export interface KeyValueStorage extends SecureStorage {
  getAllKeys(): Promise<readonly string[]>;
}
