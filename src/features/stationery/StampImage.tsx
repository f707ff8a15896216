import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { STAMP_SVGS } from '@/api/generated/artwork';
import type { Stamp } from '@/api/generated/types.gen';

const HEIGHT_RATIO = 1.16;

/** A decorative stamp. A control that offers it is labelled with `stationery.stamps.<id>`. */
export function StampImage({ stamp, width }: { stamp: Stamp; width: number }) {
  return (
    <View aria-hidden>
      <SvgXml xml={STAMP_SVGS[stamp]} width={width} height={width * HEIGHT_RATIO} />
    </View>
  );
}
