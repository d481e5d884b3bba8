import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../dev/runner/paths';
import { exportPhoneApp } from './exportPhoneApp';

// Exports the production entry for both phones, and fails if a bundle holds dev or test code.

const PLATFORMS = ['ios', 'android'];
const outputDirectory = join(REPOSITORY_DIRECTORY, '.cache/phone-bundles');

/** Source map paths start at the repository root. */
function isDevOrTestSource(source: string) {
  return !source.includes('node_modules/') && /(^|\/)(dev|test)\/|\.test\.tsx?$/.test(source);
}

async function checkBundle(platform: string) {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const mapName = (await readdir(directory)).find((name) => name.endsWith('.map'));
  if (!mapName) throw new Error(`${directory} has no source map`);

  const { sources }: { sources: string[] } = JSON.parse(
    await readFile(join(directory, mapName), 'utf8'),
  );
  if (!sources.includes('/mobile/index.ts')) {
    throw new Error(`The ${platform} source map does not list /mobile/index.ts`);
  }
  const forbiddenSources = sources.filter(isDevOrTestSource);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/ or test/`);
}

await exportPhoneApp(outputDirectory, [
  '--source-maps',
  ...PLATFORMS.map((platform) => `--platform=${platform}`),
]);

for (const platform of PLATFORMS) await checkBundle(platform);
