import type { Seller } from '@farhop/core';

export type Settings = {
  /** Origin of the `web` function, which serves the checkout page and order links. No trailing slash. */
  webOrigin: string;
  /** Prefix of the URLs that open the app, such as `farhop://`. */
  appUrlPrefix: string;
  /** Absolute path of the built scripts, styles and fonts of the pages. */
  assetDirectory: string;
  seller: Seller;
  /** Browser-side settings of the checkout page. */
  checkout: {
    payPalClientId: string;
    payPalSdkUrl: string;
    applePaySdkUrl: string;
    googlePaySdkUrl: string;
    isLive: boolean;
    /** Contents of PayPal's domain association file. Null if Apple Pay is not set up. */
    applePayDomainAssociation: string | null;
  };
  /** Contents of the association files under `/.well-known/`. */
  appAssociation: {
    iosAppId: string;
    androidPackageName: string;
    androidCertificateFingerprints: string[];
  };
  carrierCallbackSecret: string;
  /** How long after delivery the buyer can cancel an eSIM that was never installed. */
  cancellationPeriodDays: number;
  /** How long after an eSIM ends its buyer's e-mail address is kept. */
  emailRetentionDays: number;
};
