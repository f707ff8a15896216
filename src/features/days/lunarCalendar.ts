import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { LunarYear, Solar } from 'lunar-typescript';

export interface LunarMonthDay {
  month: number;
  isLeapMonth: boolean;
  day: number;
}

export interface LunarDate extends LunarMonthDay {
  year: number;
}

interface LunarMonth {
  year: number;
  month: number;
  isLeapMonth: boolean;
  /** A calendar date and not a Date, so that the cache survives a change of time zone. */
  firstDate: string;
  dayCount: number;
}

// The library computes a year astronomically and keeps only the last one.
const monthsByYear = new Map<number, LunarMonth[]>();

function listMonths(year: number): LunarMonth[] {
  const months =
    monthsByYear.get(year) ??
    LunarYear.fromYear(year)
      .getMonthsInYear()
      .map((month) => ({
        year,
        month: Math.abs(month.getMonth()),
        isLeapMonth: month.isLeap(),
        firstDate: Solar.fromJulianDay(month.getFirstJulianDay()).toYmd(),
        dayCount: month.getDayCount(),
      }));
  monthsByYear.set(year, months);
  return months;
}

export function toLunarDate(date: Date): LunarDate {
  for (const year of [date.getFullYear(), date.getFullYear() - 1]) {
    for (const { month, isLeapMonth, firstDate, dayCount } of listMonths(year)) {
      const day = differenceInCalendarDays(date, parseISO(firstDate)) + 1;
      if (day >= 1 && day <= dayCount) return { year, month, isLeapMonth, day };
    }
  }
  throw new RangeError(`date=${date} is in no lunar month`);
}

/** Returns the date in a lunar `year`. An absent leap month gives the ordinary month, and an absent 30th the 29th. */
export function fromLunarDate(year: number, { month, isLeapMonth, day }: LunarMonthDay): Date {
  const [ordinaryMonth, leapMonth] = listMonths(year).filter((candidate) => candidate.month === month);
  if (!ordinaryMonth) throw new RangeError(`month=${month} is not between 1 and 12`);
  const { firstDate, dayCount } = isLeapMonth && leapMonth ? leapMonth : ordinaryMonth;
  return addDays(parseISO(firstDate), Math.min(day, dayCount) - 1);
}
