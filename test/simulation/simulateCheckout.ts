import { UNCHARGED_STATES } from '@farhop/backend/src/services/payments/paymentStates';
import { voidPayment } from '@farhop/backend/src/services/payments/voidPayment';
import type { PaymentState } from '@farhop/core';

import { type Checkout, createPurchaseSteps } from '../support/purchaseSteps';
import { addRandomFaults } from './addRandomFaults';
import type { Random } from './createRandom';
import { invokeFunction, type Simulation } from './simulationState';

/** Each `yield` waits for the next simulated minute. */
export type Script<Result = void> = AsyncGenerator<void, Result>;

const SETTLED_STATES: PaymentState[] = ['declined', 'voided', 'fulfilled', 'refunding', 'refunded'];
const CARD_NAMES = [
  'declined',
  'captureDeclined',
  'pending',
  'pending',
  'authenticationPassed',
  'authenticationFailed',
] as const;

export function* waitMinutes(minuteCount: number) {
  for (let minuteIndex = 0; minuteIndex < minuteCount; minuteIndex++) yield;
}

/** One visit to the checkout page. It ends when the browser closes. */
export async function* payOnPage(
  simulation: Simulation,
  random: Random,
  checkout: Checkout,
): Script {
  simulation.checkouts.set(checkout.customId, checkout);
  addRandomFaults(simulation, random, checkout);
  const cardName = random.drawBoolean(0.25) ? random.drawItem(CARD_NAMES) : 'success';
  const pageFault = random.drawBoolean(0.3)
    ? random.drawItem(['doubleTap', 'twoPages', 'browserCloses', 'quoteExpires'])
    : null;
  if (pageFault) simulation.faultCount++;

  const approveOrder = (paymentMethod: 'card' | 'paypal') =>
    invokeFunction(simulation, random, (backend) =>
      createPurchaseSteps(backend).approveCheckout(checkout, cardName, paymentMethod),
    );
  const payPalOrderId = await approveOrder('card');
  const payPalOrderIds = [payPalOrderId];
  if (pageFault === 'doubleTap') payPalOrderIds.push(payPalOrderId);
  if (pageFault === 'twoPages') payPalOrderIds.push(await approveOrder('paypal'));
  if (pageFault === 'browserCloses') return;
  if (pageFault === 'quoteExpires') yield* waitMinutes(random.drawInteger(14, 16));

  await Promise.all(
    payPalOrderIds
      .filter((id) => id !== null)
      .map((id) =>
        invokeFunction(simulation, random, (backend) =>
          createPurchaseSteps(backend).captureCheckout(checkout, id),
        ),
      ),
  );
}

/** What the app does after the browser has closed. Returns the state that it ends up showing. */
export async function* watchPayment(
  simulation: Simulation,
  random: Random,
  checkout: Checkout,
): Script<PaymentState> {
  const steps = createPurchaseSteps(simulation.backend);
  for (;;) {
    const { state } = await steps.readPayment(checkout);
    const result =
      state === 'created'
        ? await invokeFunction(simulation, random, ({ dependencies }) =>
            voidPayment(dependencies, checkout.caller, checkout),
          )
        : null;
    const shownState = result?.isVoided ? 'voided' : state;
    if (SETTLED_STATES.includes(shownState)) {
      if (UNCHARGED_STATES.includes(shownState))
        simulation.unchargedCustomIds.add(checkout.customId);
      return shownState;
    }
    yield;
  }
}
