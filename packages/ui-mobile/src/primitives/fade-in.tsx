import { motion } from '@serambi/design-tokens';
import { type ReactElement, useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 35;
const MAX_STAGGER_INDEX = 6;

interface FadeInProps extends ViewProps {
  /** Position among siblings, which staggers the start. */
  index?: number;
  /** Distance that the view rises, in points. */
  offset?: number;
}

export function FadeIn({
  index = 0,
  offset = motion.enterOffset,
  style,
  ...props
}: FadeInProps): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const delayMs = Math.min(index, MAX_STAGGER_INDEX) * STAGGER_MS;

  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: motion.enterDurationMs })));
  }, [progress, delayMs]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offset }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
