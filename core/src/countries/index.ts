export { COUNTRY_CODES, getCountryName } from './countryNames';
export { findCountryCode } from './findCountryCode';
export * from './interpretSearch';
export { normalizeSearchText } from './normalizeSearchText';
export * from './parseTrip';
export * from './searchCountries';
export * from './sortCountryCodes';
