import type { KeyValueStorage } from '@serambi/mobile/src/ports/storage';

/** Storage that survives a reload and is separate for each tab and each named frame. */
export function createBrowserStorage(area: 'secure' | 'plain' | 'widget'): KeyValueStorage {
  const prefix = `${window.name}/${area}/`;
  return {
    getItem: async (key) => sessionStorage.getItem(prefix + key),
    setItem: async (key, value) => sessionStorage.setItem(prefix + key, value),
    removeItem: async (key) => sessionStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(sessionStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
