import type { Closable } from '../backend/listenOnAddress';
import type { ChildProcess } from './childProcess';

export type Supervisor = {
  /** Registers a resource to close at the end. */
  add: <Resource extends Closable>(resource: Resource) => Resource;
  /** Registers a process whose exit ends the run, and waits until it is ready. */
  addServerProcess: (child: ChildProcess) => Promise<void>;
  /** Ends the run successfully. */
  stop: () => void;
};

/** Runs until `stop`, a signal or a failure, then closes each resource in reverse order and exits. */
export async function superviseProcesses(
  start: (supervisor: Supervisor) => Promise<void>,
): Promise<never> {
  const resources: Closable[] = [];

  const failure = await new Promise<unknown>((stop) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stop(null));
    // Without this, a crash of the runner would leave its detached children running.
    process.on('uncaughtException', stop);

    start({
      add: (resource) => {
        resources.push(resource);
        return resource;
      },
      addServerProcess: (child) => {
        resources.push(child);
        child.exited.then(stop, stop);
        return child.ready;
      },
      stop: () => stop(null),
    }).catch(stop);
  });

  if (failure) console.error(failure instanceof Error ? failure.message : failure);
  else console.log('Stopping…');

  // `start` can still add resources while earlier ones are closing.
  for (let resource = resources.pop(); resource; resource = resources.pop())
    await resource.close().catch(console.error);
  process.exit(failure ? 1 : 0);
}
