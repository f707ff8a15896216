import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import type { MediaInfo } from '@/api/generated/types.gen';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useConfirm } from '@/components/feedback/ConfirmProvider';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/layout/BottomSheet';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMinutesAndSeconds } from '@/lib/duration';
import { createThemedStyles, radii, spacing } from '@/theme';

import { AudioPlayer } from './AudioPlayer';
import { useVoiceRecorder } from './useVoiceRecorder';
import { Waveform } from './Waveform';

const LIVE_BAR_COUNT = 44;
const LIVE_WAVEFORM_HEIGHT = 56;
const RECORD_BUTTON_SIZE = 72;

interface VoiceRecorderSheetProps {
  maxSeconds: number;
  /** Receives local media. The caller then unmounts the sheet. */
  onSave(media: MediaInfo): void;
  onClose(): void;
}

export function VoiceRecorderSheet({ maxSeconds, onSave, onClose }: VoiceRecorderSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const { state, isBusy, startRecording, stopRecording, discardRecording } = useVoiceRecorder(maxSeconds);

  const confirmDiscard = () =>
    confirm({
      title: t('media.recorder.discardTitle'),
      message: t('media.recorder.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('media.recorder.keep'),
      isDestructive: true,
    });

  async function requestClose() {
    if (isBusy) return;
    if (state.status === 'recording') return stopRecording();
    if (state.status === 'recorded' && !(await confirmDiscard())) return;
    discardRecording();
    onClose();
  }

  async function recordAgain() {
    if (await confirmDiscard()) discardRecording();
  }

  if (state.status === 'recorded') {
    return (
      <BottomSheet
        title={t('media.recorder.title')}
        onClose={requestClose}
        footer={
          <>
            <Button label={t('media.addToLetter')} onPress={() => onSave(state.media)} />
            <Button label={t('media.recorder.recordAgain')} variant="text" onPress={recordAgain} />
          </>
        }
      >
        <Text color="onSurfaceVariant">{t('media.recorder.reviewHint')}</Text>
        <AudioPlayer media={state.media} />
      </BottomSheet>
    );
  }

  const isRecording = state.status === 'recording';
  const recentLevels = [...Array<number>(LIVE_BAR_COUNT).fill(0), ...(isRecording ? state.levels : [])];
  return (
    <BottomSheet title={t('media.recorder.title')} onClose={requestClose}>
      {state.status === 'denied' && (
        <Banner
          tone="warning"
          icon="mic-off-outline"
          message={t('media.recorder.denied')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      <View>
        <Text role="timer" variant="numeral" align="center" style={styles.time}>
          {formatMinutesAndSeconds(isRecording ? Math.floor(state.seconds) : 0)}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {t('media.recorder.limit', { duration: formatMinutesAndSeconds(Math.floor(maxSeconds)) })}
        </Text>
      </View>
      <Waveform
        levels={recentLevels.slice(-LIVE_BAR_COUNT)}
        height={LIVE_WAVEFORM_HEIGHT}
        progress={isRecording ? 1 : 0}
        color={isRecording ? 'tertiary' : 'primary'}
      />
      <Touchable disabled={isBusy} onPress={isRecording ? stopRecording : startRecording} style={styles.control}>
        <View style={styles.recordButton}>
          <Icon name={isRecording ? 'stop' : 'mic'} size={30} color="onTertiary" />
        </View>
        <Text variant="control" color="onSurfaceVariant">
          {isRecording ? t('media.recorder.stop') : t('media.recorder.start')}
        </Text>
      </Touchable>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  time: { fontVariant: ['tabular-nums'] },
  control: { alignSelf: 'center', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  recordButton: {
    width: RECORD_BUTTON_SIZE,
    height: RECORD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.tertiary,
  },
}));
