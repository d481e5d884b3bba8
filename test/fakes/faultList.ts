/** A fault without `count` applies until `clearFaults`. */
export type CountedFault = { count?: number };

export type FaultControl<Fault> = {
  addFault: (fault: Fault) => void;
  clearFaults: () => void;
  /** The number of calls that a fault has affected. */
  getInjectedFaultCount: () => number;
};

export type FaultList<Fault> = FaultControl<Fault> & {
  /** Consumes one occurrence of the oldest matching fault. */
  takeFault: (isMatch: (fault: Fault) => boolean) => Fault | null;
};

export function createFaultList<Fault extends CountedFault>(): FaultList<Fault> {
  let entries: { fault: Fault; remainingCount: number }[] = [];
  let injectedFaultCount = 0;

  return {
    addFault(fault) {
      entries.push({ fault, remainingCount: fault.count ?? Infinity });
    },
    clearFaults() {
      entries = [];
    },
    getInjectedFaultCount: () => injectedFaultCount,
    takeFault(isMatch) {
      const entry = entries.find(
        ({ fault, remainingCount }) => remainingCount > 0 && isMatch(fault),
      );
      if (!entry) return null;
      entry.remainingCount -= 1;
      injectedFaultCount += 1;
      return entry.fault;
    },
  };
}
