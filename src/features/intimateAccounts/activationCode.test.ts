import { extractActivationCode } from './activationCode';

it.each([
  ' k7qm - 42xd ',
  'Ｋ７ＱＭ４２ＸＤ',
  'waxwing://activate?code=K7QM42XD',
  'Open waxwing://activate?code=K7QM42XD or enter the code K7QM-42XD in the app.',
])('reads the code in %j', (text) => {
  expect(extractActivationCode(text)).toBe('K7QM42XD');
});

it.each(['', 'K7QM42X', 'waxwing://friends/add?id=K7QM42XD'])('finds no code in %j', (text) => {
  expect(extractActivationCode(text)).toBeUndefined();
});
