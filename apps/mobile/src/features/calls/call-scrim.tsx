import { useTheme } from '@serambi/ui-mobile';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

/** Dark enough behind the header and the controls for their text to read over a white picture. */
const STOPS = [
  { offset: 0, stopOpacity: 0.92 },
  { offset: 0.17, stopOpacity: 0.62 },
  { offset: 0.32, stopOpacity: 0 },
  { offset: 0.66, stopOpacity: 0 },
  { offset: 0.88, stopOpacity: 0.7 },
  { offset: 1, stopOpacity: 0.95 },
];

export const CallScrim = memo(function CallScrim(): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="call-scrim" x1="0" y1="0" x2="0" y2="1">
          {STOPS.map((stop) => (
            <Stop key={stop.offset} stopColor={colors.background} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#call-scrim)" />
    </Svg>
  );
});
