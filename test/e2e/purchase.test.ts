import { TEST_CARDS } from '../../dev/backend/paypal/testCards';
import { decodeQrCode } from './support/decodeQrCode';
import { expect, runControlAction, test } from './support/fixtures';
import { payWithCard } from './support/payWithCard';
import {
  findOrder,
  getPayButton,
  openCheckout,
  openPaymentPage,
  startOrder,
} from './support/purchaseSteps';

test('acceptance 4: paying charges exactly the total shown before payment', async ({
  page,
  email,
  firestore,
}) => {
  await openCheckout(page);
  await expect(page.getByText('5 GB · 10 days').last()).toBeVisible();
  await expect(getPayButton(page)).toHaveText(/Pay €10\.00/);
  await page.getByRole('textbox', { name: 'E-mail for your eSIM link' }).fill(email);

  await payWithCard(await openPaymentPage(page));

  await expect(page.getByText('Your eSIM is ready')).toBeVisible();
  const { orderId } = await findOrder(firestore, email);
  const payPalOrders = await runControlAction('listPayPalOrders', { customId: `order:${orderId}` });
  expect(payPalOrders).toMatchObject([
    { amountCents: 1000, currency: 'EUR', capture: { status: 'COMPLETED' } },
  ]);
});

test('acceptance 5: a declined card shows an error, keeps the cart and creates no eSIM', async ({
  page,
  email,
  firestore,
}) => {
  await payWithCard(await startOrder(page, email), TEST_CARDS.declined);

  await expect(page.getByText('Your payment was declined')).toBeVisible();
  await expect(page.getByText('Portugal, Spain, Italy')).toBeVisible();
  const { esimId } = await findOrder(firestore, email);
  expect((await firestore.doc(`esims/${esimId}`).get()).exists).toBe(false);
});

test('acceptance 6: a payment delivers the QR code and a copyable activation code', async ({
  page,
  email,
  firestore,
}) => {
  await payWithCard(await startOrder(page, email));

  await page.getByRole('button', { name: /^Copy Activation code/ }).click();

  const { esimId } = await findOrder(firestore, email);
  const esim = await firestore.doc(`esims/${esimId}`).get();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    esim.get('activationCode'),
  );
  await expect.poll(async () => decodeQrCode(await page.screenshot())).toBe(esim.get('qrPayload'));
});

test('a purchase after a decline ends with an e-mail and My eSIM as the home screen', async ({
  page,
  email,
  waitForEmail,
}) => {
  await payWithCard(await startOrder(page, email), TEST_CARDS.declined);
  await expect(page.getByText('Your payment was declined')).toBeVisible();

  await payWithCard(await openPaymentPage(page));
  await page.getByRole('button', { name: 'Go to My eSIM' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Portugal – Italy' })).toBeVisible();
  expect((await waitForEmail()).text).toContain('/esim#');
});

test('a three-country trip reaches the payment page in 6 taps', async ({ page, email }) => {
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.addInitScript('window.addEventListener("pointerdown", () => countTap(), true)');

  await openCheckout(page);
  await page.getByRole('textbox', { name: 'E-mail for your eSIM link' }).click();
  await page.keyboard.insertText(email);
  const paymentPage = await openPaymentPage(page);

  await expect(paymentPage.getByRole('textbox', { name: 'Card number' })).toBeVisible();
  expect(tapCount).toBe(6);
});

test('Checkout warns about the phone, a mistyped domain and the home country', async ({ page }) => {
  await openCheckout(page, { trip: 'London, Paris', path: '/?esimSupport=unsupported' });

  await page.getByRole('textbox', { name: 'E-mail for your eSIM link' }).fill('name@gmial.com');

  await expect(page.getByRole('button', { name: 'Did you mean name@gmail.com?' })).toBeVisible();
  await expect(page.getByText('This phone doesn’t support eSIM')).toBeVisible();
  await expect(page.getByText('Your route includes United Kingdom')).toBeVisible();
});

test.describe('restarting the app after Pay', () => {
  test('cancels a payment that had not started', async ({ page, email }) => {
    await (await startOrder(page, email)).waitForLoadState();

    await page.reload();

    await expect(page.getByText('Payment cancelled')).toBeVisible();
    await expect(getPayButton(page)).toBeEnabled();
  });

  test('resumes a pending payment, and delivers when it completes', async ({
    page,
    email,
    firestore,
  }) => {
    await payWithCard(await startOrder(page, email), TEST_CARDS.pending);
    await expect(page.getByText('Payment pending')).toBeVisible();

    await page.reload();
    await expect(page.getByText('Payment pending')).toBeVisible();
    const order = await firestore
      .doc(`orders/${(await findOrder(firestore, email)).orderId}`)
      .get();
    await runControlAction('settleCapture', {
      captureId: order.get('payment.captureId'),
      status: 'COMPLETED',
    });

    await expect(page.getByText('Your eSIM is ready')).toBeVisible();
  });

  test('resumes at Preparing, and shows the refund after the deadline', async ({
    page,
    email,
    firestore,
  }) => {
    const paymentPage = await startOrder(page, email);
    const { orderId, esimId } = await findOrder(firestore, email);
    await runControlAction('addCarrierFault', { esimId, method: 'create', mode: 'unavailable' });
    await payWithCard(paymentPage);
    await expect(page.getByText('Preparing your eSIM')).toBeVisible();

    await page.reload();
    await expect(page.getByText('Preparing your eSIM')).toBeVisible();
    await firestore
      .doc(`orders/${orderId}`)
      .update({ 'payment.paidAt': Date.now() - 600_000, 'payment.nextAttemptAt': 0 });

    await expect(page.getByText(/^We’ve refunded your €/)).toBeVisible();
  });
});
