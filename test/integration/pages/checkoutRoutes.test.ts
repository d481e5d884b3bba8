import { MINUTE_MS } from '@farhop/core';
import { afterAll, afterEach, expect, it } from 'vitest';

import { TEST_CARDS } from '../../../dev/backend/paypal/testCards';
import { postJson, startTestWebsite } from '../../support/startTestWebsite';
import { createUnpaidOrder } from '../../support/unpaidPurchases';

const { backend, close } = await startTestWebsite();
const { payPal, clock } = backend;
afterAll(close);
afterEach(() => payPal.clearFaults());

async function startPayment(paymentMethod = 'card') {
  const { checkoutUrl } = await createUnpaidOrder(backend);
  const { payPalOrderId } = await (
    await postJson(`${checkoutUrl}/paypal-order`, { paymentMethod })
  ).json();
  const postCapture = async () =>
    (await postJson(`${checkoutUrl}/capture`, { payPalOrderId })).json();
  return { checkoutUrl, payPalOrderId, postCapture };
}

it("allows scripts from itself and the payment SDKs' hosts only", async () => {
  const { checkoutUrl } = await createUnpaidOrder(backend);
  const { headers } = await fetch(checkoutUrl);
  expect(headers.get('content-security-policy')).toContain(
    "script-src 'self' https://*.paypal.com https://*.paypalobjects.com https://sdk.farhop.example;",
  );
});

it('reveals neither the access token nor the e-mail address', async () => {
  const { checkoutUrl, accessToken, email } = await createUnpaidOrder(backend);
  const html = await (await fetch(checkoutUrl)).text();
  expect(html).toContain('Pay €10.00');
  expect(checkoutUrl + html).not.toContain(accessToken);
  expect(html).not.toContain(email);
});

it.each([
  ['success', 'paid'],
  ['declined', 'declined'],
  ['captureDeclined', 'declined'],
  ['authenticationFailed', 'declined'],
  ['pending', 'confirming'],
] as const)('reports the capture of test card %s as %s', async (cardName, expectedStatus) => {
  const { payPalOrderId, postCapture } = await startPayment();
  payPal.approveOrder(payPalOrderId, { cardNumber: TEST_CARDS[cardName].number });
  expect(await postCapture()).toEqual({ status: expectedStatus });
});

it('stays payable when the order is not approved', async () => {
  const { postCapture } = await startPayment();
  expect(await postCapture()).toEqual({ status: 'payable' });
});

it('reports an unknown outcome when PayPal is down after the approval', async () => {
  const { payPalOrderId, postCapture } = await startPayment();
  payPal.approveOrder(payPalOrderId, { cardNumber: TEST_CARDS.success.number });
  payPal.addFault({ method: 'getOrder', mode: 'serverError' });
  expect(await postCapture()).toEqual({ status: 'confirming' });
});

it('captures when PayPal redirects to the return URL', async () => {
  const { payPalOrderId } = await startPayment('paypal');
  const { returnUrl } = payPal.approveOrder(payPalOrderId, { wallet: 'paypal' });

  const html = await (await fetch(`${returnUrl}&token=${payPalOrderId}&PayerID=PAYER`)).text();

  expect(html.match(/data-panel="\w+"/g)).toEqual(['data-panel="paid"']);
});

it('creates no PayPal order for an expired quote', async () => {
  const { checkoutUrl } = await createUnpaidOrder(backend);
  clock.advance(15 * MINUTE_MS);
  const response = await postJson(`${checkoutUrl}/paypal-order`, { paymentMethod: 'card' });
  expect(await response.json()).toEqual({ status: 'expired' });
});

it("refuses to capture another purchase's PayPal order", async () => {
  const [{ checkoutUrl }, { payPalOrderId }] = [await startPayment(), await startPayment()];
  const response = await postJson(`${checkoutUrl}/capture`, { payPalOrderId });
  expect([response.status, await response.json()]).toEqual([404, { code: 'notFound' }]);
});

it('refuses an unknown payment method', async () => {
  const { checkoutUrl } = await createUnpaidOrder(backend);
  const response = await postJson(`${checkoutUrl}/paypal-order`, { paymentMethod: 'cash' });
  expect([response.status, await response.json()]).toEqual([400, { code: 'invalidRequest' }]);
});
