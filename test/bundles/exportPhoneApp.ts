import { mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { execa } from 'execa';

import { OFFLINE_EXPO_VARIABLES } from '../../dev/runner/expo';
import { REPOSITORY_DIRECTORY } from '../../dev/runner/paths';

const APP_DIRECTORY = join(REPOSITORY_DIRECTORY, 'mobile');
/** Metro caches modules in TMPDIR with the example settings inlined; no real build may reuse them. */
const CACHE_DIRECTORY = join(REPOSITORY_DIRECTORY, '.cache/phone-bundles-metro');

/** Exports the production entry as JavaScript, with the settings of `.env.example`. */
export async function exportPhoneApp(outputDirectory: string, exportArguments: string[]) {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  await execa({
    cwd: APP_DIRECTORY,
    preferLocal: true,
    env: {
      ...parseEnv(await readFile(join(APP_DIRECTORY, '.env.example'), 'utf8')),
      ...OFFLINE_EXPO_VARIABLES,
      TMPDIR: CACHE_DIRECTORY,
    },
  })`expo export ${exportArguments} --no-bytecode --output-dir=${outputDirectory}`;
}
