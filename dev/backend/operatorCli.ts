import { processTerminal } from '@farhop/backend/cli/processTerminal';
import { runCli } from '@farhop/backend/cli/runCli';

import { parseArguments } from '../runner/parseArguments';
import { createDevConnector } from './createDevConnector';

/** `--lan` and `--port-offset=N` select a stack, as they do for `npm run dev`. */
function isStackArgument(argument: string): boolean {
  return argument === '--lan' || argument.startsWith('--port-offset=');
}

const allArguments = process.argv.slice(2);
process.exitCode = await runCli(
  allArguments.filter((argument) => !isStackArgument(argument)),
  createDevConnector(parseArguments(allArguments.filter(isStackArgument))),
  processTerminal,
);
