import type { SessionTokens } from '@serambi/contracts/auth';
import type { Credential, CredentialSource } from './credentials';
import { isApiError } from './errors';

export interface TokenSessionOptions {
  /** Exchanges `refreshToken` for a new pair. */
  refreshTokens(refreshToken: string): Promise<SessionTokens>;
  /** Persists a rotated pair. A failed write is repeated on the next request. */
  saveTokens(tokens: SessionTokens): Promise<void>;
  /** The server refused the refresh token. */
  onRevoked(): void;
}

/** The rotating tokens of one sign-in. A later sign-in gets its own instance. */
export class TokenSession implements CredentialSource {
  private tokens: SessionTokens | null;
  private readonly options: TokenSessionOptions;
  private readonly rotationListeners = new Set<() => void>();
  private pendingRefresh: Promise<void> | null = null;
  private pendingSave: Promise<void> = Promise.resolve();
  private hasUnsavedTokens = false;

  constructor(tokens: SessionTokens, options: TokenSessionOptions) {
    this.tokens = tokens;
    this.options = options;
  }

  getCredential(): Credential {
    if (this.hasUnsavedTokens) this.enqueueSave();
    const token = this.tokens?.sessionToken ?? null;
    return { token, renew: () => this.renewCredential(token) };
  }

  readonly subscribeToRotation = (listener: () => void): (() => void) => {
    this.rotationListeners.add(listener);
    return () => this.rotationListeners.delete(listener);
  };

  /** Forgets the tokens. Once this resolves, `saveTokens` is not running and is not called again. */
  close(): Promise<void> {
    this.tokens = null;
    return this.pendingSave;
  }

  private async renewCredential(refusedToken: string | null): Promise<Credential | null> {
    if (this.tokens && this.tokens.sessionToken === refusedToken) {
      this.pendingRefresh ??= this.rotateTokens(this.tokens.refreshToken).finally(() => {
        this.pendingRefresh = null;
      });
      await this.pendingRefresh;
    }
    return this.tokens && this.getCredential();
  }

  private async rotateTokens(refreshToken: string): Promise<void> {
    try {
      const tokens = await this.options.refreshTokens(refreshToken);
      if (!this.tokens) return;
      this.tokens = tokens;
      // The pair is stored before its first use, which may invalidate the previous pair.
      await this.enqueueSave();
      for (const listener of this.rotationListeners) listener();
    } catch (error) {
      if (!isApiError(error, 'unauthenticated')) throw error;
      if (!this.tokens) return;
      this.tokens = null;
      this.options.onRevoked();
    }
  }

  private enqueueSave(): Promise<void> {
    this.hasUnsavedTokens = false;
    this.pendingSave = this.pendingSave.then(async () => {
      try {
        if (this.tokens) await this.options.saveTokens(this.tokens);
      } catch {
        this.hasUnsavedTokens = true;
      }
    });
    return this.pendingSave;
  }
}
