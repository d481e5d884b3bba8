import { findAccessToken } from '../esim/orderLink';
import { parseTrip, type Trip, type TripInput } from './parseTrip';
import { type CountryMatch, matchCountries } from './searchCountries';

export type SearchResult =
  | { kind: 'orderLink'; accessToken: string }
  | { kind: 'trip'; trip: Trip }
  | { kind: 'countries'; matches: CountryMatch[] };

/** Bounds the work per keystroke when a whole document is pasted. */
const MAX_TRIP_LENGTH = 1000;

function countCountries(trip: Trip): number {
  const { addableCodes, alreadyAddedCodes, uncoveredCodes, overLimitCodes } = trip;
  return [...addableCodes, ...alreadyAddedCodes, ...uncoveredCodes, ...overLimitCodes].length;
}

/** Decides whether the search field holds an order link, a trip or the start of one name. */
export function interpretSearch(input: TripInput): SearchResult {
  const accessToken = findAccessToken(input.query);
  if (accessToken !== null) return { kind: 'orderLink', accessToken };

  const matches = matchCountries(input);
  const bestMatchType = matches[0]?.matchType;
  if (bestMatchType === 'exact' || bestMatchType === 'prefix')
    return { kind: 'countries', matches };

  const trip = parseTrip({ ...input, query: input.query.slice(0, MAX_TRIP_LENGTH) });
  const minCountryCount = matches.length > 0 ? 2 : 1;
  return countCountries(trip) >= minCountryCount
    ? { kind: 'trip', trip }
    : { kind: 'countries', matches };
}
