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
  await updateEsim(firestore, esim.id, { isProfileInstalled: true, installedAt: Date.now() });
  await visit('manage-cancel-refused', 'can’t be cancelled');
  await updateEsim(firestore, esim.id, { cancelledAt: Date.now() });
  await visit('manage-cancelled', 'Your eSIM is cancelled');

  const topUpId = await seedTopUp(firestore, esim);
  await firestore.doc(`topUps/${topUpId}`).update({ 'payment.state': 'refunded' });
  await tapButtons(page, 'Done', /^Receipts/);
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
  await updateEsim(firestore, esim.id, { profileReplacementCount: 1 });
  await visit('manage-moved', 'Your new QR code is ready');
};

export const MANAGE_SCENARIOS = { managing, movingWithFailures };
