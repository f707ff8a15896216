// Reads the output of `npm run export:phone`. Fails if a bundle holds development code or is too large.
import { readdirSync, readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_MEGABYTES = 8;
const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|test|e2e)\//;

for (const platform of ['ios', 'android']) {
  const directory = `dist/_expo/static/js/${platform}`;
  const bundlePath = `${directory}/${readdirSync(directory).find((name) => name.endsWith('.hbc'))}`;
  const megabytes = statSync(bundlePath).size / 1_000_000;
  const sources: string[] = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources;
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));

  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`);
  if (developmentSources.length > 0) {
    throw new Error(`platform=${platform} bundles development code: ${developmentSources.join(', ')}`);
  }
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new Error(`platform=${platform} megabytes=${megabytes} exceeds limit=${MAX_BUNDLE_MEGABYTES}`);
  }
}
