import { useEffect, useState } from 'react';

import { useDeviceAdapters } from './DeviceAdaptersContext';

const MINUTE_MS = 60_000;

/** Time source for countdowns, schedules and calendar dates. */
export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Returns the current time, and re-renders every `intervalMs`. */
export function useNow(intervalMs = MINUTE_MS): Date {
  const { clock } = useDeviceAdapters();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
