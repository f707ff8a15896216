import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;

interface ZoomableViewProps {
  children: ReactNode;
  /** `step` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipeSideways(step: number): void;
  onSwipeDown(): void;
}

/** Zooms by pinch or double tap. A drag pans while zoomed in, and is a swipe otherwise. */
export function ZoomableView({ children, onSwipeSideways, onSwipeDown }: ZoomableViewProps) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const settleOffsets = (targetScale: number) => {
    'worklet';
    const overflowRatio = (targetScale - 1) / 2;
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflowRatio, width * overflowRatio)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflowRatio, height * overflowRatio)));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleOffsets(scale.get()));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, isSuccessful) => {
      settleOffsets(scale.get());
      if (!isSuccessful || scale.get() > 1) return;
      if (Math.abs(translationX) > SWIPE_DISTANCE) scheduleOnRN(onSwipeSideways, -Math.sign(translationX));
      else if (translationY > SWIPE_DISTANCE) scheduleOnRN(onSwipeDown);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(10)
    .onEnd(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      settleOffsets(targetScale);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { flex: 1, overflow: 'hidden' } });
