import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import {
  copyFlags,
  EXTERNAL_PACKAGES,
  getAssetBuildOptions,
  getFunctionsBuildOptions,
} from '@farhop/backend/scripts/buildOptions';
import { context } from 'esbuild';

import type { Closable } from '../backend/listenOnAddress';
import type { StackConfig } from '../backend/stackConfig';
import { REPOSITORY_DIRECTORY } from './paths';

const DEV_ENTRY_PATH = join(REPOSITORY_DIRECTORY, 'dev/backend/index.ts');

const MANIFEST = {
  main: 'index.js',
  // The emulator requires these fields, but uses the installed Node.js and the root node_modules.
  engines: { node: '22' },
  dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, '*'])),
};

/** Builds an entry and rebuilds it on change. The emulator reloads a changed build. */
export async function watchBackend(
  config: StackConfig,
  entryPath = DEV_ENTRY_PATH,
): Promise<Closable> {
  const outputDirectory = config.functionsDirectory;
  const builds = await Promise.all([
    context(getFunctionsBuildOptions(entryPath, outputDirectory)),
    context(getAssetBuildOptions(outputDirectory)),
  ]);

  await Promise.all([...builds.map((build) => build.rebuild()), copyFlags(outputDirectory)]);
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(MANIFEST));
  await Promise.all(builds.map((build) => build.watch()));

  return {
    close: async () => {
      await Promise.all(builds.map((build) => build.dispose()));
    },
  };
}
