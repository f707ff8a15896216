import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Motif } from '@/components/artwork/Motif';

import { getPhaseProgress } from './useOpeningTimeline';

const BIRD_WIDTH = 168;
const BIRD_HEIGHT = 120;
// The drawing's y coordinates of the shoulder and the feet, as fractions of its height.
const SHOULDER_FRACTION = 0.55;
const FEET_FRACTION = 0.88;
const RELEASE_PROGRESS = 0.5;
const WING_BEAT_COUNT = 7;

/** The bird carries `children` in from the left, lets go, and leaves to the right. */
export function BirdDelivery({ progress, children }: { progress: SharedValue<number>; children: ReactNode }) {
  const { width } = useWindowDimensions();

  const flightStyle = useAnimatedStyle(() => {
    const remaining = interpolate(progress.get(), [0, RELEASE_PROGRESS], [1, 0], 'clamp');
    const distance = remaining * remaining;
    return {
      transform: [
        { translateX: -width * 0.75 * distance },
        { translateY: -150 * distance + 36 * Math.sin(Math.PI * remaining) },
        { rotate: `${12 * distance}deg` },
        { scale: 1 - 0.6 * remaining },
      ],
    };
  });
  const birdStyle = useAnimatedStyle(() => {
    const departure = getPhaseProgress(progress.get(), RELEASE_PROGRESS - 0.04, 1);
    return {
      transform: [
        { translateX: width * departure },
        { translateY: -260 * departure },
        { rotate: `${-24 * departure}deg` },
      ],
    };
  });
  const wingStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: 0.2 + 0.8 * Math.cos(2 * Math.PI * WING_BEAT_COUNT * progress.get()) }],
  }));

  return (
    <Animated.View style={flightStyle}>
      {children}
      <Animated.View style={[styles.bird, birdStyle]}>
        <Motif name="flying-bird" width={BIRD_WIDTH} height={BIRD_HEIGHT} />
        <View style={StyleSheet.absoluteFill}>
          <Animated.View style={[styles.wing, wingStyle]}>
            <Motif name="flying-bird-wing" width={BIRD_WIDTH} height={BIRD_HEIGHT} />
          </Animated.View>
        </View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bird: { position: 'absolute', top: -BIRD_HEIGHT * FEET_FRACTION, left: '50%', marginLeft: -BIRD_WIDTH / 2 },
  wing: { transformOrigin: `50% ${Math.round(SHOULDER_FRACTION * 100)}%` },
});
