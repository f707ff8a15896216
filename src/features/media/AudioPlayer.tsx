import { useMutation } from '@tanstack/react-query';
import { useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { MediaInfo } from '@/api/generated/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMinutesAndSeconds } from '@/lib/duration';
import { activatePlaybackSession } from '@/services/audioSession';
import { createThemedStyles, MIN_TOUCH_SIZE, radii, spacing, useAppTheme } from '@/theme';

import { useExclusivePlayback } from './playback';
import { SeekBar } from './SeekBar';
import { useMediaUri } from './useMediaUri';

const STATUS_INTERVAL_MS = 100;

export function AudioPlayer({ media }: { media: MediaInfo }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useAppTheme();
  const file = useMediaUri(media, 'full');
  // Without keepAudioSessionActive, pausing ends the iOS audio session under the player that has just started.
  const player = useAudioPlayer(file.data ?? null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  const { playing, currentTime, didJustFinish } = useAudioPlayerStatus(player);
  const durationSeconds = media.durationSeconds ?? 0;
  const isPlaying = playing && !didJustFinish;

  useExclusivePlayback(isPlaying, () => player.pause());

  useEffect(() => {
    if (!didJustFinish) return;
    player.pause();
    void player.seekTo(0);
  }, [didJustFinish, player]);

  const playback = useMutation({
    async mutationFn() {
      if (!file.data) return void (await file.refetch({ throwOnError: true }));
      await activatePlaybackSession();
      player.play();
    },
  });

  const idleIcon = file.isError ? 'refresh' : 'play';
  const idleLabel = file.isError ? t('media.reloadVoice') : t('media.playVoice');
  return (
    <View style={styles.pill}>
      <Touchable
        aria-label={isPlaying ? t('media.pauseVoice') : idleLabel}
        disabled={file.isFetching}
        onPress={() => (isPlaying ? player.pause() : playback.mutate())}
        style={styles.button}
      >
        {file.isFetching ? (
          <ActivityIndicator color={colors.onPrimary} />
        ) : (
          <Icon name={isPlaying ? 'pause' : idleIcon} size={18} color="onPrimary" />
        )}
      </Touchable>
      <SeekBar
        levels={media.waveform ?? []}
        positionSeconds={currentTime}
        durationSeconds={durationSeconds}
        onSeek={(seconds) => void player.seekTo(seconds)}
      />
      <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4} style={styles.time}>
        {formatMinutesAndSeconds(isPlaying || currentTime > 0 ? currentTime : durationSeconds)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 6,
    paddingRight: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.primaryContainer,
  },
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  time: { fontVariant: ['tabular-nums'] },
}));
