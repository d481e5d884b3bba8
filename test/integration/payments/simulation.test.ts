import { describe, expect, it } from 'vitest';

import { auditSimulation } from '../../simulation/auditSimulation';
import { runSimulation } from '../../simulation/runSimulation';
import { createSimulation } from '../../simulation/simulationState';
import type { Checkout } from '../../support/purchaseSteps';
import { usePaymentTest } from './usePaymentTest';

const { backend, dependencies, payPal, steps, getCapture } = await usePaymentTest();

async function auditOrder(order: Checkout) {
  const simulation = createSimulation(backend);
  simulation.checkouts.set(order.customId, order);
  return (await auditSimulation(simulation)).violations;
}

describe('the payment simulation', () => {
  it(
    'ends every capture of 15 orders as a delivery or a refund',
    { timeout: 180_000 },
    async () => {
      const { summary, violations } = await runSimulation({ orderCount: 15, seed: 1 });

      expect(violations).toEqual([]);
      expect(summary.injectedFaultCount).toBeGreaterThan(15);
      expect(summary.deliveredCount).toBeGreaterThan(0);
      expect(summary.deliveredCount + summary.refundedCount).toBe(summary.capturedCount);
    },
  );
});

describe("the simulation's audit", () => {
  it('reports a capture that is neither delivered nor refunded', async () => {
    const order = await steps.openOrder();
    await steps.payCheckout(order);

    expect(await auditOrder(order)).toContain(
      `${order.customId}: neither delivered nor refunded in full`,
    );
  });

  it('reports a capture that is both delivered and refunded', async () => {
    const order = await steps.buyEsim();
    payPal.refundAtPayPal(getCapture(order).id);

    expect(await auditOrder(order)).toContain(`${order.customId}: both delivered and refunded`);
  });

  it('reports an eSIM that nobody paid for', async () => {
    const order = await steps.openOrder();
    const stops = order.quote.kind === 'order' ? order.quote.stops : [];
    await dependencies.esimProvider.create(order.esimId, { stops, totalMb: 5000, days: 10 });

    expect(await auditOrder(order)).toContain(`${order.customId}: delivered without a capture`);
  });
});
