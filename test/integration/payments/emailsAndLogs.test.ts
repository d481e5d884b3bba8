import { runEmailJob } from '@farhop/backend/src/services/emails/runEmailJob';
import { cancelOrder } from '@farhop/backend/src/services/payments/cancelOrder';
import { findAccessToken, HOUR_MS, MINUTE_MS } from '@farhop/core';
import { describe, expect, it } from 'vitest';

import { usePaymentTest } from './usePaymentTest';

const { backend, dependencies, payPal, provider, steps } = await usePaymentTest();
const { smtp, clock } = backend;

const findMessages = (email: string) => smtp.getMessages().filter(({ to }) => to.includes(email));

async function runEmailJobWithoutSmtp() {
  smtp.setAvailable(false);
  await runEmailJob(dependencies);
  smtp.setAvailable(true);
}

describe('the e-mails of a purchase', () => {
  it('go only to the address that was corrected after a decline', async () => {
    await steps.payCheckout(await steps.openOrder({ email: 'ana@exmaple.com' }), 'declined');

    await steps.buyEsim({ email: 'ana@example.com' });
    await runEmailJob(dependencies);

    expect(findMessages('ana@exmaple.com')).toHaveLength(0);
    expect(findMessages('ana@example.com')).toHaveLength(1);
  });

  it('follow later when SMTP is down, without delaying the eSIM', async () => {
    const order = await steps.buyEsim();
    await runEmailJobWithoutSmtp();
    expect(await steps.readEsim(order)).toBeDefined();
    expect(findMessages(order.email)).toHaveLength(0);

    clock.advance(HOUR_MS);
    await runEmailJob(dependencies);

    expect(findMessages(order.email)).toHaveLength(1);
  });

  it('announce the refund of an undelivered order once', async () => {
    const order = await steps.openOrder();
    provider.addFault({ method: 'create', mode: 'unavailable', esimId: order.esimId });
    await steps.completeCheckout(order);

    await steps.runJobAfter(10 * MINUTE_MS);
    await runEmailJob(dependencies);
    await steps.deliverWebhooks(order);
    await runEmailJob(dependencies);

    expect(findMessages(order.email).map(({ subject }) => subject)).toEqual([
      expect.stringMatching(/refund/i),
    ]);
  });
});

describe('the logs of a whole purchase', () => {
  it('hold no access token, checkout key, e-mail address or activation code', async () => {
    const order = await steps.openOrder();
    const { esimId, customId } = order;
    provider.addFault({ method: 'create', mode: 'timeoutAfterApply', esimId, count: 1 });
    payPal.addFault({ method: 'refundCapture', mode: 'serverError', customId, count: 1 });
    await steps.completeCheckout(order);
    await steps.runJobForMinutes(1);
    await runEmailJobWithoutSmtp();
    clock.advance(HOUR_MS);
    await runEmailJob(dependencies);
    await steps.completeCheckout(await steps.openTopUp(order, { addGb: 1 }));
    await cancelOrder(dependencies, order.caller, { esimId });
    await steps.runJobForMinutes(1);
    await runEmailJob(dependencies);

    const emailedToken = findAccessToken(findMessages(order.email)[0]?.text ?? '');
    const activationCode = (await steps.readEsim(order))?.activationCode;
    const logText = JSON.stringify(backend.logs);
    expect(logText).toContain(order.id);
    for (const secret of [
      order.accessToken,
      emailedToken,
      order.checkoutKey,
      order.email,
      activationCode,
    ]) {
      expect(secret).toEqual(expect.any(String));
      expect(logText).not.toContain(secret);
    }
  });
});
