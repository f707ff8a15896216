import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Motif } from '@/components/artwork/Motif';
import { Icon } from '@/components/Icon';

const PETAL_COUNT = 26;
const NOTE_COUNT = 10;

interface ParticlesProps {
  progress: SharedValue<number>;
}

/** Returns a number from 0 to 1. Multiples of an irrational `step` spread evenly, where random numbers would cluster. */
function getSpreadFraction(index: number, step: number): number {
  return ((index + 1) * step) % 1;
}

export function FallingPetals({ progress }: ParticlesProps) {
  return (
    <View style={styles.layer}>
      {Array.from({ length: PETAL_COUNT }, (_, index) => {
        const size = 11 + 12 * getSpreadFraction(index, Math.SQRT2);
        const startY = index / PETAL_COUNT - 0.25;
        return (
          <Particle
            key={index}
            index={index}
            progress={progress}
            startY={startY}
            endY={startY + size / 45}
            startProgress={0}
            turnDegrees={index % 2 === 0 ? 260 : -200}
          >
            <Motif name="petal" width={size} height={size} />
          </Particle>
        );
      })}
    </View>
  );
}

export function RisingNotes({ progress }: ParticlesProps) {
  return (
    <View style={styles.layer}>
      {Array.from({ length: NOTE_COUNT }, (_, index) => (
        <Particle
          key={index}
          index={index}
          progress={progress}
          startY={0.4}
          endY={0.02 + index * 0.018}
          startProgress={(0.55 * index) / NOTE_COUNT}
          turnDegrees={index % 2 === 0 ? 25 : -25}
        >
          <Icon
            name={index % 3 === 0 ? 'musical-notes' : 'musical-note'}
            size={20 + 14 * getSpreadFraction(index, Math.SQRT2)}
            color={index % 2 === 0 ? 'primary' : 'tertiary'}
          />
        </Particle>
      ))}
    </View>
  );
}

interface ParticleProps extends ParticlesProps {
  index: number;
  /** Fractions of the window's height. */
  startY: number;
  endY: number;
  startProgress: number;
  turnDegrees: number;
  children: ReactNode;
}

function Particle({ index, progress, startY, endY, startProgress, turnDegrees, children }: ParticleProps) {
  const { width, height } = useWindowDimensions();
  const x = width * (0.03 + 0.86 * getSpreadFraction(index, Math.sqrt(3)));
  const style = useAnimatedStyle(() => {
    const travel = interpolate(progress.get(), [startProgress, 1], [0, 1], 'clamp');
    return {
      opacity: interpolate(travel, [0, 0.12], [0, 1], 'clamp'),
      transform: [
        { translateX: x + 16 * Math.sin(5 * travel + index) },
        { translateY: height * interpolate(travel, [0, 1], [startY, endY]) },
        { rotate: `${turnDegrees * travel}deg` },
      ],
    };
  });
  return <Animated.View style={[styles.particle, style]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  particle: { position: 'absolute', top: 0, left: 0 },
});
