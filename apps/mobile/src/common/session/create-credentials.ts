import { createApiClient, TokenSession, type TokenSessionOptions } from '@serambi/api-client';
import type { StoredSession } from './stored-session';

export type CredentialCallbacks = Omit<TokenSessionOptions, 'refreshTokens'>;

export function createCredentials(
  serverUrl: string,
  { id, sessionToken, refreshToken }: StoredSession,
  callbacks: CredentialCallbacks,
): TokenSession {
  const { http } = createApiClient({ serverUrl });
  const refreshTokens: TokenSessionOptions['refreshTokens'] = async (currentToken) => {
    // The id outlasts a restart, so a response that was lost can be fetched again at any time.
    const body = { refreshToken: currentToken, retryKey: id };
    const { data } = await http.POST('/auth/refresh', { body });
    if (!data) throw new Error('POST /auth/refresh returned no body');
    return data;
  };
  return new TokenSession({ sessionToken, refreshToken }, { ...callbacks, refreshTokens });
}
