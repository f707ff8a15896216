import { StyleSheet, View } from 'react-native';

import { radii, shadows } from '@/theme';

import { Motif } from './Motif';
import { WaxSeal } from './WaxSeal';

/** Returns the measurements of the envelope drawing at `width`. */
export function getEnvelopeLayout(width: number) {
  const sealSize = width * 0.25;
  return {
    height: width * 0.68,
    flapHeight: width * 0.4,
    sealSize,
    sealPosition: { left: (width - sealSize) / 2, top: width * 0.36 - sealSize / 2 },
  };
}

/** A closed envelope with its wax seal. */
export function Envelope({ width }: { width: number }) {
  const { height, sealSize, sealPosition } = getEnvelopeLayout(width);
  return (
    <View style={[styles.envelope, { width, height }]}>
      <Motif name="envelope" width={width} height={height} />
      <View style={[styles.seal, sealPosition]}>
        <WaxSeal size={sealSize} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  envelope: { borderRadius: radii.paper, boxShadow: shadows.paper },
  seal: { position: 'absolute' },
});
