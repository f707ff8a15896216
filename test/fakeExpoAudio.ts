import { useState, useSyncExternalStore } from 'react';

// expo-audio ships no Jest mock. This one follows its AudioPlayer and AudioRecorder types.

function createPlayer() {
  const listeners = new Set<() => void>();
  let status = { playing: false, currentTime: 0, didJustFinish: false };
  const updateStatus = (change) => {
    status = { ...status, ...change };
    listeners.forEach((listener) => listener());
  };
  return {
    play: () => updateStatus({ playing: true }),
    pause: () => updateStatus({ playing: false }),
    seekTo: async (currentTime) => updateStatus({ currentTime }),
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function createRecorder() {
  let startedAt: number | null = null;
  return {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: async () => undefined,
    record: () => void (startedAt = Date.now()),
    stop: async () => void (startedAt = null),
    getStatus: () => ({
      isRecording: startedAt !== null,
      durationMillis: startedAt === null ? 0 : Date.now() - startedAt,
      metering: -20,
    }),
  };
}

export const RecordingPresets = { HIGH_QUALITY: {} };
export const setAudioModeAsync = jest.fn(async () => undefined);
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true }));
export const useAudioPlayer = () => useState(createPlayer)[0];
export const useAudioPlayerStatus = (player) => useSyncExternalStore(player.subscribe, player.getStatus);
export const useAudioRecorder = () => useState(createRecorder)[0];
