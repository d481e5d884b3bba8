import type { Purchase } from '@farhop/core';

import type { CheckoutStatus } from './checkoutContract';

export function getCheckoutStatus({ payment }: Purchase, now: number): CheckoutStatus {
  switch (payment.state) {
    case 'created':
      return now < payment.quote.expiresAt ? 'payable' : 'expired';
    case 'capturing':
    case 'pending':
      return 'confirming';
    case 'captured':
    case 'paid':
    case 'fulfilled':
      return 'paid';
    case 'declined':
      return 'declined';
    case 'voided':
      return payment.reason === 'quoteExpired' || payment.reason === 'quoteStale'
        ? 'expired'
        : 'cancelled';
    case 'refunding':
    case 'refunded':
      return 'refunded';
  }
}
