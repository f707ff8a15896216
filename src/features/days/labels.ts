import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';

import type { ImportantDayDetail } from '@/api/generated/types.gen';
import { getCurrentLanguage } from '@/i18n';
import { formatDate } from '@/i18n/format';

import { type LunarMonthDay, toLunarDate } from './lunarCalendar';

const CHINESE_DIGITS = '一二三四五六七八九十';
const CHINESE_MONTHS = '正二三四五六七八九十冬腊';
const CHINESE_DAY_PREFIXES = '初十廿';

export function formatLunarMonth(month: number): string {
  return getCurrentLanguage() === 'zh' ? `${CHINESE_MONTHS.charAt(month - 1)}月` : String(month);
}

export function formatLunarDay(day: number): string {
  if (getCurrentLanguage() !== 'zh') return String(day);
  if (day === 20 || day === 30) return `${CHINESE_DIGITS.charAt(day / 10 - 1)}十`;
  return CHINESE_DAY_PREFIXES.charAt(Math.floor((day - 1) / 10)) + CHINESE_DIGITS.charAt((day - 1) % 10);
}

/** Returns `lunar 12/8` or `农历腊月初八`. */
export function formatLunarDate({ month, isLeapMonth, day }: LunarMonthDay): string {
  const values = { month: formatLunarMonth(month), day: formatLunarDay(day) };
  return isLeapMonth ? t('days.leapLunarDate', values) : t('days.lunarDate', values);
}

/** Returns `Friday 15 January`, or `15 January 2028` in another year, followed by the lunar date if `isLunar`. */
export function describeDate(date: Date, today: Date, isLunar: boolean): string {
  const gregorianDate = formatDate(date, isSameYear(date, today) ? 'weekdayAndDay' : 'date');
  return isLunar ? `${gregorianDate} · ${formatLunarDate(toLunarDate(date))}` : gregorianDate;
}

/** Returns `Yearly · reminder 3 days before`. */
export function describeRule({ isLunar, repeat, leadDays }: ImportantDayDetail): string {
  const frequency = isLunar && repeat === 'yearly' ? t('days.lunar') : t(`days.repeats.${repeat}`);
  const reminder = leadDays === 0 ? t('days.reminderOnTheDay') : t('days.reminderBefore', { count: leadDays });
  return `${frequency} · ${reminder}`;
}

/** Returns `Mei’s birthday is tomorrow`, for a `dayCount` of 0 or more. */
export function announceDay(title: string, dayCount: number): string {
  if (dayCount === 0) return t('days.isToday', { title });
  if (dayCount === 1) return t('days.isTomorrow', { title });
  return t('days.isInDays', { title, dayCount });
}
