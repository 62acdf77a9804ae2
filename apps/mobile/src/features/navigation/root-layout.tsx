import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { useDeviceState } from '../../common/queries/use-device-state';
import {
  SessionScope,
  SessionStoreProvider,
  useSessionState,
  useSessionStore,
} from '../../common/session/session-context';
import { WidgetSync } from '../widgets/widget-sync';
import { FailureScreen } from './failure-screens';
import { SessionServices } from './session-services';
import { UiProviders } from './ui-providers';

function RootStack(): ReactElement | null {
  const store = useSessionStore();
  const { status } = useSessionState();

  useEffect(() => {
    if (status !== 'loading') hideSplashScreen();
  }, [status]);

  if (status === 'loading') return null;
  if (status === 'unreadable') return <FailureScreen onRetry={() => store.restoreSession()} />;
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={status === 'signedIn'}>
        <Stack.Screen name="(resident)" />
        <Stack.Screen name="(applicant)" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'signedIn'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}

export function RootLayout(): ReactElement {
  useDeviceState();
  return (
    <SessionStoreProvider>
      <UiProviders>
        <RootStack />
        <SessionScope>
          <SessionServices />
        </SessionScope>
        <WidgetSync />
      </UiProviders>
    </SessionStoreProvider>
  );
}
