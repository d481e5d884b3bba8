import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';

import * as v from 'valibot';

import { type FakeCarrier, startFakeCarrier } from './carrier/startFakeCarrier';
import type { Closable } from './listenOnAddress';
import { type FakePayPal, startFakePayPal } from './paypal/startFakePayPal';
import { startFakePayPalSdk } from './paypalSdk/startFakePayPalSdk';
import { type FakePushGateway, startFakePushGateway } from './push/startFakePushGateway';
import { type FakeSmtp, startFakeSmtp } from './smtp/startFakeSmtp';
import { getAddress, getFunctionsUrl, getOrigin, type StackConfig } from './stackConfig';

export type StandIns = {
  payPal: FakePayPal;
  carrier: FakeCarrier;
  smtp: FakeSmtp;
  pushGateway: FakePushGateway;
};

const SavedStateSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ payPal: v.unknown(), carrier: v.unknown(), smtp: v.unknown() }),
);

/** Loads the stand-ins' state from `statePath` and saves it there on close, unless that is null. */
export async function startStandIns(
  config: StackConfig,
  statePath: string | null,
): Promise<StandIns & Closable> {
  const functionsUrl = getFunctionsUrl(config);
  const servers = await Promise.all([
    startFakePayPal({
      ...getAddress(config, 'payPal'),
      webhookUrl: `${functionsUrl}/payPalWebhook`,
    }),
    startFakeCarrier({
      ...getAddress(config, 'carrier'),
      callbackUrl: `${functionsUrl}/carrierCallback`,
    }),
    startFakeSmtp(getAddress(config, 'smtp')),
    startFakePushGateway(getAddress(config, 'push')),
    startFakePayPalSdk({
      ...getAddress(config, 'payPalSdk'),
      payPalUrl: getOrigin(config, 'payPal'),
    }),
  ]);
  const [payPal, carrier, smtp, pushGateway] = servers;

  if (statePath && existsSync(statePath)) {
    const state = v.parse(SavedStateSchema, await readFile(statePath, 'utf8'));
    payPal.importState(state.payPal);
    carrier.provider.importState(state.carrier);
    smtp.importState(state.smtp);
  }

  async function close(): Promise<void> {
    const state = {
      payPal: payPal.exportState(),
      carrier: carrier.provider.exportState(),
      smtp: smtp.exportState(),
    };
    if (statePath) await writeFile(statePath, JSON.stringify(state));
    await Promise.all(servers.map((server) => server.close()));
  }

  return { payPal, carrier, smtp, pushGateway, close };
}
