import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { MAX_DUE_DATE_MONTHS } from '@/api/generated/limits';
import { toCalendarDate } from '@/lib/calendarDate';

const PREGNANCY_DAYS = 280;

export function isDueDateAllowed(dueDate: string, today: Date): boolean {
  return dueDate >= toCalendarDate(today) && dueDate <= toCalendarDate(addMonths(today, MAX_DUE_DATE_MONTHS));
}

/** Returns the remaining days and the elapsed fraction of a pregnancy, or null once `dueDate` has passed. */
export function getCountdown(dueDate: string, today: Date): { dayCount: number; progress: number } | null {
  const dayCount = differenceInCalendarDays(parseISO(dueDate), today);
  return dayCount < 0 ? null : { dayCount, progress: Math.max(0, 1 - dayCount / PREGNANCY_DAYS) };
}
