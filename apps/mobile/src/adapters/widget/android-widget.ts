import { getLocales } from 'expo-localization';
import {
  registerWidgetTaskHandler,
  requestPinWidget,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import { z } from 'zod';
import { resolveLanguage } from '../../common/preferences/preferences';
import { createWidgetController } from '../../features/widgets/runtime/widget-controller';
import { getWidgetTexts } from '../../features/widgets/runtime/widget-texts';
import type { HomeScreenWidget } from '../../ports/home-screen-widget';
import { createSecureStorage } from '../secure-storage';
import { renderAndroidWidget } from './android-widget-view';

/** The widget's name in app.config.js. */
const WIDGET_NAME = 'DoorWidget';

// The provider class from plugins/with-widget-provider.js adds `tappedAtMs`.
const tapSchema = z.object({ doorId: z.string(), tappedAtMs: z.number() });

/** Registers the headless task, so it must be called while the entry point is evaluated. */
export function createAndroidWidget(): HomeScreenWidget {
  const storage = createSecureStorage({ keychainService: 'widget' });
  const { reloadWidgets, handleTap } = createWidgetController({
    storage,
    getDefaultTexts: () => getWidgetTexts(resolveLanguage('system', getLocales())),
    drawView: (view) =>
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (size) => renderAndroidWidget(view, size),
      }),
  });

  registerWidgetTaskHandler(async ({ widgetAction, clickActionData }) => {
    if (widgetAction === 'WIDGET_CLICK') await handleTap(tapSchema.parse(clickActionData));
    else if (widgetAction !== 'WIDGET_DELETED') await reloadWidgets();
  });

  return {
    storage,
    reloadWidgets,
    requestPin: () => requestPinWidget({ widgetName: WIDGET_NAME }),
  };
}
