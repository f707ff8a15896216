import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const HEIGHT_RATIO = 0.75;

/** A brown-paper parcel, tied with red string. */
export function Parcel({ width }: { width: number }) {
  return (
    <Svg aria-hidden width={width} height={width * HEIGHT_RATIO} viewBox="0 0 200 150">
      <Ellipse cx={100} cy={138} rx={86} ry={7} fill="#3C2814" opacity={0.12} />
      <Rect x={26} y={46} width={148} height={92} rx={5} fill="#E0BF8F" />
      <Path d="M26 51a5 5 0 0 1 5-5h138a5 5 0 0 1 5 5v11H26Z" fill="#EBD0A6" />
      <Path d="M26 62 50 100 26 134Z" fill="#D3AD77" />
      <Path d="M82 46v92M26 108h148" stroke="#AE342B" strokeWidth={3} />
      <Path
        d="M82 46C60 46 46 34 54 24s24 6 28 22c4-18 22-34 31-24s-9 24-31 24M82 46 66 72M82 46l12 22"
        fill="none"
        stroke="#C23F33"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <G transform="rotate(5 148 82)">
        <Rect x={134} y={66} width={28} height={33} rx={1.5} fill="#FFFDF8" />
        <Rect x={137} y={69} width={22} height={27} fill="#F4CFA3" />
        <Circle cx={152} cy={78} r={4} fill="#E2674A" />
        <Path d="m137 88 7-9 7 9 8-3v11h-22Z" fill="#3F3D5C" />
      </G>
      <Path
        d="M100 78q4-4 8 0t8 0 8 0 8 0M100 86q4-4 8 0t8 0 8 0 8 0M100 120h44M100 128h28"
        fill="none"
        stroke="#234A70"
        strokeWidth={1.6}
        strokeLinecap="round"
        opacity={0.7}
      />
    </Svg>
  );
}
