import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** Returns the number of grapheme clusters in `text`, as the server counts them. Hermes has no Intl.Segmenter. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function truncateCharacters(text: string, limit: number): string {
  const characters: string[] = [];
  for (const character of splitGraphemes(text)) {
    if (characters.length === limit) break;
    characters.push(character);
  }
  return characters.join('');
}

/** Returns a public ID or activation code in upper case and half width, without spaces or punctuation. */
export function normalizeCode(typedCode: string): string {
  return typedCode
    .normalize('NFKC')
    .replace(/[^a-z0-9]/gi, '')
    .toUpperCase();
}

/** Returns `K7QM-42XD` for `K7QM42XD`. */
export function formatCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}
