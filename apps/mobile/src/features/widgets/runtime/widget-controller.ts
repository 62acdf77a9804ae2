import type { SecureStorage } from '../../../ports/storage';
import { sendOpenRequest, type WidgetTap } from './send-open-request';
import { readWidgetItem, type TileState, type WidgetTexts } from './widget-storage';
import { buildWidgetView, type WidgetView } from './widget-view';

const RESULT_DURATION_MS = 3000;

interface WidgetHost {
  storage: SecureStorage;
  /** For a widget that is added before the app has run. */
  getDefaultTexts(): WidgetTexts;
  drawView(view: WidgetView): unknown;
}

export interface WidgetController {
  reloadWidgets(): Promise<void>;
  /** Resolves when the result has been shown. Until then, further taps on the door are ignored. */
  handleTap(tap: WidgetTap): Promise<void>;
}

/** The widget's behaviour, which needs neither a session nor a mounted app. */
export function createWidgetController({
  storage,
  getDefaultTexts,
  drawView,
}: WidgetHost): WidgetController {
  const states = new Map<string, TileState>();

  async function reloadWidgets(): Promise<void> {
    const [texts, account] = await Promise.all([
      readWidgetItem(storage, 'texts'),
      readWidgetItem(storage, 'account'),
    ]);
    await drawView(buildWidgetView(texts ?? getDefaultTexts(), account?.doors, states));
  }

  async function handleTap(tap: WidgetTap): Promise<void> {
    if (states.has(tap.doorId)) return;
    states.set(tap.doorId, 'opening');
    try {
      const [state] = await Promise.all([sendOpenRequest(storage, tap), reloadWidgets()]);
      states.set(tap.doorId, state);
      await reloadWidgets();
      await new Promise((resolve) => setTimeout(resolve, RESULT_DURATION_MS));
    } finally {
      states.delete(tap.doorId);
      await reloadWidgets();
    }
  }

  return { reloadWidgets, handleTap };
}
