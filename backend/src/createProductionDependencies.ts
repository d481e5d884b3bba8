import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { createDatabase } from './db/database';
import type { Dependencies } from './dependencies';
import { createHttpEsimProvider } from './integrations/carrier/createHttpEsimProvider';
import { createPayPalClient } from './integrations/paypal/createPayPalClient';
import { createHttpPushSender } from './integrations/push/createHttpPushSender';
import { createSmtpMailer } from './integrations/smtp/createSmtpMailer';
import type { Environment } from './parseEnvironment';
import type { Settings } from './settings';

const PAYPAL_ORIGINS = {
  live: { api: 'https://api-m.paypal.com', sdk: 'https://www.paypal.com' },
  sandbox: { api: 'https://api-m.sandbox.paypal.com', sdk: 'https://www.sandbox.paypal.com' },
};

export function createSettings(environment: Environment, assetDirectory: string): Settings {
  return {
    webOrigin: environment.WEB_ORIGIN,
    appUrlPrefix: 'farhop://',
    assetDirectory,
    seller: {
      name: environment.SELLER_NAME,
      address: environment.SELLER_ADDRESS,
      supportEmail: environment.SELLER_SUPPORT_EMAIL,
      termsUrl: environment.SELLER_TERMS_URL,
      privacyUrl: environment.SELLER_PRIVACY_URL,
    },
    checkout: {
      payPalClientId: environment.PAYPAL_CLIENT_ID,
      payPalSdkUrl: `${PAYPAL_ORIGINS[environment.PAYPAL_ENVIRONMENT].sdk}/web-sdk/v6/core`,
      applePaySdkUrl: 'https://applepay.cdn-apple.com/jsapi/1.latest/apple-pay-sdk.js',
      googlePaySdkUrl: 'https://pay.google.com/gp/p/js/pay.js',
      applePayDomainAssociation: environment.APPLE_PAY_DOMAIN_ASSOCIATION || null,
      isLive: environment.PAYPAL_ENVIRONMENT === 'live',
    },
    appAssociation: {
      iosAppId: environment.IOS_APP_ID,
      androidPackageName: environment.ANDROID_PACKAGE_NAME,
      androidCertificateFingerprints: environment.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
    carrierCallbackSecret: environment.CARRIER_CALLBACK_SECRET,
    cancellationPeriodDays: environment.CANCELLATION_PERIOD_DAYS,
    emailRetentionDays: environment.EMAIL_RETENTION_DAYS,
  };
}

export function createProductionDependencies(
  app: App,
  environment: Environment,
  assetDirectory: string,
): Dependencies {
  return {
    db: createDatabase(getFirestore(app)),
    auth: getAuth(app),
    payPal: createPayPalClient({
      baseUrl: PAYPAL_ORIGINS[environment.PAYPAL_ENVIRONMENT].api,
      clientId: environment.PAYPAL_CLIENT_ID,
      clientSecret: environment.PAYPAL_CLIENT_SECRET,
      webhookId: environment.PAYPAL_WEBHOOK_ID,
    }),
    esimProvider: createHttpEsimProvider({
      baseUrl: environment.CARRIER_URL,
      apiKey: environment.CARRIER_API_KEY,
    }),
    mailer: createSmtpMailer({ smtpUrl: environment.SMTP_URL, from: environment.EMAIL_FROM }),
    pushSender: environment.PUSH_GATEWAY_URL
      ? createHttpPushSender({
          url: environment.PUSH_GATEWAY_URL,
          secret: environment.PUSH_GATEWAY_SECRET,
        })
      : null,
    settings: createSettings(environment, assetDirectory),
    logger,
    getNow: Date.now,
  };
}
