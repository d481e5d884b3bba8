import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { dragBy, searchCountries, startRoute } from './support/shopSteps';

const getStops = (page: Page) =>
  page.getByRole('button', { name: /^(Portugal|Spain|France|Italy),/ });

test('a route with 8 countries takes no 9th', async ({ page }) => {
  await startRoute(page, 'Portugal, Spain, France, Italy, Austria, Germany, Poland, Sweden');
  await expect(page.getByRole('button', { name: 'Add country' })).toBeDisabled();

  await searchCountries(page, 'Japan');

  await expect(page.getByRole('button', { name: 'Japan' })).toBeDisabled();
});

test('an added country has only its cheapest network, which cannot be unticked', async ({
  page,
}) => {
  await page.goto('/');
  await searchCountries(page, 'Spain');
  await page.getByRole('button', { name: 'Spain', exact: true }).click();
  await page.getByRole('button', { name: 'Spain, Orange' }).click();
  const tickedNetwork = page.getByRole('checkbox', { checked: true });

  await tickedNetwork.click();

  await expect(tickedNetwork).toHaveAccessibleName('Orange, 5G, Cheapest');
  await expect(page.getByRole('alert')).toContainText('Keep at least one network');
});

test('a stop is reordered by dragging its handle', async ({ page }) => {
  await startRoute(page, 'Portugal, Spain, France');

  await dragBy(page.getByTestId('drag-handle-PT'), { x: 0, y: 160 });

  await expect(getStops(page)).toContainText(['Spain', 'France', 'Portugal']);
});

test('a stop that is held at the edge scrolls the route', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await startRoute(page, 'Portugal, Spain, France, Austria, Germany, Poland, Sweden, Italy');

  await page.getByTestId('drag-handle-PT').hover();
  await page.mouse.down();
  await page.mouse.move(40, 560, { steps: 10 });
  await expect(page.getByTestId('drag-handle-IT')).toBeInViewport();
  await page.mouse.up();

  await expect(getStops(page)).toContainText(['Spain', 'France', 'Portugal']);
});

test('a stop is removed with a swipe and restored with Undo', async ({ page }) => {
  await startRoute(page, 'Portugal, Spain, France');

  await dragBy(getStops(page).nth(1), { x: -180, y: 0 });
  await expect(getStops(page)).toHaveCount(2);
  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getStops(page)).toContainText(['Portugal', 'Spain', 'France']);
});

test('the cart and the catalog survive a restart without the backend', async ({ page, stack }) => {
  await startRoute(page, 'Portugal, Spain');
  await expect(getStops(page)).toHaveCount(2);
  await page.route(
    (url) => url.origin !== stack.previewOrigin,
    (route) => route.abort(),
  );

  await page.reload();

  await expect(getStops(page)).toContainText(['Portugal', 'Spain']);
  await expect(
    page.getByRole('button', { name: '5 GB · 10 days, €8, Price details' }),
  ).toBeVisible();
});

test('a network that raises the rate of the pool is named with its cost', async ({ page }) => {
  await startRoute(page, 'Portugal, Spain');
  await page.getByRole('button', { name: 'Spain, Orange' }).click();

  await page.getByRole('checkbox', { name: 'Vodafone, 5G, +€3' }).click();

  await expect(page.getByText('Vodafone (Spain) raises the GB price')).toBeVisible();
  await expect(
    page.getByText('All your data costs €1.60 per GB instead of €1.20. That adds €2.00.'),
  ).toBeVisible();
});
