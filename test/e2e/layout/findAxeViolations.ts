import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { setColorScheme, waitForLayout } from './displaySettings';

async function createAxeBuilder(page: Page) {
  // Injecting axe's source again takes longer than running it. Legacy mode opens no second page.
  const isInjected = await page.evaluate(() => 'axe' in window);
  return new AxeBuilder({ page, axeSource: isInjected ? ';' : undefined }).setLegacyMode();
}

async function analyzePage(
  page: Page,
  colorScheme: 'light' | 'dark',
  options: Parameters<AxeBuilder['options']>[0],
) {
  await setColorScheme(page, colorScheme);
  await waitForLayout(page);
  const axeBuilder = await createAxeBuilder(page);
  const { violations } = await axeBuilder
    .options({ ...options, resultTypes: ['violations'] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${colorScheme}, ${id}: ${html}`),
  );
}

/** Runs axe's default rules and WCAG 2.2's target size. Only contrast is repeated in the dark scheme. */
export async function findAxeViolations(page: Page, disabledRuleIds: string[] = []) {
  const rules = Object.fromEntries(disabledRuleIds.map((ruleId) => [ruleId, { enabled: false }]));
  return [
    ...(await analyzePage(page, 'dark', { runOnly: ['color-contrast'] })),
    ...(await analyzePage(page, 'light', {
      rules: { ...rules, 'target-size': { enabled: true } },
    })),
  ];
}
