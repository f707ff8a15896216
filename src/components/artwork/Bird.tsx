import Svg, { Circle, Path } from 'react-native-svg';

const PLUMAGE = {
  waxwing: { body: '#C9A183', wing: '#6F6A70', mask: '#1C222B' },
  blue: { body: '#5E93B8', wing: '#234A70', mask: '#1C222B' },
};

export const BIRD_OUTLINE =
  'M88 33 77 28C73 20 65 17 57 16L40 9C43 16 46 20 50 24 46 31 43 37 37 45 31 53 27 62 23 69L7 89 16 93 34 75C56 78 73 65 75 46 75 42 76 39 78 36Z';

export function Bird({ size, plumage = 'waxwing' }: { size: number; plumage?: keyof typeof PLUMAGE }) {
  const { body, wing, mask } = PLUMAGE[plumage];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={BIRD_OUTLINE} fill={body} />
      <Path d="M23 69 7 89 16 93 34 75Z" fill={wing} />
      <Path d="M10 85 7 89 16 93 20 89Z" fill="#E2B13C" />
      <Path d="M55 40C64 50 55 68 22 75 30 58 40 38 55 40Z" fill={wing} />
      <Path d="M88 33 77 28 56 23C61 32 69 36 78 36Z" fill={mask} />
      <Circle cx={70} cy={30} r={1.5} fill="#FFFFFF" />
      <Path d="M43 57 37 63M48 59 42 65" stroke="#D5402F" strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}
