import type {
  CarrierPlan,
  CarrierTopUp,
} from '@farhop/backend/src/integrations/carrier/esimProvider';
import { IntegrationError } from '@farhop/backend/src/integrations/integrationError';
import type { EsimProfile } from '@farhop/core';
import * as v from 'valibot';

import {
  type CarrierRecord,
  CarrierRecordSchema,
  createCarrierRecord,
  generateProfile,
  getCurrentTotals,
} from './carrierRecords';

const INITIAL_PROFILE_ID = 'initial';

function createRefusal(code: string, message: string): IntegrationError {
  return new IntegrationError(message, { code, isRetryable: false });
}

function getOrCreateProfile(record: CarrierRecord, profileId: string): EsimProfile {
  const existing = record.profiles.find((entry) => entry.profileId === profileId);
  if (existing) return existing.profile;
  const profile = generateProfile();
  record.profiles.push({ profileId, profile, installedAt: null });
  return profile;
}

/** The fake carrier's records and rules, without faults. */
export class CarrierStore {
  private records = new Map<string, CarrierRecord>();

  getRecord(esimId: string): CarrierRecord {
    const record = this.records.get(esimId);
    if (!record?.plan) throw createRefusal('notFound', `eSIM ${esimId} does not exist`);
    return record;
  }

  createEsim(esimId: string, plan: CarrierPlan): EsimProfile {
    const record = this.getOrCreateRecord(esimId);
    if (record.status === 'cancelled')
      throw createRefusal('cancelled', `eSIM ${esimId} is cancelled`);
    record.plan ??= plan;
    return getOrCreateProfile(record, INITIAL_PROFILE_ID);
  }

  applyTopUp(esimId: string, topUpId: string, totals: CarrierTopUp): void {
    const { topUps } = this.getActiveRecord(esimId);
    const existing = topUps.find((topUp) => topUp.topUpId === topUpId);
    if (existing?.status === 'cancelled')
      throw createRefusal('cancelled', `Top-up ${topUpId} is cancelled`);
    if (!existing) topUps.push({ topUpId, status: 'applied', totals });
  }

  cancelEsim(esimId: string, ifNotInstalled: boolean): 'cancelled' | 'alreadyInstalled' {
    const record = this.getOrCreateRecord(esimId);
    if (ifNotInstalled && record.status === 'active' && record.installedAt !== null)
      return 'alreadyInstalled';
    record.status = 'cancelled';
    return 'cancelled';
  }

  cancelTopUp(esimId: string, topUpId: string): void {
    const { topUps } = this.getOrCreateRecord(esimId);
    const existing = topUps.find((topUp) => topUp.topUpId === topUpId);
    if (existing) existing.status = 'cancelled';
    else topUps.push({ topUpId, status: 'cancelled', totals: null });
  }

  replaceProfile(esimId: string, profileId: string): EsimProfile {
    return getOrCreateProfile(this.getActiveRecord(esimId), profileId);
  }

  installProfile(esimId: string, now: number): void {
    const record = this.getActiveRecord(esimId);
    const current = record.profiles.at(-1);
    if (current) current.installedAt ??= now;
    record.installedAt ??= now;
  }

  attachToNetwork(esimId: string, now: number, countryCode?: string): void {
    const record = this.getActiveRecord(esimId);
    const routeCodes = getCurrentTotals(record)?.stops.map((stop) => stop.countryCode) ?? [];
    if (countryCode !== undefined && !routeCodes.includes(countryCode)) {
      throw createRefusal(
        'notCovered',
        `countryCode ${countryCode} is not on the route of eSIM ${esimId}`,
      );
    }
    this.installProfile(esimId, now);
    record.firstConnectedAt ??= now;
    record.currentCountryCode = countryCode ?? record.currentCountryCode ?? routeCodes[0] ?? null;
  }

  addUsage(esimId: string, now: number, usedMb: number): void {
    this.attachToNetwork(esimId, now);
    const record = this.getRecord(esimId);
    const remainingMb = (getCurrentTotals(record)?.totalMb ?? 0) - record.usedMb;
    record.usedMb += Math.max(0, Math.min(Math.round(usedMb), remainingMb));
  }

  exportRecords(): CarrierRecord[] {
    return structuredClone([...this.records.values()]);
  }

  importRecords(state: unknown): void {
    const records = v.parse(v.array(CarrierRecordSchema), state);
    this.records = new Map(records.map((record) => [record.esimId, record]));
  }

  private getActiveRecord(esimId: string): CarrierRecord {
    const record = this.getRecord(esimId);
    if (record.status === 'cancelled')
      throw createRefusal('cancelled', `eSIM ${esimId} is cancelled`);
    return record;
  }

  private getOrCreateRecord(esimId: string): CarrierRecord {
    const record = this.records.get(esimId) ?? createCarrierRecord(esimId);
    this.records.set(esimId, record);
    return record;
  }
}
