import * as v from 'valibot';

import { LocaleSchema } from './locale';
import { NOTIFICATION_KINDS } from './notification';
import {
  CountryCodeSchema,
  CurrencySchema,
  IdSchema,
  NonNegativeIntegerSchema,
  TimestampSchema,
} from './primitives';
import { StopSchema } from './route';

/** What the carrier issues. `activationCode` is the matching id inside the LPA string `qrPayload`. */
export const EsimProfileSchema = v.object({
  iccid: v.pipe(v.string(), v.regex(/^\d{19,20}$/, 'iccid must have 19 or 20 digits')),
  qrPayload: v.string(),
  activationCode: v.string(),
  apn: v.nullable(v.string()),
});
export type EsimProfile = v.InferOutput<typeof EsimProfileSchema>;

/** Data used in one 24-hour period. `dayIndex` 0 starts at `firstConnectedAt`. */
const DailyUsageSchema = v.object({
  dayIndex: NonNegativeIntegerSchema,
  usedMb: NonNegativeIntegerSchema,
});
export type DailyUsage = v.InferOutput<typeof DailyUsageSchema>;

const ThresholdStateSchema = v.object({
  hasFired: v.boolean(),
  rearmCount: NonNegativeIntegerSchema,
});

/** Stored facts only: `getEsimStatus` derives the status from them and the current time. */
export const EsimSchema = v.object({
  id: IdSchema,
  orderId: IdSchema,
  orderNumber: v.string(),
  locale: LocaleSchema,
  currency: CurrencySchema,
  ...EsimProfileSchema.entries,
  profileReplacementCount: NonNegativeIntegerSchema,
  stops: v.pipe(v.array(StopSchema), v.nonEmpty()),
  totalMb: NonNegativeIntegerSchema,
  usedMb: NonNegativeIntegerSchema,
  /** Purchased days, top-ups included. */
  days: NonNegativeIntegerSchema,
  /** Increases with each applied top-up. */
  planRevision: NonNegativeIntegerSchema,
  pendingTopUpId: v.nullable(IdSchema),
  usageHistory: v.array(DailyUsageSchema),
  currentCountryCode: v.nullable(CountryCodeSchema),
  thresholds: v.object(v.entriesFromList(NOTIFICATION_KINDS, ThresholdStateSchema)),
  createdAt: TimestampSchema,
  /** End of the period in which the buyer can cancel an eSIM that was never installed. */
  cancellationDeadlineAt: TimestampSchema,
  /** First installation of any of this eSIM's profiles. */
  installedAt: v.nullable(TimestampSchema),
  /** Whether the profile in `qrPayload` is installed. A replacement resets it. */
  isProfileInstalled: v.boolean(),
  firstConnectedAt: v.nullable(TimestampSchema),
  expiresAt: v.nullable(TimestampSchema),
  cancelledAt: v.nullable(TimestampSchema),
  /** The carrier's time of the latest usage measurement. */
  measuredAt: v.nullable(TimestampSchema),
  updatedAt: TimestampSchema,
});
export type Esim = v.InferOutput<typeof EsimSchema>;
