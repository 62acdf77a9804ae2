import '@serambi/mobile/src/intl-polyfills';
import { createNativeAdapters } from '@serambi/mobile/src/adapters/create-native-adapters';
import type { Adapters } from '@serambi/mobile/src/ports';
import { randomUUID } from 'expo-crypto';
import { scheduleNotificationAsync } from 'expo-notifications';
import { pollPushes } from './poll-pushes';

/** The real adapters, except that pushes come from the dev outbox as local notifications. */
export function createDeviceAdapters(serverUrl: string | undefined): Adapters {
  const adapters = createNativeAdapters({ serverUrl });
  const token = `dev-push-${randomUUID()}`;
  return {
    ...adapters,
    pushGateway: {
      ...adapters.pushGateway,
      register(onToken) {
        onToken(token);
        return pollPushes(adapters.serverUrl, token, ({ title, body, data }) =>
          scheduleNotificationAsync({ content: { title, body, data }, trigger: null }),
        );
      },
    },
  };
}
