import { useQuery } from '@tanstack/react-query';

import { findLinkedEsim, type LinkedEsim, linkedEsimsQuery } from '../lib/esims/linkedEsims';

const NO_LINKED_ESIMS: LinkedEsim[] = [];

export function useLinkedEsims(): LinkedEsim[] {
  return useQuery(linkedEsimsQuery).data ?? NO_LINKED_ESIMS;
}

export function useLinkedEsim(esimId: string): LinkedEsim | undefined {
  return findLinkedEsim(useLinkedEsims(), esimId);
}
