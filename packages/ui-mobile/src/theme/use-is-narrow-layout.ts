import { useWindowDimensions } from 'react-native';

/** The window width, divided by the text scale, below which a long word no longer fits beside an icon. */
const MIN_SCALED_WIDTH = 230;

/** Whether rows should omit their decorative icons to leave the width to the text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
