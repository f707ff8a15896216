import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/Text';
import { radii, spacing } from '@/theme';
import { RED_ENVELOPE_COLORS as COLORS } from '@/theme/moneyColors';

import { Coin, ENVELOPE_RATIOS, Glow, RedEnvelopeFlap, RedEnvelopePocket, RedEnvelopeSeal } from './RedEnvelopeArtwork';

const DURATION_MS = 1600;
const WIDTH = 200;
const NOTE_RISE = 112;
const GLOW_SIZE = 320;
const SEAL_SIZE = WIDTH * ENVELOPE_RATIOS.seal;
const FLAP_HEIGHT = WIDTH * ENVELOPE_RATIOS.flapHeight;

/** Where each coin comes to rest, relative to the envelope's opening. */
const COINS = [
  { x: -128, y: -104, size: 30 },
  { x: -70, y: -146, size: 20 },
  { x: -134, y: -22, size: 20 },
  { x: -122, y: 66, size: 14 },
  { x: 12, y: -152, size: 14 },
  { x: 88, y: -142, size: 26 },
  { x: 132, y: -72, size: 18 },
  { x: 128, y: 20, size: 30 },
];

/** Returns how far `progress` is through the phase from `start` to `end`, eased out. */
function getPhase(progress: number, start: number, end: number): number {
  'worklet';
  return 1 - (1 - interpolate(progress, [start, end], [0, 1], 'clamp')) ** 3;
}

function FlyingCoin({ x, y, size, progress }: (typeof COINS)[number] & { progress: SharedValue<number> }) {
  const style = useAnimatedStyle(() => {
    const phase = getPhase(progress.get(), 0.55, 1);
    return { transform: [{ translateX: x * phase }, { translateY: y * phase }, { rotate: `${x * 3 * phase}deg` }] };
  });
  return (
    <Animated.View style={[styles.layer, style]}>
      <Coin size={size} />
    </Animated.View>
  );
}

/** The seal spins, the flap lifts, and a note with the amount rises among coins. Reduced motion shows the end. */
export function OpeningRedEnvelope({ amount, greeting }: { amount: string; greeting: string }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear })), [progress]);

  const sealStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.cos(getPhase(progress.get(), 0, 0.34) * 4 * Math.PI) }],
  }));
  const closedFlapStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: interpolate(progress.get(), [0.32, 0.44], [1, 0], 'clamp') }],
  }));
  const openFlapStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: -getPhase(progress.get(), 0.44, 0.6) }] }));
  const glowStyle = useAnimatedStyle(() => ({ opacity: getPhase(progress.get(), 0.45, 0.9) }));
  const noteStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -NOTE_RISE * getPhase(progress.get(), 0.5, 0.9) }],
  }));

  return (
    <View aria-hidden style={styles.stage}>
      <Animated.View style={[styles.layer, styles.glow, glowStyle]}>
        <Glow size={GLOW_SIZE} />
      </Animated.View>
      <Animated.View style={[styles.layer, styles.flap, styles.openFlap, openFlapStyle]}>
        <RedEnvelopeFlap width={WIDTH} color={COLORS.lining} />
      </Animated.View>
      {COINS.map((coin) => (
        <FlyingCoin key={coin.x} {...coin} progress={progress} />
      ))}
      <Animated.View style={[styles.layer, styles.note, noteStyle]}>
        <Text variant="numeral" allowFontScaling={false} numberOfLines={1} adjustsFontSizeToFit style={styles.amount}>
          {amount}
        </Text>
      </Animated.View>
      <RedEnvelopePocket width={WIDTH} greeting={greeting} />
      <Animated.View style={[styles.layer, styles.flap, closedFlapStyle]}>
        <RedEnvelopeFlap width={WIDTH} />
      </Animated.View>
      <Animated.View style={[styles.layer, styles.seal, sealStyle]}>
        <RedEnvelopeSeal size={SEAL_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', marginTop: NOTE_RISE + 44 },
  layer: { position: 'absolute', top: 0 },
  glow: { top: -GLOW_SIZE / 2 - NOTE_RISE / 3 },
  flap: { transformOrigin: 'top' },
  openFlap: { top: 2 * WIDTH * ENVELOPE_RATIOS.cornerRadius },
  seal: { top: FLAP_HEIGHT - SEAL_SIZE * 0.6 },
  note: {
    top: spacing.xs,
    width: WIDTH - 2 * spacing.md,
    height: WIDTH,
    alignItems: 'center',
    paddingTop: 26,
    borderWidth: 3,
    borderColor: COLORS.gold,
    borderRadius: radii.field,
    backgroundColor: COLORS.note,
  },
  amount: { fontSize: 36, lineHeight: 52, color: COLORS.gradient[1] },
});
