import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import type { Stamp } from '@/api/generated/types.gen';
import { Bird } from '@/components/artwork/Bird';
import { getEnvelopeLayout } from '@/components/artwork/Envelope';
import { Motif } from '@/components/artwork/Motif';
import { WaxSeal } from '@/components/artwork/WaxSeal';
import { StampImage } from '@/features/stationery/StampImage';
import { playHaptic } from '@/services/haptics';
import { radii, shadows, spacing } from '@/theme';

const WIDTH = 230;
const BIRD_SIZE = 84;
const SEAL_DURATION_MS = 380;
const { height: HEIGHT, sealSize: SEAL_SIZE, sealPosition: SEAL_POSITION } = getEnvelopeLayout(WIDTH);

/** An envelope on which, once `isSealed`, the wax drops and the bird lands. Reduced motion shows the last frame. */
export function SealingEnvelope({ stamp, isSealed }: { stamp: Stamp; isSealed: boolean }) {
  const sealProgress = useSharedValue(0);
  const liftProgress = useSharedValue(0);

  useEffect(() => {
    if (!isSealed) return;
    sealProgress.set(withTiming(1, { duration: SEAL_DURATION_MS, easing: Easing.in(Easing.cubic) }));
    liftProgress.set(withDelay(SEAL_DURATION_MS, withSpring(1, { duration: 700, dampingRatio: 0.65 })));
    const timer = setTimeout(() => playHaptic('success'), SEAL_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSealed, liftProgress, sealProgress]);

  const envelopeStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -8 * liftProgress.get() }, { rotate: `${-4 * liftProgress.get()}deg` }],
  }));
  const sealStyle = useAnimatedStyle(() => ({
    opacity: sealProgress.get(),
    transform: [{ scale: interpolate(sealProgress.get(), [0, 1], [2.6, 1]) }],
  }));
  const birdStyle = useAnimatedStyle(() => ({
    opacity: liftProgress.get(),
    transform: [{ translateX: -110 * (1 - liftProgress.get()) }, { translateY: -90 * (1 - liftProgress.get()) }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.envelope, envelopeStyle]}>
      <Motif name="envelope" width={WIDTH} height={HEIGHT} />
      <View style={styles.stamp}>
        <StampImage stamp={stamp} width={38} />
      </View>
      <Animated.View style={[styles.seal, sealStyle]}>
        <WaxSeal size={SEAL_SIZE} />
      </Animated.View>
      <Animated.View style={[styles.bird, birdStyle]}>
        <Bird size={BIRD_SIZE} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  envelope: {
    width: WIDTH,
    height: HEIGHT,
    marginTop: spacing.xl,
    borderRadius: radii.paper,
    boxShadow: shadows.paper,
  },
  stamp: { position: 'absolute', right: spacing.md, bottom: spacing.md, transform: [{ rotate: '6deg' }] },
  seal: { position: 'absolute', ...SEAL_POSITION },
  bird: { position: 'absolute', right: 0, top: -BIRD_SIZE * 0.72 },
});
