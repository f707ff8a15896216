import { useId } from 'react';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, Rect } from 'react-native-svg';

const SHOE_PRINT = 'M-2.4 1C-4-3-3-8 0-8S4-3 2.4 1ZM-2.3 2.6H2.3V4.6C2.3 7.6-2.3 7.6-2.3 4.6Z';
const PRINT_TRANSFORMS = [
  'translate(52 108) rotate(16)',
  'translate(66 101) rotate(20) scale(0.9)',
  'translate(63 88) rotate(6) scale(0.65)',
  'translate(69 80) scale(0.45)',
];

/** Footprints on a path over two hills. */
export function WalkArtwork({ size = 120 }: { size?: number }) {
  const clipId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={60} cy={60} r={60} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Rect width={120} height={120} fill="#CFE0EC" />
        <Circle cx={82} cy={36} r={12} fill="#F6DFA4" />
        <Path d="M0 62C20 44 44 46 64 60S104 58 120 50V120H0Z" fill="#8FAF7E" />
        <Path d="M0 80C30 64 84 64 120 78V120H0Z" fill="#46704D" />
        <Path d="M30 120C42 100 62 86 60 68H67C84 82 80 102 80 120Z" fill="#F1EADC" />
        <Rect x={25} y={58} width={3} height={20} fill="#5A3E22" />
        <Ellipse cx={26.5} cy={50} rx={10} ry={15} fill="#2F5438" />
        {PRINT_TRANSFORMS.map((transform) => (
          <Path key={transform} d={SHOE_PRINT} transform={transform} fill="#8A5A2B" />
        ))}
      </G>
    </Svg>
  );
}
