import { createHttpPushSender } from '@farhop/backend/src/integrations/push/createHttpPushSender';
import type { PushMessage } from '@farhop/backend/src/integrations/push/pushSender';
import { startFakePushGateway } from '@farhop/dev-backend/push/startFakePushGateway';
import { describe, expect, it, onTestFinished } from 'vitest';

const MESSAGE: PushMessage = {
  eventId: 'esim-1_data10_0',
  esimId: 'esim-1',
  kind: 'data10',
  recipients: [{ pushToken: 'token-1', platform: 'ios', title: 'データ残量', body: '残り 10 %' }],
};

async function startTestGateway() {
  const gateway = await startFakePushGateway();
  onTestFinished(() => gateway.close());
  return gateway;
}

describe('HTTP push sender', () => {
  it('delivers a signed message', async () => {
    const gateway = await startTestGateway();
    await createHttpPushSender(gateway.clientOptions).sendPush(MESSAGE);
    expect(gateway.getMessages()).toEqual([MESSAGE]);
  });

  it('throws a final error when the gateway rejects the signature', async () => {
    const gateway = await startTestGateway();
    const sender = createHttpPushSender({ url: gateway.url, secret: 'wrong' });
    await expect(sender.sendPush(MESSAGE)).rejects.toMatchObject({
      code: 'http401',
      isRetryable: false,
    });
  });

  it('throws a retryable error when the gateway is unavailable', async () => {
    const gateway = await startTestGateway();
    gateway.setAvailable(false);
    const sender = createHttpPushSender(gateway.clientOptions);
    await expect(sender.sendPush(MESSAGE)).rejects.toMatchObject({
      code: 'http503',
      isRetryable: true,
    });
  });
});
