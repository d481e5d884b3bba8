import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { copyFlags, getAssetBuildOptions } from '@farhop/backend/scripts/buildOptions';
import { createWebFunctions } from '@farhop/backend/src/functions/webFunctions';
import { build } from 'esbuild';

import { createTestBackend } from './createTestBackend';
import { serveHttpFunction } from './serveHttpFunction';

/** The `web` function with its built assets, over a test backend. */
export async function startTestWebsite() {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'farhop-website-'));
  const [backend] = await Promise.all([
    createTestBackend(),
    build(getAssetBuildOptions(outputDirectory)),
    copyFlags(outputDirectory),
  ]);
  const server = await serveHttpFunction(createWebFunctions(backend.context).web);

  // The port is known only now. The function reads its settings on the first request.
  const { settings } = backend.dependencies;
  settings.webOrigin = server.url;
  settings.assetDirectory = join(outputDirectory, 'assets');
  settings.checkout = { ...settings.checkout, applePayDomainAssociation: '7B227073' };

  async function close() {
    await Promise.all([server.close(), backend.close()]);
    await rm(outputDirectory, { recursive: true });
  }

  return { backend, url: server.url, close };
}

export function postJson(url: string, body: object, headers: Record<string, string> = {}) {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}
