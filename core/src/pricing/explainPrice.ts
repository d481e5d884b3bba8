import type { Network } from '../schemas/catalog';
import type { Stop } from '../schemas/route';

export type PoolRateIncrease = {
  network: Network;
  /** The pool's rate without `network`. With it, the rate is `network.pricePerGbCents`. */
  baseRateCents: number;
  /** What the higher rate adds for the whole pool, before rounding. */
  extraCents: number;
};

function replaceNetworks(stops: Stop[], countryCode: string, networks: Network[]): Stop[] {
  return stops.map((stop) => (stop.countryCode === countryCode ? { countryCode, networks } : stop));
}

/**
 * The total with `network` selected minus the total without it. Returns null for a stop's only
 * selected network, since no valid route lacks it. `calculateTotalCents` prices a plan or a top-up.
 */
export function calculateNetworkDeltaCents(
  stops: Stop[],
  network: Network,
  calculateTotalCents: (stops: Stop[]) => number,
): number | null {
  const { countryCode } = network;
  const stop = stops.find((candidate) => candidate.countryCode === countryCode);
  const otherNetworks = stop?.networks.filter(({ id }) => id !== network.id) ?? [];
  if (otherNetworks.length === 0) return null;
  return (
    calculateTotalCents(replaceNetworks(stops, countryCode, [...otherNetworks, network])) -
    calculateTotalCents(replaceNetworks(stops, countryCode, otherNetworks))
  );
}

/** Returns the network that alone sets the pool's rate, or null if none or several do. */
export function findPoolRateIncrease(stops: Stop[], dataGb: number): PoolRateIncrease | null {
  const [network, secondNetwork] = stops
    .flatMap((stop) => stop.networks)
    .sort((first, second) => second.pricePerGbCents - first.pricePerGbCents);
  if (!network || !secondNetwork) return null;

  const baseRateCents = secondNetwork.pricePerGbCents;
  const extraCents = dataGb * (network.pricePerGbCents - baseRateCents);
  return extraCents > 0 ? { network, baseRateCents, extraCents } : null;
}
