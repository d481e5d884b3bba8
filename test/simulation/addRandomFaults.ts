import type { Checkout } from '../support/purchaseSteps';
import type { Random } from './createRandom';
import type { Simulation } from './simulationState';

const PAYPAL_MODES = [
  'serverError',
  'serverErrorAfterApply',
  'timeout',
  'timeoutAfterApply',
  'inProgress',
] as const;
const CARRIER_MODES = [
  'unavailable',
  'rejected',
  'pending',
  'timeout',
  'timeoutAfterApply',
] as const;
const PAYPAL_READ_METHODS = [
  'getOrder',
  'getCapture',
  'getRefund',
  'verifyWebhook',
  'listEvents',
] as const;

/** Enough failures to outlast the 10 minutes of retries. */
const PERMANENT_FAULT_COUNT = 30;

/** Injects faults into PayPal and the carrier for this purchase only. */
export function addRandomFaults(
  simulation: Simulation,
  random: Random,
  { kind, customId, esimId }: Checkout,
) {
  const { payPal, carrier } = simulation.backend;
  const drawCount = () => random.drawItem([1, 1, 2, 3, 3, PERMANENT_FAULT_COUNT]);

  if (random.drawBoolean(0.2)) {
    payPal.addFault({
      customId,
      method: 'captureOrder',
      mode: random.drawItem(PAYPAL_MODES),
      count: drawCount(),
    });
  }
  if (random.drawBoolean(0.2)) {
    payPal.addFault({
      customId,
      method: random.drawItem(PAYPAL_READ_METHODS),
      mode: 'timeout',
      count: random.drawInteger(1, 3),
    });
  }
  if (random.drawBoolean(0.4)) {
    const mode = random.drawItem(['refundFailed', 'refundPending', ...PAYPAL_MODES]);
    payPal.addFault({ customId, method: 'refundCapture', mode, count: random.drawInteger(1, 3) });
  }
  if (random.drawBoolean(0.1)) {
    payPal.hideEvents(customId);
    simulation.faultCount++;
  }
  if (random.drawBoolean(0.35)) {
    const method = kind === 'order' ? 'create' : 'topUp';
    carrier.provider.addFault({
      esimId,
      method,
      mode: random.drawItem(CARRIER_MODES),
      count: drawCount(),
    });
  }
  if (random.drawBoolean(0.3)) {
    const method = kind === 'order' ? 'cancelEsim' : 'cancelTopUp';
    carrier.provider.addFault({
      esimId,
      method,
      mode: random.drawItem(CARRIER_MODES),
      count: random.drawInteger(1, 3),
    });
  }
}
