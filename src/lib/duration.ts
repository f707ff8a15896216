/** Returns `1:05` for 65 seconds. */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  const wholeSeconds = Math.round(totalSeconds);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
