import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import type { Closable } from '../backend/listenOnAddress';

/** The Firebase CLI waits up to 60 s for running functions, and only then stops Java. */
const STOP_TIMEOUT_MS = 90_000;
const RECENT_LINE_COUNT = 20;

type ChildProcessOptions = {
  name: string;
  command: [file: string, ...args: string[]];
  cwd: string;
  env: Record<string, string>;
  logPath: string;
  /** Matches the output line that reports readiness. */
  readyPattern: RegExp;
  /** Matches the output lines that are also printed. */
  printPattern: RegExp;
};

export type ChildProcess = Closable & {
  /** Rejects if the process exits first. */
  ready: Promise<void>;
  /** Resolves when the process exits, with an error that holds its last output. */
  exited: Promise<Error>;
};

export function startChildProcess(options: ChildProcessOptions): ChildProcess {
  const [file, ...args] = options.command;
  // In its own process group, the child gets no Ctrl-C from the terminal: `close` sets the order.
  const child = spawn(file, args, {
    cwd: options.cwd,
    env: { ...process.env, ...options.env },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const logFile = createWriteStream(options.logPath);
  let recentLines: string[] = [];

  const exited = once(child, 'exit').then(() => {
    const summary = `${options.name} exited. Its whole output is in ${options.logPath}`;
    return new Error([summary, ...recentLines].join('\n'));
  });

  const ready = new Promise<void>((resolve, reject) => {
    exited.then(reject, reject);
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (rawLine) => {
        const line = stripVTControlCharacters(rawLine);
        logFile.write(`${line}\n`);
        recentLines = [...recentLines, line].slice(-RECENT_LINE_COUNT);
        if (options.readyPattern.test(line)) resolve();
        if (options.printPattern.test(line)) console.log(`[${options.name}] ${line}`);
      });
    }
  });

  function killProcessGroup(): void {
    try {
      if (child.pid) process.kill(-child.pid, 'SIGKILL');
    } catch {
      // No process of the group is left.
    }
  }

  async function close(): Promise<void> {
    // Not to the group: the Firebase CLI would wait for a worker that died while starting.
    child.kill('SIGINT');
    const timer = setTimeout(killProcessGroup, STOP_TIMEOUT_MS);
    await exited;
    clearTimeout(timer);
    // Descendants can outlive the child.
    killProcessGroup();
  }

  return { ready, exited, close };
}
