import { sharing } from '@serambi/mobile/src/adapters/sharing';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => btoa('capture') }));

test.each([
  ['sharedAction', 'shared'],
  ['dismissedAction', 'dismissed'],
])('%s is reported as %s only where the system knows it', async (action, iosResult) => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action });
  expect(await sharing.shareText('Your pass')).toBe(
    Platform.select({ ios: iosResult, android: 'unknown' }),
  );
  expect(Share.share).toHaveBeenCalledWith({ message: 'Your pass' });
});

test('a captured view is shared as a file that can be removed from the phone', async () => {
  expect(await sharing.shareView({ current: {} })).toBe('unknown');
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toMatchObject({ mimeType: 'image/png' });
  expect(await new File(uri).text()).toBe('capture');

  await sharing.removeSharedFiles();

  expect(new File(uri).exists).toBe(false);
});

test('a file name cannot leave the share directory', async () => {
  await sharing.shareFile({
    bytes: new Uint8Array([1]),
    fileName: '../AGM/minutes.pdf',
    mimeType: 'application/pdf',
  });
  expect(shareAsync.mock.calls[0][0]).toMatch(/\/shared\/__AGM_minutes\.pdf$/);
});

test('a shared file can be removed from the phone', async () => {
  await sharing.shareFile({
    bytes: new Uint8Array([1]),
    fileName: 'data.json',
    mimeType: 'application/json',
  });
  const [uri] = shareAsync.mock.lastCall;
  expect(new File(uri).exists).toBe(true);

  await sharing.removeSharedFiles();

  expect(new File(uri).exists).toBe(false);
});
