import type {
  CarrierTopUp,
  CarrierUsage,
  EsimProvider,
} from '@farhop/backend/src/integrations/carrier/esimProvider';
import { IntegrationError } from '@farhop/backend/src/integrations/integrationError';

import { buildUsageReport, type CarrierRecord, getCurrentTotals } from './carrierRecords';
import { CarrierStore } from './carrierStore';
import { type CountedFault, createFaultList, type FaultControl } from './faultList';

export type CarrierFault = CountedFault & {
  method: keyof EsimProvider;
  /** `unavailable` is retryable and `rejected` is not. Only `timeoutAfterApply` applies the call. */
  mode: 'unavailable' | 'rejected' | 'pending' | 'timeout' | 'timeoutAfterApply';
  /** Omitted for a fault that affects every eSIM. */
  esimId?: string;
};

export type CarrierLedgerEntry = CarrierRecord & { totals: CarrierTopUp | null };

export type FakeEsimProvider = EsimProvider &
  FaultControl<CarrierFault> & {
    install: (esimId: string) => void;
    /** Installs the profile if needed. `countryCode` defaults to the current or first country. */
    attach: (esimId: string, countryCode?: string) => void;
    /** Attaches if needed, and adds `usedMb` up to the eSIM's total. */
    useData: (esimId: string, usedMb: number) => void;
    /** Overrides fields of the next `usage` result, to simulate a late or out-of-order report. */
    queueUsageReport: (esimId: string, overrides: Partial<CarrierUsage>) => void;
    getLedger: () => CarrierLedgerEntry[];
    exportState: () => CarrierRecord[];
    importState: (state: unknown) => void;
  };

export function createFakeEsimProvider({
  getNow = Date.now,
}: { getNow?: () => number } = {}): FakeEsimProvider {
  const store = new CarrierStore();
  const { takeFault, ...faultControl } = createFaultList<CarrierFault>();
  const queuedReports = new Map<string, Partial<CarrierUsage>[]>();

  /** A `pending` fault is an error for the methods that have no `pendingResult`. */
  async function runWithFaults<Result>(
    method: keyof EsimProvider,
    esimId: string,
    applyCall: () => Result,
    pendingResult?: Result,
  ): Promise<Result> {
    // Like a real call, this one takes effect after the caller's synchronous code.
    await Promise.resolve();
    const fault = takeFault((item) => item.method === method && (item.esimId ?? esimId) === esimId);
    if (fault === null) return applyCall();
    if (fault.mode === 'pending' && pendingResult) return pendingResult;
    if (fault.mode === 'timeoutAfterApply') applyCall();

    const code = fault.mode === 'timeoutAfterApply' ? 'timeout' : fault.mode;
    throw new IntegrationError(`${method} of eSIM ${esimId} failed: ${code}`, {
      code,
      isRetryable: code !== 'rejected',
    });
  }

  const provider: EsimProvider = {
    create: (esimId, plan) =>
      runWithFaults<Awaited<ReturnType<EsimProvider['create']>>>(
        'create',
        esimId,
        () => ({ status: 'ready', profile: store.createEsim(esimId, plan) }),
        { status: 'pending' },
      ),
    topUp: (esimId, topUpId, totals) =>
      runWithFaults<{ status: 'applied' | 'pending' }>(
        'topUp',
        esimId,
        () => {
          store.applyTopUp(esimId, topUpId, totals);
          return { status: 'applied' };
        },
        { status: 'pending' },
      ),
    usage: (esimId) =>
      runWithFaults('usage', esimId, () => ({
        ...buildUsageReport(store.getRecord(esimId), getNow()),
        ...queuedReports.get(esimId)?.shift(),
      })),
    cancelEsim: (esimId, { ifNotInstalled }) =>
      runWithFaults('cancelEsim', esimId, () => ({
        status: store.cancelEsim(esimId, ifNotInstalled),
      })),
    cancelTopUp: (esimId, topUpId) =>
      runWithFaults('cancelTopUp', esimId, () => store.cancelTopUp(esimId, topUpId)),
    replaceProfile: (esimId, profileId) =>
      runWithFaults('replaceProfile', esimId, () => store.replaceProfile(esimId, profileId)),
  };

  return {
    ...provider,
    ...faultControl,
    install: (esimId) => store.installProfile(esimId, getNow()),
    attach: (esimId, countryCode) => store.attachToNetwork(esimId, getNow(), countryCode),
    useData: (esimId, usedMb) => store.addUsage(esimId, getNow(), usedMb),
    queueUsageReport(esimId, overrides) {
      queuedReports.set(esimId, [...(queuedReports.get(esimId) ?? []), overrides]);
    },
    getLedger: () =>
      store.exportRecords().map((record) => ({ ...record, totals: getCurrentTotals(record) })),
    exportState: () => store.exportRecords(),
    importState: (state) => store.importRecords(state),
  };
}
