import { createHistoricalLetterSchema } from './historicalLetterSchema';

const yearSchema = createHistoricalLetterSchema(2027).shape.year;

it.each(['1962', ' 1962 ', '１９６２'])('reads the year %j as 1962', (text) => {
  expect(yearSchema.parse(text)).toBe(1962);
});

it.each(['', '0', '2028', '19.5', 'c. 1960'])('refuses the year %j', (text) => {
  expect(yearSchema.safeParse(text).error.issues[0].message).toBe('Enter a year up to 2027.');
});
