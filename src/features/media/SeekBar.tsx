import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMinutesAndSeconds } from '@/lib/duration';
import { clamp } from '@/lib/numbers';
import { MIN_TOUCH_SIZE } from '@/theme';

import { resampleLevels } from './levels';
import { BAR_PITCH, Waveform } from './Waveform';

const WAVEFORM_HEIGHT = 26;
const STEP_SECONDS = 5;

interface SeekBarProps {
  levels: number[];
  positionSeconds: number;
  durationSeconds: number;
  onSeek(seconds: number): void;
}

/** A waveform that shows the playback position. A tap seeks, and a screen reader steps by STEP_SECONDS. */
export function SeekBar({ levels, positionSeconds, durationSeconds, onSeek }: SeekBarProps) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const seekTo = (seconds: number) => onSeek(clamp(seconds, 0, durationSeconds));
  return (
    <View
      accessible
      role="slider"
      aria-label={t('media.position')}
      aria-valuemin={0}
      aria-valuemax={Math.round(durationSeconds)}
      aria-valuenow={Math.round(positionSeconds)}
      aria-valuetext={formatMinutesAndSeconds(positionSeconds)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        seekTo(positionSeconds + (actionName === 'increment' ? STEP_SECONDS : -STEP_SECONDS))
      }
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => width > 0}
      onResponderRelease={(event) => seekTo((event.nativeEvent.locationX / width) * durationSeconds)}
      style={styles.bar}
    >
      <Waveform
        levels={resampleLevels(levels, Math.floor(width / BAR_PITCH))}
        height={WAVEFORM_HEIGHT}
        progress={positionSeconds / durationSeconds}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, height: MIN_TOUCH_SIZE, justifyContent: 'center', overflow: 'hidden' },
});
