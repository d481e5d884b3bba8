import { cancelOrder } from '@farhop/backend/src/services/payments/cancelOrder';
import { UNCHARGED_STATES } from '@farhop/backend/src/services/payments/paymentStates';

import { readLedgers } from '../support/ledgers';
import { type Checkout, createPurchaseSteps } from '../support/purchaseSteps';
import { TEST_PLAN } from '../support/testCatalog';
import type { Random } from './createRandom';
import { payOnPage, type Script, waitMinutes, watchPayment } from './simulateCheckout';
import { invokeFunction, type Simulation } from './simulationState';

const MAX_ORDER_ATTEMPT_COUNT = 2;
const JAPAN = { countryCode: 'JP', networkIds: ['jp-kddi'] };

type Holder = Pick<Checkout, 'esimId' | 'caller'>;

/** Buys an eSIM, paying again if told that nothing was charged, and then uses it. */
export async function* simulateTraveller(simulation: Simulation, random: Random): Script {
  const steps = createPurchaseSteps(simulation.backend);
  yield* waitMinutes(random.drawInteger(0, 5));

  for (let attemptIndex = 0; attemptIndex < MAX_ORDER_ATTEMPT_COUNT; attemptIndex++) {
    const plan = {
      ...TEST_PLAN,
      dataGb: random.drawItem([1, 5, 20, 95]),
      days: random.drawItem([1, 10, 85]),
    };
    const order = await steps.openOrder({ plan });
    yield* waitMinutes(random.drawInteger(0, 1));
    yield* payOnPage(simulation, random, order);

    const state = yield* watchPayment(simulation, random, order);
    if (state === 'fulfilled')
      yield* useEsim(simulation, random, order, await steps.addHolder(order));
    if (!UNCHARGED_STATES.includes(state)) return;
  }
}

/** Advances all `scripts` at the same time. */
async function* runConcurrently(scripts: Script[]): Script {
  for (;;) {
    const results = await Promise.all(scripts.map((script) => script.next()));
    if (results.every(({ done }) => done)) return;
    yield;
  }
}

async function* useEsim(
  simulation: Simulation,
  random: Random,
  order: Checkout,
  otherPhone: Holder,
): Script {
  const scripts: Script[] = [];
  if (random.drawBoolean(0.5)) scripts.push(buyTopUp(simulation, random, order));
  if (random.drawBoolean(0.2)) scripts.push(buyTopUp(simulation, random, otherPhone));
  if (random.drawBoolean(0.3)) scripts.push(cancelEsim(simulation, random, order));
  if (random.drawBoolean(0.4)) scripts.push(installEsim(simulation, random, order));
  if (random.drawBoolean(0.05)) scripts.push(reversePayment(simulation, random, order));
  yield* runConcurrently(scripts);
}

async function* buyTopUp(simulation: Simulation, random: Random, holder: Holder): Script {
  yield* waitMinutes(random.drawInteger(0, 2));
  const additions = {
    addGb: random.drawInteger(0, 5),
    addDays: random.drawInteger(0, 5),
    addStops: random.drawBoolean(0.3) ? [JAPAN] : [],
  };
  const topUp = await invokeFunction(simulation, random, (backend) =>
    createPurchaseSteps(backend).openTopUp(holder, additions),
  );
  if (!topUp) return;
  yield* payOnPage(simulation, random, topUp);
  yield* watchPayment(simulation, random, topUp);
}

async function* cancelEsim(
  simulation: Simulation,
  random: Random,
  { caller, esimId }: Holder,
): Script {
  yield* waitMinutes(random.drawInteger(0, 4));
  await invokeFunction(simulation, random, ({ dependencies }) =>
    cancelOrder(dependencies, caller, { esimId }),
  );
}

async function* installEsim(simulation: Simulation, random: Random, order: Checkout): Script {
  const { backend } = simulation;
  yield* waitMinutes(random.drawInteger(0, 4));
  // The phone reads the eSIM first, during which a concurrent cancellation advances.
  await createPurchaseSteps(backend).readEsim(order);
  if (readLedgers(backend).getOutcome(order).isDelivered) {
    backend.carrier.provider.useData(order.esimId, random.drawInteger(0, 2000));
  }
}

/** A chargeback. */
async function* reversePayment(simulation: Simulation, random: Random, order: Checkout): Script {
  const { backend } = simulation;
  yield* waitMinutes(random.drawInteger(0, 6));
  await createPurchaseSteps(backend).readEsim(order);
  const capture = readLedgers(backend).getCapture(order);
  if (capture.refunds.length > 0) return;
  backend.payPal.reverseCapture(capture.id);
  simulation.reversedEsimIds.add(order.esimId);
  simulation.faultCount++;
}
