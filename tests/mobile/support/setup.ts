import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));
jest.mock('socket.io-client', () => {
  const { EventEmitter } = require('node:events');
  const chainableMethods = ['connect', 'disconnect', 'onAny', 'offAny'];
  const createSocket = () =>
    Object.assign(
      new EventEmitter(),
      Object.fromEntries(chainableMethods.map((name) => [name, jest.fn().mockReturnThis()])),
    );
  return { io: jest.fn(createSocket) };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: { MAX: 7, HIGH: 6, DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'first-token' })),
  unregisterForNotificationsAsync: jest.fn(async () => {}),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('react-native-webrtc', () => require('./webrtc-mock'));
require('react-native').NativeModules.InCallManager = Object.fromEntries(
  [
    'start',
    'stop',
    'startRingtone',
    'startRingtoneWithVibration',
    'stopRingtone',
    'setKeepScreenOn',
  ].map((name) => [name, jest.fn()]),
);
jest.mock('@bacons/apple-targets', () => ({ ExtensionStorage: { reloadWidget: jest.fn() } }));
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
