import { Command, CommanderError } from 'commander';

import type { Connector, Terminal } from './commandContext';
import { createCommandContext, type GlobalOptions } from './createCommandContext';
import { PriceFileError } from './prices/priceFileError';
import { registerCommands } from './registerCommands';

/** Returns the exit code. */
export async function runCli(
  commandArguments: string[],
  connector: Connector,
  terminal: Terminal,
): Promise<number> {
  const program = new Command('npm run operator --')
    .description('Maintain Farhop’s prices and answer support requests.')
    .option('--json', 'print the result as JSON')
    .option('-y, --yes', 'do not ask for confirmation')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({ writeOut: terminal.writeOutput, writeErr: terminal.writeDiagnostic })
    .exitOverride();
  const getOptions = (): GlobalOptions => program.opts<GlobalOptions>();
  const context = createCommandContext(connector, terminal, getOptions);
  registerCommands(program, context);

  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return 0;
  } catch (error) {
    // Commander has already printed its help or usage error.
    if (error instanceof CommanderError) return error.exitCode;

    const message = error instanceof Error ? error.message : String(error);
    context.printNote(message);
    const faults = error instanceof PriceFileError ? error.faults : undefined;
    if (getOptions().json) context.printResult({ error: message, faults }, () => message);
    return 1;
  }
}
