import { holdRequest } from '../support/holdRequest';
import { choosePreset, tapButtons } from '../support/manageSteps';
import { createGrantRecord, launchApp, openLink, setOnline } from './previewState';
import type { Scenario } from './scenario';
import { createTripFields, seedEsim, stubRefusal, updateEsim } from './seedDocuments';

const carrierOutage: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const { esim, accessToken } = await seedEsim(context);
  await updateEsim(firestore, esim.id, { ...createTripFields(10_000), days: 90 });
  await stubRefusal(page, 'refreshUsage', 'carrierUnavailable');
  await stubRefusal(page, 'createTopUpQuote', 'carrierUnavailable');
  await launchApp(page, {}, `/esim#${accessToken}`);
  await tapButtons(page, /^Refresh/);
  await visit('my-esim-refresh-failed', 'network partner');

  await tapButtons(page, 'Add data or days');
  await visit('top-up-quote-failed', 'Try again');
  await choosePreset(page, 'More data', '0');
  await visit('top-up-nothing-chosen', 'Choose what to add');
  await tapButtons(page, 'Close');
  await setOnline(page, false);
  await visit('my-esim-used-up-offline', 'join a Wi-Fi network');
};

const lostAccess: Scenario = async (context) => {
  const { page, visit } = context;
  const bought = await seedEsim(context);
  await page.route('**/redeemToken', (route) => route.abort());
  const waitForRedeemRoute = await holdRequest(page, '**/redeemToken');
  await launchApp(page, { ...createGrantRecord(bought), [`esim.${bought.esim.id}`]: 'corrupt' });
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await visit('my-esim-loading', 'farhop');
  await (await waitForRedeemRoute()).fallback();
  await setOnline(page, false);
  await visit('my-esim-unreadable', 'This eSIM needs a connection');
  await setOnline(page, true);

  await stubRefusal(page, 'requestOrderLinks', 'rateLimited');
  await openLink(page, 'farhop://esim#malformed');
  await tapButtons(page, 'E-mail me a new link');
  await page.getByRole('textbox', { name: 'Order link' }).fill('https://farhop.example/esim#abc');
  await page.getByRole('textbox', { name: 'The address you ordered with' }).fill('sam@example.com');
  await tapButtons(page, 'E-mail me a new link');
  await visit('recover-failed', 'We couldn’t send a link');
};

export const ESIM_FAILURE_SCENARIOS = { carrierOutage, lostAccess };
