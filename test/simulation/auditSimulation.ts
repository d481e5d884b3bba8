import { isDeepStrictEqual } from 'node:util';

import { MAX_DATA_GB, MAX_DAYS, MB_PER_GB } from '@farhop/core';

import { readLedgers } from '../support/ledgers';
import { type Checkout, createPurchaseSteps } from '../support/purchaseSteps';
import type { Simulation } from './simulationState';

type Ledgers = ReturnType<typeof readLedgers>;

function findMoneyViolation(simulation: Simulation, ledgers: Ledgers, checkout: Checkout) {
  const { capturedCents, refundedCents, isDelivered } = ledgers.getOutcome(checkout);
  const total = [checkout.quote.price.totalCents];

  if (capturedCents.length === 0) return isDelivered ? 'delivered without a capture' : null;
  if (!isDeepStrictEqual(capturedCents, total))
    return `captured ${capturedCents.join(' + ')} for a quote of ${total.join()}`;
  if (simulation.unchargedCustomIds.has(checkout.customId))
    return 'captured although reported as uncharged';
  if (isDelivered) return refundedCents.length > 0 ? 'both delivered and refunded' : null;
  return isDeepStrictEqual(refundedCents, total) ? null : 'neither delivered nor refunded in full';
}

function sumPaidTotals(checkouts: Checkout[]) {
  const totals = { totalMb: 0, days: 0, stopCount: 0 };
  for (const { quote } of checkouts) {
    const isOrder = quote.kind === 'order';
    totals.totalMb += (isOrder ? quote.dataGb : quote.addGb) * MB_PER_GB;
    totals.days += isOrder ? quote.days : quote.addDays;
    totals.stopCount += (isOrder ? quote.stops : quote.addStops).length;
  }
  return totals;
}

/** The carrier must provide what was paid for, and the traveller must be able to see it. */
async function findEsimViolation(
  simulation: Simulation,
  ledgers: Ledgers,
  order: Checkout & { email?: string },
) {
  const { backend, checkouts, reversedEsimIds } = simulation;
  const shownEsim = await createPurchaseSteps(backend).readEsim(order);
  const carrierEsim = ledgers.findCarrierEsim(order);

  if (!carrierEsim?.totals || carrierEsim.status === 'cancelled') {
    if (shownEsim?.cancelledAt === null) return 'shown as working but not active at the carrier';
    const wasInstalled = typeof carrierEsim?.installedAt === 'number';
    return wasInstalled && !reversedEsimIds.has(order.esimId)
      ? 'cancelled after its installation'
      : null;
  }
  if (shownEsim?.cancelledAt !== null) return 'active at the carrier but not shown as working';
  if (shownEsim.iccid !== carrierEsim.profiles[0]?.profile.iccid)
    return 'shown with another profile';
  if (shownEsim.pendingTopUpId !== null) return 'still locked by a top-up';
  if (!backend.smtp.getMessages().some(({ to }) => to === order.email)) return 'never e-mailed';

  const paidTotals = sumPaidTotals(
    [...checkouts.values()].filter(
      (checkout) => checkout.esimId === order.esimId && ledgers.getOutcome(checkout).isDelivered,
    ),
  );
  const hasPaidTotals = [carrierEsim.totals, shownEsim].every(({ totalMb, days, stops }) =>
    isDeepStrictEqual({ totalMb, days, stopCount: stops.length }, paidTotals),
  );
  if (!hasPaidTotals) return 'has other totals than were paid for';
  return paidTotals.totalMb > MAX_DATA_GB * MB_PER_GB || paidTotals.days > MAX_DAYS
    ? 'exceeds the limits'
    : null;
}

/** Compares PayPal's ledger with the carrier's. No count comes from Farhop's own records. */
export async function auditSimulation(simulation: Simulation) {
  const ledgers = readLedgers(simulation.backend);
  const checkouts = [...simulation.checkouts.values()];
  const violations: string[] = [];

  for (const checkout of checkouts) {
    const violation =
      findMoneyViolation(simulation, ledgers, checkout) ??
      (checkout.kind === 'order' ? await findEsimViolation(simulation, ledgers, checkout) : null);
    if (violation) violations.push(`${checkout.customId}: ${violation}`);
  }
  for (const { customId } of ledgers.payPalOrders) {
    if (!simulation.checkouts.has(customId)) violations.push(`${customId}: no phone opened it`);
  }
  for (const { esimId } of ledgers.carrierEsims) {
    if (!checkouts.some((checkout) => checkout.esimId === esimId))
      violations.push(`eSIM ${esimId}: nobody ordered it`);
  }

  const outcomes = checkouts.map(ledgers.getOutcome);
  return {
    violations,
    capturedCount: outcomes.flatMap(({ capturedCents }) => capturedCents).length,
    deliveredCount: outcomes.filter(({ isDelivered }) => isDelivered).length,
    refundedCount: outcomes.flatMap(({ refundedCents }) => refundedCents).length,
  };
}
