import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { SealHalf, WaxSeal } from '@/components/artwork/WaxSeal';

import { getPhaseProgress } from './useOpeningTimeline';

interface CrackingSealProps {
  size: number;
  progress: DerivedValue<number>;
}

export function CrackingSeal({ size, progress }: CrackingSealProps) {
  // The whole seal covers the seam that antialiasing leaves between the halves.
  const wholeStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 0 : 1 }));
  return (
    <View>
      <FallingHalf side="left" size={size} progress={progress} />
      <FallingHalf side="right" size={size} progress={progress} />
      <Animated.View style={wholeStyle}>
        <WaxSeal size={size} />
      </Animated.View>
    </View>
  );
}

function FallingHalf({ side, size, progress }: CrackingSealProps & { side: 'left' | 'right' }) {
  const direction = side === 'left' ? -1 : 1;
  const halfStyle = useAnimatedStyle(() => {
    const crack = getPhaseProgress(progress.get(), 0, 0.07);
    const fall = getPhaseProgress(progress.get(), 0.13, 0.5);
    return {
      opacity: 1 - getPhaseProgress(progress.get(), 0.28, 0.42),
      transform: [
        { translateX: direction * size * (0.05 * crack + 0.45 * fall) },
        { translateY: size * 1.2 * fall * fall },
        { rotate: `${direction * (5 * crack + 40 * fall)}deg` },
      ],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, halfStyle]}>
      <SealHalf side={side} size={size} />
    </Animated.View>
  );
}
