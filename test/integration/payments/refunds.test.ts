import { dismissIncidents } from '@farhop/backend/src/services/payments/paymentReview';
import { refundOrder } from '@farhop/backend/src/services/payments/refundOrder';
import { DAY_MS, getEsimStatus } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import type { Checkout } from '../../support/purchaseSteps';
import { DELIVERED, REFUNDED, REFUNDED_TOP_UP, usePaymentTest } from './usePaymentTest';

const {
  backend,
  dependencies,
  payPal,
  provider,
  steps,
  getOutcome,
  getCapture,
  findReviewReasons,
} = await usePaymentTest();

const refundAsOperator = ({ id }: Checkout) =>
  refundOrder(dependencies, { orderId: id, reason: 'cancelledByOperator' });
const getLastRefundId = (checkout: Checkout) => getCapture(checkout).refunds.at(-1)?.id ?? '';

describe("the operator's refund", () => {
  it('cancels an installed eSIM and refunds the order and its top-ups', async () => {
    const order = await steps.buyEsim();
    const topUp = await steps.completeCheckout(await steps.openTopUp(order, { addGb: 5 }));
    provider.install(order.esimId);

    await refundAsOperator(order);

    expect(getOutcome(order)).toEqual(REFUNDED);
    expect(getOutcome(topUp)).toEqual(REFUNDED_TOP_UP);
  });

  it('refunds once when it is repeated', async () => {
    const order = await steps.buyEsim();

    await refundAsOperator(order);
    await refundAsOperator(order);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('is refused for an order without a completed capture', async () => {
    await expect(refundAsOperator(await steps.openOrder())).rejects.toMatchObject({
      code: 'conflict',
    });
  });

  it('is only confirmed by its own event', async () => {
    const order = await steps.buyEsim();
    await refundAsOperator(order);

    await steps.deliverWebhooks(order);

    expect(await steps.readPayment(order)).toMatchObject({
      state: 'refunded',
      reason: 'cancelledByOperator',
      needsReview: false,
    });
  });
});

describe('a refund that does not complete at once', () => {
  async function refundWithFault(mode: 'timeoutAfterApply' | 'refundFailed' | 'refundPending') {
    const order = await steps.buyEsim();
    payPal.addFault({ method: 'refundCapture', mode, customId: order.customId, count: 1 });
    expect((await refundAsOperator(order)).payment.state).toBe('refunding');
    return order;
  }

  it('is not made twice after a timeout', async () => {
    const order = await refundWithFault('timeoutAfterApply');

    await steps.runJobForMinutes(1);

    expect((await steps.readPayment(order)).state).toBe('refunded');
    expect(getCapture(order).refunds).toHaveLength(1);
  });

  it('gets its id from its event after a timeout', async () => {
    const order = await refundWithFault('timeoutAfterApply');

    await steps.deliverWebhooks(order);

    expect((await steps.readPayment(order)).refundId).toBe(getLastRefundId(order));
  });

  it('is listed for the operator after a failure, until a retry succeeds', async () => {
    const order = await refundWithFault('refundFailed');
    expect(await findReviewReasons(order)).toEqual(['refundFailed']);

    await steps.runJobForMinutes(1);

    expect(getOutcome(order)).toEqual(REFUNDED);
    expect(await findReviewReasons(order)).toBeUndefined();
  });

  it('is listed for the operator, and not repeated, after a day of being pending', async () => {
    const order = await refundWithFault('refundPending');

    await steps.runJobAfter(DAY_MS);

    expect(await findReviewReasons(order)).toEqual(['refundOverdue']);
    expect(getCapture(order).refunds).toHaveLength(1);
  });

  it('is confirmed by its event when it stops being pending', async () => {
    const order = await refundWithFault('refundPending');

    payPal.settleRefund(getLastRefundId(order), 'COMPLETED');
    await steps.deliverWebhooks(order);

    expect((await steps.readPayment(order)).state).toBe('refunded');
  });

  it('is made when a pending refund from outside the pipeline fails', async () => {
    const order = await steps.buyEsim();
    payPal.addFault({
      method: 'refundCapture',
      mode: 'refundPending',
      customId: order.customId,
      count: 1,
    });
    await dependencies.payPal.refundCapture(getCapture(order).id, 'dashboard');
    await refundAsOperator(order);

    payPal.settleRefund(getLastRefundId(order), 'FAILED');
    await steps.runJobForMinutes(1);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('is made again when it fails after being pending', async () => {
    const order = await refundWithFault('refundPending');

    payPal.settleRefund(getLastRefundId(order), 'FAILED');
    await steps.runJobForMinutes(2);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });
});

describe('a refund or reversal made at PayPal', () => {
  it.each(['refundAtPayPal', 'reverseCapture'] as const)(
    'cancels the eSIM after a full %s',
    async (method) => {
      const order = await steps.buyEsim();

      payPal[method](getCapture(order).id);
      await steps.deliverWebhooks(order);

      const esim = await steps.readEsim(order);
      expect(esim && getEsimStatus(esim, backend.clock.getNow())).toBe('cancelled');
      expect(await steps.readPayment(order)).toMatchObject({
        state: 'refunded',
        reason: 'refundedAtPayPal',
      });
      expect(getOutcome(order)).toEqual(REFUNDED);
    },
  );

  it('stores the id of the refund for the bookkeeping export', async () => {
    const order = await steps.buyEsim();

    payPal.refundAtPayPal(getCapture(order).id);
    await steps.deliverWebhooks(order);

    expect((await steps.readPayment(order)).refundId).toBe(getLastRefundId(order));
  });

  it("stores the id of the refund when its event arrives after the operator's refund", async () => {
    const order = await steps.buyEsim();
    payPal.refundAtPayPal(getCapture(order).id);
    await refundAsOperator(order);

    await steps.deliverWebhooks(order);

    expect((await steps.readPayment(order)).refundId).toBe(getLastRefundId(order));
  });

  it("prevents delivery when its event overtakes the capture's", async () => {
    const order = await steps.openOrder();
    await steps.payCheckout(order);
    payPal.refundAtPayPal(getCapture(order).id);

    await steps.deliverWebhooks(order, 'PAYMENT.CAPTURE.REFUNDED');
    await steps.deliverWebhooks(order);
    await steps.runTrigger(order);

    expect(getOutcome(order)).toEqual(REFUNDED);
  });

  it('keeps the eSIM and lists a partial refund until the operator dismisses it', async () => {
    const order = await steps.buyEsim();

    payPal.refundAtPayPal(getCapture(order).id, 300);
    await steps.deliverWebhooks(order);
    expect(getOutcome(order).isDelivered).toBe(true);
    expect(await findReviewReasons(order)).toEqual(['partialRefund']);

    await dismissIncidents(dependencies, order);
    expect(await findReviewReasons(order)).toBeUndefined();
  });

  it('cancels the eSIM when partial refunds add up to the total', async () => {
    const order = await steps.buyEsim();

    for (const amountCents of [300, 700]) {
      payPal.refundAtPayPal(getCapture(order).id, amountCents);
      await steps.deliverWebhooks(order);
    }

    expect(getOutcome(order).isDelivered).toBe(false);
    expect(await findReviewReasons(order)).toBeUndefined();
  });

  it('keeps the eSIM and lists a refunded top-up', async () => {
    const order = await steps.buyEsim();
    const topUp = await steps.completeCheckout(await steps.openTopUp(order, { addGb: 5 }));

    payPal.reverseCapture(getCapture(topUp).id);
    await steps.deliverWebhooks(topUp);

    expect(getOutcome(order)).toEqual(DELIVERED);
    expect(await findReviewReasons(topUp)).toEqual(['topUpRefunded']);
  });

  it("lists a reversed order's top-ups, which the operator can then refund", async () => {
    const order = await steps.buyEsim();
    const topUp = await steps.completeCheckout(await steps.openTopUp(order, { addGb: 5 }));
    payPal.reverseCapture(getCapture(order).id);
    await steps.deliverWebhooks(order);
    expect(await findReviewReasons(topUp)).toEqual(['orderRefunded']);

    await refundAsOperator(order);

    expect(getOutcome(topUp).refundedCents).toEqual([600]);
    expect(await findReviewReasons(topUp)).toBeUndefined();
  });
});
