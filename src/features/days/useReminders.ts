import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/features/notifications/queries';
import { useDeviceAdapters } from '@/services/DeviceAdaptersContext';

import { useImportantDays } from './queries';
import { listReminders } from './reminders';

/** Keeps the phone's reminders in step with the user's days, and cancels them on unmount. */
export function useReminders(): void {
  const { clock, notifications } = useDeviceAdapters();
  const { language } = useTranslation().i18n;
  const permission = useNotificationPermission();
  const { data: days, dataUpdatedAt } = useImportantDays();

  // dataUpdatedAt changes when the app returns to the foreground, which covers a change of time zone.
  useEffect(() => {
    if (days && permission === 'granted') void notifications.scheduleReminders(listReminders(days, clock.now()));
  }, [clock, dataUpdatedAt, days, language, notifications, permission]);

  useEffect(() => () => void notifications.scheduleReminders([]), [notifications]);
}
