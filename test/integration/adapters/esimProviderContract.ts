import { randomUUID } from 'node:crypto';

import type {
  CarrierPlan,
  EsimProvider,
} from '@farhop/backend/src/integrations/carrier/esimProvider';
import { parseActivationCode } from '@farhop/core';
import { describe, expect, it, vi } from 'vitest';

type ContractSubject = {
  provider: EsimProvider;
  /** A route that the carrier sells. */
  stops: CarrierPlan['stops'];
  /** Makes the carrier report the current profile as installed. */
  install: (esimId: string) => void | Promise<void>;
  /** Makes the carrier report `usedMb` more usage. */
  useData: (esimId: string, usedMb: number) => void | Promise<void>;
};

const POLL_OPTIONS = { timeout: 45_000, interval: 500 };
const FINAL_ERROR = { name: 'IntegrationError', isRetryable: false };

/** The behaviour that the backend relies on in every `EsimProvider` (docs/carrier.md). */
export function describeEsimProviderContract(name: string, getSubject: () => ContractSubject) {
  const getProvider = () => getSubject().provider;
  const getPlan = () => ({ stops: getSubject().stops, totalMb: 1000, days: 10 });
  const getTotals = () => ({ ...getPlan(), totalMb: 3000, expiresAt: null });

  async function createEsim(esimId: string = randomUUID()) {
    const profile = await vi.waitUntil(async () => {
      const result = await getProvider().create(esimId, getPlan());
      return result.status === 'ready' && result.profile;
    }, POLL_OPTIONS);
    return { esimId, profile };
  }

  async function applyTopUp(esimId: string, topUpId: string = randomUUID()) {
    await vi.waitUntil(
      async () => (await getProvider().topUp(esimId, topUpId, getTotals())).status === 'applied',
      POLL_OPTIONS,
    );
    return topUpId;
  }

  describe(`EsimProvider contract: ${name}`, () => {
    it('creates a profile whose LPA string contains its activation code', async () => {
      const { profile } = await createEsim();
      expect(profile.iccid).toMatch(/^\d{19,20}$/);
      expect(parseActivationCode(profile.qrPayload).matchingId).toBe(profile.activationCode);
    });

    it('returns one profile for concurrent creations with the same esimId', async () => {
      const esimId = randomUUID();
      const [first, second] = await Promise.all([createEsim(esimId), createEsim(esimId)]);
      expect(second.profile).toEqual(first.profile);
    });

    it('returns different profiles for different esimIds', async () => {
      const [first, second] = await Promise.all([createEsim(), createEsim()]);
      expect(second.profile.qrPayload).not.toBe(first.profile.qrPayload);
    });

    it('reports a new eSIM as not installed and unused', async () => {
      const { esimId } = await createEsim();
      expect(await getProvider().usage(esimId)).toMatchObject({
        usedMb: 0,
        installedAt: null,
        installedIccid: null,
        firstConnectedAt: null,
        appliedTopUpIds: [],
      });
    });

    it('reports cumulative usage and the first connection', async () => {
      const { esimId, profile } = await createEsim();
      await getSubject().useData(esimId, 100);
      await getSubject().useData(esimId, 50);
      expect(await getProvider().usage(esimId)).toMatchObject({
        usedMb: 150,
        installedIccid: profile.iccid,
        firstConnectedAt: expect.any(Number),
      });
    });

    it('rejects usage of an unknown eSIM with a final error', async () => {
      await expect(getProvider().usage(randomUUID())).rejects.toMatchObject(FINAL_ERROR);
    });

    it('applies a repeated top-up once', async () => {
      const { esimId } = await createEsim();
      const topUpId = await applyTopUp(esimId);
      await applyTopUp(esimId, topUpId);
      expect((await getProvider().usage(esimId)).appliedTopUpIds).toEqual([topUpId]);
    });

    it('reverts an applied top-up on repeated cancellation', async () => {
      const { esimId } = await createEsim();
      const topUpId = await applyTopUp(esimId);
      await getProvider().cancelTopUp(esimId, topUpId);
      await getProvider().cancelTopUp(esimId, topUpId);
      expect((await getProvider().usage(esimId)).appliedTopUpIds).toEqual([]);
    });

    it('blocks a top-up that arrives after its cancellation', async () => {
      const { esimId } = await createEsim();
      const topUpId = randomUUID();
      await getProvider().cancelTopUp(esimId, topUpId);
      await expect(applyTopUp(esimId, topUpId)).rejects.toMatchObject(FINAL_ERROR);
    });

    it('blocks a creation that arrives after its cancellation', async () => {
      const esimId = randomUUID();
      await getProvider().cancelEsim(esimId, { ifNotInstalled: false });
      await expect(createEsim(esimId)).rejects.toMatchObject(FINAL_ERROR);
    });

    it('rejects a top-up of a cancelled eSIM', async () => {
      const { esimId } = await createEsim();
      await getProvider().cancelEsim(esimId, { ifNotInstalled: false });
      await expect(applyTopUp(esimId)).rejects.toMatchObject(FINAL_ERROR);
    });

    it('confirms a repeated conditional cancellation before installation', async () => {
      const { esimId } = await createEsim();
      const cancelEsim = () => getProvider().cancelEsim(esimId, { ifNotInstalled: true });
      expect(await cancelEsim()).toEqual({ status: 'cancelled' });
      expect(await cancelEsim()).toEqual({ status: 'cancelled' });
    });

    it('refuses a conditional cancellation once any profile was installed', async () => {
      const { esimId } = await createEsim();
      await getSubject().install(esimId);
      await getProvider().replaceProfile(esimId, randomUUID());
      const result = await getProvider().cancelEsim(esimId, { ifNotInstalled: true });
      expect(result).toEqual({ status: 'alreadyInstalled' });
    });

    it('cancels an installed eSIM unconditionally', async () => {
      const { esimId } = await createEsim();
      await getSubject().install(esimId);
      const result = await getProvider().cancelEsim(esimId, { ifNotInstalled: false });
      expect(result).toEqual({ status: 'cancelled' });
    });

    it('issues one new profile for a repeated replacement', async () => {
      const { esimId, profile } = await createEsim();
      const profileId = randomUUID();
      const replacement = await getProvider().replaceProfile(esimId, profileId);
      expect(replacement.iccid).not.toBe(profile.iccid);
      expect(await getProvider().replaceProfile(esimId, profileId)).toEqual(replacement);
    });

    it('keeps the usage and the first connection across a replacement', async () => {
      const { esimId } = await createEsim();
      await getSubject().useData(esimId, 100);
      const { firstConnectedAt } = await getProvider().usage(esimId);
      await getProvider().replaceProfile(esimId, randomUUID());
      expect(await getProvider().usage(esimId)).toMatchObject({
        usedMb: 100,
        firstConnectedAt,
        installedIccid: null,
      });
    });
  });
}
