import { findCheapestNetwork } from '../pricing/findCheapestNetwork';
import { findCountry } from '../pricing/resolveStops';
import type { Catalog } from '../schemas/catalog';
import type { StopSelection } from '../schemas/route';
import type { Cart } from './cart';

export type RouteChange = { kind: 'countryRemoved' | 'networksChanged'; countryCode: string };

export type RouteRepair = { stops: StopSelection[]; changes: RouteChange[] };

/**
 * Drops the countries and networks that `catalog` no longer has. A stop that loses all of its
 * networks gets the cheapest remaining one.
 */
export function repairRoute(cart: Cart, catalog: Catalog): RouteRepair {
  const stops: StopSelection[] = [];
  const changes: RouteChange[] = [];

  for (const { countryCode, networkIds } of cart.stops) {
    const country = findCountry(catalog, countryCode);
    if (!country) {
      changes.push({ kind: 'countryRemoved', countryCode });
      continue;
    }
    const validIds = networkIds.filter((id) =>
      country.networks.some((network) => network.id === id),
    );
    if (validIds.length < networkIds.length) changes.push({ kind: 'networksChanged', countryCode });
    stops.push({
      countryCode,
      networkIds: validIds.length > 0 ? validIds : [findCheapestNetwork(country, cart).id],
    });
  }
  return { stops, changes };
}
