import type { Price } from '../schemas/quote';
import type { Stop } from '../schemas/route';
import { CENTS_PER_UNIT, MB_PER_GB } from '../units';

export type Plan = { stops: Stop[]; dataGb: number; days: number };

type TopUpPriceInput = {
  currentStops: Stop[];
  updatedStops: Stop[];
  remainingMb: number;
  remainingDays: number;
  addGb: number;
  addDays: number;
};

/** `dataMilliCents` is in thousandths of a cent, so that a cost per MB stays an integer. */
type Cost = { dataMilliCents: number; daysCents: number };

/** The whole pool is priced at the highest rate among the selected networks. */
export function calculatePricePerGbCents(stops: Stop[]): number {
  const networks = stops.flatMap((stop) => stop.networks);
  return Math.max(0, ...networks.map((network) => network.pricePerGbCents));
}

/** Each stop adds the highest daily fee among its selected networks. */
export function calculatePricePerDayCents(stops: Stop[]): number {
  return stops
    .map((stop) => Math.max(0, ...stop.networks.map((network) => network.basePerDayCents)))
    .reduce((sum, cents) => sum + cents, 0);
}

function calculateCost(stops: Stop[], dataMb: number, days: number): Cost {
  return {
    dataMilliCents: dataMb * calculatePricePerGbCents(stops),
    daysCents: days * calculatePricePerDayCents(stops),
  };
}

/** Rounds up to a whole currency unit, with a minimum of one unit. */
function roundCost({ dataMilliCents, daysCents }: Cost): Price {
  const dataCents = Math.ceil(dataMilliCents / MB_PER_GB);
  const unitCount = Math.max(1, Math.ceil((dataCents + daysCents) / CENTS_PER_UNIT));
  const totalCents = unitCount * CENTS_PER_UNIT;
  return { dataCents, daysCents, roundingCents: totalCents - dataCents - daysCents, totalCents };
}

export function calculatePlanPrice({ stops, dataGb, days }: Plan): Price {
  return roundCost(calculateCost(stops, dataGb * MB_PER_GB, days));
}

/** The cost of what remains after the top-up, minus the cost of what remains before it. */
export function calculateTopUpPrice(input: TopUpPriceInput): Price {
  const { currentStops, updatedStops, remainingMb, remainingDays, addGb, addDays } = input;
  const currentCost = calculateCost(currentStops, remainingMb, remainingDays);
  const updatedCost = calculateCost(
    updatedStops,
    remainingMb + addGb * MB_PER_GB,
    remainingDays + addDays,
  );
  return roundCost({
    dataMilliCents: updatedCost.dataMilliCents - currentCost.dataMilliCents,
    daysCents: updatedCost.daysCents - currentCost.daysCents,
  });
}
