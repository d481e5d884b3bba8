import { TEST_CARDS } from '@farhop/dev-backend/paypal/testCards';
import { describe, expect, it } from 'vitest';

import { startTestPayPal } from './startTestPayPal';

describe('PayPal refundCapture', () => {
  it('refunds once for a replayed requestId', async () => {
    const { payPal, client, createCapture } = await startTestPayPal();
    const { captureId } = await createCapture();
    payPal.addFault({ method: 'refundCapture', mode: 'timeoutAfterApply', count: 1 });
    await expect(client.refundCapture(captureId, 'refund-1')).rejects.toMatchObject({
      isRetryable: true,
    });

    expect(await client.refundCapture(captureId, 'refund-1')).toMatchObject({
      refund: { status: 'COMPLETED' },
    });
    expect(payPal.getLedger()[0]?.capture?.refunds).toMatchObject([{ amountCents: 1999 }]);
  });

  it('reports a capture that was refunded at PayPal as already refunded', async () => {
    const { payPal, client, createCapture } = await startTestPayPal();
    const { captureId } = await createCapture();
    payPal.refundAtPayPal(captureId);
    expect(await client.refundCapture(captureId, 'refund-1')).toEqual({ type: 'alreadyRefunded' });
  });

  it('refunds the remainder after a partial refund', async () => {
    const { payPal, client, createCapture } = await startTestPayPal();
    const { captureId } = await createCapture();
    payPal.refundAtPayPal(captureId, 500);
    expect(await client.getCapture(captureId)).toMatchObject({ status: 'PARTIALLY_REFUNDED' });

    await client.refundCapture(captureId, 'refund-1');
    expect(payPal.getLedger()[0]?.capture).toMatchObject({
      status: 'REFUNDED',
      refunds: [{ amountCents: 500 }, { amountCents: 1499 }],
    });
  });

  it('needs a new requestId after a failed refund', async () => {
    const { payPal, client, createCapture } = await startTestPayPal();
    const { captureId } = await createCapture();
    payPal.addFault({ method: 'refundCapture', mode: 'refundFailed', count: 1 });
    await client.refundCapture(captureId, 'refund-1');
    expect(await client.refundCapture(captureId, 'refund-1')).toMatchObject({
      refund: { status: 'FAILED' },
    });
    expect(await client.refundCapture(captureId, 'refund-2')).toMatchObject({
      refund: { status: 'COMPLETED' },
    });
  });

  it.each(['COMPLETED', 'FAILED'] as const)(
    'reads a pending refund that becomes %s',
    async (status) => {
      const { payPal, client, createCapture } = await startTestPayPal();
      const { captureId } = await createCapture();
      payPal.addFault({ method: 'refundCapture', mode: 'refundPending' });
      const outcome = await client.refundCapture(captureId, 'refund-1');
      const id = payPal.getLedger()[0]?.capture?.refunds[0]?.id ?? '';
      expect(outcome).toEqual({ type: 'refund', refund: { id, status: 'PENDING' } });

      payPal.settleRefund(id, status);
      expect(await client.getRefund(id)).toEqual({ id, status });
    },
  );

  it('throws a retryable error while a previous request is in progress', async () => {
    const { payPal, client, createCapture } = await startTestPayPal();
    const { captureId } = await createCapture();
    payPal.addFault({ method: 'refundCapture', mode: 'inProgress' });
    await expect(client.refundCapture(captureId, 'refund-1')).rejects.toMatchObject({
      code: 'PREVIOUS_REQUEST_IN_PROGRESS',
      isRetryable: true,
    });
  });

  it('throws for a pending capture', async () => {
    const { client, createCapture } = await startTestPayPal();
    const { captureId } = await createCapture(TEST_CARDS.pending);
    await expect(client.refundCapture(captureId, 'refund-1')).rejects.toMatchObject({
      code: 'PENDING_CAPTURE',
    });
  });
});
