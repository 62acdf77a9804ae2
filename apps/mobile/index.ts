import './src/intl-polyfills';
import { createNativeAdapters } from './src/adapters/create-native-adapters';
import { registerApp } from './src/register-app';

registerApp(
  createNativeAdapters({
    serverUrl: process.env.EXPO_PUBLIC_API_URL,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
  }),
);
