import AsyncStorage from '@react-native-async-storage/async-storage';
import { modelName } from 'expo-device';
import { Platform } from 'react-native';
import type { Adapters } from '../ports';
import { biometrics } from './biometrics';
import { brightness } from './brightness';
import { callMedia } from './call-media';
import { createConnectivity } from './connectivity';
import { createCrashReporter } from './crash-reporter';
import { AndroidDateTimePicker } from './date-time-picker-android';
import { IosDateTimePicker } from './date-time-picker-ios';
import { haptics } from './haptics';
import { photoPicker } from './photo-picker';
import { createPushGateway } from './push-gateway';
import { qrScanner } from './qr-scanner';
import { secureStorage } from './secure-storage';
import { sharing } from './sharing';
import { createAndroidWidget } from './widget/android-widget';
import { createIosWidget } from './widget/ios-widget';

interface NativeSettings {
  serverUrl: string | undefined;
  sentryDsn?: string;
}

export function createNativeAdapters(settings: NativeSettings): Adapters {
  if (!settings.serverUrl || !/^https?:\/\/[^/]+\/?$/.test(settings.serverUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's origin, such as https://serambi.example.sg; received ${settings.serverUrl}`,
    );
  }
  const serverUrl = settings.serverUrl.replace(/\/$/, '');
  const isIos = Platform.OS === 'ios';
  return {
    serverUrl,
    device: {
      platform: isIos ? 'ios' : 'android',
      name: modelName ?? (isIos ? 'iPhone' : 'Android'),
    },
    biometrics,
    brightness,
    callMedia,
    connectivity: createConnectivity(serverUrl),
    crashReporter: createCrashReporter(settings.sentryDsn),
    DateTimePicker: isIos ? IosDateTimePicker : AndroidDateTimePicker,
    haptics,
    photoPicker,
    pushGateway: createPushGateway(),
    qrScanner,
    secureStorage,
    sharing,
    storage: AsyncStorage,
    widget: isIos ? createIosWidget() : createAndroidWidget(),
  };
}
