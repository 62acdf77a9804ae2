import { pushDataSchema } from '@serambi/contracts/notifications';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../../common/adapters-context';

const TAB_PATH = /^\/(passes|activity|notices|more)?(\?|$)/;

/** Opens the screen that a tapped notification names. Anything but an app path is ignored. */
export function usePushNavigation(): void {
  const { pushGateway } = useAdapters();
  useEffect(
    () =>
      pushGateway.onOpen((message) => {
        const { data: path } = pushDataSchema.shape.path.safeParse(message.path);
        if (!path) return;
        // Navigating to a tab from a screen above the tabs would mount a second set of them.
        if (TAB_PATH.test(path) && router.canDismiss()) router.dismissTo(path);
        else router.navigate(path);
      }),
    [pushGateway],
  );
}
