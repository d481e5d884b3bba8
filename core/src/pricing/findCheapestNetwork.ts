import type { Country, Network } from '../schemas/catalog';

/** The lowest one-country cost before rounding. Ties go to the lower `pricePerGbCents`, then `id`. */
export function findCheapestNetwork(
  country: Country,
  { dataGb, days }: { dataGb: number; days: number },
): Network {
  const calculateCostCents = (network: Network): number =>
    dataGb * network.pricePerGbCents + days * network.basePerDayCents;

  const compareNetworks = (first: Network, second: Network): number =>
    calculateCostCents(first) - calculateCostCents(second) ||
    first.pricePerGbCents - second.pricePerGbCents ||
    (first.id < second.id ? -1 : 1);

  return country.networks.reduce((cheapest, network) =>
    compareNetworks(network, cheapest) < 0 ? network : cheapest,
  );
}
