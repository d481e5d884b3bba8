import { buildPriceRows, describePurchase, type Localizer, type Purchase } from '@farhop/core';

export type Row = { label: string; value: string };

export type Receipt = { title: string; subtitle: string; rows: Row[]; total: Row; note: string };

export function buildReceipt(localizer: Localizer, { payment, createdAt }: Purchase): Receipt {
  const { t, formatter } = localizer;
  const { quote } = payment;
  const { title, subtitle } = describePurchase(localizer, quote);
  // `paidAt` is null for a capture that was refunded before PayPal confirmed it.
  const date = formatter.formatFullDate(payment.paidAt ?? createdAt);
  return {
    title,
    subtitle,
    rows: buildPriceRows(localizer, quote).map(({ label, amount }) => ({ label, value: amount })),
    total: {
      label: t('common.total'),
      value: formatter.formatMoney(quote.price.totalCents, quote.currency),
    },
    note: `${t('common.taxIncluded')} · ${t('email.paidOn', { date })}`,
  };
}
