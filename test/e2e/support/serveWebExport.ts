import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import express from 'express';

import { listenOnAddress } from '../../../dev/backend/listenOnAddress';
import { getAddress, type StackConfig } from '../../../dev/backend/stackConfig';
import { startWebExport } from '../../../dev/runner/expo';
import type { Supervisor } from '../../../dev/runner/superviseProcesses';

export function serveStaticApp(root: string, address: { host: string; port: number }) {
  const app = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  return listenOnAddress(app, address);
}

/** Exports the app for the web and serves it at the stack's preview address. */
export async function serveWebExport(supervisor: Supervisor, config: StackConfig) {
  const root = join(config.directory, 'web');
  await mkdir(root, { recursive: true });
  await supervisor.add(startWebExport(config, root)).ready;
  supervisor.add(await serveStaticApp(root, getAddress(config, 'preview')));
}
