/** @jest-environment ./test/timeZoneEnvironment.js */
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { toCalendarDate } from '@/lib/calendarDate';
import { createDay, TIME_ZONES } from '@test/dayFactories';

import { createComposerLink } from './composerLink';
import { listReminders, MAX_REMINDERS } from './reminders';

function listFireTimes(days, now) {
  return listReminders(days, parseISO(now)).map(({ fireAt }) => format(fireAt, 'yyyy-MM-dd HH:mm'));
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('fires at 09:00, lead days before the date', () => {
    expect(listFireTimes([createDay({ leadDays: 1, repeat: 'none' })], '2027-01-10T08:59')).toEqual([
      '2027-01-10 09:00',
    ]);
  });

  it('has no reminder for a one-off day once its 09:00 has passed', () => {
    expect(listFireTimes([createDay({ leadDays: 1, repeat: 'none' })], '2027-01-10T09:00')).toEqual([]);
  });

  it('moves to next year once this year’s 09:00 has passed', () => {
    expect(listFireTimes([createDay({ leadDays: 7 })], '2027-01-10T08:00')[0]).toBe('2028-01-04 09:00');
  });

  it('keeps 09:00 when the lead time spans a change of daylight saving time', () => {
    const days = ['2027-03-16', '2027-04-06'].map((date) => createDay({ date, leadDays: 7, repeat: 'none' }));

    expect(listFireTimes(days, '2027-01-10')).toEqual(['2027-03-09 09:00', '2027-03-30 09:00']);
  });

  it('fills the limit with later years of a lunar day', () => {
    const fireTimes = listFireTimes([createDay({ date: '2027-01-25', isLunar: true })], '2027-01-10');

    expect(fireTimes.slice(0, 2)).toEqual(['2027-01-25 09:00', '2028-01-14 09:00']);
    expect(new Set(fireTimes).size).toBe(MAX_REMINDERS);
  });

  it('schedules the soonest of 100 days, without duplicates', () => {
    const dates = Array.from({ length: 100 }, (_, index) => toCalendarDate(addDays(parseISO('2027-01-11'), index)));
    const days = dates.map((date) => createDay({ id: date, date })).reverse();

    expect(listFireTimes(days, '2027-01-10')).toEqual(dates.slice(0, MAX_REMINDERS).map((date) => `${date} 09:00`));
  });

  it('prefills delivery on the morning of a day that is still ahead', () => {
    const { params } = createComposerLink(createDay(), parseISO('2027-01-11'), parseISO('2027-01-10T09:00'));

    expect(new Date(params.sendAt)).toEqual(parseISO('2027-01-11T08:00'));
  });

  it('prefills no delivery time once that morning has passed', () => {
    const { params } = createComposerLink(createDay(), parseISO('2027-01-11'), parseISO('2027-01-11T09:00'));

    expect(params.sendAt).toBeUndefined();
  });
});
