import { getEmulatorVariables } from '../../dev/backend/stackConfig';
import { assertPrerequisites, findFreeStackConfig } from '../../dev/runner/preflight';
import { startEmulators } from '../../dev/runner/startEmulators';

const MIN_PORT_OFFSET = 12_000;

/**
 * Starts the Auth and Firestore emulators on free ports, unless FIRESTORE_EMULATOR_HOST names a
 * running one. Returns the function that stops them.
 */
export default async function setUpEmulators() {
  if (process.env.FIRESTORE_EMULATOR_HOST) return async () => {};

  await assertPrerequisites();
  const config = await findFreeStackConfig(MIN_PORT_OFFSET);
  const emulators = await startEmulators(config, { includesFunctions: false, dataDirectory: null });
  await emulators.ready;
  Object.assign(process.env, getEmulatorVariables(config));
  return emulators.close;
}
