import { MAX_PROFILE_REPLACEMENT_COUNT } from '../../../core/src/limits';
import { holdRequest } from '../support/holdRequest';
import { tapButtons } from '../support/manageSteps';
import { launchApp, setOnline } from './previewState';
import type { Scenario } from './scenario';
import { seedEsim, seedTopUp, stubRefusal, updateEsim } from './seedDocuments';

const MANAGE_SHEETS = [
  { stateName: 'manage-receipts', rowName: /^Receipts/, visibleText: /^Paid on/ },
  { stateName: 'manage-nickname', rowName: /^Nickname/, visibleText: 'Save' },
  { stateName: 'manage-share', rowName: /^Share/, visibleText: 'Share a link' },
  { stateName: 'manage-move', rowName: /^Move/, visibleText: 'Get a new QR code' },
  { stateName: 'manage-sign-out', rowName: /^Sign out/, visibleText: 'Sign them out' },
  { stateName: 'manage-remove', rowName: /^Remove/, visibleText: 'It only leaves this app' },
];

const managing: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const { esim, accessToken } = await seedEsim(context);
  const cart = { stops: [{ countryCode: 'PT', networkIds: ['pt-nos'] }], dataGb: 5, days: 7 };
  await launchApp(page, { cart }, `/esim#${accessToken}`);
  await tapButtons(page, /^Manage eSIM/);
  await visit('manage', 'Travelling together');

  for (const { stateName, rowName, visibleText } of MANAGE_SHEETS) {
    await tapButtons(page, rowName);
    await visit(stateName, visibleText);
    await tapButtons(page, 'Close');
  }
  await tapButtons(page, /^Buy another for/);
  await visit('manage-replace-cart', 'Keep it');
  await tapButtons(page, 'Close', /^Cancel for/);
  await visit('manage-cancel', /^You get €/);
  await stubRefusal(page, 'cancelOrder', 'carrierUnavailable');
  await tapButtons(page, 'Cancel and refund');
  await visit('manage-cancel-delayed', 'We keep trying');
  await updateEsim(firestore, esim.id, { isProfileInstalled: true, installedAt: Date.now() });
  await visit('manage-cancel-refused', 'can’t be cancelled');
  await updateEsim(firestore, esim.id, { cancelledAt: Date.now() });
  await visit('manage-cancelled', 'Your eSIM is cancelled');
  await tapButtons(page, 'Done');
  await visit('manage-after-cancellation', 'Travelling together');

  const topUpId = await seedTopUp(firestore, esim);
  await firestore.doc(`topUps/${topUpId}`).update({ 'payment.state': 'refunded' });
  await tapButtons(page, /^Receipts/);
  await visit('manage-receipts-refunded', /^Refunded/);
};

const movingWithFailures: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const { esim, accessToken } = await seedEsim(context);
  await launchApp(page, {}, `/esim#${accessToken}`);
  await tapButtons(page, /^Manage eSIM/, /^Move/);
  await setOnline(page, false);
  await visit('manage-move-offline', 'Connect to the internet');
  await setOnline(page, true);
  await stubRefusal(page, 'replaceProfile', 'rateLimited');
  await tapButtons(page, 'Get a new QR code');
  await visit('manage-move-failed', 'Too many attempts');
  await stubRefusal(page, 'replaceProfile', 'carrierUnavailable');
  await tapButtons(page, 'Try again');
  await visit('manage-move-delayed', 'We keep trying');
  await stubRefusal(page, 'replaceProfile', 'conflict');
  await tapButtons(page, 'Try again');
  await visit('manage-move-refused', 'Your current eSIM is unchanged');
  await updateEsim(firestore, esim.id, { profileReplacementCount: MAX_PROFILE_REPLACEMENT_COUNT });
  await visit('manage-moved', 'Your new QR code is ready');
  await tapButtons(page, 'Close', /^Move/);
  await visit('manage-move-limit', 'can’t be moved again');

  await page.route('**/signOutOtherPhones', (route) => route.fulfill({ json: { result: {} } }));
  await tapButtons(page, 'Close', /^Sign out/, 'Sign them out');
  await visit('manage-signed-out', 'They’re signed out');
};

const receiptFailures: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const { esim, accessToken } = await seedEsim(context);
  // A top-up that fails the app's validation fails the query at once, without a timeout.
  const invalidTopUpRef = firestore.collection('topUps').doc();
  await invalidTopUpRef.set({ esimId: esim.id });
  await launchApp(page, {}, `/esim#${accessToken}`);
  await tapButtons(page, /^Manage eSIM/);
  await setOnline(page, false);
  await tapButtons(page, /^Receipts/);
  await visit('manage-receipts-offline', 'Connect to the internet');
  await setOnline(page, true);
  await visit('manage-receipts-failed', 'We couldn’t load your receipts');

  await invalidTopUpRef.delete();
  await firestore.doc(`orders/${esim.orderId}`).update({ 'payment.state': 'refunding' });
  const waitForQueryRoute = await holdRequest(page, '**/Listen/channel?*');
  await tapButtons(page, 'Try again');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await visit('manage-receipts-loading', 'Receipts');
  await (await waitForQueryRoute()).fallback();
  await visit('manage-receipts-refunding', 'Refund on its way');
};

export const MANAGE_SCENARIOS = { managing, movingWithFailures, receiptFailures };
