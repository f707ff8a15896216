import { useMutation } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';
import { RecordingPresets, requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { UserFacingError } from '@/api/errors';
import type { MediaInfo } from '@/api/generated/types.gen';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useStableCallback } from '@/hooks/useStableCallback';
import { activatePlaybackSession, activateRecordingSession } from '@/services/audioSession';

import { convertDecibelsToLevel, normalizeLevels, resampleLevels } from './levels';
import { deleteLocalMedia, saveLocalMedia } from './mediaThunks';
import { useExclusivePlayback } from './playback';

const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 96_000,
  isMeteringEnabled: true,
};
const SAMPLE_INTERVAL_MS = 80;
const WAVEFORM_LEVEL_COUNT = 64;
const MIN_SECONDS = 0.5;

type RecorderState =
  | { status: 'idle' | 'denied' }
  | { status: 'recording'; seconds: number; levels: number[] }
  | { status: 'recorded'; media: MediaInfo };

/** Records one voice note. Reaching `maxSeconds`, leaving the app or an interruption ends it and keeps the audio. */
export function useVoiceRecorder(maxSeconds: number) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [state, setState] = useState<RecorderState>({ status: 'idle' });

  const start = useMutation({
    async mutationFn() {
      const { granted } = await requestRecordingPermissionsAsync();
      if (!granted) return setState({ status: 'denied' });
      try {
        await activateRecordingSession();
        await recorder.prepareToRecordAsync();
        recorder.record();
      } catch {
        throw new UserFacingError(t('media.recorder.failed'));
      }
      setState({ status: 'recording', seconds: 0, levels: [] });
    },
  });

  const stop = useMutation({
    async mutationFn({ seconds, levels }: { seconds: number; levels: number[] }) {
      try {
        await recorder.stop();
      } finally {
        await activatePlaybackSession();
      }
      if (seconds < MIN_SECONDS || !recorder.uri) throw new UserFacingError(t('media.recorder.tooShort'));
      const waveform = normalizeLevels(resampleLevels(levels, WAVEFORM_LEVEL_COUNT));
      return dispatch(saveLocalMedia(recorder.uri, { kind: 'audio', durationSeconds: seconds, waveform }));
    },
    onSuccess: (media) => setState({ status: 'recorded', media }),
    onError: () => setState({ status: 'idle' }),
  });

  const isRecording = state.status === 'recording' && !stop.isPending;
  const stopRecording = useStableCallback(() => {
    if (isRecording) stop.mutate(state);
  });

  const sampleRecorder = useStableCallback(() => {
    if (state.status !== 'recording') return;
    const status = recorder.getStatus();
    const seconds = Math.max(state.seconds, status.durationMillis / millisecondsInSecond);
    const sampledState = { ...state, seconds, levels: [...state.levels, convertDecibelsToLevel(status.metering)] };
    setState(sampledState);
    const isInterrupted = !status.isRecording && seconds > 0;
    if (seconds >= maxSeconds || isInterrupted) stop.mutate(sampledState);
  });

  useExclusivePlayback(isRecording, stopRecording);
  useEffect(() => {
    if (!isRecording) return;
    const timer = setInterval(sampleRecorder, SAMPLE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (status) => status === 'background' && stopRecording());
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isRecording, sampleRecorder, stopRecording]);

  function discardRecording() {
    if (state.status === 'recorded') void dispatch(deleteLocalMedia(state.media.key));
    setState({ status: 'idle' });
  }

  return {
    state,
    isBusy: start.isPending || stop.isPending,
    startRecording: () => start.mutate(),
    stopRecording,
    discardRecording,
  };
}
