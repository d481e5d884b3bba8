import { TEST_CARDS } from '@farhop/dev-backend/paypal/testCards';
import { describe, expect, it } from 'vitest';

import { buildOrderRequest, createClientWithResponse, startTestPayPal } from './startTestPayPal';

describe('PayPal captureOrder', () => {
  it.each([
    ['success', 'COMPLETED'],
    ['pending', 'PENDING'],
    ['captureDeclined', 'DECLINED'],
  ] as const)('captures the card %s with status %s', async (cardName, status) => {
    const { client, createApprovedOrder } = await startTestPayPal();
    expect(
      await client.captureOrder(await createApprovedOrder(TEST_CARDS[cardName]), 'capture-1'),
    ).toEqual({
      type: 'capture',
      capture: {
        id: expect.any(String),
        status,
        amountCents: 1999,
        currency: 'EUR',
        customId: 'purchase-1',
      },
    });
  });

  it('reports a declined card', async () => {
    const { client, createApprovedOrder } = await startTestPayPal();
    const outcome = await client.captureOrder(
      await createApprovedOrder(TEST_CARDS.declined),
      'capture-1',
    );
    expect(outcome).toEqual({ type: 'declined', issue: 'INSTRUMENT_DECLINED' });
  });

  it('requires approval of an unapproved order', async () => {
    const { client } = await startTestPayPal();
    const { id } = await client.createOrder(buildOrderRequest());
    expect(await client.captureOrder(id, 'capture-1')).toEqual({ type: 'approvalRequired' });
  });

  it('returns the same capture for a replayed requestId', async () => {
    const { client, createApprovedOrder } = await startTestPayPal();
    const id = await createApprovedOrder();
    expect(await client.captureOrder(id, 'capture-1')).toEqual(
      await client.captureOrder(id, 'capture-1'),
    );
  });

  it('reports an order captured by another request as unknown', async () => {
    const { client, createCapture } = await startTestPayPal();
    const { payPalOrderId } = await createCapture();
    expect(await client.captureOrder(payPalOrderId, 'capture-2')).toEqual({ type: 'unknown' });
  });

  it('declines a second capture with the same invoiceId', async () => {
    const { client, createApprovedOrder } = await startTestPayPal();
    const firstId = await createApprovedOrder(TEST_CARDS.success, { invoiceId: 'invoice-1' });
    const secondId = await createApprovedOrder(TEST_CARDS.success, { invoiceId: 'invoice-1' });
    await client.captureOrder(firstId, 'capture-1');
    expect(await client.captureOrder(secondId, 'capture-2')).toEqual({
      type: 'declined',
      issue: 'DUPLICATE_INVOICE_ID',
    });
  });

  it.each([
    ['timeout', 'APPROVED'],
    ['serverError', 'APPROVED'],
    ['inProgress', 'APPROVED'],
    ['timeoutAfterApply', 'COMPLETED'],
    ['serverErrorAfterApply', 'COMPLETED'],
  ] as const)('reports %s as unknown, and getOrder then returns %s', async (mode, status) => {
    const { payPal, client, createApprovedOrder } = await startTestPayPal();
    const id = await createApprovedOrder();
    payPal.addFault({ method: 'captureOrder', mode, customId: 'purchase-1' });
    expect(await client.captureOrder(id, 'capture-1')).toEqual({ type: 'unknown' });
    expect(await client.getOrder(id)).toMatchObject({ status });
  });

  it.each([
    ['TRANSACTION_REFUSED', 'declined'],
    ['PAYER_ACTION_REQUIRED', 'approvalRequired'],
    ['ORDER_COMPLETION_IN_PROGRESS', 'unknown'],
  ])('reports the issue %s as %s', async (issue, type) => {
    const client = await createClientWithResponse({ status: 422, body: { details: [{ issue }] } });
    expect(await client.captureOrder('ORDER', 'capture-1')).toMatchObject({ type });
  });

  it('reports a 201 with an unreadable body as unknown', async () => {
    const client = await createClientWithResponse({ status: 201, body: { status: 'NEW_STATUS' } });
    expect(await client.captureOrder('ORDER', 'capture-1')).toEqual({ type: 'unknown' });
  });
});
