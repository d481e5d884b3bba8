/** @jsxImportSource preact */
import { describePurchase, type Localizer, type Quote } from '@farhop/core';
import type { JSX } from 'preact';

import Flag from '../components/Flag';

type Props = { localizer: Localizer; quote: Quote };

export default function PurchaseSummary({ localizer, quote }: Props): JSX.Element {
  const { t, formatter } = localizer;
  const { title, subtitle, countryCodes } = describePurchase(localizer, quote);
  return (
    <section class="card">
      <div class="row summary-heading">
        <h2>{title}</h2>
        <span class="flags">
          {countryCodes.map((countryCode) => (
            <Flag key={countryCode} countryCode={countryCode} />
          ))}
        </span>
      </div>
      <p class="caption">{subtitle}</p>
      <hr />
      <div class="row">
        <div>
          <strong>{t('common.total')}</strong>
          <p class="caption">{t('common.taxIncluded')}</p>
        </div>
        <strong class="total">
          {formatter.formatMoney(quote.price.totalCents, quote.currency)}
        </strong>
      </div>
    </section>
  );
}
