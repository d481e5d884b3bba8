import { join } from 'node:path';

import { getOrigin } from '../backend/stackConfig';
import { startExpoDevServer } from './expo';
import { parseArguments } from './parseArguments';
import { assertPortsAreFree, assertPrerequisites } from './preflight';
import { startBackend } from './startBackend';
import { superviseProcesses } from './superviseProcesses';

await superviseProcesses(async (supervisor) => {
  const config = parseArguments(process.argv.slice(2));
  await assertPrerequisites();
  await assertPortsAreFree(config);

  console.log('Starting the emulators, the stand-ins and Expo…');
  await Promise.all([
    startBackend(supervisor, config, join(config.directory, 'data')),
    supervisor.addServerProcess(startExpoDevServer(config)),
  ]);

  console.log(`
Farhop is ready.

  Preview        ${getOrigin(config, 'control')}/preview
  Control page   ${getOrigin(config, 'control')}
  Expo server    ${getOrigin(config, 'preview')}

Logs and data are in ${config.directory}. Ctrl-C saves the data and stops everything.
`);
});
