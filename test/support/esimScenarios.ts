import { readEsim } from '@farhop/backend/src/services/esims/readEsim';
import { runUsageJob } from '@farhop/backend/src/services/esims/runUsageJob';
import { syncUsage } from '@farhop/backend/src/services/esims/syncUsage';
import { createTopUp } from '@farhop/backend/src/services/purchases/createTopUp';
import { createTopUpQuote } from '@farhop/backend/src/services/quotes/createTopUpQuote';

import { payTestPurchase } from './buyTestEsim';
import type { TestBackend } from './createTestBackend';
import { buyAndLinkTestEsim, type TestPhone } from './linkTestPhone';

/** A linked eSIM of 5,000 MB and 10 days that has just connected and used `usedMb`. */
export async function createActiveEsim(backend: TestBackend, usedMb = 100) {
  const order = await buyAndLinkTestEsim(backend);
  backend.carrier.provider.useData(order.esimId, usedMb);
  await syncUsage(backend.dependencies, order.esimId);
  return order;
}

/** Buys a top-up through the real services and returns the updated eSIM. */
export async function topUpTestEsim(
  backend: TestBackend,
  caller: TestPhone,
  { esimId, addGb = 0, addDays = 0 }: { esimId: string; addGb?: number; addDays?: number },
) {
  const { dependencies } = backend;
  const request = { esimId, addGb, addDays, addStops: [] };
  const quote = await createTopUpQuote(dependencies, caller, request);
  const { checkoutUrl } = await createTopUp(dependencies, caller, {
    quoteId: quote.id,
    locale: { language: 'en', countryCode: 'GB' },
  });
  await payTestPurchase(backend, checkoutUrl);
  return readEsim(dependencies, esimId);
}

export async function runUsageJobAfter({ dependencies, clock }: TestBackend, durationMs: number) {
  clock.advance(durationMs);
  await runUsageJob(dependencies);
}
