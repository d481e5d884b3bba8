import type { Network } from '@farhop/core';

import {
  type PriceList,
  type PriceListNetwork,
  toCatalogCountries,
} from '../../src/services/catalog/priceList';

/** A larger relative change of a price is often a typing error, so it is highlighted. */
export const BIG_CHANGE_RATIO = 0.3;

export type NetworkChange = { before: Network; after: Network; isBigChange: boolean };

export type PriceChanges = {
  previousCurrency: string | null;
  currency: string;
  addedCountryCodes: string[];
  removedCountryCodes: string[];
  addedNetworks: Network[];
  removedNetworks: Network[];
  /** Repriced, renamed, or with another technology. */
  changedNetworks: NetworkChange[];
  unchangedNetworkCount: number;
};

const PRICE_FIELDS = ['pricePerGbCents', 'basePerDayCents'] as const;
const COMPARED_FIELDS = [...PRICE_FIELDS, 'name', 'technology'] as const;

function isBigChange(before: PriceListNetwork, after: PriceListNetwork): boolean {
  return PRICE_FIELDS.some(
    (field) => Math.abs(after[field] - before[field]) > before[field] * BIG_CHANGE_RATIO,
  );
}

/** A saved cart refers to a network by country and id, so both identify it. */
function indexNetworks(priceList: PriceList | null): Map<string, Network> {
  const networks = toCatalogCountries(priceList?.countries ?? []).flatMap(
    (country) => country.networks,
  );
  return new Map(networks.map((network) => [`${network.countryCode}/${network.id}`, network]));
}

function indexCountryCodes(priceList: PriceList | null): Map<string, string> {
  return new Map(priceList?.countries.map(({ code }) => [code, code]));
}

function listMissing<Value>(source: Map<string, Value>, other: Map<string, Value>): Value[] {
  return [...source].filter(([key]) => !other.has(key)).map(([, value]) => value);
}

export function comparePriceLists(current: PriceList | null, next: PriceList): PriceChanges {
  const [currentNetworks, nextNetworks] = [indexNetworks(current), indexNetworks(next)];
  const [currentCodes, nextCodes] = [indexCountryCodes(current), indexCountryCodes(next)];
  const addedNetworks = listMissing(nextNetworks, currentNetworks);
  const changedNetworks = [...nextNetworks].flatMap(([key, after]) => {
    const before = currentNetworks.get(key);
    if (!before || COMPARED_FIELDS.every((field) => before[field] === after[field])) return [];
    return { before, after, isBigChange: isBigChange(before, after) };
  });
  return {
    previousCurrency: current?.currency ?? null,
    currency: next.currency,
    addedCountryCodes: listMissing(nextCodes, currentCodes),
    removedCountryCodes: listMissing(currentCodes, nextCodes),
    addedNetworks,
    removedNetworks: listMissing(currentNetworks, nextNetworks),
    changedNetworks,
    unchangedNetworkCount: nextNetworks.size - addedNetworks.length - changedNetworks.length,
  };
}

export function hasChanges(changes: PriceChanges): boolean {
  const { addedNetworks, removedNetworks, changedNetworks } = changes;
  return (
    changes.previousCurrency !== changes.currency ||
    addedNetworks.length + removedNetworks.length + changedNetworks.length > 0
  );
}
