import type { Page, Route } from '@playwright/test';

import { DAY_MS } from '../../core/src/units';
import { expect, runControlAction, test } from './support/fixtures';

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function openEsim(page: Page, appLink: string) {
  await page.goto(appLink);
  await expect(getButton(page, 'Buy another eSIM')).toBeVisible();
}

/** Restarts the app. Its own files load, as on a phone, and `handleRequest` gets all other requests. */
async function restartWithoutBackend(page: Page, handleRequest: (route: Route) => unknown) {
  const appOrigin = new URL(page.url()).origin;
  await page.route((url) => url.origin !== appOrigin, handleRequest);
  await page.reload();
}

test('acceptance 8: the first attach makes the eSIM active, with a push and a bell dot', async ({
  page,
  buyEsim,
}) => {
  const { esim, appLink } = await buyEsim();
  await openEsim(page, appLink);
  await getButton(page, 'Install your eSIM').click();
  page.once('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Allow').click();
  await getButton(page, 'Back').click();

  await runControlAction('attach', { esimId: esim.id });

  await expect(getButton(page, 'Push notification: Your eSIM is live')).toBeVisible();
  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(page.getByText('10 days left')).toBeVisible();
  await expect(getButton(page, 'Notifications, some unread')).toBeVisible();
});

test('acceptance 9: 81 % and 90 % used give one event each, also after a refresh', async ({
  page,
  buyEsim,
}) => {
  const { esim, appLink } = await buyEsim({ dataGb: 10 });
  await openEsim(page, appLink);
  await getButton(page, 'Notifications').click();

  await runControlAction('useData', { esimId: esim.id, dataMb: 8100 });
  await expect(page.getByText('20% of your data is left')).toHaveCount(1);
  await expect(page.getByText('10% of your data is left')).toHaveCount(0);
  await runControlAction('useData', { esimId: esim.id, dataMb: 900 });
  await expect(page.getByText('10% of your data is left')).toHaveCount(1);

  await getButton(page, 'Back').click();
  const refreshResponse = page.waitForResponse(
    (response) =>
      response.url().endsWith('/refreshUsage') && response.request().method() === 'POST',
  );
  await getButton(page, /^Refresh/).click();
  expect((await refreshResponse).ok()).toBe(true);
  await expect(getButton(page, /^Refresh/)).toBeEnabled();
  await getButton(page, 'Notifications').click();

  await expect(page.getByText(/of your data is left/)).toHaveText([
    '10% of your data is left',
    '20% of your data is left',
  ]);
});

test('acceptance 11: a cold start in airplane mode shows the snapshot, its time and the QR code', async ({
  page,
  buyEsim,
}) => {
  await openEsim(page, (await buyEsim()).appLink);

  await restartWithoutBackend(page, (route) => route.abort('internetdisconnected'));

  await expect(page.getByText(/^Offline · updated \d\d:\d\d$/)).toBeVisible();
  await expect(page.getByText('5 GB left')).toBeVisible();
  await expect(getButton(page, 'Connect to add data or days')).toBeDisabled();
  await getButton(page, /^eSIM QR code/).click();
  await expect(page.getByRole('img', { name: 'eSIM QR code' })).toBeVisible();
});

test('a connection that hangs shows the snapshot first and then the offline state', async ({
  page,
  buyEsim,
}) => {
  await openEsim(page, (await buyEsim()).appLink);

  await restartWithoutBackend(page, () => undefined);

  await expect(page.getByText('5 GB left')).toBeVisible();
  await expect(page.getByText(/^Offline · updated/)).toBeVisible();
});

test('usage by day, the current country, and a forecast that leads to a top-up of the right size', async ({
  page,
  buyEsim,
  firestore,
}) => {
  const { esim, appLink } = await buyEsim({ dataGb: 5, days: 10 });
  await runControlAction('attach', { esimId: esim.id, countryCode: 'ES' });
  await runControlAction('useData', { esimId: esim.id, dataMb: 1900 });
  await openEsim(page, appLink);
  await expect(page.getByRole('listitem', { name: /^2 · Spain.*You are here$/ })).toBeVisible();
  await expect(page.getByText(/^At this pace/)).toBeHidden();

  // At 950 MB a day, the remaining 8 days need 7.6 GB, and 3.1 GB is left.
  await firestore.doc(`esims/${esim.id}`).update({
    firstConnectedAt: Date.now() - 2 * DAY_MS,
    expiresAt: Date.now() + 8 * DAY_MS,
    usageHistory: [
      { dayIndex: 0, usedMb: 700 },
      { dayIndex: 1, usedMb: 1200 },
    ],
  });

  await expect(page.getByText(/^At this pace it runs out around \w+day$/)).toBeVisible();
  await getButton(page, 'Usage by day').click();
  await expect(page.getByRole('dialog')).toContainText(/1\.2 GB.*0\.7 GB/);
  await getButton(page, 'Close').click();
  await getButton(page, 'Add 5 GB').click();
  await expect(page.getByRole('textbox', { name: 'More data' })).toHaveValue('+5');
});
