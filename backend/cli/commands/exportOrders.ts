import { CENTS_PER_UNIT, DAY_MS } from '@farhop/core';

import {
  LEDGER_ENTRY_TYPES,
  type LedgerEntry,
  type LedgerRequest,
} from '../../src/services/support/supportSchemas';
import type { CommandContext } from '../commandContext';
import { formatUtcTime } from '../output/format';
import { writeSpreadsheet } from '../output/writeSpreadsheet';

/** Each is the start of a day in UTC. */
export type ExportOrdersOptions = { from?: number; to?: number };

const COLUMNS: Record<string, (entry: LedgerEntry) => string | number> = {
  time_utc: (entry) => formatUtcTime(entry.bookedAt),
  type: (entry) => entry.entryType,
  product: (entry) => (entry.kind === 'order' ? 'plan' : 'top-up'),
  order_number: (entry) => entry.orderNumber,
  amount: (entry) =>
    (entry.entryType === 'refund' ? -entry.totalCents : entry.totalCents) / CENTS_PER_UNIT,
  currency: (entry) => entry.currency,
  buyer_country: (entry) => entry.buyerCountryCode,
  route: (entry) => entry.countryCodes.join(' '),
  data_gb: (entry) => entry.dataGb,
  days: (entry) => entry.days,
  paypal_transaction_id: (entry) =>
    (entry.entryType === 'refund' ? entry.refundId : entry.captureId) ?? '',
  invoice_id: (entry) => entry.id,
  incidents: (entry) => entry.incidents.join(' '),
};

async function fetchEntries(
  context: CommandContext,
  request: Omit<LedgerRequest, 'cursor'>,
): Promise<LedgerEntry[]> {
  const entries: LedgerEntry[] = [];
  let cursor: LedgerRequest['cursor'] = null;
  do {
    const page: { entries: LedgerEntry[]; cursor: LedgerRequest['cursor'] } =
      await context.callFunction('exportOrders', { ...request, cursor });
    entries.push(...page.entries);
    cursor = page.cursor;
  } while (cursor !== null);
  return entries;
}

export async function exportOrders(
  context: CommandContext,
  file: string | undefined,
  { from, to }: ExportOrdersOptions,
): Promise<void> {
  const startAt = from ?? 0;
  const endAt = to === undefined ? Number.MAX_SAFE_INTEGER : to + DAY_MS;
  if (startAt >= endAt) throw new Error('--from must not be later than --to.');

  const entryLists: LedgerEntry[][] = [];
  for (const entryType of LEDGER_ENTRY_TYPES) {
    for (const kind of ['order', 'topUp'] as const) {
      entryLists.push(await fetchEntries(context, { kind, entryType, startAt, endAt }));
    }
  }
  const entries = entryLists.flat().sort((first, second) => first.bookedAt - second.bookedAt);
  const rows = entries.map((entry) => Object.values(COLUMNS).map((getCell) => getCell(entry)));
  await writeSpreadsheet(context, file, {
    rows: [Object.keys(COLUMNS), ...rows],
    data: { entries },
  });
}
