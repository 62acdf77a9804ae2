import { ExtensionStorage } from '@bacons/apple-targets';
import Constants from 'expo-constants';
import type { HomeScreenWidget } from '../../ports/home-screen-widget';
import { createSecureStorage } from '../secure-storage';

/** The app's side of the extension in targets/door-widget. */
export function createIosWidget(): HomeScreenWidget {
  // An app group is also a keychain access group. The session stays in the app's private group.
  const accessGroup = `group.${Constants.expoConfig?.ios?.bundleIdentifier}`;
  return {
    storage: createSecureStorage({ keychainService: 'widget', accessGroup }),
    reloadWidgets: async () => ExtensionStorage.reloadWidget(),
  };
}
