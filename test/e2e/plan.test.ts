import { expect, test } from './support/fixtures';
import { dragBy, startRoute } from './support/shopSteps';

test.beforeEach(async ({ page }) => {
  await startRoute(page, 'Portugal, Spain');
  await page.getByRole('button', { name: 'Choose data' }).click();
});

test('the plan stops at 100 GB, and a typed 101 is rejected', async ({ page }) => {
  const dataField = page.getByRole('textbox', { name: 'Shared data' });
  await dataField.fill('100');
  await dataField.blur();
  await expect(page.getByRole('button', { name: 'Increase: Shared data' })).toBeDisabled();

  await dataField.fill('101');
  await dataField.blur();

  await expect(page.getByRole('alert')).toContainText('Enter a whole number from 1 to 100.');
  await expect(dataField).toHaveValue('100');
});

test('a drag of the slider requests one quote', async ({ page }) => {
  const confirmedPrice = page.locator('[aria-busy=false][aria-label^=Total]');
  await expect(confirmedPrice).toContainText('€8');
  const quotedAmounts: number[] = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/createQuote'))
      quotedAmounts.push(request.postDataJSON().data.dataGb);
  });

  await dragBy(page.getByTestId('amount-slider'), { x: 180, y: 0 });

  await expect(confirmedPrice).toContainText('€122');
  expect(quotedAmounts).toEqual([100]);
});

test('"Help me choose" turns habits and days into a GB figure', async ({ page }) => {
  await page.getByRole('button', { name: 'Help me choose' }).click();
  await page.getByRole('checkbox', { name: 'Social media, 45 min · about 400 MB' }).click();
  await expect(page.getByText(/^About 550 MB a day/)).toBeVisible();

  await page.getByRole('button', { name: 'Choose 6 GB' }).click();

  await expect(page.getByRole('textbox', { name: 'Shared data' })).toHaveValue('6');
});
