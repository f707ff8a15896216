import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Bird } from '@/components/artwork/Bird';
import { useAppTheme } from '@/theme';

const SIZE = 120;

/** The blue bird, waiting on a branch. */
export function PerchedBird() {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 120 120">
        <Circle cx={60} cy={60} r={60} fill={colors.primaryContainer} />
        <Path d="M57 68 56 84M65 66 66 82" stroke="#59616C" strokeWidth={2} strokeLinecap="round" />
        <Path d="M16 92C44 84 78 82 104 74" stroke="#8A5A2B" strokeWidth={4} strokeLinecap="round" fill="none" />
        <Path d="M90 77C88 68 92 62 100 59 101 67 98 73 90 77Z" fill="#8FAF7E" />
        <Path d="M80 81C89 82 94 87 95 95 87 94 82 89 80 81Z" fill="#46704D" />
        <Circle cx={46} cy={93} r={3.5} fill="#AE342B" />
        <Circle cx={52} cy={91} r={3.5} fill="#D5402F" />
      </Svg>
      <View style={styles.bird}>
        <Bird size={76} plumage="blue" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ bird: { position: 'absolute', top: 16, left: 22 } });
