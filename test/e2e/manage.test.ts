import { decodeQrCode } from './support/decodeQrCode';
import { expect, runControlAction, test } from './support/fixtures';
import { findAppLink, openManageEsim, tapButtons } from './support/manageSteps';
import { payWithCard } from './support/payWithCard';
import { openPaymentPage } from './support/purchaseSteps';

const INVALID_LINK = 'This link is no longer valid';

test('the order link brings back an eSIM that was removed from the phone', async ({
  page,
  buyEsim,
}) => {
  const { appLink } = await buyEsim();
  await openManageEsim(page, appLink);

  await tapButtons(page, /^Remove from this phone,/, 'Remove', /^Already bought one/);
  await page.getByRole('textbox', { name: 'Order link' }).fill(appLink);

  await expect(page.getByRole('heading', { name: 'Portugal – Italy' })).toBeVisible();
});

test('an unknown address gets the same answer, until its fourth request', async ({
  page,
  email,
}) => {
  await page.goto(`/esim#${'A'.repeat(43)}`);
  await tapButtons(page, 'E-mail me a new link');
  await page.getByRole('textbox', { name: 'The address you ordered with' }).fill(email);

  for (let requestCount = 0; requestCount < 3; requestCount++) {
    await tapButtons(page, 'E-mail me a new link', 'Try another address');
  }
  await tapButtons(page, 'E-mail me a new link');

  await expect(page.getByText(/try again in an hour/)).toBeVisible();
  expect(await runControlAction('listEmails', { to: email })).toEqual([]);
});

test('a companion can top up and nothing else, until the buyer signs out other phones', async ({
  page,
  buyEsim,
  openOtherPhone,
}) => {
  await openManageEsim(page, (await buyEsim()).appLink);
  const sharedText = page.waitForEvent('dialog').then(async (dialog) => {
    await dialog.accept();
    return dialog.defaultValue();
  });
  await tapButtons(page, /^Share,/, 'Share a link');
  const companionLink = findAppLink(await sharedText);
  await expect(page.getByRole('button', { name: 'Share a link' })).toBeEnabled();
  await tapButtons(page, 'Close');

  const companion = await openOtherPhone();
  await companion.goto(companionLink);
  await tapButtons(companion, 'Add data or days');
  await payWithCard(await openPaymentPage(companion));
  await expect(page.getByText('8 GB · 10 days')).toBeVisible();
  await tapButtons(companion, /^Manage eSIM,/);
  await expect(companion.getByText(/Only the buyer can share/)).toBeVisible();
  await expect(
    companion.getByRole('button', { name: /^(Share|Move|Sign out|Cancel)/ }),
  ).toHaveCount(0);

  await tapButtons(page, /^Sign out other phones,/, 'Sign them out', 'Done');
  await expect(companion.getByText(INVALID_LINK)).toBeVisible();
});

test('“Buy another for this route” on Delivery prefills the Shop', async ({ page, buyEsim }) => {
  await page.goto((await buyEsim({ countryCodes: ['PT', 'ES'], dataGb: 7, days: 12 })).appLink);

  await tapButtons(page, 'Install your eSIM', /^Buy another for this route,/);

  await expect(page.getByRole('button', { name: 'Portugal, NOS' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Spain, Orange' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^7 GB · 12 days/ })).toBeVisible();
});

test('a move that is retried after a carrier outage yields one new profile', async ({
  page,
  buyEsim,
  firestore,
  waitForEmail,
}) => {
  const { esim, appLink } = await buyEsim();
  await runControlAction('addCarrierFault', {
    esimId: esim.id,
    method: 'replaceProfile',
    mode: 'unavailable',
    count: 1,
  });
  await openManageEsim(page, appLink);
  await tapButtons(page, /^Move to a new phone,/, 'Get a new QR code');
  await expect(page.getByText(/We keep trying/)).toBeVisible();

  await tapButtons(page, 'Try again', 'Show QR code');

  const movedEsim = await firestore.doc(`esims/${esim.id}`).get();
  expect(movedEsim.get('profileReplacementCount')).toBe(1);
  await expect
    .poll(async () => decodeQrCode(await page.screenshot()))
    .toBe(movedEsim.get('qrPayload'));
  expect((await waitForEmail(/Your new QR code/)).text).toContain(movedEsim.get('activationCode'));
});

test('cancelling an eSIM that was never installed refunds it in full', async ({
  page,
  buyEsim,
  waitForEmail,
}) => {
  await openManageEsim(page, (await buyEsim()).appLink);
  await tapButtons(page, /^Cancel for a refund,/);
  await expect(page.getByText('You get €10.00 back')).toBeVisible();

  await tapButtons(page, 'Cancel and refund', 'Done', /^Receipts,/);

  await expect(page.getByRole('dialog')).toContainText(/Refunded.*€10\.00.*Sold by Farhop/);
  expect((await waitForEmail(/refund/)).subject).toContain('€10.00');
});

test('a lost phone: recover by e-mail, sign it out, move the eSIM and keep the balance', async ({
  page,
  buyEsim,
  email,
  waitForEmail,
  openOtherPhone,
}) => {
  const { esim, appLink } = await buyEsim();
  await runControlAction('useData', { esimId: esim.id, dataMb: 1600 });
  const lostPhone = await openOtherPhone();
  await lostPhone.goto(appLink);
  await expect(lostPhone.getByText('3.4 GB left')).toBeVisible();

  await page.goto('/');
  await tapButtons(page, /^Already bought one/);
  await page.getByRole('textbox', { name: 'The address you ordered with' }).fill(email);
  await tapButtons(page, 'E-mail me a new link');
  await expect(page.getByText('Check your inbox')).toBeVisible();
  await page
    .getByRole('textbox', { name: 'Order link' })
    .fill(findAppLink((await waitForEmail(/new eSIM link/)).text));
  await tapButtons(page, /^Manage eSIM,/, /^Sign out other phones,/, 'Sign them out', 'Done');
  await tapButtons(page, /^Move to a new phone,/, 'Get a new QR code', 'Show QR code');

  await expect(page.getByRole('button', { name: /^Copy Activation code/ })).not.toContainText(
    esim.activationCode,
  );
  await tapButtons(page, 'Go to My eSIM');
  await expect(page.getByText('3.4 GB left')).toBeVisible();
  await expect(lostPhone.getByText(INVALID_LINK)).toBeVisible();
});
