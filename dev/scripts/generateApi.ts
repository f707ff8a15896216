import { readFileSync, writeFileSync } from 'node:fs';

const OPENAPI_PATH = './server/openapi.json';
const OUTPUT_DIRECTORY = 'src/api/generated';

async function generateClient() {
  const { createClient } = await import('@hey-api/openapi-ts');
  await createClient({
    input: OPENAPI_PATH,
    output: { path: OUTPUT_DIRECTORY, entryFile: false },
    logs: { level: 'silent' },
    plugins: [
      { name: '@hey-api/client-axios', throwOnError: true },
      { name: '@hey-api/typescript', enums: 'javascript' },
      { name: '@tanstack/react-query', queryKeys: { tags: true }, infiniteQueryKeys: { tags: true } },
    ],
  });
}

function generateConstants() {
  const document = JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'));
  const header = `// Generated from ${OPENAPI_PATH} by npm run generate:api.\n`;
  const limits = Object.entries(document['x-limits']).map(([name, value]) => `export const ${name} = ${value};\n`);
  writeFileSync(`${OUTPUT_DIRECTORY}/limits.ts`, header + limits.join(''));
  writeFileSync(
    `${OUTPUT_DIRECTORY}/regions.ts`,
    `${header}export const REGIONS = ${JSON.stringify(document['x-regions'])};\n`,
  );
}

void generateClient().then(generateConstants);
