import i18next from 'i18next';

import { formatLunarDate } from './labels';

beforeAll(() => i18next.changeLanguage('zh'));

it.each([
  [{ month: 1, day: 1 }, '农历正月初一'],
  [{ month: 12, day: 10 }, '农历腊月初十'],
  [{ month: 8, day: 15 }, '农历八月十五'],
  [{ month: 11, day: 20 }, '农历冬月二十'],
  [{ month: 12, day: 23 }, '农历腊月廿三'],
  [{ month: 6, day: 30, isLeapMonth: true }, '农历闰六月三十'],
])('writes %j in Chinese as %s', (monthDay, expected) => {
  expect(formatLunarDate(monthDay)).toBe(expected);
});
