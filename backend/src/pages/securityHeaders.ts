import type { RequestHandler } from 'express';
import helmet from 'helmet';

import type { Settings } from '../settings';

const BASE_DIRECTIVES = {
  defaultSrc: ["'none'"],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'"],
  fontSrc: ["'self'"],
  imgSrc: ["'self'", 'data:'],
  connectSrc: ["'self'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

const PAYPAL_SOURCES = ['https://*.paypal.com', 'https://*.paypalobjects.com'];
/** Hosts that Google's `pay.js` uses for its button and its payment method manifest. */
const GOOGLE_PAY_IMAGE_SOURCE = 'https://www.gstatic.com';
const GOOGLE_PAY_MANIFEST_SOURCES = ['https://google.com/pay', 'https://www.google.com/pay'];

/** Allows nothing from another origin. */
export function createSecurityHeaders(): RequestHandler {
  return helmet({
    contentSecurityPolicy: { useDefaults: false, directives: BASE_DIRECTIVES },
    // Either opener policy would detach the wallets' popups or the window that opened the page.
    crossOriginOpenerPolicy: false,
    referrerPolicy: { policy: 'no-referrer' },
    xFrameOptions: { action: 'deny' },
  });
}

/** Replaces the policy of `createSecurityHeaders` with one that also allows the payment SDKs. */
export function createCheckoutPolicy(checkout: Settings['checkout']): RequestHandler {
  const sdkUrls = [checkout.payPalSdkUrl, checkout.applePaySdkUrl, checkout.googlePaySdkUrl];
  const sdkSources = [...PAYPAL_SOURCES, ...new Set(sdkUrls.map((url) => new URL(url).origin))];
  return helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      ...BASE_DIRECTIVES,
      scriptSrc: ["'self'", ...sdkSources],
      // The SDKs insert style elements for their buttons and dialogs. Inline scripts stay forbidden.
      styleSrc: ["'self'", "'unsafe-inline'", ...sdkSources],
      fontSrc: ["'self'", ...sdkSources],
      imgSrc: ["'self'", 'data:', ...sdkSources, GOOGLE_PAY_IMAGE_SOURCE],
      connectSrc: ["'self'", ...sdkSources, ...GOOGLE_PAY_MANIFEST_SOURCES],
      frameSrc: sdkSources,
    },
  });
}
