import { getCountdown, isDueDateAllowed } from './dueDate';

const TODAY = new Date(2027, 0, 10, 23, 30);

it.each([
  ['2027-01-09', false],
  ['2027-01-10', true],
  ['2027-11-10', true],
  ['2027-11-11', false],
])('dueDate=%s gives isDueDateAllowed=%s', (dueDate, expected) => {
  expect(isDueDateAllowed(dueDate, TODAY)).toBe(expected);
});

it('counts calendar days to the due date', () => {
  expect(getCountdown('2027-05-18', TODAY).dayCount).toBe(128);
});

it('has no countdown after the due date', () => {
  expect(getCountdown('2027-01-09', TODAY)).toBeNull();
});
