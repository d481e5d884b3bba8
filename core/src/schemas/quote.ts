import * as v from 'valibot';

import { MAX_DATA_GB, MAX_DAYS, MIN_DATA_GB, MIN_DAYS } from '../limits';
import {
  createIntegerSchema,
  CurrencySchema,
  IdSchema,
  NonNegativeIntegerSchema,
  TimestampSchema,
} from './primitives';
import { StopSchema } from './route';

export const DataGbSchema = createIntegerSchema('dataGb', MIN_DATA_GB, MAX_DATA_GB);
export const DaysSchema = createIntegerSchema('days', MIN_DAYS, MAX_DAYS);
export const AddGbSchema = createIntegerSchema('addGb', 0, MAX_DATA_GB);
export const AddDaysSchema = createIntegerSchema('addDays', 0, MAX_DAYS);

/** `totalCents` is the sum of the other three fields. */
const PriceSchema = v.object({
  dataCents: NonNegativeIntegerSchema,
  daysCents: NonNegativeIntegerSchema,
  roundingCents: NonNegativeIntegerSchema,
  totalCents: NonNegativeIntegerSchema,
});
export type Price = v.InferOutput<typeof PriceSchema>;

const quoteEntries = {
  id: IdSchema,
  price: PriceSchema,
  currency: CurrencySchema,
  expiresAt: TimestampSchema,
};

export const PlanQuoteSchema = v.object({
  ...quoteEntries,
  kind: v.literal('order'),
  stops: v.array(StopSchema),
  dataGb: DataGbSchema,
  days: DaysSchema,
});
export type PlanQuote = v.InferOutput<typeof PlanQuoteSchema>;

export const TopUpQuoteSchema = v.object({
  ...quoteEntries,
  kind: v.literal('topUp'),
  esimId: IdSchema,
  planRevision: NonNegativeIntegerSchema,
  addGb: AddGbSchema,
  addDays: AddDaysSchema,
  addStops: v.array(StopSchema),
});
export type TopUpQuote = v.InferOutput<typeof TopUpQuoteSchema>;

export const QuoteSchema = v.variant('kind', [PlanQuoteSchema, TopUpQuoteSchema]);
export type Quote = v.InferOutput<typeof QuoteSchema>;
