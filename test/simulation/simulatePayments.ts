import { parseArgs } from 'node:util';

import { createIntegerSchema } from '@farhop/core';
import * as v from 'valibot';

import setUpEmulators from '../support/globalSetup';
import { runSimulation } from './runSimulation';

const USAGE = 'Usage: npm run simulate:payments -- [--orders 200] [--seed 1]';

function parseInteger(optionName: string, text: string, min: number, max: number) {
  return v.parse(createIntegerSchema(optionName, min, max), Number(text));
}

function parseOptions() {
  try {
    const { values } = parseArgs({
      options: {
        orders: { type: 'string', default: '200' },
        seed: { type: 'string', default: '1' },
      },
    });
    return {
      orderCount: parseInteger('--orders', values.orders, 1, 10_000),
      seed: parseInteger('--seed', values.seed, 0, Number.MAX_SAFE_INTEGER),
    };
  } catch (error) {
    console.error(`${error instanceof Error ? error.message : String(error)}\n${USAGE}`);
    process.exit(2);
  }
}

const options = parseOptions();
const stopEmulators = await setUpEmulators();
// The emulators stop first, so that the summary is the last line of the output.
const { summary, violations } = await runSimulation(options).finally(stopEmulators);

for (const violation of violations) console.log(`Violation: ${violation}`);
console.log(JSON.stringify(summary));
process.exitCode = violations.length === 0 ? 0 : 1;
