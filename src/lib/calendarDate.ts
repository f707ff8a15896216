import { format } from 'date-fns/format';

/** Returns the local calendar date of `date` as `2027-08-27`. `parseISO` reverses it in any time zone. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}
