import { join } from 'node:path';

import { connectToEmulators } from '../backend/connectToEmulators';
import { startControlServer } from '../backend/control/startControlServer';
import { createDevDependencies } from '../backend/createDevDependencies';
import { seedDevData } from '../backend/seedDevData';
import { getEmulatorVariables, getProjectId, type StackConfig } from '../backend/stackConfig';
import { startStandIns } from '../backend/startStandIns';
import { startWebProxy } from '../backend/startWebProxy';
import { startEmulators } from './startEmulators';
import { startJobTimer } from './startJobTimer';
import type { Supervisor } from './superviseProcesses';
import { warmFunctions } from './warmFunctions';
import { watchBackend } from './watchBackend';

/** Starts everything but the app. A null `dataDirectory` starts empty and keeps nothing. */
export async function startBackend(
  supervisor: Supervisor,
  config: StackConfig,
  dataDirectory: string | null,
): Promise<void> {
  supervisor.add(await watchBackend(config));
  const standIns = supervisor.add(
    await startStandIns(config, dataDirectory && join(dataDirectory, 'standIns.json')),
  );
  await supervisor.addServerProcess(
    await startEmulators(config, {
      includesFunctions: true,
      dataDirectory: dataDirectory && join(dataDirectory, 'emulators'),
    }),
  );

  Object.assign(process.env, getEmulatorVariables(config));
  const connection = supervisor.add(connectToEmulators(getProjectId(config)));
  const dependencies = createDevDependencies(config, connection);
  await Promise.all([seedDevData(dependencies), warmFunctions(config)]);

  supervisor.add(await startWebProxy(config));
  supervisor.add(await startControlServer({ config, dependencies, standIns }));
  supervisor.add(startJobTimer(config));
}
