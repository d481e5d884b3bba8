import { availableParallelism } from 'node:os';

import pMap from 'p-map';

import { getFunctionsUrl, type StackConfig } from '../backend/stackConfig';

/** Each warm function is a process of its own, so only those of a purchase are started early. */
const FUNCTION_NAMES = [
  'createQuote',
  'createOrder',
  'redeemToken',
  'web',
  'payPalWebhook',
  'carrierCallback',
  'refreshUsage',
  'voidPayment',
];

export async function warmFunctions(config: StackConfig): Promise<void> {
  async function warmFunction(name: string): Promise<void> {
    const url = `${getFunctionsUrl(config)}/${name}`;
    const response = await fetch(url, { method: 'OPTIONS', signal: AbortSignal.timeout(120_000) });
    if (!response.ok) {
      throw new Error(`${name} did not load: ${await response.text()}\nSee ${config.directory}`);
    }
  }
  await pMap(FUNCTION_NAMES, warmFunction, { concurrency: availableParallelism() });
}
