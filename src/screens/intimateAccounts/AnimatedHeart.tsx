import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/Icon';

const DURATION_MS = 800;
const PARTICLE_COUNT = 7;
const PARTICLE_DISTANCE = 46;
const PARTICLE_ANGLES = Array.from({ length: PARTICLE_COUNT }, (_, index) => (2 * Math.PI * index) / PARTICLE_COUNT);

/** A heart that beats and scatters small hearts whenever `intimacy` rises, whichever partner raised it. */
export function AnimatedHeart({ intimacy }: { intimacy: number }) {
  const progress = useSharedValue(1);
  const previousIntimacy = useRef(intimacy);

  useEffect(() => {
    if (intimacy > previousIntimacy.current) {
      progress.set(0);
      progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.quad) }));
    }
    previousIntimacy.current = intimacy;
  }, [intimacy, progress]);

  const beatStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 0.35, 1], [1, 1.7, 1]) }],
  }));

  return (
    <View style={styles.container}>
      {PARTICLE_ANGLES.map((angle) => (
        <Particle key={angle} angle={angle} progress={progress} />
      ))}
      <Animated.View style={beatStyle}>
        <Icon name="heart" color="tertiary" />
      </Animated.View>
    </View>
  );
}

function Particle({ angle, progress }: { angle: number; progress: SharedValue<number> }) {
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.6, 1], [1, 1, 0]),
    transform: [
      { translateX: Math.sin(angle) * PARTICLE_DISTANCE * progress.get() },
      { translateY: -Math.cos(angle) * PARTICLE_DISTANCE * progress.get() },
    ],
  }));
  return (
    <Animated.View style={[styles.particle, style]}>
      <Icon name="heart" size={12} color="tertiary" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 1, alignItems: 'center', justifyContent: 'center' },
  particle: { position: 'absolute' },
});
