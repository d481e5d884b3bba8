import { type Purchase, SECOND_MS } from '@farhop/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '../context/ServicesContext';
import { downloadEsim, requestAsHolder, watchAsHolder } from '../lib/esims/esimAccess';
import type { PendingPurchase } from '../lib/payments/pendingPurchases';

export type PaymentProgress = {
  /** Undefined until the server has answered; null if it has deleted the unpaid purchase. */
  purchase: Purchase | null | undefined;
  browserState: 'open' | 'closed' | 'failed';
  isDisconnected: boolean;
  /** The purchase is fulfilled and its eSIM is stored on this phone. */
  isDelivered: boolean;
};

const RETRY_FOREVER = { retry: true, retryDelay: 3 * SECOND_MS, gcTime: 0 };

/** Opens the checkout page and follows the purchase. The browser's result decides nothing. */
export function usePaymentProgress(
  { kind, id, esimId }: PendingPurchase,
  checkoutUrl: string | undefined,
): PaymentProgress {
  const services = useServices();
  const [purchase, setPurchase] = useState<Purchase | null>();
  const [isDisconnected, setIsDisconnected] = useState(false);
  const [browserState, setBrowserState] = useState<PaymentProgress['browserState']>(
    checkoutUrl ? 'open' : 'closed',
  );

  useEffect(() => {
    if (!checkoutUrl) return;
    services.paymentBrowser.open(checkoutUrl).then(
      () => setBrowserState('closed'),
      () => setBrowserState('failed'),
    );
  }, [services, checkoutUrl]);

  useEffect(
    () =>
      watchAsHolder<Purchase | null>(
        services,
        esimId,
        (backend, observer) => backend.watchPurchase({ kind, id }, observer),
        {
          onValue(value) {
            setPurchase(value);
            setIsDisconnected(false);
          },
          onDisconnect: () => setIsDisconnected(true),
        },
      ),
    [services, kind, id, esimId],
  );

  // The server refuses to void once a capture has started. The listener reports either result.
  const voiding = useQuery({
    ...RETRY_FOREVER,
    queryKey: ['voidPayment', id],
    queryFn: () =>
      requestAsHolder(services, esimId, (backend) =>
        backend.callFunction('voidPayment', { kind, id }),
      ),
    enabled: browserState !== 'open' && purchase?.payment.state === 'created',
  });

  const download = useQuery({
    ...RETRY_FOREVER,
    queryKey: ['deliveredEsim', id],
    queryFn: () => downloadEsim(services, esimId),
    enabled: purchase?.payment.state === 'fulfilled',
  });

  return {
    purchase,
    browserState,
    isDisconnected: isDisconnected || voiding.failureCount > 0 || download.failureCount > 0,
    isDelivered: Boolean(download.data),
  };
}
