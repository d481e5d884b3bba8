import type { StoredPurchase } from '../../db/purchaseCollections';
import type { PurchaseSummary } from './supportSchemas';

export function summarizePurchase(purchase: StoredPurchase): PurchaseSummary {
  const { quote, ...payment } = purchase.payment;
  const { stops, dataGb, days } =
    quote.kind === 'order'
      ? quote
      : { stops: quote.addStops, dataGb: quote.addGb, days: quote.addDays };
  return {
    kind: purchase.kind,
    id: purchase.id,
    orderId: purchase.kind === 'order' ? purchase.id : purchase.orderId,
    createdAt: purchase.createdAt,
    buyerCountryCode: purchase.locale.countryCode,
    countryCodes: stops.map((stop) => stop.countryCode),
    dataGb,
    days,
    totalCents: quote.price.totalCents,
    currency: quote.currency,
    state: payment.state,
    reason: payment.reason,
    stateChangedAt: payment.stateChangedAt,
    history: payment.history,
    captureId: payment.captureId,
    refundId: payment.refundId,
    lastError: payment.lastError,
    incidents: payment.incidents,
  };
}
