import { runEmailJob } from '@farhop/backend/src/services/emails/runEmailJob';
import { listPaymentsForReview } from '@farhop/backend/src/services/payments/paymentReview';
import { refundOrder } from '@farhop/backend/src/services/payments/refundOrder';
import { runPaymentJob } from '@farhop/backend/src/services/payments/runPaymentJob';
import { HOUR_MS, MINUTE_MS } from '@farhop/core';
import pMap from 'p-map';

import { createRepricedCatalog } from '../support/createRepricedCatalog';
import { createTestBackend } from '../support/createTestBackend';
import { auditSimulation } from './auditSimulation';
import { createRandom, type Random } from './createRandom';
import { createPayPalActivity } from './simulatePayPal';
import { simulateTraveller } from './simulateTraveller';
import { createSimulation, invokeFunction, type Simulation } from './simulationState';

const MAX_CONCURRENT_TRAVELLER_COUNT = 16;

/** Bounds on both phases, so that a payment that never settles is audited and not awaited. */
const MAX_MINUTE_COUNT = 240;
const MAX_RECOVERY_HOUR_COUNT = 72;

/** A run of the job can crash, and can overlap with another. */
async function runJobs(simulation: Simulation, random: Random) {
  const { dependencies, smtp } = simulation.backend;
  const runJob = () =>
    invokeFunction(simulation, random, (backend) => runPaymentJob(backend.dependencies));
  const isSmtpDown = random.drawBoolean(0.15);
  if (isSmtpDown) simulation.faultCount++;
  smtp.setAvailable(!isSmtpDown);
  await Promise.all([
    runJob(),
    random.drawBoolean(0.2) ? runJob() : null,
    runEmailJob(dependencies),
  ]);
}

/** The operator imports prices at random, and refunds the top-ups of reversed orders. */
async function runOperatorActivity(
  { backend: { dependencies } }: Simulation,
  random: Random,
  catalogVersion: number,
) {
  if (random.drawBoolean(0.2)) {
    await dependencies.db.catalog.set(
      createRepricedCatalog(catalogVersion, random.drawInteger(1, 3)),
    );
  }
  for (const { purchase, reasons } of await listPaymentsForReview(dependencies)) {
    if (purchase.kind === 'topUp' && reasons.includes('orderRefunded')) {
      await refundOrder(dependencies, { orderId: purchase.orderId, reason: 'cancelledByOperator' });
    }
  }
}

async function hasScheduledWork({ backend: { dependencies } }: Simulation) {
  const { orders, topUps, emails } = dependencies.db;
  const snapshots = await Promise.all([
    orders.where('payment.nextAttemptAt', '>', 0).limit(1).get(),
    topUps.where('payment.nextAttemptAt', '>', 0).limit(1).get(),
    emails.where('nextAttemptAt', '>', 0).limit(1).get(),
  ]);
  return snapshots.some(({ empty }) => !empty);
}

async function advanceUntilSettled(simulation: Simulation, seed: number, orderCount: number) {
  const { clock } = simulation.backend;
  const random = createRandom(`${seed}:backend`);
  const runPayPalActivity = createPayPalActivity(simulation, createRandom(`${seed}:payPal`));
  let travellers = Array.from({ length: orderCount }, (_value, index) =>
    simulateTraveller(simulation, createRandom(`${seed}:traveller:${index}`)),
  );

  let roundCount = 0;
  async function runRound(durationMs: number) {
    roundCount++;
    clock.advance(durationMs);
    const [results] = await Promise.all([
      pMap(travellers, (traveller) => traveller.next(), {
        concurrency: MAX_CONCURRENT_TRAVELLER_COUNT,
      }),
      runPayPalActivity(),
      runJobs(simulation, random),
      runOperatorActivity(simulation, random, roundCount + 1),
    ]);
    travellers = travellers.filter((_traveller, index) => !results[index]?.done);
  }

  while (travellers.length > 0 && roundCount < MAX_MINUTE_COUNT) await runRound(MINUTE_MS);
  for (let hourCount = 0; hourCount < MAX_RECOVERY_HOUR_COUNT; hourCount++) {
    await runRound(HOUR_MS);
    const isIdle = (await runPayPalActivity()) === 0 && !(await hasScheduledWork(simulation));
    if (isIdle && (await listPaymentsForReview(simulation.backend.dependencies)).length === 0)
      return;
  }
}

/** `orderCount` travellers each buy one eSIM. Needs the Auth and Firestore emulators. */
export async function runSimulation({ orderCount, seed }: { orderCount: number; seed: number }) {
  const backend = await createTestBackend();
  try {
    const simulation = createSimulation(backend);
    await advanceUntilSettled(simulation, seed, orderCount);
    const { violations, ...counts } = await auditSimulation(simulation);

    // The job logs a defect instead of throwing it.
    for (const { level, message, fields } of backend.logs) {
      if (level === 'error' && fields.errorName !== 'SimulatedCrashError')
        violations.push(`${message}: ${JSON.stringify(fields)}`);
    }
    const injectedFaultCount =
      simulation.faultCount +
      backend.payPal.getInjectedFaultCount() +
      backend.carrier.provider.getInjectedFaultCount();
    const topUpCount = [...simulation.checkouts.values()].filter(
      ({ kind }) => kind === 'topUp',
    ).length;
    const summary = {
      seed,
      orderCount,
      topUpCount,
      injectedFaultCount,
      ...counts,
      violationCount: violations.length,
    };
    return { summary, violations };
  } finally {
    await backend.close();
  }
}
