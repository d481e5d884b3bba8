import { handlePayPalWebhook } from '@farhop/backend/src/services/payments/handlePayPalWebhook';
import { exportOrders } from '@farhop/backend/src/services/support/exportOrders';
import { describe, expect, it } from 'vitest';

import { buyTestEsim, payTestPurchase } from '../../support/buyTestEsim';
import { useTestBackend } from '../../support/useTestBackend';
import { createUnpaidOrder, createUnpaidTopUp } from '../../support/unpaidPurchases';
import { useOperatorCli } from './useOperatorCli';

const backend = await useTestBackend();
const { runCommand, runJsonCommand } = await useOperatorCli(backend);

describe('export-orders', async () => {
  backend.clock.set(Date.UTC(2027, 4, 31, 23, 59));
  const order = await buyTestEsim(backend, { locale: { language: 'en', countryCode: 'AT' } });
  await payTestPurchase(backend, (await createUnpaidTopUp(backend, order)).checkoutUrl);
  await createUnpaidOrder(backend);
  backend.clock.set(Date.UTC(2027, 5, 1));
  await runJsonCommand(`refund-order ${order.orderId}`);

  async function exportRows(options: string) {
    const { output } = await runCommand(`export-orders ${options}`);
    return output
      .trim()
      .split('\n')
      .map((line) =>
        line
          .split(',')
          .slice(0, 7)
          .join(',')
          .replace(/FH-[\w-]+/, 'FH'),
      );
  }

  it('lists the sales of a period with the buyer’s country, and no unpaid order', async () => {
    expect(await exportRows('--from 2027-05-01 --to 2027-05-31')).toEqual([
      'time_utc,type,product,order_number,amount,currency,buyer_country',
      '2027-05-31 23:59:00,sale,plan,FH,10,EUR,AT',
      '2027-05-31 23:59:00,sale,top-up,FH,6,EUR,GB',
    ]);
  });

  it('books a refund as a negative amount in the period in which it completed', async () => {
    expect((await exportRows('--from 2027-06-01 --to 2027-06-01')).slice(1)).toEqual([
      '2027-06-01 00:00:00,refund,plan,FH,-10,EUR,AT',
      '2027-06-01 00:00:00,refund,top-up,FH,-6,EUR,GB',
    ]);
  });

  it('pages through sales with the same time without a gap or a repeat', async () => {
    const startAt = Date.UTC(2027, 6, 1);
    backend.clock.set(startAt);
    const orders = await Promise.all([1, 2, 3].map(() => buyTestEsim(backend)));
    const request = { kind: 'order', entryType: 'sale', startAt, endAt: startAt + 1 } as const;
    const firstPage = await exportOrders(backend.dependencies, { ...request, cursor: null }, 2);
    const lastPage = await exportOrders(
      backend.dependencies,
      { ...request, cursor: firstPage.cursor },
      2,
    );

    const exportedIds = [...firstPage.entries, ...lastPage.entries].map(({ id }) => id);
    expect(exportedIds).toEqual(orders.map(({ orderId }) => orderId).sort());
    expect(lastPage.cursor).toBeNull();
  });

  it.each(['2027-02-30', '01/02/2027'])('refuses the date %s', async (date) => {
    expect((await runCommand(`export-orders --from ${date}`)).diagnostics).toContain('YYYY-MM-DD');
  });
});

describe('unresolved payments', () => {
  async function createPartiallyRefundedOrder() {
    const { orderId } = await buyTestEsim(backend);
    backend.payPal.refundAtPayPal(backend.payPal.getLedger().at(-1)?.capture?.id ?? '', 300);
    for (const webhook of backend.payPal.takeWebhooks({ customId: `order:${orderId}` })) {
      await handlePayPalWebhook(backend.dependencies, webhook);
    }
    return orderId;
  }

  it('lists a partial refund made at PayPal', async () => {
    const orderId = await createPartiallyRefundedOrder();
    const { output } = await runCommand('list-unresolved-payments');
    expect(output).toMatch(new RegExp(`${orderId} +order +10.00 EUR .* partial refund`));
  });

  it('stops listing a payment once its incidents are dismissed', async () => {
    const orderId = await createPartiallyRefundedOrder();
    await runJsonCommand(`dismiss-incidents ${orderId}`);
    expect((await runCommand('list-unresolved-payments')).output).not.toContain(orderId);
  });
});
