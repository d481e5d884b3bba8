import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { EsimSupport } from '../lib/services';

/** Undefined until the phone has answered. */
export function useEsimSupport(): EsimSupport | undefined {
  const { esimInstaller } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['esimSupport'],
    queryFn: () => esimInstaller.getSupport(),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return isError ? 'unknown' : data;
}
