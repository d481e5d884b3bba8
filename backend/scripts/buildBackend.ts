import { execFile } from 'node:child_process';
import { copyFile, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { build } from 'esbuild';
import * as v from 'valibot';

import {
  BACKEND_DIRECTORY,
  copyFlags,
  EXTERNAL_PACKAGES,
  getAssetBuildOptions,
  getFunctionsBuildOptions,
} from './buildOptions';

const DEPLOYED_NODE_VERSION = '24';

const ManifestSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.string(), dependencies: v.record(v.string(), v.string()) }),
);

/** Writes a directory that `firebase deploy` can upload and that installs on its own. */
export async function buildBackend(outputDirectory: string): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await Promise.all([
    build(getFunctionsBuildOptions(join(BACKEND_DIRECTORY, 'src/index.ts'), outputDirectory)),
    build(getAssetBuildOptions(outputDirectory)),
    copyFlags(outputDirectory),
  ]);
  await writeManifest(outputDirectory);
  await writeLockfile(outputDirectory);
}

async function writeManifest(outputDirectory: string): Promise<void> {
  const { version, dependencies } = v.parse(
    ManifestSchema,
    await readFile(join(BACKEND_DIRECTORY, 'package.json'), 'utf8'),
  );
  const manifest = {
    name: 'farhop-functions',
    version,
    private: true,
    main: 'index.js',
    engines: { node: DEPLOYED_NODE_VERSION },
    dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, dependencies[name]])),
  };
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

/** npm prunes the root lockfile, so the deployed versions are the tested ones. */
async function writeLockfile(outputDirectory: string): Promise<void> {
  await copyFile(
    join(BACKEND_DIRECTORY, '../package-lock.json'),
    join(outputDirectory, 'package-lock.json'),
  );
  await promisify(execFile)('npm', [
    'install',
    `--prefix=${outputDirectory}`,
    '--package-lock-only',
    '--offline',
    '--no-audit',
    '--no-engine-strict',
    '--omit-lockfile-registry-resolved',
  ]);
}
