import {
  createResponseError,
  DEFAULT_TIMEOUT_MS,
  isSuccessResponse,
  sendRequest,
} from '../sendRequest';
import { createSignedHeaders } from '../signature';
import type { PushSender } from './pushSender';

export type HttpPushSenderOptions = {
  url: string;
  secret: string;
  timeoutMs?: number;
  getNow?: () => number;
};

/** Posts each message to the operator's push gateway as signed JSON (docs/carrier.md). */
export function createHttpPushSender({
  url,
  secret,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  getNow = Date.now,
}: HttpPushSenderOptions): PushSender {
  return {
    async sendPush(message) {
      const rawBody = JSON.stringify(message);
      const headers = createSignedHeaders({ secret, rawBody, now: getNow() });
      const response = await sendRequest(url, {
        method: 'POST',
        headers,
        body: rawBody,
        timeoutMs,
      });
      if (!isSuccessResponse(response)) throw createResponseError('Push delivery', response);
    },
  };
}
