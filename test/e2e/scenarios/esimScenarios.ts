import { calculateSha256 } from '../../../backend/src/services/access/calculateSha256';
import { DAY_MS } from '../../../core/src/units';
import { tapButtons } from '../support/manageSteps';
import { ESIM_FAILURE_SCENARIOS } from './esimFailureScenarios';
import { GUIDE_SCENARIOS } from './guideScenarios';
import { MANAGE_SCENARIOS } from './manageScenarios';
import { createPendingRecords, launchApp, openLink, setOnline } from './previewState';
import type { Scenario } from './scenario';
import {
  createTripFields,
  seedEsim,
  seedEvents,
  seedTopUp,
  stubTopUpQuotes,
  updateEsim,
} from './seedDocuments';
import { TOP_UP_SCENARIOS } from './topUpScenarios';

const lifecycle: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const { esim, accessToken } = await seedEsim(context);
  await launchApp(page, {}, `/esim?pushPermission=denied&esimSupport=unsupported#${accessToken}`);
  await visit('my-esim-ready', 'Ready to install');
  await tapButtons(page, 'Install your eSIM');
  await visit('delivery-other-phone', 'Scan this QR code');
  await tapButtons(page, 'Back', 'Notifications');
  await visit('notifications-blocked', 'Open settings');
  await tapButtons(page, 'Back');

  await updateEsim(firestore, esim.id, createTripFields(8200));
  await visit('my-esim-low-data', 'Low data');
  await tapButtons(page, 'Usage by day');
  await visit('usage-by-day', 'Usage by day');
  await tapButtons(page, 'Close');

  await updateEsim(firestore, esim.id, createTripFields(10_000));
  await visit('my-esim-used-up', 'Used up');
  await seedEvents(firestore, esim.id, ['data20', 'data10', 'lastDay', 'depleted']);
  await tapButtons(page, /^Notifications/);
  await visit('notifications-all-kinds', 'Last day of your eSIM');
  await tapButtons(page, 'Back');
  await updateEsim(firestore, esim.id, {
    ...createTripFields(7000),
    expiresAt: Date.now() - DAY_MS,
  });
  await visit('my-esim-expired', 'Expired');
  await stubTopUpQuotes(page);
  await tapButtons(page, 'Add data or days', 'Add country');
  await page.getByRole('searchbox').fill('Greece');
  await tapButtons(page, 'Greece');
  await visit('top-up-expired', /^Pay €/);
  await updateEsim(firestore, esim.id, { cancelledAt: Date.now() });
  await visit('top-up-unavailable', 'No top-up possible');
  await tapButtons(page, 'Close');
  await visit('my-esim-cancelled', 'This order was cancelled');
};

const severalEsims: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const [europe, japan] = await Promise.all([
    seedEsim(context),
    seedEsim(context, { countryCodes: ['JP'] }),
  ]);
  await updateEsim(firestore, europe.esim.id, {
    isProfileInstalled: true,
    installedAt: Date.now(),
  });
  const topUpId = await seedTopUp(firestore, europe.esim);
  await launchApp(page, createPendingRecords(europe, { kind: 'topUp', id: topUpId }));
  await visit('my-esim-top-up-added', 'Top-up added');

  await openLink(page, `farhop://esim#${japan.accessToken}`);
  await page.getByRole('tab', { name: 'Japan' }).waitFor();
  await setOnline(page, false);
  await visit('my-esim-two-offline', /^Offline/);
  await setOnline(page, true);
  await updateEsim(firestore, europe.esim.id, {
    ...createTripFields(7000),
    expiresAt: Date.now() - DAY_MS,
  });
  await tapButtons(page, 'Past trips');
  await visit('past-trips', /^Expired/);
};

const companion: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const { esim, accessToken } = await seedEsim(context, {
    countryCodes: ['GB', 'NL', 'DE', 'CZ', 'AT', 'BA', 'GR', 'AE'],
  });
  await updateEsim(firestore, esim.id, { ...createTripFields(9200), currentCountryCode: 'CZ' });
  await firestore
    .doc(`accessTokens/${calculateSha256(accessToken)}`)
    .update({ accessLevel: 'companion' });
  await launchApp(page, {}, `/esim#${accessToken}`);
  await visit('my-esim-shared', 'Shared with you');
  await tapButtons(page, /^Manage eSIM/);
  await visit('manage-shared', 'Only the buyer can');
};

export const ESIM_SCENARIOS = {
  lifecycle,
  severalEsims,
  companion,
  ...GUIDE_SCENARIOS,
  ...TOP_UP_SCENARIOS,
  ...MANAGE_SCENARIOS,
  ...ESIM_FAILURE_SCENARIOS,
};
