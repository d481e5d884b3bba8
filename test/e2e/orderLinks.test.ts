import type { Page } from '@playwright/test';

import { openLink } from './scenarios/previewState';
import { expect, runControlAction, test } from './support/fixtures';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getInvalidLinkHeading = (page: Page) => getHeading(page, 'This link is no longer valid');

test('acceptance 7: a link opens My eSIM on a fresh install, and a revoked one the invalid-link screen', async ({
  page,
  buyEsim,
  openOtherPhone,
}) => {
  const { esim, appLink } = await buyEsim();

  await page.goto(appLink);
  await expect(getHeading(page, 'Portugal – Italy')).toBeVisible();
  expect(page.url()).not.toContain('#');

  await runControlAction('revokeLinks', { esimId: esim.id });
  const otherPhone = await openOtherPhone();
  await otherPhone.goto(appLink);
  await expect(getInvalidLinkHeading(otherPhone)).toBeVisible();
  await expect(otherPhone.getByRole('button', { name: 'Go to shop' })).toBeVisible();
});

test('a revocation ends access on an open screen and clears the stored eSIM', async ({
  page,
  buyEsim,
}) => {
  const { esim, appLink } = await buyEsim();
  await page.goto(appLink);
  await page.getByRole('button', { name: /^eSIM QR code/ }).click();
  await expect(page.getByText(esim.activationCode)).toBeVisible();

  await runControlAction('revokeLinks', { esimId: esim.id });

  await expect(getInvalidLinkHeading(page)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`${esim.activationCode}|${esim.iccid}`),
  );
});

test('a pasted link, a second eSIM and the first link again give two eSIMs', async ({
  page,
  buyEsim,
}) => {
  const [first, second] = await Promise.all([buyEsim(), buyEsim({ countryCodes: ['JP'] })]);
  await page.goto('/');
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('dialog').locator('input').fill(`  Here it is: ${first.orderLink} Enjoy! `);
  await page.getByRole('button', { name: /^Open/ }).click();
  await expect(getHeading(page, 'Portugal – Italy')).toBeVisible();

  await openLink(page, second.orderLink);
  await expect(getHeading(page, 'Japan')).toBeVisible();
  await openLink(page, first.orderLink);

  await expect(getHeading(page, 'Portugal – Italy')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(2);
  await runControlAction('attach', { esimId: first.esim.id });
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});

test('a link that fails on the network opens after a retry', async ({ page, buyEsim }) => {
  const { appLink } = await buyEsim();
  await page.route('**/redeemToken', (route) => route.abort('internetdisconnected'));
  await page.goto(appLink);
  await expect(getHeading(page, 'We couldn’t open your link')).toBeVisible();

  await page.unroute('**/redeemToken');
  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(getHeading(page, 'Portugal – Italy')).toBeVisible();
});
