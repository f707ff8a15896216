import { extractPublicId } from './publicId';

it.each([
  'K7QM42XD',
  ' k7qm-42xd ',
  'ID K7QM-42XD',
  'Ｋ７ＱＭ－４２ＸＤ',
  'Write to me: waxwing://friends/add?id=K7QM42XD',
])('reads the ID in "%s"', (text) => {
  expect(extractPublicId(text)).toBe('K7QM42XD');
});

it.each(['K7QM', 'https://example.com/menu'])('finds no ID in "%s"', (text) => {
  expect(extractPublicId(text)).toBeNull();
});
