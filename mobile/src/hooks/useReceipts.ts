import { type Esim, type Purchase, SECOND_MS } from '@farhop/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { fetchReceipts } from '../lib/esims/manageEsim';

const REFUND_POLL_INTERVAL_MS = 3 * SECOND_MS;

export function useReceipts(esim: Esim): UseQueryResult<Purchase[]> {
  const services = useServices();
  return useQuery({
    // A top-up or a cancellation changes the receipts.
    queryKey: ['receipts', esim.id, esim.planRevision, esim.cancelledAt],
    queryFn: () => fetchReceipts(services, esim),
    // A refund completes without a change to the eSIM.
    refetchInterval: ({ state }) =>
      state.data?.some(({ payment }) => payment.state === 'refunding')
        ? REFUND_POLL_INTERVAL_MS
        : false,
  });
}
