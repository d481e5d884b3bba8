import { expect, test } from './support/fixtures';
import { searchCountries, startRoute } from './support/shopSteps';

test('an island finds its country, and the row says why', async ({ page }) => {
  await page.goto('/');
  await searchCountries(page, 'bali');

  await page.getByRole('button', { name: 'Indonesia, Includes Bali' }).click();

  await expect(page.getByRole('button', { name: /^Indonesia/, expanded: false })).toBeVisible();
});

test('a country that is not covered is named as such', async ({ page }) => {
  await page.goto('/');

  await searchCountries(page, 'North Korea');

  await expect(page.getByRole('button', { name: /Korea/ })).toHaveAccessibleName(
    'North Korea, Not covered',
  );
});

test('a pasted trip is added in order, and what was not recognised is listed', async ({ page }) => {
  await page.goto('/');
  await searchCountries(page, 'Lisbon, Porto, Madrid → Narnia, Paris and Rome');
  await expect(page.getByText('Narnia', { exact: true })).toBeVisible();

  await page.getByRole('button', { name: 'Add 4 countries' }).click();

  await expect(page.getByRole('button', { name: /^(Portugal|Spain|France|Italy),/ })).toContainText(
    ['Portugal', 'Spain', 'France', 'Italy'],
  );
});

test('a three-country trip reaches the payment page in 6 taps', async ({ page, email }) => {
  await startRoute(page, 'Lisbon, Madrid, Paris');
  await page.getByRole('button', { name: 'Choose data' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'E-mail for your eSIM link' }).click();
  await page.keyboard.insertText(email);

  const popupPromise = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Pay €9.00' }).click();

  await expect((await popupPromise).getByRole('textbox', { name: 'Card number' })).toBeVisible();
});
