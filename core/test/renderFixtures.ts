import { loadLocalizer, MINUTE_MS, type Order, type Seller } from '../src';
import { createTestEsim, TEST_NOW } from './createTestEsim';

export const MARKUP = '<script>alert("x")</script>';

export const localizer = await loadLocalizer({ language: 'en', countryCode: 'GB' });

export const seller: Seller = {
  name: 'Farhop Ltd',
  address: '1 Quay Street, Dublin',
  supportEmail: 'help@farhop.example',
  termsUrl: 'https://farhop.example/terms',
  privacyUrl: 'https://farhop.example/privacy',
};

/** The order of `createTestEsim()`: 10 GB at €1.00 and 10 days at €0.20. */
export function createTestOrder(payment: Partial<Order['payment']> = {}): Order {
  const { id: esimId, orderId, orderNumber, locale, stops } = createTestEsim();
  return {
    id: orderId,
    kind: 'order',
    esimId,
    orderNumber,
    locale,
    createdAt: TEST_NOW,
    payment: {
      state: 'fulfilled',
      reason: null,
      paidAt: TEST_NOW,
      quote: {
        id: orderId,
        kind: 'order',
        stops,
        dataGb: 10,
        days: 10,
        currency: 'EUR',
        price: { dataCents: 1000, daysCents: 200, roundingCents: 0, totalCents: 1200 },
        expiresAt: TEST_NOW + 15 * MINUTE_MS,
      },
      ...payment,
    },
  };
}
