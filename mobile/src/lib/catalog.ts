import { type Catalog, CatalogSchema, CodedError, MINUTE_MS } from '@farhop/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, type UseQueryOptions } from '@tanstack/react-query';

import type { Services } from './services';
import { readRecord, writeRecord } from './storage/versionedRecord';

const STORAGE_KEY = 'catalog';
export const CATALOG_QUERY_KEY = ['catalog'];

/** The price list is the app's largest download. A refused quote refreshes it sooner. */
const CATALOG_STALE_TIME_MS = 30 * MINUTE_MS;

export const storedCatalogQuery = queryOptions({
  queryKey: ['storedCatalog'],
  queryFn: () => readRecord(AsyncStorage, STORAGE_KEY, CatalogSchema),
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: Infinity,
});

async function downloadCatalog(services: Services): Promise<Catalog> {
  const catalog = await (await services.loadBackend()).fetchCatalog();
  if (!catalog) throw new CodedError('catalogUnavailable', 'catalog/current does not exist');
  writeRecord(AsyncStorage, STORAGE_KEY, catalog).catch(services.crashReporter.reportError);
  return catalog;
}

export function createCatalogQuery(services: Services): UseQueryOptions<Catalog> {
  return {
    queryKey: CATALOG_QUERY_KEY,
    queryFn: () => downloadCatalog(services),
    staleTime: CATALOG_STALE_TIME_MS,
    gcTime: Infinity,
  };
}
