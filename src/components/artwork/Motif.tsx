import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { MOTIF_SVGS } from '@/api/generated/artwork';

interface MotifProps {
  name: keyof typeof MOTIF_SVGS;
  width: number;
  height: number;
}

/** One of the decorative postal drawings. */
export function Motif({ name, width, height }: MotifProps) {
  return (
    <View aria-hidden>
      <SvgXml xml={MOTIF_SVGS[name]} width={width} height={height} />
    </View>
  );
}
