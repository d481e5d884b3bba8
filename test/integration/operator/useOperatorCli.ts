import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Connector } from '@farhop/backend/cli/commandContext';
import { runCli } from '@farhop/backend/cli/runCli';
import { createOperatorFunctions } from '@farhop/backend/src/functions/operatorFunctions';
import { afterAll } from 'vitest';

import { callFunction } from '../../support/callFunction';
import type { TestBackend } from '../../support/createTestBackend';

export const OPERATOR_EMAIL = 'support@farhop.example';

/** The real commands and callable functions in one process, signed in as an operator. */
export async function useOperatorCli({ context, dependencies }: TestBackend) {
  const directory = mkdtempSync(join(tmpdir(), 'farhop-operator-'));
  afterAll(() => rmSync(directory, { recursive: true }));

  const { uid } = await dependencies.auth.createUser({ email: OPERATOR_EMAIL });
  await dependencies.auth.setCustomUserClaims(uid, { operator: true });
  const functions = createOperatorFunctions(context);
  const callAsOperator = (name: keyof typeof functions, request: unknown) =>
    callFunction<unknown>(functions[name], request, { uid, isOperator: true });
  const connector: Connector = {
    connectAsOperator: () => Promise.resolve(callAsOperator),
    connectAsAdmin: () =>
      Promise.resolve({
        ...dependencies,
        actor: { uid: null, name: 'test credentials' },
        close: () => Promise.resolve(),
      }),
  };

  /** Without `askYesOrNo`, the command runs as if it had no terminal. */
  async function runCommand(command: string, askYesOrNo: (() => Promise<boolean>) | null = null) {
    const result = { output: '', diagnostics: '' };
    const exitCode = await runCli(command.split(' '), connector, {
      workingDirectory: directory,
      writeOutput: (text) => (result.output += text),
      writeDiagnostic: (text) => (result.diagnostics += text),
      askYesOrNo,
    });
    return { ...result, exitCode };
  }

  /** Confirms the command, and throws if it fails. */
  async function runJsonCommand(command: string) {
    const { exitCode, output, diagnostics } = await runCommand(`${command} --json --yes`);
    if (exitCode !== 0) throw new Error(`${command} failed: ${diagnostics}`);
    return JSON.parse(output);
  }

  const writeFile = (name: string, text: string) => writeFileSync(join(directory, name), text);
  return { directory, callAsOperator, runCommand, runJsonCommand, writeFile };
}
