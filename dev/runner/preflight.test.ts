import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { listenOnAddress } from '../backend/listenOnAddress';
import { getAddress } from '../backend/stackConfig';
import { parseArguments } from './parseArguments';
import { assertPortsAreFree, assertPrerequisites, findFreeStackConfig } from './preflight';

afterEach(() => vi.unstubAllEnvs());

describe('parseArguments', () => {
  it('binds to loopback on the default ports', () => {
    expect(getAddress(parseArguments([]), 'control')).toEqual({ host: '127.0.0.1', port: 4000 });
  });

  it('gives a stack with a port offset its own ports and directory', () => {
    const config = parseArguments(['--port-offset', '100']);

    expect(getAddress(config, 'control').port).toBe(4100);
    expect(config.directory).toMatch(/stack-100$/);
  });

  it.each(['1.5', 'next', '60000'])('rejects the port offset %s', (offset) => {
    expect(() => parseArguments(['--port-offset', offset])).toThrow(
      `--port-offset must be an integer from 0 to 20000, received ${offset}`,
    );
  });
});

describe('assertPrerequisites', () => {
  it('names each missing program', async () => {
    vi.stubEnv('PATH', import.meta.dirname);

    await expect(assertPrerequisites()).rejects.toThrow(/Firebase CLI is not.*\nJava is not/);
  });
});

describe('assertPortsAreFree', () => {
  it('names the busy port and its server', async () => {
    const config = await findFreeStackConfig(13_000);
    const address = getAddress(config, 'firestore');
    onTestFinished((await listenOnAddress(() => {}, address)).close);

    await expect(assertPortsAreFree(config)).rejects.toThrow(`${address.port} (firestore)`);
  });
});
