import { resolve } from 'node:path';

import * as v from 'valibot';

import {
  operatorApi,
  type OperatorFunctionName,
  type OperatorRequest,
  type OperatorResponse,
} from '../src/functions/operatorApi';
import type { CommandContext, Connector, OperatorTransport, Terminal } from './commandContext';

export type GlobalOptions = { json?: boolean; yes?: boolean };

export function createCommandContext(
  connector: Connector,
  terminal: Terminal,
  getOptions: () => GlobalOptions,
): CommandContext {
  let transport: OperatorTransport | undefined;

  async function callFunction<Name extends OperatorFunctionName>(
    name: Name,
    request: OperatorRequest<Name>,
  ): Promise<OperatorResponse<Name>> {
    transport ??= await connector.connectAsOperator();
    const schema: (typeof operatorApi)[Name]['response'] = operatorApi[name].response;
    return v.parse(schema, await transport(name, request));
  }

  async function requireConfirmation(question: string): Promise<void> {
    if (getOptions().yes) return;
    if (!terminal.askYesOrNo) {
      throw new Error('Nothing was changed: pass --yes to confirm without a terminal.');
    }
    if (!(await terminal.askYesOrNo(question))) throw new Error('Nothing was changed.');
  }

  return {
    callFunction,
    connectAsAdmin: connector.connectAsAdmin,
    resolvePath: (path) => resolve(terminal.workingDirectory, path),
    printNote: (text) => terminal.writeDiagnostic(`${text}\n`),
    printResult: (data, formatText) =>
      terminal.writeOutput(`${getOptions().json ? JSON.stringify(data, null, 2) : formatText()}\n`),
    requireConfirmation,
  };
}
