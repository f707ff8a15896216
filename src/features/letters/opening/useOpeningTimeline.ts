import { useCallback, useEffect, useState } from 'react';
import {
  Easing,
  interpolate,
  ReduceMotion,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { OpeningTrigger } from '@/api/generated/types.gen';
import { useStableCallback } from '@/hooks/useStableCallback';
import { playHaptic } from '@/services/haptics';

export type AnimatedTrigger = Exclude<OpeningTrigger, 'none'>;

/** `unsealMs` is the time at which the seal cracks. Before it, the bird flies in or the first notes rise. */
const TIMELINES: Record<AnimatedTrigger, { unsealMs: number; totalMs: number }> = {
  tapSeal: { unsealMs: 0, totalMs: 1500 },
  animation: { unsealMs: 1000, totalMs: 1900 },
  music: { unsealMs: 500, totalMs: 1700 },
};
const REDUCED_MOTION_FADE_MS = 400;

/** Runs a trigger's clock, and calls `onEnd` when it has run out. Each returned value goes from 0 to 1. */
export function useOpeningTimeline(trigger: AnimatedTrigger, onEnd: () => void) {
  const { unsealMs, totalMs } = TIMELINES[trigger];
  const isMotionReduced = useReducedMotion();
  const [isRunning, setIsRunning] = useState(trigger !== 'tapSeal');
  const progress = useSharedValue(0);
  const handleEnd = useStableCallback(onEnd);

  useEffect(() => {
    if (!isRunning) return;
    const duration = isMotionReduced ? REDUCED_MOTION_FADE_MS : totalMs;
    progress.set(withTiming(1, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never }));
    const hapticTimer = setTimeout(() => playHaptic('impact'), isMotionReduced ? 0 : unsealMs);
    const endTimer = setTimeout(handleEnd, duration);
    return () => {
      clearTimeout(hapticTimer);
      clearTimeout(endTimer);
    };
  }, [handleEnd, isMotionReduced, isRunning, progress, totalMs, unsealMs]);

  const unsealFraction = unsealMs / totalMs;
  const unsealProgress = useDerivedValue(() =>
    isMotionReduced ? 0 : interpolate(progress.get(), [unsealFraction, 1], [0, 1], 'clamp'),
  );
  const fadeProgress = useDerivedValue(() =>
    isMotionReduced ? progress.get() : interpolate(progress.get(), [0.88, 1], [0, 1], 'clamp'),
  );
  const start = useCallback(() => setIsRunning(true), []);

  return { isRunning, isMotionReduced, start, progress, unsealProgress, fadeProgress };
}

/** Returns how far `progress` is between `start` and `end`, from 0 to 1, easing in and out. */
export function getPhaseProgress(progress: number, start: number, end: number): number {
  'worklet';
  const fraction = interpolate(progress, [start, end], [0, 1], 'clamp');
  return fraction * fraction * (3 - 2 * fraction);
}
