/** `unavailable` covers a lockout after repeated failures, and a phone with nothing enrolled. */
export type BiometricResult = 'success' | 'failed' | 'cancelled' | 'unavailable';

export interface BiometricPrompt {
  message: string;
  cancelLabel: string;
}

export interface Biometrics {
  isEnrolled(): Promise<boolean>;
  authenticateUser(prompt: BiometricPrompt): Promise<BiometricResult>;
}
