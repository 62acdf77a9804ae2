import { createPushGateway } from '@serambi/mobile/src/adapters/push-gateway';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

test('reports the device token and its replacement', async () => {
  const onToken = jest.fn();
  createPushGateway().register(onToken);
  await Notifications.getDevicePushTokenAsync.mock.results[0].value;
  Notifications.addPushTokenListener.mock.calls[0][0]({ data: 'second-token' });
  expect(onToken.mock.calls).toEqual([['first-token'], ['second-token']]);
});

test('creates channels on Android only', async () => {
  await createPushGateway().configureChannels([{ id: 'calls', name: 'Calls', importance: 'max' }]);
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({ android: [['calls', { name: 'Calls', importance: 7 }]], ios: [] }),
  );
});

test.each([
  ['content', { content: { data: { path: '/notices/1' } }, trigger: null }],
  ['APNs payload', { content: { data: null }, trigger: { payload: { path: '/notices/1' } } }],
])('opens the notification that started the app, with the path in its %s', (_source, request) => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  const listener = jest.fn();
  createPushGateway().onOpen(listener);
  expect(listener.mock.calls).toEqual([[{ path: '/notices/1' }]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ['calls', false],
  ['notices', true],
])('in the foreground, %s has a banner: %s', async (category, shouldShowBanner) => {
  createPushGateway();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.calls[0];
  expect(await handleNotification({ request: { content: { data: { category } } } })).toMatchObject({
    shouldShowBanner,
  });
});
