import type { EsimProfile, Stop, UsageReport } from '@farhop/core';

export type CarrierPlan = { stops: Stop[]; totalMb: number; days: number };

/** Absolute totals after a top-up. `expiresAt` is null before the first connection. */
export type CarrierTopUp = CarrierPlan & { expiresAt: number | null };

export type CarrierUsage = UsageReport & { appliedTopUpIds: string[] };

/**
 * The carrier contract of docs/carrier.md. Every method is idempotent by its ids and throws
 * `IntegrationError` on failure. `pending` means: repeat the same call later.
 */
export type EsimProvider = {
  create: (
    esimId: string,
    plan: CarrierPlan,
  ) => Promise<{ status: 'ready'; profile: EsimProfile } | { status: 'pending' }>;
  topUp: (
    esimId: string,
    topUpId: string,
    totals: CarrierTopUp,
  ) => Promise<{ status: 'applied' | 'pending' }>;
  usage: (esimId: string) => Promise<CarrierUsage>;
  /** Also blocks a creation that completes later. */
  cancelEsim: (
    esimId: string,
    options: { ifNotInstalled: boolean },
  ) => Promise<{ status: 'cancelled' | 'alreadyInstalled' }>;
  /** Reverts the top-up if it was applied, and blocks it if it completes later. */
  cancelTopUp: (esimId: string, topUpId: string) => Promise<void>;
  replaceProfile: (esimId: string, profileId: string) => Promise<EsimProfile>;
};
