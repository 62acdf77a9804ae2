import * as LocalAuthentication from 'expo-local-authentication';
import type { BiometricResult, Biometrics } from '../ports/biometrics';

const RESULTS_BY_ERROR: Partial<
  Record<LocalAuthentication.LocalAuthenticationError, BiometricResult>
> = {
  authentication_failed: 'failed',
  unable_to_process: 'failed',
  app_cancel: 'cancelled',
  system_cancel: 'cancelled',
  timeout: 'cancelled',
  user_cancel: 'cancelled',
  user_fallback: 'cancelled',
};

export const biometrics: Biometrics = {
  isEnrolled: () => LocalAuthentication.isEnrolledAsync(),

  async authenticateUser({ message, cancelLabel }) {
    const result = await LocalAuthentication.authenticateAsync({
      promptMessage: message,
      cancelLabel,
      // The fallback is the one-time code, not the phone's passcode.
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return result.success ? 'success' : (RESULTS_BY_ERROR[result.error] ?? 'unavailable');
  },
};
