import { z } from 'zod';
import type { SecureStorage } from '../../ports/storage';
import { parseStoredJson } from '../parse-stored-json';

const SESSION_KEY = 'session';

export const storedSessionSchema = z.object({
  /** Identifies one sign-in on this phone, and scopes its cached data. */
  id: z.string(),
  sessionToken: z.string(),
  refreshToken: z.string(),
  isBiometricEnabled: z.boolean(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

export async function readStoredSession(storage: SecureStorage): Promise<StoredSession | null> {
  return parseStoredJson(await storage.getItem(SESSION_KEY), storedSessionSchema);
}

export function writeStoredSession(
  storage: SecureStorage,
  session: StoredSession | null,
): Promise<void> {
  return session
    ? storage.setItem(SESSION_KEY, JSON.stringify(session))
    : storage.removeItem(SESSION_KEY);
}
