import { readFile } from 'node:fs/promises';
import { devNull, tmpdir } from 'node:os';
import { join } from 'node:path';

import { describe, expect, it, vi } from 'vitest';

import { startChildProcess } from './childProcess';

function startScript(script: string, logPath = devNull) {
  return startChildProcess({
    name: 'script',
    command: ['sh', '-c', script],
    cwd: tmpdir(),
    env: {},
    logPath,
    readyPattern: /^ready/,
    printPattern: /^never/,
  });
}

describe('startChildProcess', () => {
  it('reports the last output of a process that exits before it is ready', async () => {
    await expect(startScript('echo no such rules file; exit 1').ready).rejects.toThrow(
      /script exited.*\nno such rules file/,
    );
  });

  it('stops a descendant that outlives the process', async () => {
    const logPath = join(tmpdir(), `farhop-child-${process.pid}.log`);
    const child = startScript('sleep 100 & echo ready $!; wait', logPath);
    await child.ready;

    await child.close();

    const descendantPid = Number((await readFile(logPath, 'utf8')).replace('ready', ''));
    await vi.waitFor(() => expect(() => process.kill(descendantPid, 0)).toThrow('ESRCH'), 4000);
  });
});
