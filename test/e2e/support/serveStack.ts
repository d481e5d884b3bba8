import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import express from 'express';

import { listen } from '../../../dev/backend/listen';
import { getAddress, getOrigin, type StackConfig } from '../../../dev/backend/stackConfig';
import { startWebExport } from '../../../dev/runner/expo';
import { assertPrerequisites, findFreeStackConfig } from '../../../dev/runner/preflight';
import { startBackend } from '../../../dev/runner/startBackend';
import { supervise, type Supervisor } from '../../../dev/runner/supervise';

const MIN_PORT_OFFSET = 11_000;

async function serveWebExport(supervisor: Supervisor, config: StackConfig) {
  const root = join(config.directory, 'web');
  await mkdir(root, { recursive: true });
  await supervisor.add(startWebExport(config, root)).ready;

  const app = express()
    .use(express.static(root))
    .use((_request, response) => response.sendFile('index.html', { root }));
  supervisor.add(await listen(app, getAddress(config, 'preview')));
}

// Playwright runs this as its web server: an empty backend and a static export of the app.
await supervise(async (supervisor) => {
  await assertPrerequisites();
  const config = await findFreeStackConfig(MIN_PORT_OFFSET);
  await Promise.all([startBackend(supervisor, config, null), serveWebExport(supervisor, config)]);
  console.log(`Control page: ${getOrigin(config, 'control')}`);
});
