import { processTerminal } from './processTerminal';
import { productionConnector } from './productionConnector';
import { runCli } from './runCli';

process.exitCode = await runCli(process.argv.slice(2), productionConnector, processTerminal);
