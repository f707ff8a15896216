import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { BIRD_OUTLINE } from '@/components/artwork/Bird';
import { Text } from '@/components/Text';
import { fonts } from '@/theme';
import { RED_ENVELOPE_COLORS as COLORS } from '@/theme/moneyColors';

/** Dimensions as fractions of the envelope's width. */
export const ENVELOPE_RATIOS = { height: 1.3, flapHeight: 0.56, cornerRadius: 0.09, seal: 0.34 };

export function RedEnvelopeFlap({ width, color = COLORS.flap }: { width: number; color?: string }) {
  return (
    <Svg width={width} height={width * ENVELOPE_RATIOS.flapHeight} viewBox="0 0 100 56">
      <Path d="M0 39Q50 73 100 39V30H0Z" fill={COLORS.lining} opacity={0.45} />
      <Path d="M0 9Q0 0 9 0H91Q100 0 100 9V37Q50 70 0 37Z" fill={color} />
    </Svg>
  );
}

export function RedEnvelopeSeal({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={50} fill={COLORS.gold} />
      <Circle cx={50} cy={50} r={43} fill="none" stroke={COLORS.goldShade} strokeWidth={2} />
      <G transform="translate(21 19) scale(0.6)">
        <Path d={BIRD_OUTLINE} fill={COLORS.gradient[1]} />
        <Circle cx={69} cy={30} r={3} fill={COLORS.gold} />
      </G>
    </Svg>
  );
}

export function Coin({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Circle cx={50} cy={50} r={46} fill={COLORS.gold} stroke={COLORS.goldShade} strokeWidth={8} />
      <Rect x={36} y={36} width={28} height={28} rx={3} fill={COLORS.goldShade} />
    </Svg>
  );
}

export function Glow({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id="envelopeGlow">
          <Stop offset={0.3} stopColor={COLORS.goldShade} stopOpacity={0.7} />
          <Stop offset={1} stopColor={COLORS.flap} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill="url(#envelopeGlow)" />
    </Svg>
  );
}

export function RedEnvelopePocket({ width, greeting }: { width: number; greeting?: string }) {
  const fontSize = width * 0.115;
  return (
    <LinearGradient
      colors={COLORS.gradient}
      start={[0, 0]}
      end={[1, 1]}
      style={[
        styles.pocket,
        {
          width,
          height: width * ENVELOPE_RATIOS.height,
          paddingTop: width * 0.66,
          paddingHorizontal: width * 0.08,
          borderRadius: width * ENVELOPE_RATIOS.cornerRadius,
        },
      ]}
    >
      <Text
        align="center"
        numberOfLines={3}
        allowFontScaling={false}
        style={[styles.greeting, { fontSize, lineHeight: fontSize * 1.25 }]}
      >
        {greeting}
      </Text>
    </LinearGradient>
  );
}

/** A closed red envelope. */
export function RedEnvelopeArtwork({ width, greeting }: { width: number; greeting?: string }) {
  const sealSize = width * ENVELOPE_RATIOS.seal;
  return (
    <View aria-hidden style={styles.artwork}>
      <RedEnvelopePocket width={width} greeting={greeting} />
      <View style={styles.closure}>
        <RedEnvelopeFlap width={width} />
        <View style={{ marginTop: -sealSize * 0.6 }}>
          <RedEnvelopeSeal size={sealSize} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { alignSelf: 'center' },
  pocket: { justifyContent: 'center', boxShadow: COLORS.shadow },
  greeting: { fontFamily: fonts.serifItalic, color: COLORS.text },
  closure: { position: 'absolute', top: 0, alignItems: 'center' },
});
