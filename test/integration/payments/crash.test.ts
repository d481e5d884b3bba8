import { cancelOrder } from '@farhop/backend/src/services/payments/cancelOrder';
import { runPaymentJob } from '@farhop/backend/src/services/payments/runPaymentJob';
import { MINUTE_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { createCrashingDependencies, ignoreCrash } from '../../support/createCrashingDependencies';
import type { TestBackend } from '../../support/createTestBackend';
import { type Checkout, createPurchaseSteps } from '../../support/purchaseSteps';
import { DELIVERED, NOT_CHARGED, REFUNDED, usePaymentTest } from './usePaymentTest';

const { backend, dependencies, provider, steps, getOutcome } = await usePaymentTest();

/** Runs `operation` on a new checkout with a crash after 0, 1, 2… steps, until one run completes. */
async function crashAtEveryStep(
  openCheckout: () => Promise<Checkout>,
  operation: (crashingBackend: TestBackend, checkout: Checkout) => Promise<unknown>,
) {
  const checkouts: Checkout[] = [];
  for (let hasCrashed = true; hasCrashed;) {
    const checkout = await openCheckout();
    const crashing = createCrashingDependencies(dependencies, checkouts.length);
    await operation({ ...backend, dependencies: crashing.dependencies }, checkout).catch(
      ignoreCrash,
    );
    checkouts.push(checkout);
    hasCrashed = crashing.hasCrashed();
  }
  return checkouts;
}

const completePurchase = (crashingBackend: TestBackend, checkout: Checkout) =>
  createPurchaseSteps(crashingBackend).completeCheckout(checkout);

describe('a crash between any two steps, with no webhook afterwards', () => {
  it('leaves an order either uncharged or delivered', async () => {
    const orders = await crashAtEveryStep(steps.openOrder, completePurchase);

    await steps.runJobForMinutes(3);

    // The fourth step commits the start of the capture.
    expect(orders.slice(0, 4).map(getOutcome)).toEqual(Array(4).fill(NOT_CHARGED));
    expect(orders.slice(4).map(getOutcome)).toEqual(Array(8).fill(DELIVERED));
    for (const order of orders.slice(4)) expect(await steps.readEsim(order)).toBeDefined();
  });

  it('leaves a top-up either uncharged or applied once, and the eSIM unlocked', async () => {
    const topUps = await crashAtEveryStep(
      async () => steps.openTopUp(await steps.buyEsim(), { addGb: 5 }),
      completePurchase,
    );

    await steps.runJobForMinutes(3);

    const applied = { capturedCents: [600], refundedCents: [], isDelivered: true };
    expect(topUps.slice(0, 4).map(getOutcome)).toEqual(Array(4).fill(NOT_CHARGED));
    expect(topUps.slice(4).map(getOutcome)).toEqual(Array(8).fill(applied));
    for (const topUp of topUps.slice(4)) {
      expect(await steps.readEsim(topUp)).toMatchObject({ totalMb: 10_000, pendingTopUpId: null });
    }
  });

  it("completes a buyer's cancellation once it is recorded", async () => {
    const orders = await crashAtEveryStep(steps.buyEsim, (crashingBackend, { caller, esimId }) =>
      cancelOrder(crashingBackend.dependencies, caller, { esimId }),
    );

    await steps.runJobForMinutes(1);

    expect(orders.map(getOutcome)).toEqual([DELIVERED, ...Array(7).fill(REFUNDED)]);
  });

  it("completes the job's refund of an undelivered order", async () => {
    provider.addFault({ method: 'create', mode: 'timeoutAfterApply' });

    const orders = await crashAtEveryStep(steps.buyEsim, async (crashingBackend) => {
      backend.clock.advance(10 * MINUTE_MS);
      await runPaymentJob(crashingBackend.dependencies);
      await steps.runJobForMinutes(3);
    });

    expect(orders.map(getOutcome)).toEqual(Array(7).fill(REFUNDED));
  });
});
