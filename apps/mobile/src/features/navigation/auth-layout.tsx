import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSessionState } from '../../common/session/session-context';
import { AuthFlowProvider } from '../auth/auth-flow-context';

/** The screens before sign-in. */
export function AuthLayout(): ReactElement {
  const { status, signOutReason } = useSessionState();
  const hasAccount = status === 'locked' || signOutReason === 'revoked';
  return (
    <AuthFlowProvider>
      <Stack
        initialRouteName={hasAccount ? 'sign-in' : 'welcome'}
        screenOptions={{ headerShown: false }}
      />
    </AuthFlowProvider>
  );
}
