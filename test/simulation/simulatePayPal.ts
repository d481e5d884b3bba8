import { handlePayPalWebhook } from '@farhop/backend/src/services/payments/handlePayPalWebhook';
import pMap from 'p-map';

import type { FakeWebhook } from '../../dev/backend/paypal/webhookQueue';
import { createPurchaseSteps } from '../support/purchaseSteps';
import type { Random } from './createRandom';
import { invokeFunction, type Simulation } from './simulationState';

const MAX_CONCURRENT_WEBHOOK_COUNT = 8;

/** PayPal's own activity: it settles what is pending, and delivers webhooks unreliably. */
export function createPayPalActivity(simulation: Simulation, random: Random) {
  const { payPal } = simulation.backend;
  const delayedWebhooks: FakeWebhook[] = [];

  function settlePendingPayments() {
    for (const { capture } of payPal.getLedger()) {
      if (capture?.status === 'PENDING' && random.drawBoolean(0.3)) {
        payPal.settleCapture(capture.id, random.drawItem(['COMPLETED', 'DECLINED']));
      }
      for (const refund of capture?.refunds ?? []) {
        if (refund.status === 'PENDING' && random.drawBoolean(0.3)) {
          payPal.settleRefund(refund.id, random.drawItem(['COMPLETED', 'FAILED']));
        }
      }
    }
  }

  /** Also runs the trigger that the webhook's write would fire. */
  async function postWebhook(webhook: FakeWebhook) {
    const result = await invokeFunction(simulation, random, ({ dependencies }) =>
      handlePayPalWebhook(dependencies, webhook),
    );
    if (result === null) delayedWebhooks.push(webhook);

    const checkout = simulation.checkouts.get(webhook.customId);
    if (checkout && webhook.eventType === 'PAYMENT.CAPTURE.COMPLETED') {
      await invokeFunction(simulation, random, (backend) =>
        createPurchaseSteps(backend).runTrigger(checkout),
      );
    }
  }

  async function deliverWebhook(webhook: FakeWebhook) {
    // A reversal is known only from its webhook, so PayPal's redelivery is assumed for it.
    if (webhook.eventType === 'PAYMENT.CAPTURE.REVERSED' || random.drawBoolean(0.6))
      return postWebhook(webhook);

    simulation.faultCount++;
    const rawBody = webhook.rawBody.replace(/"value":"[\d.]+"/, '"value":"0.01"');
    switch (
      random.drawItem(['missing', 'missing', 'late', 'late', 'duplicated', 'forged', 'otherAmount'])
    ) {
      case 'missing':
        return;
      case 'late':
        delayedWebhooks.push(webhook);
        return;
      case 'duplicated':
        await Promise.all([postWebhook(webhook), postWebhook(webhook)]);
        return;
      case 'forged':
        return postWebhook({ ...webhook, rawBody });
      case 'otherAmount':
        return postWebhook({ ...webhook, rawBody, headers: payPal.signWebhook(rawBody) });
    }
  }

  /** Returns the number of webhooks that were waiting. */
  return async function runPayPalActivity() {
    settlePendingPayments();
    const webhooks = [...payPal.takeWebhooks(), ...delayedWebhooks.splice(0)];
    await pMap(webhooks, deliverWebhook, { concurrency: MAX_CONCURRENT_WEBHOOK_COUNT });
    return webhooks.length;
  };
}
