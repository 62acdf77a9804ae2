import type { PushData } from '@serambi/contracts/notifications';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { PushChannel, PushGateway, PushMessage } from '../ports/push-gateway';

function readDataField(
  { request }: Notifications.Notification,
  field: keyof PushData,
): string | null {
  // iOS exposes the custom keys of a direct APNs push only in the trigger's payload.
  const payload = request.trigger && 'payload' in request.trigger ? request.trigger.payload : null;
  const value = request.content.data?.[field] ?? payload?.[field];
  return typeof value === 'string' ? value : null;
}

function toPushMessage(notification: Notifications.Notification): PushMessage {
  return { path: readDataField(notification, 'path') };
}

async function createChannel({ id, name, importance }: PushChannel): Promise<void> {
  const { MAX, HIGH, DEFAULT } = Notifications.AndroidImportance;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: { max: MAX, high: HIGH, default: DEFAULT }[importance],
  });
}

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      // An open app rings on its own call screen.
      const isShown = readDataField(notification, 'category') !== 'calls';
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: isShown,
        shouldSetBadge: false,
      };
    },
  });

  return {
    async configureChannels(channels) {
      if (Platform.OS === 'android') await Promise.all(channels.map(createChannel));
    },

    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,

    async requestPermission() {
      await Notifications.requestPermissionsAsync();
    },

    register(onToken) {
      let isSubscribed = true;
      const reportToken = ({ data }: Notifications.DevicePushToken): void => {
        if (isSubscribed) onToken(data);
      };
      const subscription = Notifications.addPushTokenListener(reportToken);
      // Rejects without a network or Google Play services; the app works without push.
      Notifications.getDevicePushTokenAsync().then(reportToken, () => undefined);
      return () => {
        isSubscribed = false;
        subscription.remove();
      };
    },

    unregister() {
      // Android needs a network for this.
      Notifications.unregisterForNotificationsAsync().catch(() => undefined);
    },

    onMessage(listener) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        listener(toPushMessage(notification)),
      );
      return () => subscription.remove();
    },

    onOpen(listener) {
      const handleResponse = (response: Notifications.NotificationResponse | null): void => {
        if (!response) return;
        Notifications.clearLastNotificationResponse();
        listener(toPushMessage(response.notification));
      };
      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
