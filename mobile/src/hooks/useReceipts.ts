import type { Esim, Purchase } from '@farhop/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { fetchReceipts } from '../lib/esims/manageEsim';

export function useReceipts(esim: Esim): UseQueryResult<Purchase[]> {
  const services = useServices();
  return useQuery({
    // A top-up or a cancellation changes the receipts.
    queryKey: ['receipts', esim.id, esim.planRevision, esim.cancelledAt],
    queryFn: () => fetchReceipts(services, esim),
  });
}
