import { choosePreset, tapButtons } from '../support/manageSteps';
import { searchCountries } from '../support/shopSteps';
import { createPendingRecords, launchApp, openLink, setOnline } from './previewState';
import type { Scenario } from './scenario';
import { SAMPLE_CART, seedEsim, updateEsim } from './seedDocuments';

const UNKNOWN_ACCESS_TOKEN = 'A'.repeat(43);

const search: Scenario = async ({ page, visit }) => {
  await launchApp(page);
  await searchCountries(page, '');
  await visit('search-all', 'Afghanistan');
  await page.getByRole('searchbox').fill('san');
  await visit('search-matches', /^Includes/);
  await page.getByRole('searchbox').fill('Portgual');
  await visit('search-typo', /^Did you mean/);
  await page.getByRole('searchbox').fill('North Korea');
  await visit('search-not-covered', 'Not covered');
  await page.getByRole('searchbox').fill('xqzzy');
  await visit('search-no-match', 'No match');
  await page.getByRole('searchbox').fill(`farhop://esim#${UNKNOWN_ACCESS_TOKEN}`);
  await visit('search-order-link', 'Open my eSIM');
  await page
    .getByRole('searchbox')
    .fill(
      'Brussels, Amsterdam, Luxembourg, Berlin, Prague, Vienna, Budapest, Sarajevo, Athens, Xqzzy',
    );
  await visit('search-trip', 'Not recognised');
  await tapButtons(page, 'Add 8 countries');
  await visit('shop-full-route', 'Your route is full');
  await searchCountries(page, 'bel');
  await visit('search-route-full', 'Added');
  await tapButtons(page, 'Close', /^Belgium/);
  await page.getByRole('checkbox', { checked: true }).click();
  await visit('shop-last-network', 'Keep at least one network');
  await tapButtons(page, 'Remove');
  await visit('shop-undo', 'Belgium removed');
};

const pricing: Scenario = async ({ page, visit }) => {
  const withdrawnStop = { countryCode: 'AQ', networkIds: ['aq-withdrawn'] };
  await launchApp(page, { cart: { ...SAMPLE_CART, stops: [...SAMPLE_CART.stops, withdrawnStop] } });
  await visit('shop-route-changed', 'We updated your route');
  await tapButtons(page, /Price details$/);
  await visit('price-details', 'Tax included');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await tapButtons(page, 'Choose data', 'Help me choose');
  await visit('plan-estimate', 'Maps and rides');
  await tapButtons(page, 'Close');
  await choosePreset(page, 'Trip length', '60');
  await tapButtons(page, 'Help me choose');
  for (const name of [/^Watching video/, /^Hotspot/])
    await page.getByRole('checkbox', { name }).check();
  await visit('plan-estimate-over-limit', 'more than one eSIM holds');
  await tapButtons(page, 'Close');
  // The sheet keeps the focus until it has faded out.
  await page.getByText('Maps and rides').waitFor({ state: 'detached' });
  await page.getByRole('textbox', { name: 'Shared data' }).fill('101');
  await visit('plan-out-of-range', 'Enter a whole number');
  await setOnline(page, false);
  await tapButtons(page, 'Increase: Shared data');
  await visit('plan-offline', 'Connect to get a price');
  await tapButtons(page, 'Back');
  await visit('shop-offline', 'Connect to get a price');
};

const withoutEsim: Scenario = async ({ page, visit }) => {
  await launchApp(page);
  await tapButtons(page, 'Language and country');
  await visit('locale-picker', 'Afghanistan');
  await page.getByRole('searchbox').fill('xqzzy');
  await visit('locale-no-match', 'No country matches');
  await tapButtons(page, 'Clear search', 'English, Language');
  await visit('language-list', 'Deutsch');
  await tapButtons(page, 'Close', 'Back', 'Notifications');
  await visit('notifications-empty', 'Nothing yet');

  await openLink(page, 'farhop://esim#malformed');
  await visit('invalid-link', 'This link is no longer valid');
  await tapButtons(page, 'E-mail me a new link');
  await visit('recover', 'Lost the e-mail?');
  await page.route('**/requestOrderLinks', (route) => route.fulfill({ json: { result: {} } }));
  await page.getByRole('textbox', { name: 'The address you ordered with' }).fill('sam@example.com');
  await tapButtons(page, 'E-mail me a new link');
  await visit('recover-sent', 'Check your inbox');
};

const afterPurchase: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const bought = await seedEsim(context);
  // The preview's installer calls `alert`.
  await page.addInitScript('window.alert = () => { throw new Error("No eSIM installer") }');
  await launchApp(page, createPendingRecords(bought));
  await tapButtons(page, 'Install on this phone');
  await visit('delivery-install-failed', 'The installer didn’t open');
  await updateEsim(firestore, bought.esim.id, {
    isProfileInstalled: true,
    installedAt: Date.now(),
  });
  await visit('delivery-installed', 'Already installed');

  await tapButtons(page, 'Close', /^Buy another/);
  await visit('shop-with-esim', 'Start with a country');
  await searchCountries(page, 'Andorra');
  await tapButtons(page, 'Andorra', /^Andorra,/);
  await page.getByRole('checkbox').click();
  await visit('shop-only-network', 'This is the only network');
};

const withoutBackend: Scenario = async ({ page, stack, visit }) => {
  await page.route(
    (url) => url.origin !== stack.previewOrigin,
    () => undefined,
  );
  await launchApp(page);
  await visit('shop-loading', 'Already bought one?');
  await openLink(page, `farhop://esim#${UNKNOWN_ACCESS_TOKEN}`);
  await visit('order-link-loading', 'Opening your eSIM');
};

const failures: Scenario = async ({ page, stack, visit }) => {
  await page.route(
    (url) => url.origin !== stack.previewOrigin,
    (route) => route.abort(),
  );
  await launchApp(page, {}, `/esim#${UNKNOWN_ACCESS_TOKEN}`);
  await visit('order-link-failed', 'We couldn’t open your link');
  await tapButtons(page, 'Close');
  await visit('shop-catalog-failed', 'We couldn’t load the countries');
  await setOnline(page, false);
  await visit('shop-catalog-offline', 'Countries and prices appear');

  // The locale picker sorts the countries while it renders.
  await page.evaluate(() => Reflect.deleteProperty(Intl, 'Collator'));
  await tapButtons(page, 'Language and country');
  await visit('crash', 'Something went wrong');
};

export const SHOP_SCENARIOS = {
  search,
  pricing,
  withoutEsim,
  afterPurchase,
  withoutBackend,
  failures,
};
