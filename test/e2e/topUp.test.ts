import { TEST_CARDS } from '../../dev/backend/paypal/testCards';
import { expect, runControlAction, test } from './support/fixtures';
import { choosePreset, tapButtons } from './support/manageSteps';
import { payWithCard } from './support/payWithCard';
import { getPayButton, openPaymentPage } from './support/purchaseSteps';

test('acceptance 10: 2 GB make a used-up eSIM active with the same ICCID and QR code', async ({
  page,
  buyEsim,
  firestore,
}) => {
  const { esim, appLink } = await buyEsim();
  await runControlAction('useData', { esimId: esim.id, dataMb: 5000 });
  await page.goto(appLink);
  await expect(page.getByText('Used up', { exact: true })).toBeVisible();

  await tapButtons(page, 'Add data or days');
  await page.getByRole('textbox', { name: 'More data' }).fill('2');
  await expect(getPayButton(page)).toHaveText(/Pay €3\.00/);
  await payWithCard(await openPaymentPage(page));

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(page.getByText('2 GB left', { exact: true })).toBeVisible();
  expect((await firestore.doc(`esims/${esim.id}`).get()).data()).toMatchObject({
    iccid: esim.iccid,
    qrPayload: esim.qrPayload,
  });
});

test('a top-up by card goes from My eSIM to My eSIM, also after a decline', async ({
  page,
  buyEsim,
}) => {
  await page.goto((await buyEsim()).appLink);
  await tapButtons(page, 'Add data or days');
  await choosePreset(page, 'More data', '+5');
  await choosePreset(page, 'More days', '+3');
  await tapButtons(page, 'Add country', /^Greece/);
  await expect(getPayButton(page)).toHaveText(/Pay €9\.00/);
  await payWithCard(await openPaymentPage(page), TEST_CARDS.declined);
  await expect(page.getByText('Your payment was declined')).toBeVisible();

  await payWithCard(await openPaymentPage(page));

  await expect(page.getByRole('alert').filter({ hasText: 'Top-up added' })).toContainText(
    '+5 GB, +3 days, Greece',
  );
  await expect(page.getByRole('heading', { name: 'Portugal – Greece' })).toBeVisible();
  await expect(page.getByText('10 GB left')).toBeVisible();
  await expect(page.getByText('13 days', { exact: true })).toBeVisible();
});
