import { type Catalog, CENTS_PER_UNIT } from '@farhop/core';
import * as v from 'valibot';

import {
  countNetworks,
  PriceListSchema,
  toCatalogCountries,
} from '../../src/services/catalog/priceList';
import type { CommandContext } from '../commandContext';
import { formatCount, formatTable, formatUtcTime } from '../output/format';
import { formatNetworkCells, NETWORK_TABLE_HEAD } from '../output/formatPriceChanges';
import { writeSpreadsheet } from '../output/writeSpreadsheet';
import { REQUIRED_FIELDS } from '../prices/findHeader';
import type { PriceFile } from '../prices/parsePriceTable';
import { type PriceFileOptions, readPriceFile } from '../prices/readPriceFile';

export async function loadPriceFile(
  context: CommandContext,
  file: string,
  options: PriceFileOptions,
): Promise<PriceFile> {
  const priceFile = await readPriceFile(context.resolvePath(file), options);
  for (const note of priceFile.notes) context.printNote(note);
  return priceFile;
}

export async function fetchCurrentCatalog(context: CommandContext): Promise<Catalog> {
  const { catalog } = await context.callFunction('getCatalogVersion', { version: null });
  if (!catalog) throw new Error('No catalog exists yet: run import-prices first.');
  return catalog;
}

export async function validatePrices(
  context: CommandContext,
  file: string,
  options: PriceFileOptions,
): Promise<void> {
  const { countries, currency } = await loadPriceFile(context, file, options);
  context.printResult({ countries }, () => {
    const networks = toCatalogCountries(countries).flatMap((country) => country.networks);
    const rows = networks.map((network) => [...formatNetworkCells(network), network.id]);
    const size = `${formatCount(countries.length, 'country', 'countries')}, ${formatCount(countNetworks(countries), 'network')}`;
    const table = formatTable([...NETWORK_TABLE_HEAD, 'Id'], rows);
    return `${table}\nThe file is valid: ${size}, ${currency ?? 'no currency named'}.`;
  });
}

export async function exportPrices(context: CommandContext, file?: string): Promise<void> {
  const catalog = await fetchCurrentCatalog(context);
  const rows = catalog.countries
    .flatMap((country) => country.networks)
    .map((network) => [
      network.countryCode,
      network.name,
      network.technology,
      network.pricePerGbCents / CENTS_PER_UNIT,
      network.basePerDayCents / CENTS_PER_UNIT,
      catalog.currency,
      network.id,
    ]);
  await writeSpreadsheet(context, file, {
    rows: [[...REQUIRED_FIELDS, 'currency', 'id'], ...rows],
    data: v.parse(PriceListSchema, catalog),
  });
}

export async function listPriceVersions(context: CommandContext): Promise<void> {
  const result = await context.callFunction('listCatalogVersions', {});
  const rows = result.versions.map((summary) => [
    summary.version,
    formatUtcTime(summary.importedAt),
    summary.importedBy,
    summary.countryCount,
    summary.networkCount,
    summary.currency,
  ]);
  context.printResult(result, () =>
    formatTable(['Version', 'Imported (UTC)', 'By', 'Countries', 'Networks', 'Currency'], rows),
  );
}
