import type { TestBackend } from './createTestBackend';
import type { Checkout } from './purchaseSteps';

const CHARGED_STATUSES = ['COMPLETED', 'PARTIALLY_REFUNDED', 'REFUNDED'];

/** What happened according to PayPal and the carrier, whatever Farhop's own records say. */
export function readLedgers({ payPal, carrier }: TestBackend) {
  const payPalOrders = payPal.getLedger();
  const carrierEsims = carrier.provider.getLedger();

  function findCaptures({ customId }: Checkout) {
    return payPalOrders.flatMap(({ capture, amountCents, ...order }) =>
      capture && order.customId === customId ? [{ ...capture, amountCents }] : [],
    );
  }

  function findCarrierEsim({ esimId }: Checkout) {
    return carrierEsims.find((esim) => esim.esimId === esimId);
  }

  /** One amount per completed capture, and one per completed refund. */
  function getOutcome(checkout: Checkout) {
    const captures = findCaptures(checkout).filter(({ status }) =>
      CHARGED_STATUSES.includes(status),
    );
    const refunds = captures.flatMap((capture) => capture.refunds);
    const esim = findCarrierEsim(checkout);
    const isProvisioned =
      checkout.kind === 'order' ||
      esim?.topUps.some(({ topUpId, status }) => topUpId === checkout.id && status === 'applied');
    return {
      capturedCents: captures.map(({ amountCents }) => amountCents),
      refundedCents: refunds
        .filter(({ status }) => status === 'COMPLETED')
        .map(({ amountCents }) => amountCents),
      isDelivered: esim?.status === 'active' && isProvisioned === true,
    };
  }

  function getCapture(checkout: Checkout) {
    const [capture] = findCaptures(checkout);
    if (!capture) throw new Error(`${checkout.customId} has no capture`);
    return capture;
  }

  return { payPalOrders, carrierEsims, findCarrierEsim, getCapture, getOutcome };
}
