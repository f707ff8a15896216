import { StyleSheet, View } from 'react-native';

import { type ColorName, useAppTheme } from '@/theme';

import { MAX_LEVEL } from './levels';

export const BAR_PITCH = 6;
const BAR_WIDTH = 3;
const UNPLAYED_OPACITY = 0.3;

interface WaveformProps {
  levels: number[];
  height: number;
  /** The fraction of the bars, from the left, that is drawn in full colour. */
  progress: number;
  color?: ColorName;
}

export function Waveform({ levels, height, progress, color = 'primary' }: WaveformProps) {
  const backgroundColor = useAppTheme().colors[color];
  return (
    <View aria-hidden style={[styles.bars, { height }]}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              backgroundColor,
              height: Math.max(BAR_WIDTH, (level / MAX_LEVEL) * height),
              opacity: index < progress * levels.length ? 1 : UNPLAYED_OPACITY,
            },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', pointerEvents: 'none' },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
