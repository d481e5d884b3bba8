import type { Catalog } from '@farhop/core';

import type { PriceList } from '../../src/services/catalog/priceList';
import type { CommandContext } from '../commandContext';
import { formatPriceChanges } from '../output/formatPriceChanges';
import { comparePriceLists, hasChanges } from '../prices/comparePriceLists';
import type { PriceFileOptions } from '../prices/readPriceFile';
import { fetchCurrentCatalog, loadPriceFile } from './priceCommands';

async function reviewAndImport(
  context: CommandContext,
  current: Catalog | null,
  request: { priceList: PriceList; restoredVersion?: number },
): Promise<void> {
  const changes = comparePriceLists(current, request.priceList);
  if (current && !hasChanges(changes)) {
    const { version } = current;
    context.printResult({ version, changes }, () => `Version ${version} already has these prices.`);
    return;
  }

  context.printNote(formatPriceChanges(changes));
  await context.requireConfirmation('Replace the catalog?');
  const { version } = await context.callFunction('importCatalog', {
    ...request,
    expectedVersion: current?.version ?? null,
  });
  context.printResult({ version, changes }, () => `The catalog is now at version ${version}.`);
}

export async function importPrices(
  context: CommandContext,
  file: string,
  options: PriceFileOptions,
): Promise<void> {
  const priceFile = await loadPriceFile(context, file, options);
  const { catalog } = await context.callFunction('getCatalogVersion', { version: null });
  const currency = priceFile.currency ?? catalog?.currency;
  if (currency === undefined) {
    throw new Error('The first import needs a currency: add a currency column or pass --currency.');
  }
  await reviewAndImport(context, catalog, {
    priceList: { currency, countries: priceFile.countries },
  });
}

export async function restorePrices(context: CommandContext, version?: number): Promise<void> {
  const current = await fetchCurrentCatalog(context);
  const restoredVersion = version ?? current.version - 1;
  const { catalog } = await context.callFunction('getCatalogVersion', { version: restoredVersion });
  if (!catalog) {
    throw new Error(`Version ${restoredVersion} does not exist: run list-price-versions.`);
  }
  await reviewAndImport(context, current, { priceList: catalog, restoredVersion });
}
