import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useAppTheme } from '@/theme';

import { Bird } from './Bird';

const SIZE = 132;
const WIRES = { rain: 'M4 82Q60 94 116 78', brokenWire: 'M4 82Q40 91 70 87 80 86 82 98M116 78Q100 80 96 92' };

/** The waxwing waiting on a telegraph wire, in the rain or beside a break in the line. */
export function BirdOnWire({ scene }: { scene: keyof typeof WIRES }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={60} fill={colors.primaryContainer} />
        <G fill="none" strokeLinecap="round" strokeWidth={2}>
          <Path d={WIRES[scene]} stroke={colors.onSurfaceVariant} />
          <Path d="M46 76V87M53 74V87" stroke={colors.onSurfaceVariant} />
          {scene === 'rain' ? (
            <Path d="M80 47 78 53M90 47 88 53M100 47 98 53M84 60 82 66M94 60 92 66" stroke="#5E93B8" />
          ) : (
            <Path d="M86 104 87 108M92 101 96 104M89 86 89 82" stroke="#E2B13C" />
          )}
        </G>
        <Path
          d="M78 40A7 7 0 0 1 77 26 10 10 0 0 1 96 25 7.5 7.5 0 0 1 99 40Z"
          fill={scene === 'rain' ? '#8FA3B8' : '#FFFDF8'}
        />
      </Svg>
      <View style={styles.bird}>
        <Bird size={72} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bird: { position: 'absolute', top: 32, left: 18 } });
