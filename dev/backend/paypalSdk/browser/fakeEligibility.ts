import type { FindEligibleMethodsGetDetails, FundingSource } from '@paypal/paypal-js';

type DetailsByMethod = { [Method in FundingSource]?: FindEligibleMethodsGetDetails<Method> };

const DETAILS: DetailsByMethod = {
  paypal: { canBeVaulted: false },
  paylater: { canBeVaulted: false, countryCode: 'DE', productCode: 'PAYLATER' },
  advanced_cards: { supportsInstallments: false, cobrandedEnabled: false, vendors: [] },
  applepay: {
    canBeVaulted: false,
    config: {
      merchantCountry: 'IE',
      merchantCapabilities: ['supports3DS'],
      supportedNetworks: ['visa', 'masterCard'],
      tokenNotificationURL: '',
    },
  },
  googlepay: {
    config: {
      eligible: true,
      merchantCountry: 'IE',
      apiVersion: 2,
      apiVersionMinor: 0,
      allowedPaymentMethods: [],
      merchantInfo: { merchantId: 'fake-merchant', merchantOrigin: location.host },
    },
  },
};

export const fakeEligibility = {
  isEligible: (method: FundingSource): boolean => method in DETAILS,
  getDetails: <Method extends FundingSource>(
    method: Method,
  ): FindEligibleMethodsGetDetails<Method> => {
    const details: DetailsByMethod[Method] = DETAILS[method];
    if (!details) throw new Error(`method ${method} is not eligible`);
    return details;
  },
};
