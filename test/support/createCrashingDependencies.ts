import type { Dependencies } from '@farhop/backend/src/dependencies';

export class SimulatedCrashError extends Error {
  override readonly name = 'SimulatedCrashError';
}

/**
 * Dependencies of a process that crashes after `stepCount` steps. A step is a transaction or a call to
 * PayPal or the carrier. No later step has any effect, so error handlers cannot write either.
 */
export function createCrashingDependencies(dependencies: Dependencies, stepCount: number) {
  let startedStepCount = 0;

  function interceptSteps<Target extends object>(target: Target, methodNames: (string | symbol)[]) {
    return new Proxy(target, {
      get(_target, name) {
        const member = Reflect.get(target, name);
        if (typeof member !== 'function' || !methodNames.includes(name)) return member;
        return (...parameters: unknown[]) =>
          ++startedStepCount > stepCount
            ? Promise.reject(new SimulatedCrashError(`Crashed after ${stepCount} steps`))
            : Reflect.apply(member, target, parameters);
      },
    });
  }

  const { db, payPal, esimProvider } = dependencies;
  return {
    dependencies: {
      ...dependencies,
      db: { ...db, firestore: interceptSteps(db.firestore, ['runTransaction']) },
      payPal: interceptSteps(payPal, Object.keys(payPal)),
      esimProvider: interceptSteps(esimProvider, Object.keys(esimProvider)),
    },
    hasCrashed: () => startedStepCount > stepCount,
  };
}

export function ignoreCrash(error: unknown) {
  if (!(error instanceof SimulatedCrashError)) throw error;
}
