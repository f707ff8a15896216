import { useId } from 'react';
import Svg, { ClipPath, Defs, G, parse, Path } from 'react-native-svg';

import { MOTIF_SVGS } from '@/api/generated/artwork';

import { Motif } from './Motif';

const CRACK_LINE = 'M54 0 48 20 56 34 45 50 54 64 46 80 51 100';
const HALF_OUTLINES = { left: `${CRACK_LINE}H0V0Z`, right: `${CRACK_LINE}H100V0Z` };
const SEAL_SHAPES = parse(MOTIF_SVGS.seal)?.children;

export function WaxSeal({ size }: { size: number }) {
  return <Motif name="seal" width={size} height={size} />;
}

/** One side of a cracked seal, in a box of the whole seal's size. */
export function SealHalf({ side, size }: { side: 'left' | 'right'; size: number }) {
  const clipId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <ClipPath id={clipId}>
          <Path d={HALF_OUTLINES[side]} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>{SEAL_SHAPES}</G>
    </Svg>
  );
}
