import { expect, test } from './support/fixtures';
import { searchCountries } from './support/shopSteps';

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
