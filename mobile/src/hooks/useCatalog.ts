import type { Catalog } from '@farhop/core';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { createCatalogQuery, storedCatalogQuery } from '../lib/catalog';

type CatalogState = {
  /** The downloaded price list, or the stored one until that arrives. */
  catalog: Catalog | undefined;
  /** True while there is no catalog and an attempt to get one is running. */
  isLoading: boolean;
  error: Error | null;
  refetch: () => void;
};

export function useCatalog(): CatalogState {
  const stored = useQuery(storedCatalogQuery);
  const downloaded = useQuery(createCatalogQuery(useServices()));
  const catalog = downloaded.data ?? stored.data ?? undefined;
  return {
    catalog,
    isLoading: !catalog && (stored.isPending || downloaded.isFetching),
    error: downloaded.error,
    refetch: () => void downloaded.refetch(),
  };
}
