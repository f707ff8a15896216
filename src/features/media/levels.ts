import { clamp } from '@/lib/numbers';

export const MAX_LEVEL = 100;

const SILENCE_DECIBELS = -55;

/** Maps a microphone reading in dBFS to a level from 0 to MAX_LEVEL. */
export function convertDecibelsToLevel(decibels = SILENCE_DECIBELS): number {
  const fraction = clamp(1 - decibels / SILENCE_DECIBELS, 0, 1);
  return Math.round(fraction ** 2 * MAX_LEVEL);
}

/** Returns `count` levels, each the peak of its interval of `levels`. */
export function resampleLevels(levels: number[], count: number): number[] {
  return Array.from({ length: count }, (_, index) => {
    const start = Math.floor((index * levels.length) / count);
    const end = Math.floor(((index + 1) * levels.length) / count);
    return Math.max(0, ...levels.slice(start, Math.max(end, start + 1)));
  });
}

/** Scales `levels` so that the highest is MAX_LEVEL, as the server does. */
export function normalizeLevels(levels: number[]): number[] {
  const highestLevel = Math.max(1, ...levels);
  return levels.map((level) => Math.round((level / highestLevel) * MAX_LEVEL));
}
