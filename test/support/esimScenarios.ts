import { readEsim } from '@farhop/backend/src/services/esims/readEsim';
import { runUsageJob } from '@farhop/backend/src/services/esims/runUsageJob';
import { syncUsage } from '@farhop/backend/src/services/esims/syncUsage';

import { payTestPurchase } from './buyTestEsim';
import type { TestBackend } from './createTestBackend';
import { buyAndLinkTestEsim, type TestPhone } from './linkTestPhone';
import { createHolderTopUp, type TopUpRequest } from './unpaidPurchases';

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
  { uid }: TestPhone,
  { esimId, ...additions }: { esimId: string } & TopUpRequest,
) {
  const { checkoutUrl } = await createHolderTopUp(backend, { uid, esimId }, additions);
  await payTestPurchase(backend, checkoutUrl);
  return readEsim(backend.dependencies, esimId);
}

export async function runUsageJobAfter({ dependencies, clock }: TestBackend, durationMs: number) {
  clock.advance(durationMs);
  await runUsageJob(dependencies);
}
