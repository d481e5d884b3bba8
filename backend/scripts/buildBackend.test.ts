import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { apiSchemas } from '@farhop/core';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { buildBackend } from './buildBackend';

// Outside the repository, so that none of its packages can be resolved.
const outputDirectory = await mkdtemp(join(tmpdir(), 'farhop-build-'));
const runInOutput = execa({ cwd: outputDirectory });

/** A linked package then resolves its imports in `outputDirectory`, not in the repository. */
const LINK_FLAGS = ['--preserve-symlinks', '--preserve-symlinks-main'];

async function readJson(path: string | URL) {
  return JSON.parse(await readFile(path, 'utf8'));
}

/** Links the locked packages from the repository, because `npm ci` would contact the registry. */
async function linkLockedPackages(packagePaths: string[]) {
  for (const path of packagePaths.filter((item) => item.lastIndexOf('node_modules') === 0)) {
    const linkPath = join(outputDirectory, path);
    await mkdir(dirname(linkPath), { recursive: true });
    await symlink(new URL(`../../${path}`, import.meta.url), linkPath);
  }
}

/** Lists the functions as `firebase deploy` does. */
async function listFunctions(executablePath: string) {
  const manifestPath = join(outputDirectory, 'functions.json');
  await runInOutput({
    env: { FUNCTIONS_MANIFEST_OUTPUT_PATH: manifestPath, GCLOUD_PROJECT: 'demo-build' },
  })`node ${LINK_FLAGS} ${executablePath}`;
  return (await readJson(manifestPath)).endpoints;
}

let endpoints: Record<string, unknown>;

beforeAll(async () => {
  await buildBackend(outputDirectory);
  const { packages } = await readJson(join(outputDirectory, 'package-lock.json'));
  await linkLockedPackages(Object.keys(packages));
  const sdkPath = 'node_modules/firebase-functions';
  endpoints = await listFunctions(join(sdkPath, packages[sdkPath].bin['firebase-functions']));
}, 180_000);

afterAll(() => rm(outputDirectory, { recursive: true }), 60_000);

describe('the built directory, installed on its own', () => {
  it('lists each function that the app, PayPal and the carrier call', () => {
    expect(Object.keys(endpoints)).toEqual(
      expect.arrayContaining([
        ...Object.keys(apiSchemas),
        'web',
        'payPalWebhook',
        'carrierCallback',
      ]),
    );
  });

  it('lists each trigger and scheduled job', () => {
    expect(Object.keys(endpoints)).toEqual(
      expect.arrayContaining([
        'fulfillOrder',
        'fulfillTopUp',
        'sendEmail',
        'paymentJob',
        'usageJob',
        'emailJob',
        'retentionJob',
      ]),
    );
  });

  it('gives each function the region, an instance limit, a timeout and the secrets', () => {
    for (const endpoint of Object.values(endpoints)) {
      expect(endpoint).toMatchObject({
        region: ['europe-west1'],
        maxInstances: 20,
        timeoutSeconds: expect.any(Number),
        secretEnvironmentVariables: expect.arrayContaining([{ key: 'PAYPAL_CLIENT_SECRET' }]),
      });
    }
  });

  it('locks the version of firebase-admin that the tests use', async () => {
    const { packages } = await readJson(join(outputDirectory, 'package-lock.json'));
    const rootLockfile = await readJson(new URL('../../package-lock.json', import.meta.url));

    expect(packages['node_modules/firebase-admin'].integrity).toBe(
      rootLockfile.packages['node_modules/firebase-admin'].integrity,
    );
  });

  it('locks every package that its dependencies need', { timeout: 30_000 }, async () => {
    const { stdout } = await runInOutput`npm ls --all --json --offline --package-lock-only`;

    expect(JSON.parse(stdout).problems).toBeUndefined();
  });

  it('installs no package of the app', () => {
    expect(existsSync(join(outputDirectory, 'node_modules/react-native'))).toBe(false);
  });

  it.each(['checkout.js', 'link.js', 'pages.css', 'flags/pt.svg'])('has the asset %s', (name) => {
    expect(existsSync(join(outputDirectory, 'assets', name))).toBe(true);
  });

  it('holds no code from dev/ or test/', async () => {
    const bundle = await readFile(join(outputDirectory, 'index.js'), 'utf8');

    expect(bundle.match(/^\/\/ (\.\.\/)*(\w+\/)?(dev|test)\/.*/gm)).toBeNull();
  });

  it('names the missing settings when a function starts', { timeout: 30_000 }, async () => {
    const script = "require('.').createQuote.run({})";

    await expect(runInOutput`node ${LINK_FLAGS} --eval ${script}`).rejects.toThrow(
      /WEB_ORIGIN is missing;.*PAYPAL_CLIENT_SECRET is missing/,
    );
  });
});
