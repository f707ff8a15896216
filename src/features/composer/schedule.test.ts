import { getScheduleError, isLongSchedule } from './schedule';

const NOW = new Date('2027-01-10T09:30:00');

it.each([
  ['2027-01-10T09:32:00', 'Pick a time at least 5 minutes from now.'],
  ['2027-01-10T09:34:59', 'Pick a time at least 5 minutes from now.'],
  ['2027-01-10T09:35:00', undefined],
  ['2047-01-10T09:30:00', undefined],
  ['2047-01-10T09:31:00', 'Pick a time within the next 20 years.'],
])('validates sendAt=%s', (sendAt, expectedError) => {
  expect(getScheduleError(new Date(sendAt), NOW, 20)).toBe(expectedError);
});

it('names a limit of one year in the singular', () => {
  expect(getScheduleError(new Date('2028-02-01T08:00:00'), NOW, 1)).toBe('Pick a time within the next year.');
});

it.each([
  ['2027-02-09T09:30:00', false],
  ['2027-02-09T09:31:00', true],
])('counts sendAt=%s as more than 30 days ahead: %s', (sendAt, isExpected) => {
  expect(isLongSchedule(new Date(sendAt), NOW)).toBe(isExpected);
});
