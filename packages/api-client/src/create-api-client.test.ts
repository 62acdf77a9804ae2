import { afterEach, describe, expect, it, vi } from 'vitest';
import { ApiError, createApiClient, createCookieCredentials, NetworkError } from '.';

function createClient(handleRequest, options = {}) {
  vi.stubGlobal('fetch', vi.fn(handleRequest));
  return createApiClient({ serverUrl: 'http://api.test', ...options });
}

function createProblem(status, code, extra = {}) {
  return Response.json({ title: '', detail: '', status, code, ...extra }, { status });
}

afterEach(() => {
  vi.unstubAllGlobals();
  vi.useRealTimers();
});

describe('createApiClient', () => {
  it('throws problem JSON as ApiError with its field errors', async () => {
    const errors = [{ path: 'name', code: 'too_long', limit: 80 }];
    const { http } = createClient(async () => createProblem(400, 'invalid_input', { errors }));
    const error = await http.POST('/residents', { body: {} }).catch((reason) => reason);
    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({ status: 400, code: 'invalid_input', fieldErrors: errors });
  });

  it('throws NetworkError when the connection fails', async () => {
    const { http } = createClient(() => Promise.reject(new TypeError('fetch failed')));
    await expect(http.GET('/me')).rejects.toEqual(new NetworkError('unreachable'));
  });

  it('aborts after timeoutMs and sends nothing again', async () => {
    vi.useFakeTimers();
    const { http } = createClient(
      (_request, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const result = http.GET('/me', { timeoutMs: 5000 }).catch((reason) => reason);
    await vi.advanceTimersByTimeAsync(5000);
    expect(await result).toEqual(new NetworkError('timeout'));
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  it('takes the clock offset from live responses only', async () => {
    vi.useFakeTimers({ now: 1_000_000 });
    const { http, clock } = createClient(async () =>
      Response.json({}, { headers: { 'x-server-time': '1600000' } }),
    );
    await http.GET('/me');
    fetch.mockResolvedValue(
      Response.json({}, { headers: { 'x-server-time': '5', 'cache-control': 'max-age=60' } }),
    );
    await http.GET('/me');
    expect(clock.getOffsetMs()).toBe(600_000);
    expect(clock.getTime()).toBe(1_600_000);
  });

  it('reports an ended cookie session without a refresh', async () => {
    const onUnauthenticated = vi.fn();
    const { http } = createClient(async () => createProblem(401, 'unauthenticated'), {
      credentials: createCookieCredentials(onUnauthenticated),
    });
    await expect(http.GET('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(onUnauthenticated).toHaveBeenCalledTimes(1);
    expect(fetch).toHaveBeenCalledTimes(1);
  });
});
