import { createApiClient, isApiError } from '@serambi/api-client';
import { SECOND_MS } from '@serambi/contracts/common';
import type { Adapters } from '../../ports';
import { parseStoredJson } from '../parse-stored-json';
import { createCredentials } from './create-credentials';
import { createSerialRunner } from './serial-runner';
import { type StoredSession, storedSessionSchema } from './stored-session';

const QUEUE_KEY = 'pendingSignOuts';
const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

/** Sessions that ended on this phone, kept in secure storage until the server has revoked them. */
export class SignOutQueue {
  private readonly runSerially = createSerialRunner();

  constructor(
    private readonly adapters: Pick<Adapters, 'serverUrl' | 'secureStorage' | 'crashReporter'>,
  ) {}

  addSession(session: StoredSession): Promise<void> {
    return this.runSerially(async () =>
      this.writeSessions([...(await this.readSessions()), session]),
    ).catch(this.adapters.crashReporter.reportError);
  }

  /** Resolves to whether the server has now revoked every session. */
  sendSignOuts(): Promise<boolean> {
    return this.runSerially(async () => {
      const sessions = await this.readSessions();
      for (const [index, session] of sessions.entries()) {
        if (!(await this.revokeSession(session))) return false;
        await this.writeSessions(sessions.slice(index + 1));
      }
      return true;
    }).catch((error: unknown) => {
      this.adapters.crashReporter.reportError(error);
      return false;
    });
  }

  private revokeSession(session: StoredSession): Promise<boolean> {
    const { serverUrl } = this.adapters;
    // A rotated pair needs no saving: until it is used, the stored token fetches it again.
    const credentials = createCredentials(serverUrl, session, {
      saveTokens: async () => undefined,
      onRevoked: () => undefined,
    });
    const { http } = createApiClient({ serverUrl, credentials });
    return http.POST('/auth/sign-out', { timeoutMs: SIGN_OUT_TIMEOUT_MS }).then(
      () => true,
      (error: unknown) => isApiError(error, 'unauthenticated'),
    );
  }

  private async readSessions(): Promise<StoredSession[]> {
    const json = await this.adapters.secureStorage.getItem(QUEUE_KEY);
    return parseStoredJson(json, storedSessionSchema.array()) ?? [];
  }

  private writeSessions(sessions: StoredSession[]): Promise<void> {
    const { secureStorage } = this.adapters;
    return sessions.length > 0
      ? secureStorage.setItem(QUEUE_KEY, JSON.stringify(sessions))
      : secureStorage.removeItem(QUEUE_KEY);
  }
}
