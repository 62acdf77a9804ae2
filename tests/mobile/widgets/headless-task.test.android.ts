// Runs the library's own JavaScript, down to its native module.
import { palettes } from '@serambi/design-tokens';
import {
  readWidgetItem,
  writeWidgetItem,
} from '@serambi/mobile/src/features/widgets/runtime/widget-storage';
import { getWidgetTexts } from '@serambi/mobile/src/features/widgets/runtime/widget-texts';
import { AppRegistry, NativeModules } from 'react-native';
import { buildAccount, buildProblem } from './widget-fixtures';

jest.unmock('react-native-android-widget');
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

const nativeModule = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn() };
NativeModules.AndroidWidget = nativeModule;
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const { storage } =
  require('@serambi/mobile/src/adapters/widget/android-widget').createAndroidWidget();
const runTask = registerTask.mock.calls[0][1]();

function setWidgetSize(width, height) {
  nativeModule.getWidgetInfo.mockResolvedValue([{ widgetId: 1, width, height }]);
}

function flattenProps(tree) {
  return [tree.props, ...tree.children.flatMap(flattenProps)];
}

function listDrawnValues(propName) {
  const [{ light }] = nativeModule.drawWidgetById.mock.lastCall;
  return flattenProps(light).flatMap((props) => props[propName] ?? []);
}

function stubResponse(body, headers = {}) {
  const init = {
    status: body.status ?? 200,
    headers: { 'content-type': 'application/json', ...headers },
  };
  globalThis.fetch = jest.fn(async () => new Response(JSON.stringify(body), init));
}

/** Starts the task for a tap on the first tile, and returns once it has drawn its result. */
async function tapFirstTile(tappedAtMs = Date.now()) {
  const [data] = listDrawnValues('clickActionData');
  void runTask({
    widgetAction: 'WIDGET_CLICK',
    clickActionData: JSON.stringify({ ...data, tappedAtMs }),
  });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-09T10:00:00Z') });
  setWidgetSize(340, 170);
  stubResponse({ result: 'ok' });
  await writeWidgetItem(storage, 'account', buildAccount(3));
  await writeWidgetItem(storage, 'clockOffsetMs', 60_000);
  await writeWidgetItem(storage, 'texts', null);
  await runTask({ widgetAction: 'WIDGET_ADDED' });
});

afterEach(() => jest.runAllTimersAsync());

test("taps send one request, with the widget's token and a deadline in server time", async () => {
  stubResponse({ result: 'ok' }, { 'x-server-time': String(Date.now() + 2000) });

  await tapFirstTile(Date.now() - 1000);
  await tapFirstTile();

  expect(fetch).toHaveBeenCalledTimes(1);
  const [request] = fetch.mock.lastCall;
  expect(request.url).toBe('https://api.test/api/v1/doors/gate/open');
  expect(request.headers.get('authorization')).toBe('Bearer widget_first');
  expect(await request.json()).toEqual({ expiresAt: '2027-01-09T10:01:04.000Z' });
  expect(await readWidgetItem(storage, 'clockOffsetMs')).toBe(2000);
  expect(listDrawnValues('accessibilityLabel')).toEqual([
    'Main gate, Opened',
    'Lobby, Tap to open',
    'Lift A, Tap to unlock',
  ]);
  await jest.advanceTimersByTimeAsync(3000);
  expect(listDrawnValues('accessibilityLabel')).toContain('Main gate, Tap to open');
});

test('a task that starts after the deadline of its tap sends nothing', async () => {
  await tapFirstTile(Date.now() - 5000);

  expect(fetch).not.toHaveBeenCalled();
  expect(listDrawnValues('accessibilityLabel')).toContain('Main gate, Try again');
});

test('a request without a response ends after 5 s and is not repeated', async () => {
  globalThis.fetch = jest.fn(
    (_request, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  await tapFirstTile();
  expect(listDrawnValues('accessibilityLabel')).toContain('Main gate, Opening…');
  await jest.advanceTimersByTimeAsync(5000);
  expect(listDrawnValues('accessibilityLabel')).toContain('Main gate, No connection');
  await jest.runAllTimersAsync();
  expect(fetch).toHaveBeenCalledTimes(1);
});

test.each([
  ['Unreachable', { result: 'offline', reason: 'agent_absent' }],
  ['Not allowed', { result: 'denied', reason: 'door_not_allowed' }],
  ['Not allowed', buildProblem(403, 'unit_inactive')],
  ['Try again', { result: 'denied', reason: 'request_expired' }],
  ['Try again', buildProblem(500, 'internal_error')],
  ['Try again', { status: 401, message: 'A proxy requires a password' }],
])('the tile shows %s for %j', async (expectedLabel, body) => {
  stubResponse(body);

  await tapFirstTile();

  expect(listDrawnValues('accessibilityLabel')).toContain(`Main gate, ${expectedLabel}`);
});

test('a revoked credential is removed with its doors, and the widget opens the app', async () => {
  stubResponse(buildProblem(401, 'unauthenticated'));

  await tapFirstTile();
  await jest.runAllTimersAsync();

  expect(await readWidgetItem(storage, 'account')).toBeNull();
  expect(listDrawnValues('text')).toEqual(['Sign in again', 'Tap to open Serambi']);
  expect(listDrawnValues('clickAction')).toEqual(['OPEN_APP']);
});

test("a widget without doors links to its setup, in the app's language and both themes", async () => {
  await writeWidgetItem(storage, 'account', buildAccount(0));
  await writeWidgetItem(storage, 'texts', getWidgetTexts('ms'));

  await runTask({ widgetAction: 'WIDGET_UPDATE' });

  expect(listDrawnValues('text')).toContain('Pilih pintu anda');
  const link = { clickAction: 'OPEN_URI', clickActionData: { uri: 'serambi://widget' } };
  expect(nativeModule.drawWidgetById.mock.lastCall[0]).toMatchObject({
    light: { props: { ...link, backgroundColor: palettes.light.background } },
    dark: { props: { ...link, backgroundColor: palettes.dark.background } },
  });
});

test.each([
  [180, 170],
  [340, 70],
])('at %d by %d dp, each door keeps its name and loses its second line', async (width, height) => {
  setWidgetSize(width, height);

  await runTask({ widgetAction: 'WIDGET_RESIZED' });

  expect(listDrawnValues('text').filter((text) => text.length > 1)).toEqual([
    'Main gate',
    'Lobby',
    'Lift A',
  ]);
});
