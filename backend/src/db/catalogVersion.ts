import {
  CatalogSchema,
  CurrencySchema,
  NonNegativeIntegerSchema,
  TimestampSchema,
} from '@farhop/core';
import * as v from 'valibot';

export const CatalogSummarySchema = v.object({
  version: NonNegativeIntegerSchema,
  currency: CurrencySchema,
  importedAt: TimestampSchema,
  importedBy: v.string(),
  countryCount: NonNegativeIntegerSchema,
  networkCount: NonNegativeIntegerSchema,
});
export type CatalogSummary = v.InferOutput<typeof CatalogSummarySchema>;

/** `catalogVersions/{version}`: a copy of each imported catalog, for `restore-prices`. */
export const CatalogVersionSchema = v.object({
  ...CatalogSchema.entries,
  ...CatalogSummarySchema.entries,
});
export type CatalogVersion = v.InferOutput<typeof CatalogVersionSchema>;
