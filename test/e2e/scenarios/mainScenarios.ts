import { tapButtons } from '../support/manageSteps';
import { createPendingRecords, launchApp, openLink } from './previewState';
import type { Scenario } from './scenario';
import {
  createTripFields,
  SAMPLE_CART,
  seedEsim,
  seedEvents,
  stubTopUpQuotes,
  updateEsim,
} from './seedDocuments';

const firstLaunch: Scenario = async ({ page, visit }) => {
  await launchApp(page);
  await visit('shop-empty', 'Start with a country');
};

const planning: Scenario = async ({ page, visit }) => {
  await launchApp(page, { cart: SAMPLE_CART });
  await tapButtons(page, /^Spain/);
  await visit('shop-route', 'Cheapest');
  await tapButtons(page, 'Choose data');
  await page.locator('button:not([aria-busy=true])', { hasText: 'Total' }).waitFor();
  await visit('plan', 'Trip length');
  await tapButtons(page, 'Continue');
  await visit('checkout', /^Pay €/);
};

const trip: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const bought = await seedEsim(context);
  const esimId = bought.esim.id;
  await launchApp(page, createPendingRecords(bought));
  await visit('delivery', 'Your eSIM is ready');

  await updateEsim(firestore, esimId, createTripFields(3600));
  await seedEvents(firestore, esimId);
  await tapButtons(page, 'Close');
  await visit('my-esim-active', '6.4 GB left');
  await stubTopUpQuotes(page);
  await tapButtons(page, 'Add data or days');
  await visit('top-up', /^Pay €/);
  await openLink(page, `farhop://my-esim/${esimId}`);
  await tapButtons(page, /^Notifications/);
  await visit('notifications', '20% of your data is left');
};

/** The screens that every traveller sees. The clipping test visits them in every language. */
export const MAIN_SCENARIOS = { firstLaunch, planning, trip };
