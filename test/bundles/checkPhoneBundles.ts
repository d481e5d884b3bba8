import { mkdir, readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { execa } from 'execa';

import { OFFLINE_EXPO_VARIABLES } from '../../dev/runner/expo';
import { REPOSITORY_DIRECTORY } from '../../dev/runner/paths';

// Exports the production entry for both phones, and fails if a bundle holds dev or test code.

const PLATFORMS = ['ios', 'android'];
const appDirectory = join(REPOSITORY_DIRECTORY, 'mobile');
const outputDirectory = join(REPOSITORY_DIRECTORY, '.cache/phone-bundles');
const cacheDirectory = `${outputDirectory}-metro`;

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

// Metro caches modules in TMPDIR with these example settings inlined; no real build may reuse them.
await mkdir(cacheDirectory, { recursive: true });
await execa({
  cwd: appDirectory,
  preferLocal: true,
  stdio: 'inherit',
  env: {
    ...parseEnv(await readFile(join(appDirectory, '.env.example'), 'utf8')),
    ...OFFLINE_EXPO_VARIABLES,
    TMPDIR: cacheDirectory,
  },
})`expo export ${PLATFORMS.map((platform) => `--platform=${platform}`)} --source-maps --no-bytecode --output-dir=${outputDirectory}`;

for (const platform of PLATFORMS) await checkBundle(platform);
