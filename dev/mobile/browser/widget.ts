import { readWidgetItem } from '@serambi/mobile/src/features/widgets/runtime/widget-storage';
import type { HomeScreenWidget } from '@serambi/mobile/src/ports/home-screen-widget';
import { createBrowserStorage } from './storage';

/** Posts the widget's storage to the launcher, whose widget card stands in for a home screen. */
export function createBrowserWidget(): HomeScreenWidget {
  const storage = createBrowserStorage('widget');
  return {
    storage,
    async reloadWidgets() {
      const widgetItems = {
        account: await readWidgetItem(storage, 'account'),
        clockOffsetMs: await readWidgetItem(storage, 'clockOffsetMs'),
        texts: await readWidgetItem(storage, 'texts'),
      };
      window.parent.postMessage({ widgetItems }, '*');
    },
  };
}
