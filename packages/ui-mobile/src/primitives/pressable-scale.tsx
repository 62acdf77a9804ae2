import { motion } from '@serambi/design-tokens';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SCALE_RANGE = 1 - motion.pressScale;

interface PressableScaleProps
  extends Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> {
  /** False for a control that shows its own disabled state, in text that must stay readable. */
  isDimmedWhenDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Scales on a spring while pressed. With reduced motion it dims instead. */
export function PressableScale({
  role = 'button',
  isDimmedWhenDisabled = true,
  style,
  ...props
}: PressableScaleProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const pressProgress = useSharedValue(0);
  const baseOpacity = isDimmedWhenDisabled && props.disabled && !props['aria-busy'] ? 0.45 : 1;
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: baseOpacity * (isMotionReduced ? 1 - 0.3 * pressProgress.get() : 1),
    transform: [{ scale: isMotionReduced ? 1 : 1 - SCALE_RANGE * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withSpring(1, motion.pressSpring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.pressSpring))}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
