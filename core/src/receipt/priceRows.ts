import type { Localizer } from '../i18n/localizer';
import { calculatePricePerDayCents, calculatePricePerGbCents } from '../pricing/calculatePrice';
import type { PlanQuote, TopUpQuote } from '../schemas/quote';

/** A quote, or the app's local preview of one. */
export type PricedSelection =
  | Pick<PlanQuote, 'kind' | 'price' | 'currency' | 'stops' | 'dataGb' | 'days'>
  | Pick<TopUpQuote, 'kind' | 'price' | 'currency'>;

export type PriceRow = { id: 'data' | 'days' | 'rounding'; label: string; amount: string };

function buildLabels(
  { t, formatter }: Localizer,
  selection: PricedSelection,
): Record<'data' | 'days', string> {
  // A top-up has no unit price, because an added country also reprices the remaining balance.
  if (selection.kind === 'topUp') return { data: t('receipt.data'), days: t('receipt.days') };

  const { stops, dataGb, days, currency } = selection;
  return {
    data: t('receipt.dataAtRate', {
      amount: formatter.formatNumber(dataGb),
      rate: formatter.formatMoney(calculatePricePerGbCents(stops), currency),
    }),
    days: t('receipt.daysAtRate', {
      count: days,
      rate: formatter.formatMoney(calculatePricePerDayCents(stops), currency),
    }),
  };
}

/** The rows that add up to `price.totalCents`. A row that costs nothing is omitted. */
export function buildPriceRows(localizer: Localizer, selection: PricedSelection): PriceRow[] {
  const { price, currency } = selection;
  const labels = buildLabels(localizer, selection);
  const rows = [
    { id: 'data', label: labels.data, cents: price.dataCents },
    { id: 'days', label: labels.days, cents: price.daysCents },
    { id: 'rounding', label: localizer.t('receipt.rounding'), cents: price.roundingCents },
  ] as const;
  return rows
    .filter(({ cents }) => cents > 0)
    .map(({ id, label, cents }) => ({
      id,
      label,
      amount: localizer.formatter.formatMoney(cents, currency),
    }));
}
