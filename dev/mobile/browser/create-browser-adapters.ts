import { createConnectivity } from '@serambi/mobile/src/adapters/connectivity';
import { photoPicker } from '@serambi/mobile/src/adapters/photo-picker';
import { qrScanner } from '@serambi/mobile/src/adapters/qr-scanner';
import type { Adapters } from '@serambi/mobile/src/ports';
import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import { biometrics } from './biometrics';
import { callMedia } from './call-media';
import { registerBoldChineseFonts } from './chinese-fonts';
import { DateTimePicker } from './date-time-picker';
import { createPushGateway } from './push-gateway';
import { sharing } from './sharing';
import { createBrowserStorage } from './storage';
import { installTestLogin } from './test-login';
import { createBrowserWidget } from './widget';

export function createBrowserAdapters(serverUrl: string): Adapters {
  const secureStorage = createBrowserStorage('secure');
  installTestLogin(secureStorage);
  registerBoldChineseFonts();

  // expo-camera would otherwise load its decoder from a CDN.
  const decoder = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  prepareZXingModule({ overrides: { locateFile: () => decoder.uri } });

  const connectivity = createConnectivity(serverUrl);
  window.addEventListener('online', connectivity.checkConnection);
  window.addEventListener('offline', connectivity.checkConnection);

  return {
    serverUrl,
    device: { platform: 'web', name: 'Browser preview' },
    biometrics,
    brightness: { raiseBrightness: () => () => undefined },
    callMedia,
    connectivity,
    crashReporter: { reportError: (error) => console.error(error) },
    DateTimePicker,
    haptics: { playFeedback: () => undefined },
    photoPicker: {
      ...photoPicker,
      createUploadSource: async ({ uri }) => (await fetch(uri)).blob(),
    },
    pushGateway: createPushGateway(serverUrl),
    qrScanner,
    secureStorage,
    sharing,
    storage: createBrowserStorage('plain'),
    widget: createBrowserWidget(),
  };
}
