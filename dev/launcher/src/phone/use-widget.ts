import { createWidgetController } from '@serambi/mobile/src/features/widgets/runtime/widget-controller';
import {
  type WidgetItems,
  writeWidgetItem,
} from '@serambi/mobile/src/features/widgets/runtime/widget-storage';
import { getWidgetTexts } from '@serambi/mobile/src/features/widgets/runtime/widget-texts';
import type { WidgetView } from '@serambi/mobile/src/features/widgets/runtime/widget-view';
import type { SecureStorage } from '@serambi/mobile/src/ports/storage';
import { useEffect, useState } from 'react';

interface PreviewMessage {
  widgetItems?: { [Key in keyof WidgetItems]: WidgetItems[Key] | null };
}

const items = new Map<string, string>();
const storage: SecureStorage = {
  getItem: async (key) => items.get(key) ?? null,
  setItem: async (key, value) => void items.set(key, value),
  removeItem: async (key) => void items.delete(key),
};

/** Runs the Android widget's controller on the storage that the framed phone posts. */
export function useWidget(previewUrl: string): {
  view: WidgetView | null;
  tapDoor(doorId: string): void;
} {
  const [view, drawView] = useState<WidgetView | null>(null);
  const [controller] = useState(() =>
    createWidgetController({ storage, drawView, getDefaultTexts: () => getWidgetTexts('en') }),
  );

  useEffect(() => {
    async function handleMessage({
      origin,
      data,
    }: MessageEvent<PreviewMessage | null>): Promise<void> {
      if (origin !== new URL(previewUrl).origin || !data?.widgetItems) return;
      const { account, clockOffsetMs, texts } = data.widgetItems;
      await Promise.all([
        // The preview's origin serves the same API, but a browser would refuse this page's request.
        writeWidgetItem(storage, 'account', account && { ...account, serverUrl: location.origin }),
        writeWidgetItem(storage, 'clockOffsetMs', clockOffsetMs),
        writeWidgetItem(storage, 'texts', texts),
      ]);
      await controller.reloadWidgets();
    }
    void controller.reloadWidgets();
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [controller, previewUrl]);

  return {
    view,
    tapDoor: (doorId) => void controller.handleTap({ doorId, tappedAtMs: Date.now() }),
  };
}
