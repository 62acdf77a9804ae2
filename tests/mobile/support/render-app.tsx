import AsyncStorage from '@react-native-async-storage/async-storage';
import { API_BASE_PATH } from '@serambi/contracts/common';
import { createNativeAdapters } from '@serambi/mobile/src/adapters/create-native-adapters';
import { AdaptersContext } from '@serambi/mobile/src/common/adapters-context';
import { writeStoredSession } from '@serambi/mobile/src/common/session/stored-session';
import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { PROFILE } from './profile';

export const SESSION = {
  id: 'first',
  sessionToken: 'session',
  refreshToken: 'refresh',
  isBiometricEnabled: false,
};

export function createMemoryStorage() {
  const items = new Map();
  return {
    getItem: jest.fn(async (key) => items.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void items.set(key, value)),
    removeItem: jest.fn(async (key) => void items.delete(key)),
  };
}

/** A request without an entry in `responses` gets a 403. */
function stubServer(responses) {
  globalThis.fetch = jest.fn(async (request) => {
    const route = `${request.method} ${new URL(request.url).pathname.replace(API_BASE_PATH, '')}`;
    const response = responses[route] ?? { status: 403, code: 'forbidden', title: '', detail: '' };
    const body =
      typeof response === 'function'
        ? await response(JSON.parse((await request.text()) || 'null'))
        : response;
    const status = typeof body.status === 'number' ? body.status : 200;
    return new Response(JSON.stringify(body), {
      status,
      headers: { 'content-type': 'application/json' },
    });
  });
}

/**
 * Renders the whole app on its native adapters, with fake timers. `responses` maps a route such as
 * `GET /doors` to a body, or to a function of the request's body.
 */
export async function renderApp({
  path = '/',
  session = SESSION,
  responses = {},
  adapters: overrides = {},
} = {}) {
  const adapters = {
    ...createNativeAdapters({ serverUrl: 'https://api.test' }),
    secureStorage: createMemoryStorage(),
    ...overrides,
  };
  stubServer({ 'GET /health': {}, 'GET /me': PROFILE, ...responses });
  await AsyncStorage.clear();
  await writeStoredSession(adapters.secureStorage, session);
  renderRouter('apps/mobile/app', {
    initialUrl: path,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
  return adapters;
}
