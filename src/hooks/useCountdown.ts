import { useCallback, useEffect, useState } from 'react';

/** Returns the remaining whole seconds and a function that restarts the countdown. It includes time in the background. */
export function useCountdown(initialSeconds = 0): [number, (seconds: number) => void] {
  const [endTime, setEndTime] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setRemainingSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))), 250);
    return () => clearInterval(timer);
  }, [endTime, isRunning]);

  const startCountdown = useCallback((seconds: number) => {
    setEndTime(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  }, []);

  return [remainingSeconds, startCountdown];
}
