import { useIsFocused } from '@react-navigation/native';
import { useAudioPlayer } from 'expo-audio';
import { useEffect } from 'react';

import { useIsMediaPlaying } from '@/features/media/playback';
import { useIsAppFocused } from '@/hooks/useIsAppFocused';
import { activateAmbientSession } from '@/services/audioSession';

import MELODY from './musicBox.m4a';

/** Loops the music-box melody. It pauses for voice and video, under another screen, and in the background. */
export function MelodyPlayer({ isMuted }: { isMuted: boolean }) {
  // Without keepAudioSessionActive, pausing would end the iOS audio session under the voice note that has just started.
  const player = useAudioPlayer(MELODY, { keepAudioSessionActive: true });
  const isScreenFocused = useIsFocused();
  const isAppFocused = useIsAppFocused();
  const isMediaPlaying = useIsMediaPlaying();
  const shouldPlay = !isMuted && isScreenFocused && isAppFocused && !isMediaPlaying;

  useEffect(() => {
    // Pausing is not the cleanup function, because useAudioPlayer releases the player first on unmount.
    if (!shouldPlay) {
      player.pause();
      return;
    }
    let isCurrent = true;
    activateAmbientSession().then(
      () => {
        if (!isCurrent) return;
        player.loop = true;
        player.play();
      },
      // The session is unavailable during a phone call, and the letter then opens in silence.
      () => undefined,
    );
    return () => {
      isCurrent = false;
    };
  }, [player, shouldPlay]);

  return null;
}
