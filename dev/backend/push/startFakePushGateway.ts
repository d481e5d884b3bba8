import { parseJsonOrNull } from '@farhop/backend/src/integrations/parseJson';
import type { HttpPushSenderOptions } from '@farhop/backend/src/integrations/push/createHttpPushSender';
import type { PushMessage } from '@farhop/backend/src/integrations/push/pushSender';
import { hasValidSignature } from '@farhop/backend/src/integrations/signature';
import { DeviceSchema, NOTIFICATION_KINDS } from '@farhop/core';
import * as v from 'valibot';

import { FAKE_PUSH_SECRET } from '../fakeCredentials';
import { type ListenOptions, type RunningServer, startHttpServer } from '../startHttpServer';

const PushMessageSchema = v.strictObject({
  eventId: v.string(),
  esimId: v.string(),
  kind: v.picklist(NOTIFICATION_KINDS),
  recipients: v.array(
    v.strictObject({
      pushToken: v.string(),
      platform: DeviceSchema.entries.platform,
      title: v.string(),
      body: v.string(),
    }),
  ),
});

export type FakePushGateway = RunningServer & {
  clientOptions: HttpPushSenderOptions;
  /** Oldest first, duplicates included. */
  getMessages: () => PushMessage[];
  setAvailable: (isAvailable: boolean) => void;
};

export async function startFakePushGateway(
  options: ListenOptions & { getNow?: () => number } = {},
): Promise<FakePushGateway> {
  const { getNow = Date.now } = options;
  const messages: PushMessage[] = [];
  let isAvailable = true;

  const server = await startHttpServer(options, ({ headers, rawBody }) => {
    if (!isAvailable) return { status: 503 };
    if (!hasValidSignature({ secret: FAKE_PUSH_SECRET, headers, rawBody, now: getNow() }))
      return { status: 401 };
    const message = parseJsonOrNull(PushMessageSchema, rawBody);
    if (message === null) return { status: 400 };
    messages.push(message);
    return { status: 204 };
  });

  return {
    ...server,
    clientOptions: { url: server.url, secret: FAKE_PUSH_SECRET },
    getMessages: () => [...messages],
    setAvailable(value) {
      isAvailable = value;
    },
  };
}
