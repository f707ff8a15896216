import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Paper, Stamp } from '@/api/generated/types.gen';
import { getEnvelopeLayout } from '@/components/artwork/Envelope';
import { Motif } from '@/components/artwork/Motif';
import { Text } from '@/components/Text';
import { PaperSurface } from '@/features/stationery/PaperSurface';
import { StampImage } from '@/features/stationery/StampImage';
import { lightTheme, radii, shadows, spacing } from '@/theme';

import { CrackingSeal } from './CrackingSeal';
import { getPhaseProgress } from './useOpeningTimeline';

const TILT_DEGREES = -3;
const LINE_WIDTHS = ['38%', '100%', '94%', '100%', '62%'] as const;

interface OpeningEnvelopeProps {
  width: number;
  paper: Paper;
  stamp: Stamp;
  address: string;
  /** From 0 to 1: the seal cracks, the flap lifts, and the sheet slides out. */
  progress: DerivedValue<number>;
}

/** Returns the flap's vertical scale: 1 when closed, 0 when edge-on and -1 when open. */
function getFlapScale(progress: number): number {
  'worklet';
  return Math.cos(Math.PI * getPhaseProgress(progress, 0.18, 0.5));
}

export function OpeningEnvelope({ width, paper, stamp, address, progress }: OpeningEnvelopeProps) {
  const { height, flapHeight, sealSize, sealPosition } = getEnvelopeLayout(width);

  const envelopeStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: height * 0.32 * getPhaseProgress(progress.get(), 0.25, 0.9) },
      { rotate: `${TILT_DEGREES * (1 - getPhaseProgress(progress.get(), 0.1, 0.5))}deg` },
    ],
  }));
  // The flap is drawn twice, because it starts in front of the sheet and ends behind it.
  const closedFlapStyle = useAnimatedStyle(() => {
    const scaleY = getFlapScale(progress.get());
    return { opacity: scaleY > 0 ? 1 : 0, transform: [{ scaleY }] };
  });
  const openFlapStyle = useAnimatedStyle(() => {
    const scaleY = getFlapScale(progress.get());
    return { opacity: scaleY > 0 ? 0 : 1, transform: [{ scaleY }] };
  });
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -height * 0.8 * getPhaseProgress(progress.get(), 0.44, 0.92) }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.envelope, { width, height }, envelopeStyle]}>
      <Motif name="envelope-back" width={width} height={height} />
      <Animated.View style={[styles.flap, openFlapStyle]}>
        <Motif name="envelope-lining" width={width} height={flapHeight} />
      </Animated.View>
      <Animated.View style={[styles.sheet, sheetStyle]}>
        <PaperSurface paper={paper} style={styles.paper}>
          <View style={styles.stamp}>
            <StampImage stamp={stamp} width={width * 0.14} />
          </View>
          {LINE_WIDTHS.map((lineWidth, index) => (
            <View key={index} style={[styles.line, { width: lineWidth }]} />
          ))}
        </PaperSurface>
      </Animated.View>
      <View style={StyleSheet.absoluteFill}>
        <Motif name="envelope-front" width={width} height={height} />
      </View>
      <Text variant="script" align="center" numberOfLines={1} allowFontScaling={false} style={styles.address}>
        {address}
      </Text>
      <Animated.View style={[styles.flap, closedFlapStyle]}>
        <Motif name="envelope-flap" width={width} height={flapHeight} />
      </Animated.View>
      <View style={[styles.seal, sealPosition]}>
        <CrackingSeal size={sealSize} progress={progress} />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  envelope: { borderRadius: radii.paper, boxShadow: shadows.floating },
  flap: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top' },
  sheet: { position: 'absolute', top: spacing.sm, bottom: spacing.sm, left: spacing.md, right: spacing.md },
  paper: { flex: 1, gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: 24, boxShadow: [] },
  stamp: { alignSelf: 'flex-end', marginBottom: -spacing.gutter },
  line: { height: 5, borderRadius: radii.full, backgroundColor: lightTheme.colors.primary, opacity: 0.18 },
  address: {
    position: 'absolute',
    left: '14%',
    right: '14%',
    bottom: '7%',
    fontSize: 27,
    lineHeight: 34,
    color: lightTheme.colors.primary,
  },
  seal: { position: 'absolute' },
});
