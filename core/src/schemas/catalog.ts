import * as v from 'valibot';

import { MAX_NETWORKS_PER_COUNTRY } from '../limits';
import {
  CountryCodeSchema,
  CurrencySchema,
  NonNegativeIntegerSchema,
  TimestampSchema,
} from './primitives';

export const NetworkIdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(64));

export const NetworkSchema = v.object({
  id: NetworkIdSchema,
  countryCode: CountryCodeSchema,
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(60)),
  technology: v.picklist(['4G', '5G']),
  pricePerGbCents: NonNegativeIntegerSchema,
  basePerDayCents: NonNegativeIntegerSchema,
});
export type Network = v.InferOutput<typeof NetworkSchema>;

const CountrySchema = v.object({
  code: CountryCodeSchema,
  networks: v.pipe(v.array(NetworkSchema), v.nonEmpty(), v.maxLength(MAX_NETWORKS_PER_COUNTRY)),
});
export type Country = v.InferOutput<typeof CountrySchema>;

/** The document `catalog/current`. `version` increases with each import. */
export const CatalogSchema = v.object({
  version: NonNegativeIntegerSchema,
  currency: CurrencySchema,
  importedAt: TimestampSchema,
  countries: v.array(CountrySchema),
});
export type Catalog = v.InferOutput<typeof CatalogSchema>;
