import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useAppTheme } from '@/theme';

const DOT_COLUMNS = [52, 71, 90, 109];
const DOT_ROWS = [68, 86, 104];

/** A calendar leaf with one date marked by a heart. */
export function CalendarPicture() {
  const { colors } = useAppTheme();
  return (
    <Svg aria-hidden width={180} height={158} viewBox="0 0 160 140">
      <Circle cx={80} cy={72} r={66} fill={colors.surfaceVariant} />
      <G transform="rotate(-5 80 72)">
        <Rect x={36} y={28} width={89} height={92} rx={4} fill={colors.surface} stroke={colors.outlineVariant} />
        <Path d="M36 32a4 4 0 0 1 4-4h81a4 4 0 0 1 4 4v20H36Z" fill={colors.primary} />
        <Path d="M58 21v15M103 21v15" stroke={colors.outline} strokeWidth={4} strokeLinecap="round" />
        {DOT_ROWS.flatMap((y) =>
          DOT_COLUMNS.map((x) => <Circle key={`${x},${y}`} cx={x} cy={y} r={3} fill={colors.outlineVariant} />),
        )}
        <Path d="M90 97c-19-12-9-26 0-17 9-9 19 5 0 17Z" fill={colors.tertiary} />
      </G>
    </Svg>
  );
}
