import { createPaymentFunctions } from '@farhop/backend/src/functions/paymentFunctions';
import { issueAccessToken } from '@farhop/backend/src/services/access/accessTokens';
import { DAY_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { callFunction } from '../../support/callFunction';
import { createTestCaller } from '../../support/createTestCaller';
import { type Checkout, createPurchaseSteps } from '../../support/purchaseSteps';
import {
  DELIVERED,
  NOT_CHARGED,
  REFUNDED,
  REFUNDED_TOP_UP,
  usePaymentTest,
} from './usePaymentTest';

const { backend, dependencies, provider, steps, getOutcome } = await usePaymentTest();
const functions = createPaymentFunctions(backend.context);

const cancelOrder = ({ esimId, caller }: Pick<Checkout, 'esimId' | 'caller'>) =>
  callFunction(functions.cancelOrder, { esimId }, caller);

async function addCompanion({ id: orderId, esimId }: Checkout) {
  const batch = dependencies.db.firestore.batch();
  const accessToken = issueAccessToken(dependencies, batch, {
    orderId,
    esimId,
    accessLevel: 'companion',
  });
  await batch.commit();
  return steps.addHolder({ esimId, accessToken });
}

describe('cancelOrder', () => {
  it("refunds the order and a companion's top-up for the buyer on a new phone", async () => {
    const order = await steps.buyEsim();
    const topUp = await steps.completeCheckout(
      await steps.openTopUp(await addCompanion(order), { addGb: 5 }),
    );

    await cancelOrder(await steps.addHolder(order));

    expect(getOutcome(order)).toEqual(REFUNDED);
    expect(getOutcome(topUp)).toEqual(REFUNDED_TOP_UP);
    expect((await steps.readPayment(order)).reason).toBe('cancelledByBuyer');
    expect((await steps.readEsim(order))?.cancelledAt).toBe(backend.clock.getNow());
  });

  it('refunds once when it is repeated', async () => {
    const order = await steps.buyEsim();

    await cancelOrder(order);
    await cancelOrder(order);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('refuses a companion', async () => {
    const order = await steps.buyEsim();

    await expect(cancelOrder(await addCompanion(order))).rejects.toMatchObject({
      details: { code: 'permissionDenied' },
    });
    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('refuses a stranger, even with the eSIM in the claim', async () => {
    const order = await steps.buyEsim();
    const stranger = { esimId: order.esimId, caller: createTestCaller([order.esimId]) };

    await expect(cancelOrder(stranger)).rejects.toMatchObject({
      details: { code: 'permissionDenied' },
    });
    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('refuses after an installation that only the carrier knows of', async () => {
    const order = await steps.buyEsim();
    provider.install(order.esimId);

    await expect(cancelOrder(order)).rejects.toMatchObject({
      details: { code: 'alreadyInstalled' },
    });
    expect(getOutcome(order)).toEqual(DELIVERED);
    expect((await steps.readPayment(order)).nextAttemptAt).toBeNull();
  });

  it('succeeds until the end of the 30th day', async () => {
    const order = await steps.buyEsim();
    backend.clock.advance(30 * DAY_MS - 1);

    await cancelOrder(order);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('refuses after 30 days', async () => {
    const order = await steps.buyEsim();
    backend.clock.advance(30 * DAY_MS);

    await expect(cancelOrder(order)).rejects.toMatchObject({
      details: { code: 'cancellationDeadlinePassed' },
    });
    expect(getOutcome(order)).toEqual(DELIVERED);
  });
});

describe('a cancellation that the carrier does not confirm', () => {
  it('is refunded by the job if the carrier did cancel', async () => {
    const order = await steps.buyEsim();
    provider.addFault({
      method: 'cancelEsim',
      mode: 'timeoutAfterApply',
      esimId: order.esimId,
      count: 1,
    });
    await expect(cancelOrder(order)).rejects.toMatchObject({
      details: { code: 'carrierUnavailable' },
    });

    await steps.runJobForMinutes(1);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('is dropped if the traveller installs the eSIM before the retry', async () => {
    const order = await steps.buyEsim();
    provider.addFault({
      method: 'cancelEsim',
      mode: 'unavailable',
      esimId: order.esimId,
      count: 1,
    });
    await expect(cancelOrder(order)).rejects.toMatchObject({
      details: { code: 'carrierUnavailable' },
    });

    provider.install(order.esimId);
    await steps.runJobForMinutes(1);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });
});

describe('a cancellation that races a top-up', () => {
  it('prevents its capture', async () => {
    const order = await steps.buyEsim();
    const topUp = await steps.openTopUp(order, { addGb: 5 });

    await cancelOrder(order);
    await steps.payCheckout(topUp);

    expect(getOutcome(topUp)).toEqual(NOT_CHARGED);
  });

  it('refunds it if it is already captured', async () => {
    const order = await steps.buyEsim();
    const topUp = await steps.openTopUp(order, { addGb: 5 });
    await steps.payCheckout(topUp);

    await cancelOrder(order);
    await steps.deliverWebhooks(topUp);
    await steps.runTrigger(topUp);

    expect(getOutcome(topUp)).toEqual(REFUNDED_TOP_UP);
  });

  it('refunds it if the carrier has just applied it', async () => {
    const order = await steps.buyEsim();
    const topUp = await steps.openTopUp(order, { addGb: 5 });
    const topUpThenCancel: typeof dependencies.esimProvider.topUp = async (...parameters) => {
      const result = await dependencies.esimProvider.topUp(...parameters);
      await cancelOrder(order);
      return result;
    };
    const esimProvider = { ...dependencies.esimProvider, topUp: topUpThenCancel };

    await createPurchaseSteps({
      ...backend,
      dependencies: { ...dependencies, esimProvider },
    }).completeCheckout(topUp);

    expect(getOutcome(topUp)).toEqual(REFUNDED_TOP_UP);
  });
});
