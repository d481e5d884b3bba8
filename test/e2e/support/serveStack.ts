import { getOrigin } from '../../../dev/backend/stackConfig';
import { assertPrerequisites, findFreeStackConfig } from '../../../dev/runner/preflight';
import { startBackend } from '../../../dev/runner/startBackend';
import { superviseProcesses } from '../../../dev/runner/superviseProcesses';
import { serveWebExport } from './serveWebExport';

const MIN_PORT_OFFSET = 11_000;

// Playwright runs this as its web server: an empty backend and a static export of the app.
await superviseProcesses(async (supervisor) => {
  await assertPrerequisites();
  const config = await findFreeStackConfig(MIN_PORT_OFFSET);
  await Promise.all([startBackend(supervisor, config, null), serveWebExport(supervisor, config)]);
  console.log(`Control page: ${getOrigin(config, 'control')}`);
});
