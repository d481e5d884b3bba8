import { CodedError } from '../errors';
import type { Catalog, Country } from '../schemas/catalog';
import type { Stop, StopSelection } from '../schemas/route';

export function findCountry(catalog: Catalog, countryCode: string): Country | undefined {
  return catalog.countries.find((country) => country.code === countryCode);
}

function resolveStop(catalog: Catalog, { countryCode, networkIds }: StopSelection): Stop {
  const country = findCountry(catalog, countryCode);
  if (!country) {
    throw new CodedError('unknownCountry', `countryCode ${countryCode} is not in the catalog`);
  }
  const networks = networkIds.map((networkId) => {
    const network = country.networks.find(({ id }) => id === networkId);
    if (!network) {
      throw new CodedError(
        'unknownNetwork',
        `networkId ${networkId} is not a network of countryCode ${countryCode}`,
      );
    }
    return network;
  });
  return { countryCode, networks };
}

/** Attaches the catalog's networks to each selection. Throws if an id is not in the catalog. */
export function resolveStops(catalog: Catalog, selections: StopSelection[]): Stop[] {
  return selections.map((selection) => resolveStop(catalog, selection));
}

/** Applies current prices to sold stops. A network that left the catalog keeps its stored price. */
export function repriceStops(catalog: Catalog, stops: Stop[]): Stop[] {
  return stops.map(({ countryCode, networks }) => {
    const currentNetworks = findCountry(catalog, countryCode)?.networks ?? [];
    return {
      countryCode,
      networks: networks.map(
        (network) => currentNetworks.find(({ id }) => id === network.id) ?? network,
      ),
    };
  });
}

export function getStopSelections(stops: Stop[]): StopSelection[] {
  return stops.map(({ countryCode, networks }) => ({
    countryCode,
    networkIds: networks.map(({ id }) => id),
  }));
}
