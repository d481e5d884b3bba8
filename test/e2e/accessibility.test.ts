import { findAxeViolations } from './layout/findAxeViolations';
import { APP_SCENARIOS, test, WEB_SCENARIOS } from './scenarios';
import { expect } from './support/fixtures';

// These ask for the landmarks of a web page. A native screen has none, and an e-mail's are its client's.
const DOCUMENT_RULE_IDS = ['region', 'landmark-one-main', 'page-has-heading-one'];

for (const [name, scenario] of Object.entries({ ...APP_SCENARIOS, ...WEB_SCENARIOS })) {
  test(`axe finds no violation in the scenario ${name}`, async ({ page, runScenario }) => {
    const disabledRuleIds = name in APP_SCENARIOS || name === 'emails' ? DOCUMENT_RULE_IDS : [];
    const violations: string[] = [];

    await runScenario(scenario, async (stateName) => {
      for (const violation of await findAxeViolations(page, disabledRuleIds))
        violations.push(`${stateName}, ${violation}`);
    });

    expect(violations).toEqual([]);
  });
}

test('the axe check reports an unnamed button, and low contrast in the dark scheme', async ({
  page,
}) => {
  await page.setContent(`<html lang="en"><title>Test</title>
    <style>@media (prefers-color-scheme: dark) { p { color: #bbb } }</style>
    <p>Text</p><button></button>`);

  expect(await findAxeViolations(page, DOCUMENT_RULE_IDS)).toEqual([
    'dark, color-contrast: <p>Text</p>',
    'light, button-name: <button></button>',
  ]);
});
