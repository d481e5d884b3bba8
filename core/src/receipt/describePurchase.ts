import type { Localizer } from '../i18n/localizer';
import type { PlanQuote, TopUpQuote } from '../schemas/quote';

type Selection =
  | Pick<PlanQuote, 'kind' | 'stops' | 'dataGb' | 'days'>
  | Pick<TopUpQuote, 'kind' | 'addStops' | 'addGb' | 'addDays'>;

export type PurchaseDescription = { title: string; subtitle: string; countryCodes: string[] };

/**
 * A plan is "10 GB · 14 days" above "Portugal, Spain".
 * A top-up is "Top-up" above "+5 GB, +3 days, Greece".
 */
export function describePurchase(
  { t, formatter }: Localizer,
  selection: Selection,
): PurchaseDescription {
  const stops = selection.kind === 'order' ? selection.stops : selection.addStops;
  const countryCodes = stops.map((stop) => stop.countryCode);
  const countryNames = countryCodes.map(formatter.formatCountry);

  if (selection.kind === 'order') {
    const amount = formatter.formatNumber(selection.dataGb);
    const title = t('common.planSummary', { amount, count: selection.days });
    return { title, subtitle: formatter.formatList(countryNames), countryCodes };
  }

  const { addGb, addDays } = selection;
  const subtitle = formatter.formatList([
    ...(addGb > 0 ? [t('receipt.addedGb', { amount: formatter.formatNumber(addGb) })] : []),
    ...(addDays > 0 ? [t('receipt.addedDays', { count: addDays })] : []),
    ...countryNames,
  ]);
  return { title: t('receipt.topUp'), subtitle, countryCodes };
}
