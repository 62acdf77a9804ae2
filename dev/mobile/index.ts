import '@expo/metro-runtime';
import { Platform } from 'react-native';

type BrowserModule = typeof import('./browser/create-browser-adapters');
type DeviceModule = typeof import('./create-device-adapters');

// Each set of adapters imports modules that throw on the other platform, so only one is loaded.
// An export omits the unused branch of a conditional, but not the code after an early return.
const adapters =
  Platform.OS === 'web'
    ? (require('./browser/create-browser-adapters') as BrowserModule).createBrowserAdapters(
        window.location.origin,
      )
    : (require('./create-device-adapters') as DeviceModule).createDeviceAdapters(
        process.env.EXPO_PUBLIC_API_URL,
      );
// The router reads the address when it is loaded, which must follow the test login's removal.
const app: typeof import('@serambi/mobile/src/register-app') = require('@serambi/mobile/src/register-app');
app.registerApp(adapters);
