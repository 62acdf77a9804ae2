import { spacing } from '@serambi/design-tokens';
import { type ReactElement, useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '../display/card';
import { Column, Row } from '../primitives/layout';
import { useTheme } from '../theme/theme-provider';
import { useUiConfig } from '../theme/ui-config-provider';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = spacing.sm,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    // Reanimated does not repeat when the system's reduced motion setting is on.
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted },
        style,
        animatedStyle,
      ]}
    />
  );
}

/** The loading state of a list of cards. */
export function SkeletonList({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  const { labels } = useUiConfig();
  return (
    <Column accessible role="progressbar" aria-label={labels.loading} gap="md">
      {[...Array(rowCount).keys()].map((rowIndex) => (
        <Card key={rowIndex}>
          <Row gap="md">
            <Skeleton width={42} height={42} radius={21} />
            <Column flex={1} gap="sm">
              <Skeleton width="55%" />
              <Skeleton width="80%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}
