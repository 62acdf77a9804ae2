import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '@serambi/mobile/src/adapters/connectivity';

function subscribeToConnectivity() {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => new Response(null, { status: 204 }));
  const listener = jest.fn();
  createConnectivity('https://api.test').subscribe(listener);
  async function changeNetwork(state) {
    NetInfo.addEventListener.mock.lastCall[0](state);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { listener, changeNetwork };
}

test('a server that answers is online on a network that the system calls unreachable', async () => {
  const { listener, changeNetwork } = subscribeToConnectivity();

  await changeNetwork({ isConnected: true, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[true]]);
  expect(fetch.mock.calls.map(([{ url }]) => url)).toEqual(['https://api.test/api/v1/health']);
});

test('a server that is down is offline until a later check succeeds', async () => {
  const { listener, changeNetwork } = subscribeToConnectivity();
  fetch.mockRejectedValueOnce(new TypeError('Network request failed'));

  await changeNetwork({ isConnected: true, isInternetReachable: true });
  await jest.advanceTimersByTimeAsync(60_000);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('a check that ends after the network was lost is ignored', async () => {
  const { listener, changeNetwork } = subscribeToConnectivity();

  await Promise.all([changeNetwork({ isConnected: true }), changeNetwork({ isConnected: false })]);

  expect(listener.mock.calls).toEqual([[false]]);
});
