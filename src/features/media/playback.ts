import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useSyncExternalStore } from 'react';

import { useStableCallback } from '@/hooks/useStableCallback';

let pauseActivePlayer: (() => void) | null = null;
const listeners = new Set<() => void>();

function setActivePlayer(pause: (() => void) | null): void {
  pauseActivePlayer = pause;
  listeners.forEach((listener) => listener());
}

function subscribeToPlayback(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns true while a voice note or video is playing, or the microphone is recording. */
export function useIsMediaPlaying(): boolean {
  return useSyncExternalStore(subscribeToPlayback, () => pauseActivePlayer !== null);
}

/** While `isPlaying`, calls `onPause` when another player starts or another screen covers this one. */
export function useExclusivePlayback(isPlaying: boolean, onPause: () => void): void {
  // Absent inside a sheet, which no screen can cover.
  const navigation = useContext(NavigationContext);
  const pause = useStableCallback(onPause);

  useEffect(() => {
    if (!isPlaying) return;
    pauseActivePlayer?.();
    setActivePlayer(pause);
    const unsubscribe = navigation?.addListener('blur', pause);
    return () => {
      unsubscribe?.();
      if (pauseActivePlayer === pause) setActivePlayer(null);
    };
  }, [isPlaying, navigation, pause]);
}
