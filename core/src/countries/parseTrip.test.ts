import { describe, expect, it } from 'vitest';

import { COUNTRY_CODES } from './countryNames';
import { interpretSearch } from './interpretSearch';
import { parseTrip, type TripInput } from './parseTrip';

const createInput = (query: string, overrides: Partial<TripInput> = {}): TripInput => ({
  query,
  language: 'en',
  countryCodes: COUNTRY_CODES,
  routeCountryCodes: [],
  freeStopCount: 8,
  ...overrides,
});

describe('parseTrip', () => {
  it.each([
    ['Lisbon, Madrid → Paris and Rome', 'PT ES FR IT'],
    ['Lisbon -> Porto -> Madrid -> Lisbon', 'PT ES'],
    ['spain france italy', 'ES FR IT'],
    ['Vienna-Prague/Berlin; Oslo', 'AT CZ DE NO'],
    ['1. Tokyo (3 nights)\n2. Seoul ✈️ Taipei', 'JP KR TW'],
    ['Fly to New York, then 4 days in Mexico City', 'US MX'],
    ['LISBON TO MADRID AND ROME', 'PT ES IT'],
    ['fr, it, et', 'FR IT ET'],
    ['UK and US', 'GB US'],
    ['Trinidad and Tobago and Bosnia & Herzegovina', 'TT BA'],
    ['Saint Vincent and the Grenadines, Antigua and Barbuda', 'VC AG'],
    ['Korea, Republic of, Congo, Democratic Republic of the, Japan', 'KR CD JP'],
    ['Papua New Guinea, Guinea-Bissau, Guinea', 'PG GW GN'],
    ['Port of Spain, New Jersey, Northern Ireland', 'TT US GB'],
    ['Niger i Chad', 'NE TD'],
    ['Lisbn, Barcelna and New Zeland', 'PT ES NZ'],
    ['Lissabon und Rom', 'PT IT'],
    ['東京、ソウルとパリ', 'JP KR FR'],
    ['巴黎和罗马', 'FR IT'],
    ['باريس، لندن وروما', 'FR GB IT'],
    ['ปารีสและลอนดอน', 'FR GB'],
  ])('reads "%s" as %s', (query, expectedCodes) => {
    expect(parseTrip(createInput(query))).toMatchObject({
      addableCodes: expectedCodes.split(' '),
      unrecognizedTexts: [],
    });
  });

  it('lists each unrecognized phrase', () => {
    const trip = parseTrip(createInput('Paris, South America, Narnia and Rome'));
    expect(trip.unrecognizedTexts).toEqual(['South America', 'Narnia']);
  });

  it('does not guess between two countries that are one typo away', () => {
    expect(parseTrip(createInput('Peru, Chila')).unrecognizedTexts).toEqual(['Chila']);
  });

  it('lists an uncovered country and does not substitute its neighbour', () => {
    const trip = parseTrip(createInput('Tokyo, Hong Kong', { countryCodes: ['JP', 'CN'] }));
    expect(trip).toMatchObject({ addableCodes: ['JP'], uncoveredCodes: ['HK'] });
  });

  it('lists the countries that are already on the route or exceed the limit', () => {
    const input = createInput('Lisbon, Madrid, Paris, Rome', {
      routeCountryCodes: ['ES'],
      freeStopCount: 2,
    });
    expect(parseTrip(input)).toMatchObject({
      addableCodes: ['PT', 'FR'],
      alreadyAddedCodes: ['ES'],
      overLimitCodes: ['IT'],
    });
  });
});

describe('interpretSearch', () => {
  it.each([
    ['Trinidad and Tobago', 'countries'],
    ['Bosnia and Her', 'countries'],
    ['Protugal', 'countries'],
    ['Narnia', 'countries'],
    ['Lisbon, Madrid', 'trip'],
    ['Lisbon, Narnia', 'trip'],
    [`Your eSIM: https://farhop.example/esim#${'a'.repeat(43)}`, 'orderLink'],
  ])('treats "%s" as %s', (query, expectedKind) => {
    expect(interpretSearch(createInput(query)).kind).toBe(expectedKind);
  });
});
