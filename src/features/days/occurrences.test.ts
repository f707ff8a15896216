/** @jest-environment ./test/timeZoneEnvironment.js */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';

import { toCalendarDate } from '@/lib/calendarDate';
import { createDay, TIME_ZONES } from '@test/dayFactories';

import { findExactLunarDate, getOccurrenceDate, isWithinLeadTime, listOccurrences } from './occurrences';

const TODAY = '2027-01-10';

function getNextDate(dayOverrides, today = TODAY) {
  return toCalendarDate(getOccurrenceDate(createDay(dayOverrides), parseISO(today)));
}

function enterLunarDay(month, day, isLeapMonth = false) {
  return { isLunar: true, date: toCalendarDate(findExactLunarDate({ month, day, isLeapMonth }, parseISO(TODAY))) };
}

function createDateArbitrary(firstDate, lastDate) {
  const max = differenceInCalendarDays(parseISO(lastDate), parseISO(firstDate));
  return fc.integer({ min: 0, max }).map((dayCount) => addDays(parseISO(firstDate), dayCount));
}

describe.each(TIME_ZONES)('in %s', (timeZone) => {
  beforeEach(() => setTimeZone(timeZone));

  it('runs in that time zone', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
  });

  it('converts lunar 12/18 each year', () => {
    expect(getNextDate(enterLunarDay(12, 18))).toBe('2027-01-25');
    expect(getNextDate(enterLunarDay(12, 18), '2027-01-26')).toBe('2028-01-14');
  });

  it('puts lunar 1/1 on New Year', () => {
    expect(getNextDate(enterLunarDay(1, 1))).toBe('2027-02-06');
  });

  it('falls back from a missing lunar 30th to the 29th', () => {
    expect(getNextDate({ date: '2024-02-09', isLunar: true })).toBe('2027-02-05');
  });

  it('falls back from a missing leap month to the ordinary month', () => {
    expect(getNextDate({ date: '2014-10-24', isLunar: true })).toBe('2027-09-30');
  });

  it('uses the leap month in a year that has it', () => {
    expect(getNextDate({ date: '2009-06-23', isLunar: true }, '2028-02-01')).toBe('2028-06-23');
  });

  it('stores an entered leap month or 30th as a date that has it', () => {
    expect(enterLunarDay(9, 1, true).date).toBe('2014-10-24');
    expect(enterLunarDay(12, 30).date).toBe('2024-02-09');
  });

  it('falls back from 29 February to the 28th', () => {
    expect(getNextDate({ date: '2000-02-29' })).toBe('2027-02-28');
    expect(getNextDate({ date: '2000-02-29' }, '2027-03-01')).toBe('2028-02-29');
  });

  it('does not repeat a yearly day before its stored date', () => {
    expect(getNextDate({ date: '2029-05-01' })).toBe('2029-05-01');
  });

  it('stays on today until local midnight', () => {
    expect(getNextDate({ date: '1990-01-10' }, `${TODAY}T23:59:59`)).toBe(TODAY);
  });

  it('lists coming days first, then counts up from past ones', () => {
    const dates = ['2026-12-31', '2027-02-09', '2027-01-09', TODAY];
    const days = dates.map((date) => createDay({ date, repeat: 'none' }));

    expect(listOccurrences(days, parseISO(TODAY)).map(({ dayCount }) => dayCount)).toEqual([0, 30, -1, -10]);
  });

  it('finds a next occurrence that is not in the past for any yearly day', () => {
    const storedDates = createDateArbitrary('1900-01-01', '2100-12-31');
    const todays = createDateArbitrary(TODAY, '2047-12-31');

    fc.assert(
      fc.property(storedDates, todays, fc.boolean(), (storedDate, today, isLunar) => {
        const date = getOccurrenceDate(createDay({ date: toCalendarDate(storedDate), isLunar }), today);
        expect(differenceInCalendarDays(date, today)).toBeGreaterThanOrEqual(0);
      }),
      { seed: 20270110, numRuns: 500 },
    );
  });
});

it('shows a date picked at 00:15 in Shanghai as the same date in Los Angeles', () => {
  setTimeZone('Asia/Shanghai');
  const date = toCalendarDate(new Date('2027-08-27T00:15:00+08:00'));

  setTimeZone('America/Los_Angeles');

  expect(getNextDate({ date })).toBe('2027-08-27');
});

it.each([
  [-1, false],
  [0, true],
  [3, true],
  [4, false],
])('with a lead of 3 days, dayCount=%i gives isWithinLeadTime=%s', (dayCount, expected) => {
  expect(isWithinLeadTime({ day: createDay({ leadDays: 3 }), dayCount })).toBe(expected);
});
