import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { addYears } from 'date-fns/addYears';
import { isSameYear } from 'date-fns/isSameYear';
import { set } from 'date-fns/set';
import { t } from 'i18next';

import { LONG_SCHEDULE_DAYS, MIN_SCHEDULE_MINUTES } from '@/api/generated/limits';
import { formatDate } from '@/i18n/format';

const MORNING_HOUR = 8;

export function getMorning(day: Date): Date {
  return set(day, { hours: MORNING_HOUR, minutes: 0, seconds: 0, milliseconds: 0 });
}

/** Returns the reason why `sendAt` cannot be used, or undefined. */
export function getScheduleError(sendAt: Date, now: Date, maxYears: number): string | undefined {
  if (sendAt < addMinutes(now, MIN_SCHEDULE_MINUTES)) {
    return t('errors.schedule_too_soon', { minutes: MIN_SCHEDULE_MINUTES });
  }
  if (sendAt > addYears(now, maxYears)) return t('composer.schedule.tooLate', { count: maxYears });
  return undefined;
}

export function isLongSchedule(sendAt: Date, now: Date): boolean {
  return sendAt > addDays(now, LONG_SCHEDULE_DAYS);
}

export function formatSendTime(sendAt: Date | string, now: Date): string {
  return formatDate(sendAt, isSameYear(sendAt, now) ? 'dayAndTime' : 'dateAndTime');
}
