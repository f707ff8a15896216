import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

const SOURCE_DIRECTORY = 'server/src/waxwing/letters/artwork';
const OUTPUT_PATH = 'src/api/generated/artwork.ts';
const DIRECTORY_NAMES = { STAMP_SVGS: 'stamps', STICKER_SVGS: 'stickers', PAPER_SVGS: 'papers', MOTIF_SVGS: 'motifs' };

function readSvgFiles(directory: string): Record<string, string> {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.svg'));
  return Object.fromEntries(
    fileNames
      .sort()
      .map((fileName) => [
        basename(fileName, '.svg'),
        readFileSync(join(directory, fileName), 'utf8').replace(/\r?\n */g, ''),
      ]),
  );
}

const header = `// Generated from ${SOURCE_DIRECTORY} by npm run generate:api.\n`;
const declarations = Object.entries(DIRECTORY_NAMES).map(
  ([constantName, directoryName]) =>
    `export const ${constantName} = ${JSON.stringify(readSvgFiles(join(SOURCE_DIRECTORY, directoryName)), null, 2)};\n`,
);
writeFileSync(OUTPUT_PATH, header + declarations.join(''));
