import { IntegrationError } from '@farhop/backend/src/integrations/integrationError';
import { CodedError } from '@farhop/core';

import {
  createCrashingDependencies,
  SimulatedCrashError,
} from '../support/createCrashingDependencies';
import type { TestBackend } from '../support/createTestBackend';
import type { Checkout } from '../support/purchaseSteps';
import type { Random } from './createRandom';

const CRASH_PROBABILITY = 0.1;
const MAX_STEP_COUNT_BEFORE_CRASH = 6;

export type Simulation = {
  backend: TestBackend;
  /** Every order and top-up that a phone has opened, by `customId`. */
  checkouts: Map<string, Checkout & { email?: string }>;
  /** The `customId` of each purchase whose traveller was told that nothing was charged. */
  unchargedCustomIds: Set<string>;
  reversedEsimIds: Set<string>;
  /** Faults that the simulation itself injects. The stand-ins count theirs. */
  faultCount: number;
};

export function createSimulation(backend: TestBackend): Simulation {
  return {
    backend,
    checkouts: new Map(),
    unchargedCustomIds: new Set(),
    reversedEsimIds: new Set(),
    faultCount: 0,
  };
}

/**
 * Runs one function invocation, whose process may crash. Returns null after a crash, a refusal or a
 * failed outside call. Any other error is a defect, and ends the simulation.
 */
export async function invokeFunction<Result>(
  simulation: Simulation,
  random: Random,
  operation: (backend: TestBackend) => Promise<Result>,
): Promise<Result | null> {
  const stepCount = random.drawBoolean(CRASH_PROBABILITY)
    ? random.drawInteger(0, MAX_STEP_COUNT_BEFORE_CRASH)
    : Infinity;
  const { dependencies, hasCrashed } = createCrashingDependencies(
    simulation.backend.dependencies,
    stepCount,
  );
  try {
    return await operation({ ...simulation.backend, dependencies });
  } catch (error) {
    const isExpected = [SimulatedCrashError, CodedError, IntegrationError].some(
      (type) => error instanceof type,
    );
    if (!isExpected) throw error;
    return null;
  } finally {
    if (hasCrashed()) simulation.faultCount++;
  }
}
