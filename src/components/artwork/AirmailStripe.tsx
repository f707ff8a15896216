import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { MOTIF_SVGS } from '@/api/generated/artwork';

/** A red and blue band as wide as its parent. */
export function AirmailStripe({ style }: { style?: StyleProp<ViewStyle> }) {
  return (
    <View aria-hidden style={[styles.stripe, style]}>
      <SvgXml xml={MOTIF_SVGS['airmail-stripe']} width="100%" height="100%" preserveAspectRatio="none" />
    </View>
  );
}

const styles = StyleSheet.create({ stripe: { height: 7, alignSelf: 'stretch', overflow: 'hidden' } });
