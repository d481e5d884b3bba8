import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import type { StackConfig } from '../backend/stackConfig';
import { createStackConfig } from './createStackConfig';

const MAX_PORT_OFFSET = 20_000;

export function parseArguments(args: string[]): StackConfig {
  const { values } = parseArgs({
    args,
    options: { lan: { type: 'boolean' }, 'port-offset': { type: 'string', default: '0' } },
  });
  const offsetText = values['port-offset'];
  if (!/^\d+$/.test(offsetText) || Number(offsetText) > MAX_PORT_OFFSET) {
    throw new Error(
      `--port-offset must be an integer from 0 to ${MAX_PORT_OFFSET}, received ${offsetText}`,
    );
  }
  return createStackConfig(Number(offsetText), values.lan ? findLanAddress() : undefined);
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((info) => info?.family === 'IPv4' && !info.internal);
  if (!lanInterface) throw new Error('--lan needs a network interface with an IPv4 address');
  return lanInterface.address;
}
