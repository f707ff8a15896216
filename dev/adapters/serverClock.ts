import type { Clock } from '@/services/clock';

import { apiUrl } from '../apiUrl';

const OFFSET_KEY = 'preview.clockOffsetSeconds';
const POLL_INTERVAL_MS = 2000;

/** The dev server's adjustable clock. The offset is stored, so it holds while the preview is offline. */
export const serverClock: Clock = {
  now: () => new Date(Date.now() + Number(localStorage.getItem(OFFSET_KEY)) * 1000),
};

async function fetchClockOffset(): Promise<void> {
  const response = await fetch(`${apiUrl}/dev/clock`).catch(() => null);
  if (response?.ok) localStorage.setItem(OFFSET_KEY, (await response.json()).offsetSeconds);
}

export async function followServerClock(): Promise<void> {
  await fetchClockOffset();
  setInterval(() => void fetchClockOffset(), POLL_INTERVAL_MS);
}
