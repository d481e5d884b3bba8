import { randomUUID } from 'node:crypto';

import type { ErrorCode, Esim } from '@farhop/core';
import type { Page } from '@playwright/test';
import type { Firestore } from 'firebase-admin/firestore';

import { DAY_MS } from '../../../core/src/units';
import { createTestEsim } from '../../../core/test/createTestEsim';
import type { ControlActions } from '../../../dev/backend/control/controlActions';
import { runControlAction } from '../support/fixtures';
import type { ScenarioContext } from './scenario';

export const SAMPLE_CART = {
  stops: [
    { countryCode: 'PT', networkIds: ['pt-nos'] },
    { countryCode: 'ES', networkIds: ['es-orange', 'es-movistar'] },
    { countryCode: 'FR', networkIds: ['fr-bouygues-telecom'] },
    { countryCode: 'IT', networkIds: ['it-windtre'] },
  ],
  dataGb: 10,
  days: 14,
};

/** A delivered eSIM for `SAMPLE_CART`. The carrier does not know it, so no job overwrites it. */
export async function seedEsim(
  { firestore, email }: ScenarioContext,
  request: Parameters<ControlActions['createUnpaidOrder']>[0] = {},
) {
  const { stops, dataGb, days } = SAMPLE_CART;
  const countryCodes = stops.map((stop) => stop.countryCode);
  const { orderId, esimId, accessToken } = await runControlAction('createUnpaidOrder', {
    email,
    countryCodes,
    dataGb,
    days,
    ...request,
  });
  const orderRef = firestore.doc(`orders/${orderId}`);
  const order = await orderRef.get();
  const esim = createTestEsim({
    id: esimId,
    orderId,
    orderNumber: order.get('orderNumber'),
    locale: order.get('locale'),
    stops: order.get('payment.quote.stops'),
    days,
    createdAt: Date.now(),
    updatedAt: Date.now(),
    cancellationDeadlineAt: Date.now() + 30 * DAY_MS,
  });
  await firestore
    .batch()
    .set(firestore.doc(`esims/${esimId}`), esim)
    .update(orderRef, {
      'payment.state': 'fulfilled',
      'payment.paidAt': Date.now(),
      'payment.nextAttemptAt': null,
    })
    .commit();
  return { esim, accessToken };
}

export async function updateEsim(firestore: Firestore, esimId: string, changes: Partial<Esim>) {
  await firestore.doc(`esims/${esimId}`).update({ ...changes, updatedAt: Date.now() });
}

/** The fields of an eSIM on the sixth day of its trip, in Spain. */
export function createTripFields(usedMb: number) {
  const firstConnectedAt = Date.now() - 5.6 * DAY_MS;
  return {
    usedMb,
    usageHistory: [0.12, 0.2, 0.15, 0.3, 0.17, 0.06].map((share, dayIndex) => ({
      dayIndex,
      usedMb: Math.round(usedMb * share),
    })),
    currentCountryCode: 'ES',
    isProfileInstalled: true,
    installedAt: firstConnectedAt,
    firstConnectedAt,
    expiresAt: firstConnectedAt + SAMPLE_CART.days * DAY_MS,
    measuredAt: Date.now(),
  };
}

/** Stores a `live` event, then one event for each of `kinds`, in that order. */
export async function seedEvents(firestore: Firestore, esimId: string, kinds = ['data20']) {
  const events = [
    { kind: 'live', createdAt: Date.now() - 5 * DAY_MS },
    ...kinds.map((kind, kindIndex) => ({ kind, createdAt: Date.now() + kindIndex })),
  ];
  for (const event of events) {
    const id = `${esimId}-${event.kind}`;
    await firestore
      .doc(`notificationEvents/${id}`)
      .set({ ...event, id, esimId, shouldAlert: false });
  }
  const firedThresholds = kinds.map((kind) => [`thresholds.${kind}.hasFired`, true]);
  await firestore.doc(`esims/${esimId}`).update(Object.fromEntries(firedThresholds));
}

/** Stores a fulfilled top-up of 5 GB and 3 days with the price of the order, and returns its id. */
export async function seedTopUp(firestore: Firestore, { id: esimId, orderId }: Esim) {
  const order = (await firestore.doc(`orders/${orderId}`).get()).data();
  const id = randomUUID();
  const additions = { addGb: 5, addDays: 3, addStops: [] };
  const quote = {
    ...order?.payment.quote,
    ...additions,
    id,
    kind: 'topUp',
    esimId,
    planRevision: 0,
  };
  await firestore
    .doc(`topUps/${id}`)
    .set({ ...order, id, kind: 'topUp', orderId, payment: { ...order?.payment, quote } });
  return id;
}

/** Answers each top-up quote with €4, because a real one asks the carrier about the eSIM. */
export async function stubTopUpQuotes(page: Page) {
  await page.route('**/createTopUpQuote', (route) => {
    const result = {
      ...route.request().postDataJSON().data,
      id: randomUUID(),
      kind: 'topUp',
      planRevision: 0,
      addStops: [],
      price: { dataCents: 360, daysCents: 0, roundingCents: 40, totalCents: 400 },
      currency: 'EUR',
      expiresAt: Date.now() + DAY_MS,
    };
    return route.fulfill({ json: { result } });
  });
}

/** Answers each call of the callable function `functionName` with the error `code`. */
export async function stubRefusal(page: Page, functionName: string, code: ErrorCode) {
  const error = { status: 'FAILED_PRECONDITION', message: code, details: { code } };
  await page.route(`**/${functionName}`, (route) =>
    route.fulfill({ status: 400, json: { error } }),
  );
}
