import {
  COUNTRY_CODES,
  type Country,
  createIntegerSchema,
  hasUniqueValues,
  MAX_NETWORKS_PER_COUNTRY,
  NetworkIdSchema,
  NetworkSchema,
} from '@farhop/core';
import * as v from 'valibot';

/** With the longest ids and names, this many networks still fit Firestore's 1 MiB document. */
export const MAX_NETWORK_COUNT = 2800;
export const MAX_PRICE_CENTS = 100_000_000;

/** ISO 4217 gives these two decimals, but PayPal accepts none for them. */
const PAYPAL_ZERO_DECIMAL_CURRENCIES = ['HUF', 'TWD'];

export function isTwoDecimalCurrency(currency: string): boolean {
  if (!Intl.supportedValuesOf('currency').includes(currency)) return false;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return (
    format.resolvedOptions().maximumFractionDigits === 2 &&
    !PAYPAL_ZERO_DECIMAL_CURRENCIES.includes(currency)
  );
}

export function countNetworks(countries: { networks: unknown[] }[]): number {
  return countries.reduce((count, country) => count + country.networks.length, 0);
}

export const ImportedNetworkIdSchema = v.pipe(
  NetworkIdSchema,
  v.regex(/^[ -~]+$/, 'id must have only printable ASCII characters'),
);

const PriceListNetworkSchema = v.object({
  id: ImportedNetworkIdSchema,
  name: v.pipe(
    NetworkSchema.entries.name,
    v.regex(/^\P{Cc}+$/u, 'name must have no control characters'),
  ),
  technology: NetworkSchema.entries.technology,
  pricePerGbCents: createIntegerSchema('pricePerGbCents', 0, MAX_PRICE_CENTS),
  basePerDayCents: createIntegerSchema('basePerDayCents', 0, MAX_PRICE_CENTS),
});
export type PriceListNetwork = v.InferOutput<typeof PriceListNetworkSchema>;

const PriceListCountrySchema = v.object({
  code: v.picklist(COUNTRY_CODES, (issue) => `code ${issue.received} is not a country code`),
  networks: v.pipe(
    v.array(PriceListNetworkSchema),
    v.nonEmpty('networks must have at least 1 item'),
    v.maxLength(MAX_NETWORKS_PER_COUNTRY),
    v.check(
      (networks) => hasUniqueValues(networks.map(({ name }) => name.toLowerCase())),
      'networks must not contain a name twice',
    ),
  ),
});
export type PriceListCountry = v.InferOutput<typeof PriceListCountrySchema>;

export const PriceListSchema = v.object({
  currency: v.pipe(
    v.string(),
    v.check(
      isTwoDecimalCurrency,
      (issue) => `currency must be an ISO 4217 code with two decimals, received ${issue.received}`,
    ),
  ),
  countries: v.pipe(
    v.array(PriceListCountrySchema),
    v.nonEmpty('countries must have at least 1 item'),
    v.check(
      (countries) => countNetworks(countries) <= MAX_NETWORK_COUNT,
      `countries must have at most ${MAX_NETWORK_COUNT} networks in total`,
    ),
    v.check(
      (countries) => hasUniqueValues(countries.map(({ code }) => code)),
      'countries must not contain a code twice',
    ),
    v.check(
      (countries) => hasUniqueValues(countries.flatMap((c) => c.networks.map(({ id }) => id))),
      'countries must not contain a network id twice',
    ),
  ),
});
export type PriceList = v.InferOutput<typeof PriceListSchema>;

export function toCatalogCountries(countries: PriceListCountry[]): Country[] {
  return countries.map(({ code, networks }) => ({
    code,
    networks: networks.map((network) => ({ ...network, countryCode: code })),
  }));
}
