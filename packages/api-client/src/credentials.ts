/** The credential that one request or socket handshake was sent with. */
export interface Credential {
  /** The bearer token, or null for a cookie or an anonymous request. */
  token: string | null;
  /**
   * Handles the server's refusal of this credential. Resolves to its replacement, or to null when
   * the session has ended. Rejects when the outcome is unknown.
   */
  renew(): Promise<Credential | null>;
}

export interface CredentialSource {
  getCredential(): Credential;
}

/** For a browser that holds the session in an HttpOnly cookie, which cannot be renewed. */
export function createCookieCredentials(onUnauthenticated: () => void): CredentialSource {
  return createFixedCredentials(null, onUnauthenticated);
}

/** For a widget or hardware token, which lasts until it is revoked. */
export function createFixedCredentials(
  token: string | null,
  onUnauthenticated?: () => void,
): CredentialSource {
  const renew = async (): Promise<null> => {
    onUnauthenticated?.();
    return null;
  };
  return { getCredential: () => ({ token, renew }) };
}
