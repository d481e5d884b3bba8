import { MAX_NETWORKS_PER_COUNTRY } from '@farhop/core';

import type { Field, Header } from './findHeader';
import { deriveNetworkId } from './parseNetwork';
import type { PriceRow } from './parsePriceRow';
import type { PriceFault } from './priceFileError';

/** Faults that involve more than one row: duplicates, and too many networks in a country. */
export function findConflicts(header: Header, priceRows: PriceRow[]): PriceFault[] {
  const faults: PriceFault[] = [];
  const rowByName = new Map<string, number>();
  const rowById = new Map<string, number>();
  const networkCountByCountry = new Map<string, number>();

  function addFault(row: number, field: Field, value: string, message: string): void {
    const column = header.columns.find((candidate) => candidate.field === field)?.title ?? field;
    faults.push({ row, column, value, message });
  }

  for (const { row, identity } of priceRows) {
    if (!identity) continue;
    const { countryCode, id, name } = identity;
    const nameKey = deriveNetworkId(countryCode, name);
    const rowWithName = rowByName.get(nameKey);
    const rowWithId = rowById.get(id);
    if (rowWithName !== undefined) {
      addFault(row, 'network', name, `duplicate network: row ${rowWithName} has it too`);
      continue;
    }
    if (rowWithId !== undefined)
      addFault(row, 'id', id, `duplicate id: row ${rowWithId} has it too`);
    rowByName.set(nameKey, row);
    rowById.set(id, rowWithId ?? row);

    const networkCount = (networkCountByCountry.get(countryCode) ?? 0) + 1;
    networkCountByCountry.set(countryCode, networkCount);
    if (networkCount === MAX_NETWORKS_PER_COUNTRY + 1) {
      addFault(
        row,
        'network',
        name,
        `${countryCode} has over ${MAX_NETWORKS_PER_COUNTRY} networks`,
      );
    }
  }
  return faults;
}
