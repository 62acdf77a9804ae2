import { useIsFocused } from 'expo-router';
import { useIsAppActive } from '../../common/queries/use-is-app-active';
import { useIsOnline } from '../../common/queries/use-is-online';

/** Whether the screen is in view, in the foreground, and the server can be told so. */
export function useCanMarkRead(): boolean {
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  return isScreenFocused && isAppActive && isOnline;
}
