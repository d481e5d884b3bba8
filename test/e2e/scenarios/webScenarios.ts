import { DAY_MS } from '../../../core/src/units';
import { TEST_CARDS } from '../../../dev/backend/paypal/testCards';
import { expect, runControlAction } from '../support/fixtures';
import { holdRequest } from '../support/holdRequest';
import type { Scenario, ScenarioContext } from './scenario';
import { createTripFields, seedEsim, seedTopUp, updateEsim } from './seedDocuments';

const ANY_TEXT = /\S/;

const CHECKOUT_RESULTS = [
  { state: 'pending', reason: null, panelName: 'confirming' },
  { state: 'captured', reason: null, panelName: 'paid' },
  { state: 'declined', reason: 'declined', panelName: 'declined' },
  { state: 'voided', reason: 'abandoned', panelName: 'cancelled' },
  { state: 'voided', reason: 'quoteExpired', panelName: 'expired' },
  { state: 'refunded', reason: 'fulfillmentTimeout', panelName: 'refunded' },
];

/** The pages are in the language of their order, so this waits for an element instead of a text. */
async function visitPanel({ page, visit }: ScenarioContext, stateName: string, panelName: string) {
  await page.locator(`[data-panel=${panelName}]`).waitFor();
  await visit(stateName, ANY_TEXT);
}

const checkoutPage: Scenario = async (context) => {
  const { page, firestore, stack, email, orderLocale: locale } = context;
  const order = await runControlAction('createUnpaidOrder', { email, locale });
  const waitForSdkRoute = await holdRequest(page, '**/paypal.js');
  await page.goto(order.checkoutUrl, { waitUntil: 'domcontentloaded' });
  await visitPanel(context, 'checkout-page-loading', 'loading');
  await (await waitForSdkRoute()).abort();
  await visitPanel(context, 'checkout-page-unavailable', 'unavailable');
  await page.reload();
  await visitPanel(context, 'checkout-page', 'payable');
  await page.locator('#card-submit').click();
  await page.getByRole('alert').first().waitFor();
  await visitPanel(context, 'checkout-page-invalid-card', 'payable');
  await page.reload();
  await page.route('**/paypal-order', (route) => route.abort());
  await page.locator('paypal-button').click();
  await page.locator('#payment-failure').waitFor();
  await visitPanel(context, 'checkout-page-not-approved', 'payable');
  await holdRequest(page, '**/paypal-order');
  await page.locator('#card-number input').fill(TEST_CARDS.success.number);
  await page.locator('#card-expiry input').fill('12/40');
  await page.locator('#card-cvv input').fill('123');
  await page.locator('#card-submit').click();
  await page.locator('.when-paying').waitFor();
  await visitPanel(context, 'checkout-page-paying', 'payable');

  await page.goto(`${stack.webOrigin}/esim#${order.accessToken}`);
  await visitPanel(context, 'link-page-preparing', 'preparing');

  for (const { state, reason, panelName } of CHECKOUT_RESULTS) {
    await firestore
      .doc(`orders/${order.orderId}`)
      .update({ 'payment.state': state, 'payment.reason': reason });
    await page.goto(order.checkoutUrl);
    await visitPanel(context, `checkout-page-${panelName}`, panelName);
  }
};

const linkPage: Scenario = async (context) => {
  const { page, firestore, stack, orderLocale: locale, visit } = context;
  const { esim, accessToken } = await seedEsim(context, { locale });
  await page.goto(`${stack.webOrigin}/esim#${accessToken}`);
  await visitPanel(context, 'link-page', 'found');
  // The page has an install link only for a phone's user agent.
  await page.route('**/esim', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'user-agent': 'iPhone' } }),
  );
  await page.reload();
  await visitPanel(context, 'link-page-phone', 'found');
  await updateEsim(firestore, esim.id, createTripFields(3600));
  await page.reload();
  await visitPanel(context, 'link-page-active', 'found');
  await updateEsim(firestore, esim.id, createTripFields(10_000));
  await page.reload();
  await visitPanel(context, 'link-page-used-up', 'found');
  await updateEsim(firestore, esim.id, {
    ...createTripFields(7000),
    expiresAt: Date.now() - DAY_MS,
  });
  await page.reload();
  await visitPanel(context, 'link-page-expired', 'found');
  await updateEsim(firestore, esim.id, { cancelledAt: Date.now() });
  await page.reload();
  await visitPanel(context, 'link-page-cancelled', 'cancelled');
  await page.goto(`${stack.webOrigin}/missing`);
  await visit('page-not-found', ANY_TEXT);
  await page.goto(`${stack.webOrigin}/esim#unknown`);
  await visitPanel(context, 'link-page-invalid', 'invalid');
  await page.route('**/esim', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await page.reload();
  await visitPanel(context, 'link-page-failed', 'failed');
  await holdRequest(page, '**/esim');
  await page.locator('#retry').click();
  await visitPanel(context, 'link-page-loading', 'loading');
};

const emails: Scenario = async (context) => {
  const { page, firestore, email, orderLocale: locale, visit } = context;
  const { esim } = await seedEsim(context, { locale });
  // The data10 e-mail is sent only while the data is low.
  await updateEsim(firestore, esim.id, createTripFields(9200));
  const listEmails = () => runControlAction('listEmails', { to: email });
  const requests = [
    { kind: 'order' },
    { kind: 'topUpReceipt', topUpId: await seedTopUp(firestore, esim) },
    { kind: 'refund', topUpId: null },
    { kind: 'newLink' },
    { kind: 'profileReplaced' },
    { kind: 'data10' },
  ];

  for (const [emailIndex, request] of requests.entries()) {
    const id = `${esim.orderId}-scenario-${request.kind}`;

    await firestore.doc(`emails/${id}`).set({
      request: { ...request, id, orderId: esim.orderId },
      nextAttemptAt: Date.now(),
      deleteAt: new Date(),
    });
    await expect.poll(listEmails, { intervals: [100] }).toHaveLength(emailIndex + 1);
    await page.setContent((await listEmails()).at(-1)?.html ?? '');
    await visit(`email-${request.kind}`, ANY_TEXT);
  }
};

export const WEB_SCENARIOS = { checkoutPage, linkPage, emails };
