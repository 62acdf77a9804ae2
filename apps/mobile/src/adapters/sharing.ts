import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../ports/sharing';

/** Empties the directory, so that only the last shared file stays on the phone. */
function resetShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
}

function createSharedFile(fileName: string): File {
  const file = new File(resetShareDirectory(), fileName.replace(/^\.+|[/\\:*?"<>|#%]/g, '_'));
  file.create();
  return file;
}

export const sharing: Sharing = {
  async shareText(message) {
    const { action } = await Share.share({ message });
    // Android reports sharedAction even when the chooser was dismissed.
    if (Platform.OS === 'android') return 'unknown';
    return action === Share.sharedAction ? 'shared' : 'dismissed';
  },

  async shareView(view) {
    // A temporary file of the capture's own would keep the pass's QR code after sign-out.
    const content = await captureRef(view, { format: 'png', result: 'base64' });
    const file = createSharedFile('Serambi.png');
    file.write(content, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
    return 'unknown';
  },

  async shareFile({ bytes, fileName, mimeType }) {
    const file = createSharedFile(fileName);
    file.write(bytes);
    await shareAsync(file.uri, { mimeType });
    return 'unknown';
  },

  removeSharedFiles: async () => void resetShareDirectory(),
};
