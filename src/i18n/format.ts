import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { enGB } from 'date-fns/locale/en-GB';
import { zhCN } from 'date-fns/locale/zh-CN';
import { t } from 'i18next';

import { getCurrentLanguage } from './index';

const DATE_LOCALES = { en: enGB, zh: zhCN };

const DATE_PATTERNS = {
  time: { en: 'H:mm', zh: 'H:mm' },
  weekday: { en: 'EEE', zh: 'EEE' },
  month: { en: 'MMM', zh: 'M月' },
  shortDay: { en: 'd MMM', zh: 'M月d日' },
  shortDate: { en: 'd MMM yyyy', zh: 'yyyy年M月d日' },
  day: { en: 'd MMMM', zh: 'M月d日' },
  date: { en: 'd MMMM yyyy', zh: 'yyyy年M月d日' },
  weekdayAndDay: { en: 'EEEE d MMMM', zh: 'M月d日 EEEE' },
  dayAndTime: { en: 'd MMM, H:mm', zh: 'M月d日 H:mm' },
  dateAndTime: { en: 'd MMM yyyy, H:mm', zh: 'yyyy年M月d日 H:mm' },
};

/** An instant, or its ISO timestamp. Parse a calendar date such as `2027-08-27` with `parseISO` first. */
type Instant = Date | string;

export function formatDate(instant: Instant, pattern: keyof typeof DATE_PATTERNS): string {
  const language = getCurrentLanguage();
  return format(instant, DATE_PATTERNS[pattern][language], { locale: DATE_LOCALES[language] });
}

/** Returns the shortest form for a list row: `9:12`, `Yesterday`, `Thu`, `24 Dec` or `24 Dec 2025`. */
export function formatListDate(instant: Instant, now: Date): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount <= 0) return formatDate(instant, 'time');
  if (dayCount === 1) return t('common.yesterday');
  if (dayCount < 7) return formatDate(instant, 'weekday');
  return formatDate(instant, dayCount < 180 ? 'shortDay' : 'shortDate');
}

/** Returns `Today`, `Yesterday`, `3 January` or `25 December 2026`. */
export function formatDayHeading(instant: Instant, now: Date): string {
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.yesterday');
  return formatDate(instant, isSameYear(instant, now) ? 'day' : 'date');
}

/** Returns `Just now`, `20 minutes ago` or `in 3 years`. */
export function formatRelativeTime(instant: Instant, now: Date): string {
  if (differenceInMinutes(now, instant) === 0) return t('common.justNow');
  return formatDistanceStrict(instant, now, { addSuffix: true, locale: DATE_LOCALES[getCurrentLanguage()] });
}

export function formatNumber(value: number): string {
  return value.toLocaleString(getCurrentLanguage());
}
