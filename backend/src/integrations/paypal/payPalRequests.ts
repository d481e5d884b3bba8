import type { IncomingHttpHeaders } from 'node:http';

import { CENTS_PER_UNIT } from '@farhop/core';

import type { CreatePayPalOrderRequest, Money } from './payPalClient';

const MAX_DESCRIPTION_LENGTH = 127;

export function formatPayPalMoney({ amountCents, currency }: Money): {
  currency_code: string;
  value: string;
} {
  return { currency_code: currency, value: (amountCents / CENTS_PER_UNIT).toFixed(2) };
}

function buildPaymentSource(request: CreatePayPalOrderRequest): object | undefined {
  const redirectUrls = { return_url: request.returnUrl, cancel_url: request.cancelUrl };
  const attributes = { verification: { method: 'SCA_WHEN_REQUIRED' } };
  switch (request.paymentMethod) {
    case 'card':
      return { card: { attributes, experience_context: redirectUrls } };
    case 'googlePay':
    case 'applePay':
      // The Web SDK attaches the wallet's token when it confirms the order.
      return undefined;
    case 'paypal':
      return {
        paypal: {
          experience_context: {
            ...redirectUrls,
            shipping_preference: 'NO_SHIPPING',
            user_action: 'PAY_NOW',
            payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
          },
        },
      };
  }
}

export function buildOrderBody(request: CreatePayPalOrderRequest): string {
  return JSON.stringify({
    intent: 'CAPTURE',
    purchase_units: [
      {
        amount: formatPayPalMoney(request),
        custom_id: request.customId,
        invoice_id: request.invoiceId,
        description: [...request.description].slice(0, MAX_DESCRIPTION_LENGTH).join(''),
      },
    ],
    payment_source: buildPaymentSource(request),
  });
}

/**
 * Null if a signature header is missing. The signature covers the bytes of `rawBody`, so it is
 * embedded unchanged. The caller must have checked that it is exactly one JSON value: any other
 * text could override the fields before it.
 */
export function buildVerificationBody(
  webhookId: string,
  headers: IncomingHttpHeaders,
  rawBody: string,
): string | null {
  const fields = {
    auth_algo: headers['paypal-auth-algo'],
    cert_url: headers['paypal-cert-url'],
    transmission_id: headers['paypal-transmission-id'],
    transmission_sig: headers['paypal-transmission-sig'],
    transmission_time: headers['paypal-transmission-time'],
    webhook_id: webhookId,
  };
  if (Object.values(fields).some((value) => typeof value !== 'string')) return null;
  return `${JSON.stringify(fields).slice(0, -1)},"webhook_event":${rawBody}}`;
}
