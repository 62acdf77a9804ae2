import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unregisterForNotificationsAsync } from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { PROFILE } from '../support/profile';
import { createMemoryStorage, renderApp, SESSION } from '../support/render-app';

const GREETING = /^Good (morning|afternoon|evening)$/;
const UNAUTHENTICATED = { status: 401, code: 'unauthenticated', title: '', detail: '' };

test('a new install signs in by code and stores its tokens', async () => {
  const verifyCode = jest.fn(() => ({ sessionToken: 'new-session', refreshToken: 'new-refresh' }));
  const { secureStorage } = await renderApp({
    session: null,
    responses: { 'POST /auth/code': {}, 'POST /auth/verify': verifyCode },
  });
  fireEvent.press(await screen.findByText('Sign in'));
  fireEvent.changeText(await screen.findByLabelText('Mobile number or email'), '9123 4567');
  fireEvent.press(screen.getByText('Send code'));
  fireEvent.changeText(await screen.findByLabelText('Six-digit code'), '482109');

  await screen.findByText(GREETING);
  expect(verifyCode.mock.calls).toEqual([
    [
      {
        identifier: '+6591234567',
        code: '482109',
        device: { platform: Platform.OS, name: expect.any(String) },
      },
    ],
  ]);
  expect(await secureStorage.getItem('session')).toContain('new-refresh');
});

test('a storage error offers a retry and does not sign out', async () => {
  const secureStorage = createMemoryStorage();
  secureStorage.getItem.mockRejectedValueOnce(new Error('keychain unavailable'));
  await renderApp({ adapters: { secureStorage } });
  fireEvent.press(await screen.findByText('Try again'));
  expect(await screen.findByText(GREETING)).toBeOnTheScreen();
});

test('a refused refresh token leads to sign-in and removes the credential', async () => {
  const { secureStorage } = await renderApp({
    responses: { 'GET /me': UNAUTHENTICATED, 'POST /auth/refresh': UNAUTHENTICATED },
  });
  await screen.findByText(/This phone was signed out/);
  expect(await secureStorage.getItem('session')).toBeNull();
});

test('an offline sign-out stops pushes, and reaches the server after its token has expired', async () => {
  const signOut = jest.fn().mockRejectedValueOnce(new TypeError('Network request failed'));
  const refreshSession = jest.fn(() => ({
    sessionToken: 'new-session',
    refreshToken: 'new-refresh',
  }));
  const { secureStorage } = await renderApp({
    path: '/account',
    responses: { 'POST /auth/sign-out': signOut, 'POST /auth/refresh': refreshSession },
  });
  fireEvent.press(await screen.findByText('Sign out'));
  act(() => onlineManager.setOnline(false));
  await screen.findByText('Sign out of this phone?');
  fireEvent.press(screen.getAllByText('Sign out').at(-1));

  await waitFor(() => expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1));
  expect(await secureStorage.getItem('session')).toBeNull();
  expect(JSON.parse(await secureStorage.getItem('pendingSignOuts'))).toEqual([SESSION]);

  signOut.mockReturnValueOnce(UNAUTHENTICATED).mockReturnValueOnce({});
  act(() => onlineManager.setOnline(true));

  await waitFor(() => expect(secureStorage.removeItem).toHaveBeenCalledWith('pendingSignOuts'));
  expect(refreshSession.mock.calls).toEqual([[{ refreshToken: 'refresh', retryKey: SESSION.id }]]);
  expect(signOut).toHaveBeenCalledTimes(3);
});

test('a cancelled fingerprint prompt is not a failure, and a lockout falls back at once', async () => {
  const authenticateUser = jest
    .fn()
    .mockResolvedValueOnce('cancelled')
    .mockResolvedValueOnce('unavailable');
  await renderApp({
    session: { ...SESSION, isBiometricEnabled: true },
    adapters: { biometrics: { authenticateUser } },
  });
  fireEvent.press(await screen.findByText('Sign in with fingerprint'));
  await waitFor(() => expect(authenticateUser).toHaveBeenCalledTimes(1));
  const button = await screen.findByRole('button', {
    name: 'Sign in with fingerprint',
    busy: false,
  });
  expect(screen.queryByText(/Not recognised/)).toBeNull();
  fireEvent.press(button);
  expect(await screen.findByLabelText('Mobile number or email')).toBeOnTheScreen();
});

test('Pending polls until the resident is approved', async () => {
  const getProfile = jest.fn(() => ({ ...PROFILE, status: 'pending' }));
  await renderApp({ responses: { 'GET /me': getProfile } });
  await screen.findByText('Waiting for approval');
  getProfile.mockReturnValue(PROFILE);
  // The timeout is in fake time.
  expect(await screen.findByText(GREETING, {}, { timeout: 5500, interval: 250 })).toBeOnTheScreen();
});

test('More dials a contact, and Account has its sections in order', async () => {
  await renderApp({ path: '/more' });
  fireEvent.press(await screen.findByLabelText('Call Management office'));
  expect(Linking.openURL).toHaveBeenCalledWith('tel:+6561234567');

  fireEvent.press(screen.getByText('Account'));
  await screen.findByText('Access status');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Account',
    'My Unit',
    'Notifications',
    'Security',
    'Display',
    'Your data',
  ]);
});

test('fingerprint login stays off on a phone with nothing enrolled', async () => {
  const { secureStorage } = await renderApp({
    path: '/account',
    adapters: { biometrics: { isEnrolled: async () => false } },
  });
  fireEvent(await screen.findByLabelText('Fingerprint login'), 'valueChange', true);
  await screen.findByText(/Add a fingerprint or face/);
  expect(JSON.parse(await secureStorage.getItem('session')).isBiometricEnabled).toBe(false);
});

test('the banner of a suspended unit leads to the management office', async () => {
  const unit = { ...PROFILE.unit, accessStatus: 'suspended', suspensionReason: 'Arrears' };
  await renderApp({ responses: { 'GET /me': { ...PROFILE, unit } } });
  fireEvent.press(await screen.findByRole('button', { name: 'Contact management' }));
  expect(await screen.findByLabelText('Call Management office')).toBeOnTheScreen();
});
