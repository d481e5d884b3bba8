import { randomBytes, randomInt } from 'node:crypto';

import type {
  CarrierTopUp,
  CarrierUsage,
} from '@farhop/backend/src/integrations/carrier/esimProvider';
import { type EsimProfile, EsimProfileSchema, StopSchema, TimestampSchema } from '@farhop/core';
import * as v from 'valibot';

const PositiveIntegerSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

export const CarrierPlanSchema = v.object({
  stops: v.pipe(v.array(StopSchema), v.nonEmpty()),
  totalMb: PositiveIntegerSchema,
  days: PositiveIntegerSchema,
});

export const CarrierTopUpSchema = v.object({
  ...CarrierPlanSchema.entries,
  expiresAt: v.nullable(TimestampSchema),
});

export const CarrierRecordSchema = v.object({
  esimId: v.string(),
  status: v.picklist(['active', 'cancelled']),
  /** Null until the eSIM is created: a cancellation can arrive first. */
  plan: v.nullable(CarrierPlanSchema),
  /** The last profile is the current one. */
  profiles: v.array(
    v.object({
      profileId: v.string(),
      profile: EsimProfileSchema,
      installedAt: v.nullable(TimestampSchema),
    }),
  ),
  topUps: v.array(
    v.object({
      topUpId: v.string(),
      status: v.picklist(['applied', 'cancelled']),
      /** Null if the top-up was cancelled before it was applied. */
      totals: v.nullable(CarrierTopUpSchema),
    }),
  ),
  usedMb: v.number(),
  installedAt: v.nullable(TimestampSchema),
  firstConnectedAt: v.nullable(TimestampSchema),
  currentCountryCode: v.nullable(v.string()),
});
export type CarrierRecord = v.InferOutput<typeof CarrierRecordSchema>;

export function createCarrierRecord(esimId: string): CarrierRecord {
  return {
    esimId,
    status: 'active',
    plan: null,
    profiles: [],
    topUps: [],
    usedMb: 0,
    installedAt: null,
    firstConnectedAt: null,
    currentCountryCode: null,
  };
}

export function generateProfile(): EsimProfile {
  const digits = Array.from({ length: 15 }, () => randomInt(10)).join('');
  const activationCode = Array.from({ length: 4 }, () => randomBytes(2).toString('hex'))
    .join('-')
    .toUpperCase();
  return {
    iccid: `8999${digits}`,
    qrPayload: `LPA:1$smdp.example.com$${activationCode}`,
    activationCode,
    apn: null,
  };
}

/** Top-ups carry absolute totals, so the latest applied one is the current plan. */
export function getCurrentTotals({ plan, topUps }: CarrierRecord): CarrierTopUp | null {
  const latestTopUp = topUps.findLast((topUp) => topUp.status === 'applied');
  return latestTopUp?.totals ?? (plan && { ...plan, expiresAt: null });
}

export function buildUsageReport(record: CarrierRecord, now: number): CarrierUsage {
  const current = record.profiles.at(-1);
  return {
    usedMb: record.usedMb,
    installedAt: record.installedAt,
    installedIccid: current && current.installedAt !== null ? current.profile.iccid : null,
    firstConnectedAt: record.firstConnectedAt,
    measuredAt: now,
    appliedTopUpIds: record.topUps
      .filter(({ status }) => status === 'applied')
      .map(({ topUpId }) => topUpId),
    currentCountryCode: record.currentCountryCode,
  };
}
