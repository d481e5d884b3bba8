import type { Page } from '@playwright/test';

import { TEST_CARDS } from '../../dev/backend/paypal/testCards';
import { test as baseTest, expect, runControlAction } from './support/fixtures';
import { clickDialogButton, payWithCard } from './support/payWithCard';

type UnpaidOrder = { orderId: string; checkoutUrl: string };

// The page shows "Confirming" when PayPal's approval webhook starts the capture before it does.
const PAID_HEADING = /^Paid$|^Confirming/;
const DECLINED_HEADING = /declined$|^Confirming/;

const test = baseTest.extend<{ order: UnpaidOrder }>({
  order: async ({ page, email }, use) => {
    // A 204 response leaves the page as it is, like a link that opens the app on a phone.
    await page.route('**/payment-return', (route) => route.fulfill({ status: 204 }));
    await use(await runControlAction('createUnpaidOrder', { email }));
  },
});

async function expectReturnToApp(
  page: Page,
  heading: string | RegExp,
  action: () => Promise<void>,
) {
  await Promise.all([page.waitForRequest('**/payment-return'), action()]);
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Back to Farhop' })).toBeVisible();
}

async function getCaptureStatuses({ orderId }: UnpaidOrder) {
  const payPalOrders = await runControlAction('listPayPalOrders', { customId: `order:${orderId}` });
  return payPalOrders.flatMap(({ capture }) => capture?.status ?? []);
}

function clickButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

test('a card pays, and the page returns to the app', async ({ page, order }) => {
  await page.goto(order.checkoutUrl);

  await expectReturnToApp(page, PAID_HEADING, () => payWithCard(page));

  await expect.poll(() => getCaptureStatuses(order)).toEqual(['COMPLETED']);
});

test('a declined card returns to the app', async ({ page, order }) => {
  await page.goto(order.checkoutUrl);

  await expectReturnToApp(page, DECLINED_HEADING, () => payWithCard(page, TEST_CARDS.declined));

  expect(await getCaptureStatuses(order)).toEqual([]);
});

test('an incomplete card number is marked beside its field', async ({ page, order }) => {
  await page.goto(order.checkoutUrl);

  await payWithCard(page, { number: '4111' });

  await expect(page.getByRole('alert')).toHaveText(['Check the card number']);
});

test('a cancelled 3-D Secure challenge can be repeated', async ({ page, order }) => {
  await page.goto(order.checkoutUrl);
  await payWithCard(page, TEST_CARDS.authenticationPassed);
  await clickDialogButton(page, '3-D Secure', 'Cancel');

  await page.getByRole('button', { name: /^Pay €/ }).click();
  await expectReturnToApp(page, PAID_HEADING, () =>
    clickDialogButton(page, '3-D Secure', 'Approve'),
  );

  await expect.poll(() => getCaptureStatuses(order)).toEqual(['COMPLETED']);
});

for (const [buttonName, dialogTitle] of [
  ['PayPal', 'PayPal'],
  ['Pay Later', 'PayPal'],
  ['Apple Pay', 'Apple Pay'],
  ['Google Pay', 'Google Pay'],
] as const) {
  test(`${buttonName} pays after one cancelled approval`, async ({ page, order }) => {
    await page.goto(order.checkoutUrl);
    await clickButton(page, buttonName);
    await clickDialogButton(page, dialogTitle, 'Cancel');

    await clickButton(page, buttonName);
    await expectReturnToApp(page, PAID_HEADING, () =>
      clickDialogButton(page, dialogTitle, 'Approve'),
    );

    await expect.poll(() => getCaptureStatuses(order)).toEqual(['COMPLETED']);
  });
}

test('a capture without a response does not claim that nothing was charged', async ({
  page,
  order,
}) => {
  await page.route('**/capture', (route) => route.abort());
  await page.goto(order.checkoutUrl);

  await expectReturnToApp(page, 'Confirming your payment', () => payWithCard(page));
});

test('an SDK that fails to load offers a retry', async ({ page, order }) => {
  await page.route('**/paypal.js', (route) => route.abort(), { times: 1 });
  await page.goto(order.checkoutUrl);
  await expect(page.getByRole('heading', { name: 'The payment form didn’t load' })).toBeVisible();

  await clickButton(page, 'Try again');

  await expect(page.getByRole('textbox', { name: 'Card number' })).toBeVisible();
});

test('a quote that expires on the page is not charged', async ({ page, order, firestore }) => {
  await page.goto(order.checkoutUrl);
  await firestore.doc(`orders/${order.orderId}`).update({ 'payment.quote.expiresAt': 0 });

  await expectReturnToApp(page, 'This price has expired', () => payWithCard(page));

  expect(await getCaptureStatuses(order)).toEqual([]);
});

test('an idle page replaces the form when the quote expires', async ({
  page,
  order,
  firestore,
}) => {
  await page.clock.install();
  await page.goto(order.checkoutUrl);
  await expect(page.getByRole('textbox', { name: 'Card number' })).toBeVisible();
  await firestore.doc(`orders/${order.orderId}`).update({ 'payment.quote.expiresAt': 0 });

  await page.clock.fastForward('15:00');

  await expect(page.getByRole('heading', { name: 'This price has expired' })).toBeVisible();
});
