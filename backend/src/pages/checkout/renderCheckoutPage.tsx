/** @jsxImportSource preact */
import { CENTS_PER_UNIT, getLocaleTag, loadLocalizer, type Purchase } from '@farhop/core';

import type { Settings } from '../../settings';
import { renderDocument } from '../renderDocument';
import type { CheckoutConfig } from './checkoutContract';
import CheckoutPage from './CheckoutPage';

type PageInput = Pick<CheckoutConfig, 'status' | 'checkoutPath' | 'shouldReturnToApp'> & {
  purchase: Purchase;
  now: number;
};

export async function renderCheckoutPage(
  { appUrlPrefix, checkout, seller }: Pick<Settings, 'appUrlPrefix' | 'checkout' | 'seller'>,
  { purchase, now, ...pageConfig }: PageInput,
): Promise<string> {
  const {
    locale,
    payment: { quote },
  } = purchase;
  const { applePayDomainAssociation, ...sdkConfig } = checkout;
  const config: CheckoutConfig = {
    ...pageConfig,
    ...sdkConfig,
    appReturnUrl: `${appUrlPrefix}payment-return`,
    expiresInMs: quote.expiresAt - now,
    amount: (quote.price.totalCents / CENTS_PER_UNIT).toFixed(2),
    currency: quote.currency,
    language: locale.language,
    localeTag: getLocaleTag(locale),
    sellerName: seller.name,
  };
  const localizer = await loadLocalizer(locale);
  return renderDocument(
    <CheckoutPage localizer={localizer} quote={quote} seller={seller} config={config} />,
  );
}
