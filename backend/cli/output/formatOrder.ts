import { MB_PER_GB } from '@farhop/core';

import type {
  EsimSummary,
  OrderDetails,
  PurchaseSummary,
} from '../../src/services/support/supportSchemas';
import { formatCode, formatCount, formatTable, formatTotal, formatUtcTime } from './format';

type HistoryEvent = { at: number | null; text: string };

export function formatState({ state, reason }: Pick<PurchaseSummary, 'state' | 'reason'>): string {
  return reason === null ? state : `${state} (${formatCode(reason)})`;
}

function formatPurchase(purchase: PurchaseSummary): string {
  const plan = [
    `${purchase.dataGb} GB`,
    formatCount(purchase.days, 'day'),
    ...purchase.countryCodes,
  ];
  const capture = purchase.captureId === null ? '' : `, PayPal transaction ${purchase.captureId}`;
  return `${plan.join(', ')}: ${formatTotal(purchase)}, ${formatState(purchase)}${capture}`;
}

function listEsimFields(esim: EsimSummary): [string, string][] {
  const expiry = esim.expiresAt === null ? '' : `, until ${formatUtcTime(esim.expiresAt)} UTC`;
  const usage = `${esim.usedMb / MB_PER_GB} of ${esim.totalMb / MB_PER_GB} GB used`;
  const stops = esim.stops.map((stop) => `${stop.countryCode} (${stop.networkNames.join(', ')})`);
  return [
    ['eSIM', `${esim.status}, ${usage}, ${formatCount(esim.remainingDays, 'day')} left${expiry}`],
    ['ICCID', `${esim.iccid} (${formatCount(esim.profileReplacementCount, 'replacement')})`],
    ['Route', stops.join(', ')],
  ];
}

export function formatOrderSummary(order: OrderDetails): string {
  const fields: [string, string][] = [
    ['Order', `${order.orderNumber} (${order.id})`],
    ['E-mail', `${order.email ?? 'erased'}${order.isBlocked ? ' (blocked)' : ''}`],
    ['Country', order.buyerCountryCode],
    ['Plan', formatPurchase(order)],
    ...order.topUps.map((topUp, index): [string, string] => [
      `Top-up ${index + 1}`,
      formatPurchase(topUp),
    ]),
    ...(order.esim ? listEsimFields(order.esim) : []),
  ];
  return fields.map(([label, value]) => `${label.padEnd(10)}${value}`).join('\n');
}

function listPaymentEvents(label: string, { history, lastError }: PurchaseSummary): HistoryEvent[] {
  return [
    ...history.map((entry) => ({ at: entry.at, text: `${label}: ${formatState(entry)}` })),
    ...(lastError ? [{ at: lastError.at, text: `${label}: error ${lastError.code}` }] : []),
  ];
}

export function formatOrderHistory(order: OrderDetails): string {
  const events: HistoryEvent[] = [
    ...listPaymentEvents('Order', order),
    ...order.topUps.flatMap((topUp, index) => listPaymentEvents(`Top-up ${index + 1}`, topUp)),
    { at: order.esim?.installedAt ?? null, text: 'eSIM: installed' },
    { at: order.esim?.firstConnectedAt ?? null, text: 'eSIM: first connection' },
    { at: order.esim?.cancelledAt ?? null, text: 'eSIM: cancelled' },
    ...order.emails.map(({ createdAt, kind, state }) => ({
      at: createdAt,
      text: `E-mail: ${formatCode(kind)} (${state})`,
    })),
    ...order.auditRecords.map(({ createdAt, action, actorName }) => ({
      at: createdAt,
      text: `Operator ${actorName}: ${formatCode(action)}`,
    })),
  ];
  const rows = events
    .flatMap(({ at, text }) => (at === null ? [] : { at, text }))
    .sort((first, second) => first.at - second.at)
    .map(({ at, text }) => [formatUtcTime(at), text]);
  return formatTable(['Time (UTC)', 'Event'], rows);
}
