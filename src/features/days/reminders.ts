import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { subDays } from 'date-fns/subDays';
import { t } from 'i18next';

import type { ImportantDayDetail } from '@/api/generated/types.gen';
import { toCalendarDate } from '@/lib/calendarDate';
import type { Reminder } from '@/services/notifications';

import { announceDay } from './labels';
import { getOccurrenceDate } from './occurrences';

const REMINDER_HOUR = 9;
// iOS keeps 64 scheduled notifications.
export const MAX_REMINDERS = 60;

interface PlannedReminder {
  day: ImportantDayDetail;
  date: Date;
  fireAt: Date;
}

/** Returns the first reminder of `day` that fires after `instant`, or none for a one-off day that has had it. */
function planNextReminder(day: ImportantDayDetail, instant: Date): PlannedReminder[] {
  const firstFireDate = instant.getHours() < REMINDER_HOUR ? instant : addDays(instant, 1);
  const date = getOccurrenceDate(day, addDays(firstFireDate, day.leadDays));
  const fireAt = setHours(subDays(date, day.leadDays), REMINDER_HOUR);
  return fireAt > instant ? [{ day, date, fireAt }] : [];
}

function createReminder({ day, date, fireAt }: PlannedReminder): Reminder {
  return {
    id: `${day.id}/${toCalendarDate(date)}`,
    title: announceDay(day.title, day.leadDays),
    body: day.recipient ? t('days.reminderBodyTo', { name: day.recipient.name }) : t('days.reminderBody'),
    fireAt,
    path: `/days/${day.id}/write?date=${toCalendarDate(date)}`,
  };
}

/** Returns the soonest reminders after `now`, over as many years as fit. */
export function listReminders(days: ImportantDayDetail[], now: Date): Reminder[] {
  const queue = days.flatMap((day) => planNextReminder(day, now));
  const reminders: Reminder[] = [];
  while (reminders.length < MAX_REMINDERS) {
    const soonest = queue.sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime()).shift();
    if (!soonest) break;
    reminders.push(createReminder(soonest));
    queue.push(...planNextReminder(soonest.day, soonest.fireAt));
  }
  return reminders;
}
