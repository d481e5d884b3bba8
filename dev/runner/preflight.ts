import { once } from 'node:events';
import { createServer } from 'node:net';

import { execa } from 'execa';
import which from 'which';

import { DEFAULT_PORTS, type StackConfig } from '../backend/stackConfig';
import { createStackConfig } from './createStackConfig';

export async function assertPrerequisites(): Promise<void> {
  const problems = [];
  if (!(await which('firebase', { nothrow: true }))) {
    problems.push('The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14');
  }
  // macOS has a `java` command that fails until a JDK is installed.
  if ((await execa('java', ['-version'], { reject: false })).failed) {
    problems.push('Java is not on PATH. The Firestore emulator needs a JDK, version 17 or later.');
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
}

async function isPortFree(host: string, port: number): Promise<boolean> {
  const server = createServer().listen({ host, port });
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

async function findBusyPorts({ host, portOffset }: StackConfig): Promise<string[]> {
  const busyPorts = [];
  for (const [name, defaultPort] of Object.entries(DEFAULT_PORTS)) {
    const port = defaultPort + portOffset;
    if (!(await isPortFree(host, port))) busyPorts.push(`${port} (${name})`);
  }
  return busyPorts;
}

export async function assertPortsAreFree(config: StackConfig): Promise<void> {
  const busyPorts = await findBusyPorts(config);
  if (busyPorts.length === 0) return;
  throw new Error(
    `Ports in use: ${busyPorts.join(', ')}.\n` +
      `Stop what uses them, or run: npm run dev -- --port-offset ${config.portOffset + 100}`,
  );
}

/** The loopback stack with the lowest offset from `minPortOffset` on whose ports are all free. */
export async function findFreeStackConfig(minPortOffset: number): Promise<StackConfig> {
  const maxPortOffset = minPortOffset + 1000;
  for (let portOffset = minPortOffset; portOffset < maxPortOffset; portOffset += 100) {
    const config = createStackConfig(portOffset);
    if ((await findBusyPorts(config)).length === 0) return config;
  }
  throw new Error(`Every port offset from ${minPortOffset} to ${maxPortOffset} has a busy port`);
}
