import { tapButtons } from '../support/manageSteps';
import { createPendingRecords, launchApp } from './previewState';
import type { Scenario } from './scenario';
import {
  createTripFields,
  seedEsim,
  seedTopUp,
  stubTopUpQuotes,
  updateEsim,
} from './seedDocuments';

const topUpPayment: Scenario = async (context) => {
  const { page, firestore, visit } = context;
  const bought = await seedEsim(context);
  await updateEsim(firestore, bought.esim.id, createTripFields(3600));
  const topUpId = await seedTopUp(firestore, bought.esim);
  const topUpRef = firestore.doc(`topUps/${topUpId}`);
  const setPaymentState = (state: string, reason: string) =>
    topUpRef.update({ 'payment.state': state, 'payment.reason': reason });

  // The fulfillment trigger skips a purchase without `paidAt`.
  await topUpRef.update({ 'payment.state': 'paid', 'payment.paidAt': null });
  await stubTopUpQuotes(page);
  await launchApp(page, {
    ...createPendingRecords(bought, { kind: 'topUp', id: topUpId }),
    [`esim.${bought.esim.id}`]: { esim: bought.esim, fetchedAt: Date.now() },
  });
  await visit('top-up-preparing', 'Adding your top-up');
  await tapButtons(page, 'Close');
  await page.getByText('6.4 GB left').waitFor();
  await visit('my-esim-top-up-in-progress', 'Your top-up is in progress');
  await tapButtons(page, 'Add data or days', /^Your top-up is in progress/);
  await setPaymentState('refunded', 'fulfillmentTimeout');
  await visit('top-up-refunded', 'We’ve refunded');
  await setPaymentState('declined', 'declined');
  await visit('top-up-declined', 'Your payment was declined');
  await tapButtons(page, /Price details$/);
  await visit('top-up-price-details', 'Tax included');
};

export const TOP_UP_SCENARIOS = { topUpPayment };
