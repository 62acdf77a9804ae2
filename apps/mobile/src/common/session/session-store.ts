import type { SessionTokens } from '@serambi/contracts/auth';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import type { Adapters } from '../../ports';
import { removeEndedAccountData } from './account-storage';
import { openSession, type Session } from './open-session';
import { createSerialRunner } from './serial-runner';
import { SignOutQueue } from './sign-out-queue';
import { readStoredSession, type StoredSession, writeStoredSession } from './stored-session';

export type SignOutReason = 'requested' | 'revoked' | 'deleted';

export interface SessionState {
  /** `unreadable`: secure storage failed, so it is not known whether a session exists. */
  status: 'loading' | 'unreadable' | 'signedOut' | 'locked' | 'signedIn';
  /** Present while locked too, so that calls ring. */
  session: Session | null;
  isBiometricEnabled: boolean;
  signOutReason?: SignOutReason;
}

const NO_SESSION = { session: null, isBiometricEnabled: false };

/** Owns the stored credential and the session that is open for it. */
export class SessionStore {
  private readonly adapters: Adapters;
  private readonly listeners = new Set<() => void>();
  private readonly enqueueWrite = createSerialRunner();
  private readonly signOuts: SignOutQueue;
  private state: SessionState = { status: 'loading', ...NO_SESSION };
  private stored: StoredSession | null = null;

  constructor(adapters: Adapters) {
    this.adapters = adapters;
    this.signOuts = new SignOutQueue(adapters);
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  async restoreSession(): Promise<void> {
    try {
      this.stored = await readStoredSession(this.adapters.secureStorage);
    } catch (error) {
      this.adapters.crashReporter.reportError(error);
      this.setState({ status: 'unreadable', ...NO_SESSION });
      return;
    }
    if (this.stored) {
      await this.startSession(this.stored, this.stored.isBiometricEnabled ? 'locked' : 'signedIn');
    } else {
      this.setState({ status: 'signedOut', ...NO_SESSION });
      await this.removeCachedData();
    }
  }

  async signIn(
    { sessionToken, refreshToken }: SessionTokens,
    { isBiometricEnabled = false } = {},
  ): Promise<void> {
    await this.state.session?.close();
    if (this.stored) await this.signOuts.addSession(this.stored);
    const stored = { id: randomUUID(), sessionToken, refreshToken, isBiometricEnabled };
    await this.replaceStoredSession(stored);
    await this.signOuts.sendSignOuts();
    await this.startSession(stored, 'signedIn');
  }

  /** Has no effect on a session that ended while it was locked. */
  unlockSession(): void {
    if (this.state.status === 'locked') this.setState({ ...this.state, status: 'signedIn' });
  }

  async setBiometricEnabled(isBiometricEnabled: boolean): Promise<void> {
    await this.updateStoredSession({ isBiometricEnabled });
    if (this.state.session) this.setState({ ...this.state, isBiometricEnabled });
  }

  /** Forgets the session at once. The server is told of a requested sign-out when it is reachable. */
  async endSession(signOutReason: SignOutReason): Promise<void> {
    const { session } = this.state;
    this.setState({ status: 'signedOut', ...NO_SESSION, signOutReason });
    await session?.close();
    if (this.stored && signOutReason === 'requested') await this.signOuts.addSession(this.stored);
    await this.replaceStoredSession(null);
    await this.sendSignOuts();
  }

  async sendSignOuts(): Promise<void> {
    const isComplete = await this.signOuts.sendSignOuts();
    // The server keeps pushing to this phone until it is told, and the app may not be opened again.
    if (!isComplete && this.state.status === 'signedOut') this.adapters.pushGateway.unregister();
  }

  private async startSession(stored: StoredSession, status: 'locked' | 'signedIn'): Promise<void> {
    const session = await openSession(stored, this.adapters, {
      saveTokens: (tokens) => this.updateStoredSession(tokens),
      onRevoked: () => void this.endSession('revoked'),
    });
    this.setState({ status, session, isBiometricEnabled: stored.isBiometricEnabled });
  }

  private async replaceStoredSession(stored: StoredSession | null): Promise<void> {
    await this.enqueueWrite(() => {
      this.stored = stored;
      return writeStoredSession(this.adapters.secureStorage, stored);
    }).catch(this.adapters.crashReporter.reportError);
    await this.removeCachedData();
  }

  private updateStoredSession(changes: Partial<StoredSession>): Promise<void> {
    return this.enqueueWrite(async () => {
      if (!this.stored) return;
      const stored = { ...this.stored, ...changes };
      await writeStoredSession(this.adapters.secureStorage, stored);
      this.stored = stored;
    });
  }

  private async removeCachedData(): Promise<void> {
    await Promise.all([
      removeEndedAccountData(this.adapters.storage, this.stored?.id),
      this.adapters.sharing.removeSharedFiles(),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]).catch(this.adapters.crashReporter.reportError);
  }

  private setState(state: SessionState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
