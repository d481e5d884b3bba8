import { decodeQrCode } from './support/decodeQrCode';
import { expect, runControlAction, test } from './support/fixtures';
import { payWithCard } from './support/payWithCard';

test('the link page shows the eSIM without putting the token in a request URL', async ({
  page,
  buyEsim,
}) => {
  const { esim, orderLink, accessToken } = await buyEsim();
  const requestUrls: string[] = [];
  page.on('request', (request) => requestUrls.push(request.url()));

  await page.goto(orderLink);

  await expect(page.getByRole('heading', { name: 'Portugal – Italy' })).toBeVisible();
  await expect(page.getByText('5 GB left')).toBeVisible();
  const qrCode = await page.getByRole('img', { name: /QR code/ }).screenshot();
  expect(decodeQrCode(qrCode)).toBe(esim.qrPayload);
  expect(requestUrls.filter((url) => url.includes(accessToken))).toEqual([]);
});

test('the copy button puts the activation code on the clipboard', async ({ page, buyEsim }) => {
  const { esim, orderLink } = await buyEsim();
  await page.goto(orderLink);

  await page.getByRole('button', { name: 'Copy Activation code' }).click();

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(esim.activationCode);
});

test('a page that is preparing shows the eSIM once it is delivered', async ({
  page,
  stack,
  email,
  openOtherPhone,
}) => {
  const { accessToken, checkoutUrl } = await runControlAction('createUnpaidOrder', { email });
  await page.goto(`${stack.webOrigin}/esim#${accessToken}`);
  await expect(page.getByRole('heading', { name: 'Preparing your eSIM' })).toBeVisible();

  const checkoutPage = await openOtherPhone();
  await checkoutPage.route('**/payment-return', (route) => route.fulfill({ status: 204 }));
  await checkoutPage.goto(checkoutUrl);
  await payWithCard(checkoutPage);

  await expect(page.getByRole('link', { name: 'Open in Farhop' })).toBeVisible();
});

test('a network failure is not shown as an invalid link until a retry confirms it', async ({
  page,
  context,
  stack,
}) => {
  await context.route('**/esim', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await page.goto(`${stack.webOrigin}/esim#unknown`);
  await expect(page.getByRole('heading', { name: 'This page didn’t load' })).toBeVisible();
  await context.unroute('**/esim');

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('heading', { name: 'This link is no longer valid' })).toBeVisible();
});
