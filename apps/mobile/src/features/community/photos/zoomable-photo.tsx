import type { Photo } from '@serambi/contracts/files';
import { spacing } from '@serambi/design-tokens';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AuthenticatedImage } from '../../../common/images/authenticated-image';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

interface ZoomablePhotoProps {
  photo: Photo;
  accessibilityLabel: string;
  /** A horizontal swipe while not zoomed: 1 towards the next photo, -1 towards the previous. */
  onSwipe(step: number): void;
}

export function ZoomablePhoto({
  photo,
  accessibilityLabel,
  onSwipe,
}: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const displayedHeight = Math.min(height, (width * photo.height) / photo.width);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const limitOffsets = (targetScale: number): void => {
    'worklet';
    const maxX = (width * (targetScale - 1)) / 2;
    const maxY = (displayedHeight * (targetScale - 1)) / 2;
    offsetX.set(withTiming(clamp(offsetX.get(), -maxX, maxX)));
    offsetY.set(withTiming(clamp(offsetY.get(), -maxY, maxY)));
  };
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => limitOffsets(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      if (scale.get() > 1) offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX }) => {
      const isSwipe = scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
      limitOffsets(scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(spacing.xxl)
    .onEnd(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      limitOffsets(targetScale);
    });
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[styles.photo, animatedStyle]}>
          <AuthenticatedImage
            path={photo.url}
            accessibilityLabel={accessibilityLabel}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  photo: { flex: 1, pointerEvents: 'none' },
});
