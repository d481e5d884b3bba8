import { createPayPalOrder } from '@farhop/backend/src/services/payments/createPayPalOrder';
import { voidPayment } from '@farhop/backend/src/services/payments/voidPayment';
import { findPurchaseByCheckoutKey } from '@farhop/backend/src/services/purchases/checkoutKeys';
import { createOrder } from '@farhop/backend/src/services/purchases/createOrder';
import { createQuote } from '@farhop/backend/src/services/quotes/createQuote';
import { MINUTE_MS } from '@farhop/core';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createRepricedCatalog } from '../../support/createRepricedCatalog';
import { createTestCaller } from '../../support/createTestCaller';
import { TEST_PLAN, TEST_LOCALE } from '../../support/testCatalog';
import { DELIVERED, NOT_CHARGED, usePaymentTest } from './usePaymentTest';

const { backend, dependencies, steps, getOutcome } = await usePaymentTest();

describe('an order', () => {
  it('charges the quoted total and delivers the plan', async () => {
    const order = await steps.buyEsim();

    expect(getOutcome(order)).toEqual(DELIVERED);
    expect(await steps.readEsim(order)).toMatchObject({ totalMb: 5000, days: 10 });
  });

  it('keeps a history of its payment states', async () => {
    const order = await steps.buyEsim();

    const { history } = await steps.readPayment(order);
    expect(history.map(({ state }) => state)).toEqual([
      'created',
      'capturing',
      'captured',
      'paid',
      'fulfilled',
    ]);
  });

  it('has a readable order number', async () => {
    const order = await steps.buyEsim();

    expect((await steps.readEsim(order))?.orderNumber).toMatch(/^FH-[2-9A-Z]{5}-[2-9A-Z]{5}$/);
  });

  it('stores no e-mail address, token or checkout key where a companion can read it', async () => {
    const order = await steps.buyEsim();

    const document = await dependencies.db.firestore.doc(`orders/${order.id}`).get();
    for (const secret of [order.email, order.accessToken, order.checkoutKey]) {
      expect(JSON.stringify(document.data())).not.toContain(secret);
    }
  });

  it('cannot be opened with its id as the checkout key', async () => {
    const order = await steps.openOrder();

    expect(await findPurchaseByCheckoutKey(dependencies, order.id)).toBeNull();
  });

  it("refuses to capture another order's PayPal order", async () => {
    const [order, otherOrder] = [await steps.openOrder(), await steps.openOrder()];
    const otherPayPalOrderId = await steps.approveCheckout(otherOrder);

    await expect(steps.captureCheckout(order, otherPayPalOrderId)).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe('a double tap on Pay', () => {
  it('creates one order in the app', async () => {
    const caller = createTestCaller();
    const quote = await createQuote(dependencies, caller, TEST_PLAN);
    const request = { quoteId: quote.id, email: 'ana@example.com', locale: TEST_LOCALE };

    const [first, second] = await Promise.all([
      createOrder(dependencies, caller, request),
      createOrder(dependencies, caller, request),
    ]);

    expect(second).toMatchObject({ orderId: first.orderId, esimId: first.esimId });
  });

  it('charges once on the page', async () => {
    const order = await steps.openOrder();
    const payPalOrderId = await steps.approveCheckout(order);

    await Promise.all([
      steps.captureCheckout(order, payPalOrderId),
      steps.captureCheckout(order, payPalOrderId),
    ]);
    await steps.deliverWebhooks(order);
    await steps.runTrigger(order);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });
});

describe('two pages open for one order', () => {
  it('charges once when each page has its own approved PayPal order', async () => {
    const order = await steps.openOrder();
    const cardOrderId = await steps.approveCheckout(order);
    const walletOrderId = await steps.approveCheckout(order, 'success', 'paypal');

    await Promise.all([
      steps.captureCheckout(order, cardOrderId),
      steps.captureCheckout(order, walletOrderId),
    ]);
    await steps.deliverWebhooks(order);
    await steps.runTrigger(order);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('gives the second page no PayPal order once the first has paid', async () => {
    const order = await steps.openOrder();
    await steps.payCheckout(order);

    const result = await createPayPalOrder(dependencies, {
      checkoutKey: order.checkoutKey,
      paymentMethod: 'paypal',
    });

    expect(result.payPalOrderId).toBeNull();
  });
});

describe('a browser that closes after the approval', () => {
  it('is captured by the approval event', async () => {
    const order = await steps.openOrder();
    await steps.approveCheckout(order);

    await steps.deliverWebhooks(order, 'CHECKOUT.ORDER.APPROVED');
    await steps.deliverWebhooks(order, 'PAYMENT.CAPTURE.COMPLETED');
    await steps.runTrigger(order);

    expect(getOutcome(order)).toEqual(DELIVERED);
  });

  it('charges only the second order when the traveller pays again before a late approval event', async () => {
    const firstOrder = await steps.openOrder();
    await steps.approveCheckout(firstOrder);
    expect(await voidPayment(dependencies, firstOrder.caller, firstOrder)).toEqual({
      isVoided: true,
    });

    const secondOrder = await steps.buyEsim();
    await steps.deliverWebhooks(firstOrder);

    expect(getOutcome(firstOrder)).toEqual(NOT_CHARGED);
    expect(getOutcome(secondOrder)).toEqual(DELIVERED);
  });

  it('cannot void a payment whose capture has started', async () => {
    const order = await steps.openOrder();
    await steps.approveCheckout(order);
    await steps.deliverWebhooks(order);

    expect(await voidPayment(dependencies, order.caller, order)).toEqual({ isVoided: false });
  });
});

describe('a repeated createOrder', () => {
  const repeatOrder = (order: Awaited<ReturnType<typeof steps.openOrder>>) =>
    createOrder(dependencies, order.caller, {
      quoteId: order.id,
      email: 'corrected@example.com',
      locale: { language: 'en', countryCode: 'AT' },
    });

  it('updates the e-mail address and locale of an unpaid order', async () => {
    const order = await steps.openOrder();

    await repeatOrder(order);
    await steps.completeCheckout(order);

    expect((await dependencies.db.orderContacts.doc(order.id).get()).get('email')).toBe(
      'corrected@example.com',
    );
    expect((await steps.readEsim(order))?.locale).toEqual({ language: 'en', countryCode: 'AT' });
  });

  it('is refused once the capture has started', async () => {
    const order = await steps.openOrder();
    await steps.payCheckout(order);

    await expect(repeatOrder(order)).rejects.toMatchObject({ code: 'paymentAlreadyStarted' });
  });

  it('asks for a new quote after a decline', async () => {
    const order = await steps.openOrder();
    await steps.payCheckout(order, 'declined');

    await expect(repeatOrder(order)).rejects.toMatchObject({ code: 'quoteExpired' });
  });
});

describe('a quote', () => {
  it('is not captured when it expires on the page', async () => {
    const order = await steps.openOrder();
    const payPalOrderId = await steps.approveCheckout(order);
    backend.clock.advance(15 * MINUTE_MS);

    expect(await steps.captureCheckout(order, payPalOrderId)).toMatchObject({
      state: 'voided',
      reason: 'quoteExpired',
    });
    expect(getOutcome(order)).toEqual(NOT_CHARGED);
  });

  it('is voided by the job when nobody pays it', async () => {
    const order = await steps.openOrder();

    await steps.runJobAfter(15 * MINUTE_MS);

    expect(await steps.readPayment(order)).toMatchObject({
      state: 'voided',
      reason: 'quoteExpired',
      nextAttemptAt: null,
    });
  });

  it('keeps its total across a price import', async () => {
    const order = await steps.openOrder();
    await dependencies.db.catalog.set(createRepricedCatalog(2, 2));
    onTestFinished(async () => {
      await dependencies.db.catalog.set(createRepricedCatalog(3, 1));
    });

    await steps.completeCheckout(order);

    expect(getOutcome(order)).toEqual(DELIVERED);
    expect((await steps.openOrder()).quote.price.totalCents).toBe(2000);
  });
});
