import { afterEach, describe, expect, it, vi } from 'vitest';
import { ApiError, createApiClient, NetworkError, TokenSession } from '.';

const OLD_TOKENS = { sessionToken: 'old-session', refreshToken: 'old-refresh' };
const NEW_TOKENS = { sessionToken: 'new-session', refreshToken: 'new-refresh' };
const UNAUTHENTICATED = { title: '', detail: '', status: 401, code: 'unauthenticated' };

function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** A client whose session token has expired, against a server that accepts only NEW_TOKENS. */
function createExpiredClient() {
  const fetchMock = vi.fn(async (request) =>
    request.headers.get('authorization') === `Bearer ${NEW_TOKENS.sessionToken}`
      ? Response.json({ receivedBody: await request.text() })
      : Response.json(UNAUTHENTICATED, { status: 401 }),
  );
  vi.stubGlobal('fetch', fetchMock);
  const options = {
    refreshTokens: vi.fn(async () => NEW_TOKENS),
    saveTokens: vi.fn(async () => {}),
    onRevoked: vi.fn(),
  };
  const session = new TokenSession(OLD_TOKENS, options);
  const { http } = createApiClient({ serverUrl: 'http://api.test', credentials: session });
  return { http, session, fetchMock, ...options };
}

afterEach(() => vi.unstubAllGlobals());

describe('token refresh', () => {
  it('refreshes once for parallel 401 responses', async () => {
    const { http, refreshTokens, saveTokens } = createExpiredClient();
    const results = await Promise.all(Array.from({ length: 10 }, () => http.GET('/me')));
    expect(results.map(({ response }) => response.status)).toEqual(Array(10).fill(200));
    expect(refreshTokens.mock.calls).toEqual([[OLD_TOKENS.refreshToken]]);
    expect(saveTokens.mock.calls).toEqual([[NEW_TOKENS]]);
  });

  it('does not refresh again for a 401 that arrives after the rotation', async () => {
    const { http, fetchMock, refreshTokens } = createExpiredClient();
    const lateResponse = createDeferred();
    fetchMock.mockReturnValueOnce(lateResponse.promise);
    const lateRequest = http.GET('/me');
    await http.GET('/me');
    lateResponse.resolve(Response.json(UNAUTHENTICATED, { status: 401 }));
    expect((await lateRequest).response.status).toBe(200);
    expect(refreshTokens).toHaveBeenCalledTimes(1);
  });

  it('repeats the request body with the new token', async () => {
    const { http } = createExpiredClient();
    const { data } = await http.POST('/passes', { body: { visitorName: '陈伟明' } });
    expect(JSON.parse(data.receivedBody)).toEqual({ visitorName: '陈伟明' });
  });

  it('does not let a refresh in flight undo a sign-out', async () => {
    const { http, session, refreshTokens, saveTokens, onRevoked } = createExpiredClient();
    const refresh = createDeferred();
    refreshTokens.mockReturnValueOnce(refresh.promise);
    const request = http.GET('/me');
    await vi.waitUntil(() => refreshTokens.mock.calls.length === 1);
    await session.close();
    refresh.resolve(NEW_TOKENS);
    await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(session.getCredential().token).toBeNull();
    expect(saveTokens).not.toHaveBeenCalled();
    expect(onRevoked).not.toHaveBeenCalled();
  });

  it('finishes closing only after a write in progress', async () => {
    const { http, session, saveTokens } = createExpiredClient();
    const write = createDeferred();
    const steps = [];
    saveTokens.mockReturnValueOnce(write.promise.then(() => steps.push('saved')));
    const request = http.GET('/me');
    await vi.waitUntil(() => saveTokens.mock.calls.length === 1);
    const closing = session.close().then(() => steps.push('closed'));
    write.resolve();
    await Promise.allSettled([request, closing]);
    expect(steps).toEqual(['saved', 'closed']);
  });

  it.each([
    new NetworkError('timeout'),
    new ApiError({ status: 503, code: 'service_unavailable' }),
    new ApiError({ status: 429, code: 'rate_limited' }),
  ])('stays signed in when the refresh fails with: %s', async (error) => {
    const { http, refreshTokens, onRevoked } = createExpiredClient();
    refreshTokens.mockRejectedValueOnce(error);
    await expect(http.GET('/me')).rejects.toBe(error);
    expect((await http.GET('/me')).response.status).toBe(200);
    expect(refreshTokens.mock.calls.flat()).toEqual(Array(2).fill(OLD_TOKENS.refreshToken));
    expect(onRevoked).not.toHaveBeenCalled();
  });

  it('stays signed in after a storage error and writes the tokens again', async () => {
    const { http, saveTokens, onRevoked } = createExpiredClient();
    saveTokens.mockRejectedValueOnce(new Error('keychain unavailable'));
    await http.GET('/me');
    await http.GET('/me');
    await http.GET('/me');
    expect(saveTokens.mock.calls).toEqual([[NEW_TOKENS], [NEW_TOKENS]]);
    expect(onRevoked).not.toHaveBeenCalled();
  });

  it('reports one revocation when the refresh token is refused', async () => {
    const { http, refreshTokens, onRevoked } = createExpiredClient();
    refreshTokens.mockRejectedValue(new ApiError(UNAUTHENTICATED));
    const results = await Promise.allSettled([http.GET('/me'), http.GET('/me')]);
    expect(results.map(({ reason }) => reason.code)).toEqual(Array(2).fill('unauthenticated'));
    expect(onRevoked).toHaveBeenCalledTimes(1);
  });

  it('does not treat a 401 from a captive portal as an ended session', async () => {
    const { http, fetchMock, refreshTokens } = createExpiredClient();
    fetchMock.mockResolvedValue(new Response('<h1>Wi-Fi login</h1>', { status: 401 }));
    await expect(http.GET('/me')).rejects.toMatchObject({ code: 'service_unavailable' });
    expect(refreshTokens).not.toHaveBeenCalled();
  });
});
