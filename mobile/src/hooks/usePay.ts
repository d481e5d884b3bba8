import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useServices } from '../context/ServicesContext';
import type { PaymentNotice } from '../lib/payments/paymentStatus';
import { getPendingPurchases, type PendingPurchase } from '../lib/payments/pendingPurchases';
import type { QuoteRequest } from '../lib/payments/quoteQuery';
import { type PurchaseInput, startPurchase } from '../lib/payments/startPurchase';
import type { ScreenProps } from '../navigation/routes';

export type PayState = {
  startPayment: (input: PurchaseInput) => void;
  isStarting: boolean;
  /** Pass both to `PaymentFailureNotice`. */
  failure: { notice: PaymentNotice | undefined; error: Error | null };
};

function findUnresolvedPurchase(request: QuoteRequest): PendingPurchase | undefined {
  return getPendingPurchases().find((purchase) =>
    'esimId' in request ? purchase.esimId === request.esimId : purchase.kind === 'order',
  );
}

/** The Pay button of an order or a top-up. `returnedNotice` comes from the Payment screen. */
export function usePay(returnedNotice: PaymentNotice | undefined): PayState {
  const services = useServices();
  const navigation = useNavigation<ScreenProps<'Checkout' | 'TopUp'>['navigation']>();
  // A ref, because a second tap can arrive before the button has rendered as busy.
  const isStartingRef = useRef(false);

  const { mutate, isPending, data, error } = useMutation({
    mutationFn: (input: PurchaseInput) => startPurchase(services, input),
    onSettled: () => (isStartingRef.current = false),
  });

  function startPayment(input: PurchaseInput): void {
    if (isStartingRef.current) return;
    const purchase = findUnresolvedPurchase(input.request);
    // Another payment is offered only once the earlier one is known not to charge.
    if (purchase) return navigation.navigate('Payment', { purchase });

    isStartingRef.current = true;
    // Back navigation returns here during the new payment, when "not charged" can be false.
    navigation.setParams({ paymentNotice: undefined });
    mutate(input, { onSuccess: (started) => started && navigation.navigate('Payment', started) });
  }

  const notice = data === null ? 'priceChanged' : returnedNotice;
  return {
    startPayment,
    isStarting: isPending,
    failure: { notice: isPending ? undefined : notice, error },
  };
}
