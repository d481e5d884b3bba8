import type { Terminal } from './commandContext';

async function askYesOrNo(message: string): Promise<boolean> {
  const { default: confirm } = await import('@inquirer/confirm');
  return confirm({ message, default: false }, { output: process.stderr });
}

export const processTerminal: Terminal = {
  // npm runs scripts in the repository's root, and stores the user's directory in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  writeOutput: (text) => process.stdout.write(text),
  writeDiagnostic: (text) => process.stderr.write(text),
  askYesOrNo: process.stdin.isTTY ? askYesOrNo : null,
};
