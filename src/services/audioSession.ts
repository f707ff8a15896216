import { setAudioModeAsync } from 'expo-audio';

/** Plays through the loudspeaker despite the silent switch, since the user has pressed Play. */
export function activatePlaybackSession(): Promise<void> {
  return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

/** iOS records only in this mode, and rejects it without `playsInSilentMode`. */
export function activateRecordingSession(): Promise<void> {
  return setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

/** Obeys the silent switch and leaves other apps playing, for sound that starts without a press on Play. */
export function activateAmbientSession(): Promise<void> {
  return setAudioModeAsync({ allowsRecording: false, playsInSilentMode: false, interruptionMode: 'mixWithOthers' });
}
