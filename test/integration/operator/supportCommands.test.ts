import { redeemToken } from '@farhop/backend/src/services/access/redeemToken';
import { requestOrderLinks } from '@farhop/backend/src/services/access/requestOrderLinks';
import { runEmailJob } from '@farhop/backend/src/services/emails/runEmailJob';
import { findAccessToken } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { buyTestEsim, payTestPurchase } from '../../support/buyTestEsim';
import { sendEmailsTo } from '../../support/readTestState';
import { useTestBackend } from '../../support/useTestBackend';
import { createUnpaidOrder, createUnpaidTopUp } from '../../support/unpaidPurchases';
import { OPERATOR_EMAIL, useOperatorCli } from './useOperatorCli';

const backend = await useTestBackend();
const { dependencies } = backend;
const { runCommand, runJsonCommand } = await useOperatorCli(backend);

const findOrder = async (query: string) => (await runJsonCommand(`find-orders ${query}`)).orders[0];

async function getRedemptionResult(accessToken: string | null) {
  const request = { accessToken: accessToken ?? '' };
  return (await redeemToken(dependencies, { uid: 'phone' }, request)).result;
}

describe('find-orders', async () => {
  const purchase = await buyTestEsim(backend, { email: 'ana@example.com' });
  const { orderNumber, captureId, esim } = await findOrder(purchase.orderId);

  it.each([
    ['an e-mail address in another case', 'Ana@Example.com'],
    ['an address with a display name', 'Ana Silva <ana@example.com>'],
    ['an order number without its hyphens', orderNumber.toLowerCase().replaceAll('-', '')],
    ['an ICCID in groups', esim.iccid.replace(/\d{4}(?=\d)/g, '$& ')],
    ['a PayPal transaction id', captureId],
  ])('finds an order by %s', async (_form, query) => {
    expect((await findOrder(query)).id).toBe(purchase.orderId);
  });

  it('prints the plan, the eSIM and the history', async () => {
    const { output } = await runCommand('find-orders ana@example.com');
    expect(output).toContain('5 GB, 10 days, FR, IT: 10.00 EUR, fulfilled');
    expect(output).toContain('ready, 0 of 5 GB used, 10 days left');
    expect(output).toContain('2027-05-03 12:00:00  Order: paid');
  });

  it('does not reveal the activation code', async () => {
    expect((await runCommand('find-orders ana@example.com --json')).output).not.toContain('LPA:');
  });

  it.each([
    ['nobody@example.com', 'No order matches'],
    ['what', 'query must be an e-mail address'],
  ])('fails for the query %s', async (query, message) => {
    expect(await runCommand(`find-orders ${query}`)).toMatchObject({
      exitCode: 1,
      diagnostics: expect.stringContaining(message),
    });
  });
});

describe('revoke-links', () => {
  it('ends the link and signs out the phone that redeemed it', async () => {
    const { orderId, accessToken } = await buyTestEsim(backend);
    await getRedemptionResult(accessToken);
    expect(await runJsonCommand(`revoke-links ${orderId}`)).toMatchObject({ revokedGrantCount: 1 });
    expect(await getRedemptionResult(accessToken)).toBe('refused');
  });

  it('stops new links from being e-mailed', async () => {
    const { orderId, email } = await buyTestEsim(backend);
    await runEmailJob(dependencies);
    await runJsonCommand(`revoke-links ${orderId}`);
    await requestOrderLinks(dependencies, { email });
    expect(await sendEmailsTo(backend, email)).toEqual([]);
  });

  it('makes resend-link ask for an address', async () => {
    const { orderId } = await buyTestEsim(backend);
    await runJsonCommand(`revoke-links ${orderId}`);
    expect((await runCommand(`resend-link ${orderId}`)).diagnostics).toContain('is blocked');
  });

  it('refuses an address that has several orders', async () => {
    const { email } = await buyTestEsim(backend);
    await buyTestEsim(backend, { email });
    expect((await runCommand(`revoke-links ${email} --yes`)).diagnostics).toContain(
      'several orders',
    );
  });
});

describe('resend-link', () => {
  it('e-mails a working link and keeps the old one', async () => {
    const { orderId, email, accessToken } = await buyTestEsim(backend);
    await runEmailJob(dependencies);
    await runJsonCommand(`resend-link ${orderId}`);
    const [message] = await sendEmailsTo(backend, email);
    expect(await getRedemptionResult(findAccessToken(message?.text ?? ''))).toBe('granted');
    expect(await getRedemptionResult(accessToken)).toBe('granted');
  });

  it('revokes the links of a mistyped address', async () => {
    const { orderId, email } = await buyTestEsim(backend);
    const [message] = await sendEmailsTo(backend, email);
    await runJsonCommand(`resend-link ${orderId} --to corrected@example.com`);
    expect(message?.text).toContain('/esim#');
    expect(await getRedemptionResult(findAccessToken(message?.text ?? ''))).toBe('refused');
  });

  it('unblocks the order and e-mails the corrected address', async () => {
    const { orderId } = await buyTestEsim(backend);
    await runJsonCommand(`revoke-links ${orderId}`);
    await runJsonCommand(`resend-link ${orderId} --to Ben@Example.com`);
    const [message] = await sendEmailsTo(backend, 'ben@example.com');
    expect(await getRedemptionResult(findAccessToken(message?.text ?? ''))).toBe('granted');
    expect(await findOrder(orderId)).toMatchObject({ email: 'ben@example.com', isBlocked: false });
  });

  it('refuses an unpaid order', async () => {
    const { orderId } = await createUnpaidOrder(backend);
    expect((await runCommand(`resend-link ${orderId}`)).diagnostics).toContain('no delivered');
  });
});

describe('refund-order', () => {
  it('cancels the eSIM and refunds the order and its top-up', async () => {
    const order = await buyTestEsim(backend);
    await payTestPurchase(backend, (await createUnpaidTopUp(backend, order)).checkoutUrl);
    await runJsonCommand(`refund-order ${order.orderId}`);

    const refunds = backend.payPal
      .getLedger()
      .slice(-2)
      .map(({ capture }) => capture?.refunds);
    expect(refunds).toMatchObject([[{ amountCents: 1000 }], [{ amountCents: 600 }]]);
    expect((await findOrder(order.orderId)).esim.status).toBe('cancelled');
  });

  it('refunds nothing without confirmation', async () => {
    const { orderId } = await buyTestEsim(backend);
    await runCommand(`refund-order ${orderId}`, () => Promise.resolve(false));
    expect((await findOrder(orderId)).state).toBe('fulfilled');
  });

  it('refuses an unpaid order', async () => {
    const { orderId } = await createUnpaidOrder(backend);
    expect((await runCommand(`refund-order ${orderId} --yes`)).diagnostics).toContain(
      'nothing to refund',
    );
  });
});

describe('erase-customer', () => {
  it('leaves the address in no document, and keeps the eSIMs working', async () => {
    const { email, accessToken } = await buyTestEsim(backend);
    await buyTestEsim(backend, { email });
    await runEmailJob(dependencies);
    expect((await runJsonCommand(`erase-customer ${email}`)).orderIds).toHaveLength(2);

    const collections = await dependencies.db.firestore.listCollections();
    const snapshots = await Promise.all(collections.map((collection) => collection.get()));
    const documents = snapshots.flatMap(({ docs }) => docs.map((snapshot) => snapshot.data()));
    expect(JSON.stringify(documents)).not.toContain(email);
    expect(await getRedemptionResult(accessToken)).toBe('granted');
  });
});

it('records each change with the operator who made it', async () => {
  const { orderId } = await buyTestEsim(backend);
  for (const command of [
    `resend-link ${orderId}`,
    `revoke-links ${orderId}`,
    `resend-link ${orderId} --to carla@example.com`,
    `refund-order ${orderId}`,
    'erase-customer carla@example.com',
  ]) {
    backend.clock.advance(1);
    await runJsonCommand(command);
  }
  const actions = ['eraseCustomer', 'refundOrder', 'replaceEmail', 'revokeLinks', 'resendLink'];
  expect((await runJsonCommand('list-audit-records --limit 5')).records).toMatchObject(
    actions.map((action) => ({ action, orderId, actorName: OPERATOR_EMAIL })),
  );
});
