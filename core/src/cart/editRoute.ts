import { MAX_STOP_COUNT } from '../limits';
import { findCheapestNetwork } from '../pricing/findCheapestNetwork';
import { findCountry } from '../pricing/resolveStops';
import type { Catalog } from '../schemas/catalog';
import type { StopSelection } from '../schemas/route';
import type { Cart } from './cart';

/** Returns `stops` itself if the route is full or already has the country. */
export function insertStop(
  stops: StopSelection[],
  stop: StopSelection,
  stopIndex: number,
): StopSelection[] {
  const isDuplicate = stops.some(({ countryCode }) => countryCode === stop.countryCode);
  if (isDuplicate || stops.length >= MAX_STOP_COUNT) return stops;
  return [...stops.slice(0, stopIndex), stop, ...stops.slice(stopIndex)];
}

/**
 * Appends each country with its cheapest network for the cart's GB and days, and returns the new
 * stops. Skips a country that is not in `catalog`, is a duplicate or exceeds the limit.
 */
export function addCountries(
  cart: Cart,
  catalog: Catalog,
  countryCodes: string[],
): StopSelection[] {
  return countryCodes.reduce((stops, countryCode) => {
    const country = findCountry(catalog, countryCode);
    if (!country) return stops;
    const networkIds = [findCheapestNetwork(country, cart).id];
    return insertStop(stops, { countryCode, networkIds }, stops.length);
  }, cart.stops);
}

export function removeStop(stops: StopSelection[], countryCode: string): StopSelection[] {
  return stops.filter((stop) => stop.countryCode !== countryCode);
}

/** Returns `stops` itself if either index is out of range. */
export function moveStop(
  stops: StopSelection[],
  fromIndex: number,
  toIndex: number,
): StopSelection[] {
  const stop = stops[fromIndex];
  if (!stop || !stops[toIndex]) return stops;
  return insertStop(removeStop(stops, stop.countryCode), stop, toIndex);
}

/** Returns null if `networkId` is the stop's only selected network, which cannot be deselected. */
export function toggleNetwork(stop: StopSelection, networkId: string): StopSelection | null {
  const networkIds = stop.networkIds.includes(networkId)
    ? stop.networkIds.filter((id) => id !== networkId)
    : [...stop.networkIds, networkId];
  return networkIds.length === 0 ? null : { ...stop, networkIds };
}

export function replaceStop(stops: StopSelection[], updatedStop: StopSelection): StopSelection[] {
  return stops.map((stop) => (stop.countryCode === updatedStop.countryCode ? updatedStop : stop));
}
