import { expect, runControlAction, test } from './support/fixtures';
import { tapButtons } from './support/manageSteps';

test('the guides work offline, from the eSIM’s state to the support e-mail', async ({
  page,
  context,
  buyEsim,
}) => {
  const { esim, appLink } = await buyEsim();
  await page.goto(appLink);
  await tapButtons(page, /^When you land,/);
  await expect(page.getByText('This eSIM isn’t installed yet')).toBeVisible();
  await runControlAction('install', { esimId: esim.id });
  await expect(page.getByText('Your eSIM is installed and has data')).toBeVisible();

  await context.setOffline(true);
  await tapButtons(page, /^No connection\?,/);
  await page.getByRole('radio', { name: 'Android' }).click();

  await expect(page.getByRole('heading', { name: /^Step/ })).toHaveCount(7);
  await expect(page.getByText(/Access point names/)).toBeVisible();
  await expect(page.getByText('WindTre').filter({ visible: true })).toHaveCount(1);
  await expect(page.getByRole('alert').filter({ hasText: 'Never delete the eSIM' })).toBeVisible();
  await expect(
    page.getByRole('button', { name: `E-mail support, Order ${esim.orderNumber}` }),
  ).toBeVisible();
});
