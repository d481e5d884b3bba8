import type { Settings } from '@farhop/backend/src/settings';

import { FAKE_CARRIER_CALLBACK_SECRET, FAKE_PAYPAL_CREDENTIALS } from './fakeCredentials';

type DevSettingsInput = Pick<Settings, 'webOrigin' | 'appUrlPrefix' | 'assetDirectory'> & {
  payPalSdkOrigin: string;
};

export function createDevSettings({ payPalSdkOrigin, ...settings }: DevSettingsInput): Settings {
  return {
    ...settings,
    seller: {
      name: 'Farhop Sample Ltd',
      address: '1 Sample Street, Dublin, Ireland',
      supportEmail: 'support@farhop.example',
      termsUrl: 'https://farhop.example/terms',
      privacyUrl: 'https://farhop.example/privacy',
    },
    checkout: {
      payPalClientId: FAKE_PAYPAL_CREDENTIALS.clientId,
      payPalSdkUrl: `${payPalSdkOrigin}/paypal.js`,
      applePaySdkUrl: `${payPalSdkOrigin}/applePay.js`,
      googlePaySdkUrl: `${payPalSdkOrigin}/googlePay.js`,
      applePayDomainAssociation: null,
      isLive: false,
    },
    appAssociation: {
      iosAppId: 'SAMPLETEAM.com.example.farhop',
      androidPackageName: 'com.example.farhop',
      androidCertificateFingerprints: [Array<string>(32).fill('AB').join(':')],
    },
    carrierCallbackSecret: FAKE_CARRIER_CALLBACK_SECRET,
    cancellationPeriodDays: 30,
    emailRetentionDays: 90,
  };
}
