import type { NotificationService, Reminder } from '@/services/notifications';

import { apiUrl } from '../apiUrl';

import { serverClock } from './serverClock';
import { dismissSystemBanners, showSystemBanner } from './systemBanner';

// 'granted' or 'denied'. While it is absent, the prompt has not been shown.
const PERMISSION_KEY = 'preview.notificationPermission';
const POLL_INTERVAL_MS = 1000;

const pushToken = `ExponentPushToken[${Math.random().toString(36).slice(2)}]`;
let shownPushCount = 0;
let scheduledReminders: Reminder[] = [];

async function getPermission() {
  const permission = localStorage.getItem(PERMISSION_KEY);
  return permission === 'granted' || permission === 'denied' ? permission : 'undetermined';
}

function showDueReminders(onTap: (path: string) => void) {
  const now = serverClock.now();
  for (const { title, body, path } of scheduledReminders.filter(({ fireAt }) => fireAt <= now)) {
    showSystemBanner(title, body, () => onTap(path));
  }
  scheduledReminders = scheduledReminders.filter(({ fireAt }) => fireAt > now);
}

async function showNewPushes(onTap: (path: string) => void) {
  const response = await fetch(`${apiUrl}/dev/pushes?${new URLSearchParams({ token: pushToken })}`).catch(() => null);
  if (!response?.ok) return;
  const pushes: { body: string; path: string }[] = await response.json();
  for (const { body, path } of pushes.slice(shownPushCount)) {
    showSystemBanner('Waxwing', body, () => onTap(path));
  }
  shownPushCount = pushes.length;
}

/** Shows reminders by the dev server's clock, and the pushes of its in-memory log. */
export const browserNotifications: NotificationService = {
  getPermission,
  async requestPermission() {
    if ((await getPermission()) === 'undetermined') localStorage.setItem(PERMISSION_KEY, 'granted');
    return getPermission();
  },
  getPushToken: async () => pushToken,
  async scheduleReminders(reminders) {
    scheduledReminders = reminders;
  },
  dismissAll: async () => dismissSystemBanners(),
  subscribeToTaps(listener) {
    const timer = setInterval(async () => {
      if ((await getPermission()) !== 'granted') return;
      showDueReminders(listener);
      await showNewPushes(listener);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  },
};
