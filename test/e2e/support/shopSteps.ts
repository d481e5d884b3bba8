import type { Locator, Page } from '@playwright/test';

export async function searchCountries(page: Page, query: string) {
  await page.getByRole('button', { name: /^Search/ }).click();
  await page.getByRole('searchbox').fill(query);
}

/** Opens the app and adds the countries of `trip`, such as "Lisbon, Madrid", in two taps. */
export async function startRoute(page: Page, trip: string, path = '/') {
  await page.goto(path);
  await searchCountries(page, trip);
  await page.getByRole('button', { name: /^Add \d countr/ }).click();
}

/** Drags from the centre of `locator`, with enough moves for a gesture handler to activate. */
export async function dragBy(locator: Locator, offset: { x: number; y: number }) {
  await locator.hover();
  const box = await locator.boundingBox();
  if (!box) throw new Error('locator has no bounding box');

  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + offset.x, box.y + box.height / 2 + offset.y, {
    steps: 40,
  });
  await mouse.up();
}
