import {
  addCountries,
  type ApiRequest,
  applyTopUp,
  calculateEsimTopUpPrice,
  calculateRemainingDays,
  calculateRemainingMb,
  calculateTopUpLimits,
  type Catalog,
  type Esim,
  getDefaultTopUp,
  getEsimStatus,
  MB_PER_GB,
  type Plan,
  type Price,
  repairRoute,
  resolveStops,
  type Stop,
  type StopSelection,
  type TopUpAdditions,
  type TopUpLimits,
} from '@farhop/core';
import { useState } from 'react';

type Choice = { addGb: number; addDays: number; addStops: StopSelection[] };

export type TopUpDraft = {
  request: ApiRequest<'createTopUpQuote'>;
  additions: TopUpAdditions;
  limits: TopUpLimits & { minAddDays: number };
  /** The eSIM with the added data and days. */
  updatedEsim: Esim;
  /** The added stops with the balance after the top-up, which decides their cheapest networks. */
  addedPlan: Plan;
  /** The local price if the added stops were `addStops`. */
  calculatePrice: (addStops: Stop[]) => Price;
  updateChoice: (changes: Partial<Choice>) => void;
  appendCountries: (countryCodes: string[]) => void;
};

type Options = {
  esim: Esim;
  catalog: Catalog | undefined;
  suggestedGb: number | undefined;
  now: number;
};

/** The traveller's choice, kept within limits that another phone's top-up can change at any time. */
export function useTopUpDraft({ esim, catalog, suggestedGb, now }: Options): TopUpDraft {
  const [choice, setChoice] = useState<Choice>(() => {
    const { addGb, addDays } = getDefaultTopUp(esim, now);
    return { addGb: suggestedGb ?? addGb, addDays, addStops: [] };
  });
  const updateChoice = (changes: Partial<Choice>): void =>
    setChoice((current) => ({ ...current, ...changes }));

  // Without countries, the eSIM's stored prices apply, so data and days never wait for the catalog.
  const prices = catalog ?? { version: 0, currency: esim.currency, importedAt: 0, countries: [] };
  const limits = {
    ...calculateTopUpLimits(esim),
    minAddDays: getEsimStatus(esim, now) === 'expired' ? 1 : 0,
  };
  const addGb = Math.min(choice.addGb, limits.maxAddGb);
  const addDays = Math.min(Math.max(choice.addDays, limits.minAddDays), limits.maxAddDays);

  const updatedEsim = applyTopUp(esim, { addGb, addDays, addStops: [] }, now);
  const balance = {
    dataGb: calculateRemainingMb(updatedEsim) / MB_PER_GB,
    days: calculateRemainingDays(updatedEsim, now),
  };
  const newStops = choice.addStops.filter(
    ({ countryCode }) => !esim.stops.some((stop) => stop.countryCode === countryCode),
  );
  const stops = repairRoute({ ...balance, stops: newStops }, prices).stops.slice(
    0,
    limits.maxAddStopCount,
  );
  const addStops = resolveStops(prices, stops);

  return {
    request: { esimId: esim.id, addGb, addDays, addStops: stops },
    additions: { addGb, addDays, addStops },
    limits,
    updatedEsim,
    addedPlan: { ...balance, stops: addStops },
    calculatePrice: (pricedStops) =>
      calculateEsimTopUpPrice(esim, prices, { addGb, addDays, addStops: pricedStops }, now),
    updateChoice,
    appendCountries: (countryCodes) =>
      updateChoice({ addStops: addCountries({ ...balance, stops }, prices, countryCodes) }),
  };
}
