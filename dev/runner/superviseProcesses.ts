import type { Closable } from '../backend/listenOnAddress';
import type { ChildProcess } from './childProcess';

export type Supervisor = {
  /** Registers a part to close at the end. */
  add: <Part extends Closable>(part: Part) => Part;
  /** Registers a process whose exit ends the run, and waits until it is ready. */
  addServerProcess: (child: ChildProcess) => Promise<void>;
};

/** Runs until a signal or a failure, then closes each part in reverse order and exits. */
export async function superviseProcesses(
  start: (supervisor: Supervisor) => Promise<void>,
): Promise<never> {
  const parts: Closable[] = [];

  const failure = await new Promise<unknown>((stop) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(null));
    // Without this, a crash of the runner would leave its detached children running.
    process.on('uncaughtException', stop);

    start({
      add: (part) => {
        parts.push(part);
        return part;
      },
      addServerProcess: (child) => {
        parts.push(child);
        child.exited.then(stop, stop);
        return child.ready;
      },
    }).catch(stop);
  });

  if (failure) console.error(failure instanceof Error ? failure.message : failure);
  else console.log('Stopping…');

  // `start` can still add parts while earlier ones are closing.
  for (let part = parts.pop(); part; part = parts.pop()) await part.close().catch(console.error);
  process.exit(failure ? 1 : 0);
}
