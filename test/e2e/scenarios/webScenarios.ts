import { expect, runControlAction } from '../support/fixtures';
import type { Scenario, ScenarioContext } from './scenario';
import { createTripFields, seedEsim, seedTopUp, updateEsim } from './seedDocuments';

const ANY_TEXT = /\S/;

/** The pages are in the language of their order, so this waits for an element instead of a text. */
async function visitPanel({ page, visit }: ScenarioContext, stateName: string, panelName: string) {
  await page.locator(`[data-panel=${panelName}]`).waitFor();
  await visit(stateName, ANY_TEXT);
}

const checkoutPage: Scenario = async (context) => {
  const { page, firestore, stack, email, orderLocale: locale } = context;
  const order = await runControlAction('createUnpaidOrder', { email, locale });
  await page.route('**/paypal.js', (route) => route.abort(), { times: 1 });
  await page.goto(order.checkoutUrl);
  await visitPanel(context, 'checkout-page-unavailable', 'unavailable');
  await page.reload();
  await visitPanel(context, 'checkout-page', 'payable');
  await page.locator('#card-submit').click();
  await page.getByRole('alert').first().waitFor();
  await visitPanel(context, 'checkout-page-invalid-card', 'payable');

  await page.goto(`${stack.webOrigin}/esim#${order.accessToken}`);
  await visitPanel(context, 'link-page-preparing', 'preparing');

  for (const [state, panelName] of [
    ['captured', 'paid'],
    ['declined', 'declined'],
  ] as const) {
    await firestore.doc(`orders/${order.orderId}`).update({ 'payment.state': state });
    await page.goto(order.checkoutUrl);
    await visitPanel(context, `checkout-page-${panelName}`, panelName);
  }
};

const linkPage: Scenario = async (context) => {
  const { page, firestore, stack, orderLocale: locale, visit } = context;
  const { esim, accessToken } = await seedEsim(context, { locale });
  await page.goto(`${stack.webOrigin}/esim#${accessToken}`);
  await visitPanel(context, 'link-page', 'found');
  await updateEsim(firestore, esim.id, createTripFields(3600));
  await page.reload();
  await visitPanel(context, 'link-page-active', 'found');
  await page.goto(`${stack.webOrigin}/missing`);
  await visit('page-not-found', ANY_TEXT);
  await page.goto(`${stack.webOrigin}/esim#unknown`);
  await visitPanel(context, 'link-page-invalid', 'invalid');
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
