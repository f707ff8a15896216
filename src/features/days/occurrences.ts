import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { MIN_DAY_YEAR } from '@/api/generated/limits';
import type { ImportantDayDetail } from '@/api/generated/types.gen';

import { fromLunarDate, type LunarMonthDay, toLunarDate } from './lunarCalendar';

type DayRule = Pick<ImportantDayDetail, 'date' | 'isLunar' | 'repeat'>;

export interface Occurrence {
  day: ImportantDayDetail;
  date: Date;
  /** Days from today: 0 on the day, and negative for a past one-off day. */
  dayCount: number;
}

/** Returns the first of `getDate(year)`, `getDate(year + 1)` and so on that is not before `today`. */
function findFirstDate(getDate: (year: number) => Date, year: number, today: Date): Date {
  const date = getDate(year);
  return differenceInCalendarDays(date, today) >= 0 ? date : findFirstDate(getDate, year + 1, today);
}

export function getNextLunarDate(monthDay: LunarMonthDay, today: Date): Date {
  return findFirstDate((year) => fromLunarDate(year, monthDay), toLunarDate(today).year, today);
}

/** Returns the first occurrence on or after `today`. A one-off day has only its stored date, which can be past. */
export function getOccurrenceDate({ date, isLunar, repeat }: DayRule, today: Date): Date {
  const storedDate = parseISO(date);
  if (repeat === 'none' || differenceInCalendarDays(storedDate, today) >= 0) return storedDate;
  if (isLunar) return getNextLunarDate(toLunarDate(storedDate), today);
  // addYears turns 29 February into the 28th where the year has none.
  const getAnniversary = (year: number) => addYears(storedDate, year - storedDate.getFullYear());
  return findFirstDate(getAnniversary, today.getFullYear(), today);
}

/**
 * Returns the date to store for a yearly lunar day: the latest one, up to its next occurrence, that falls on
 * `monthDay` exactly. Storing a fallback date would lose the leap month or the 30th for all later years.
 */
export function findExactLunarDate(monthDay: LunarMonthDay, today: Date): Date {
  const nextDate = getNextLunarDate(monthDay, today);
  for (let year = toLunarDate(nextDate).year; year >= MIN_DAY_YEAR; year -= 1) {
    const date = fromLunarDate(year, monthDay);
    const { isLeapMonth, day } = toLunarDate(date);
    if (isLeapMonth === monthDay.isLeapMonth && day === monthDay.day) return date;
  }
  return nextDate;
}

/** Returns the coming days, soonest first, followed by the past ones, latest first. */
export function listOccurrences(days: ImportantDayDetail[], today: Date): Occurrence[] {
  const occurrences = days
    .map((day) => {
      const date = getOccurrenceDate(day, today);
      return { day, date, dayCount: differenceInCalendarDays(date, today) };
    })
    .sort((first, second) => Math.abs(first.dayCount) - Math.abs(second.dayCount));
  return [
    ...occurrences.filter(({ dayCount }) => dayCount >= 0),
    ...occurrences.filter(({ dayCount }) => dayCount < 0),
  ];
}

export function isWithinLeadTime({ day, dayCount }: Occurrence): boolean {
  return dayCount >= 0 && dayCount <= day.leadDays;
}
