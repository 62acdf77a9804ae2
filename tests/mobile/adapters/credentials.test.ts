import { biometrics } from '@serambi/mobile/src/adapters/biometrics';
import { secureStorage } from '@serambi/mobile/src/adapters/secure-storage';
import { authenticateAsync } from 'expo-local-authentication';
import { setItemAsync } from 'expo-secure-store';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock',
  setItemAsync: jest.fn(),
}));

test('credentials can be read while the phone is locked', async () => {
  await secureStorage.setItem('session', 'tokens');
  expect(setItemAsync).toHaveBeenCalledWith('session', 'tokens', {
    keychainAccessible: 'after-first-unlock',
  });
});

test.each([
  [undefined, 'success'],
  ['authentication_failed', 'failed'],
  ['user_cancel', 'cancelled'],
  ['lockout', 'unavailable'],
  ['not_enrolled', 'unavailable'],
])(
  'the biometric error %s gives %s, and the passcode is not accepted',
  async (error, expectedResult) => {
    authenticateAsync.mockResolvedValue({ success: !error, error });
    expect(await biometrics.authenticateUser({ message: 'Sign in', cancelLabel: 'Cancel' })).toBe(
      expectedResult,
    );
    expect(authenticateAsync).toHaveBeenCalledWith(
      expect.objectContaining({ disableDeviceFallback: true }),
    );
  },
);
