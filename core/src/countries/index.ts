export * from './countryNames';
