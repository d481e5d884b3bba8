import type { PayPalClientOptions } from '@farhop/backend/src/integrations/paypal/createPayPalClient';
import * as v from 'valibot';

import { createFaultList, type FaultControl } from '../../../test/fakes/faultList';
import { FAKE_PAYPAL_CREDENTIALS } from '../fakeCredentials';
import {
  type FakeRequest,
  type FakeResponse,
  type ListenOptions,
  postDelivery,
  type RunningServer,
  type SignedDelivery,
  startHttpServer,
} from '../startHttpServer';
import { createAccessTokens } from './accessTokens';
import { signWebhook } from './events';
import { FakePayPalError } from './fakePayPalError';
import { handleApiRequest, type PayPalApi } from './handleApiRequest';
import { BROWSER_PATH_PREFIX, CORS_HEADERS, handleBrowserRequest } from './handleBrowserRequest';
import { type Approval, approveOrder, settleCapture } from './orders';
import type { PayPalFault } from './payPalFaults';
import {
  type OrderRecord,
  type PaymentSource,
  type PayPalContext,
  type PayPalState,
  PayPalStateSchema,
} from './payPalState';
import { refundCapture, settleRefund } from './refunds';
import { createWebhookQueue, type WebhookQueue } from './webhookQueue';

export type FakePayPal = RunningServer &
  FaultControl<PayPalFault> &
  Pick<WebhookQueue, 'setWebhookUrl' | 'takeWebhooks'> & {
    clientOptions: PayPalClientOptions;
    approveOrder: (payPalOrderId: string, source: PaymentSource) => Approval;
    settleCapture: (captureId: string, status: 'COMPLETED' | 'DECLINED') => void;
    settleRefund: (refundId: string, status: 'COMPLETED' | 'FAILED') => void;
    /** A refund in PayPal's dashboard. `amountCents` defaults to what remains. */
    refundAtPayPal: (captureId: string, amountCents?: number) => void;
    /** A chargeback. `amountCents` defaults to what remains. */
    reverseCapture: (captureId: string, amountCents?: number) => void;
    expireAccessTokens: () => void;
    /** Resolves to the response's status. */
    deliverWebhook: (webhook: SignedDelivery, url: string) => Promise<number>;
    /** Valid signature headers for any body. */
    signWebhook: (rawBody: string) => Record<string, string>;
    /** Omits an order's past and future events from the event list. */
    hideEvents: (customId: string) => void;
    getLedger: () => OrderRecord[];
    exportState: () => PayPalState;
    importState: (state: unknown) => void;
  };

type FakePayPalOptions = ListenOptions & { getNow?: () => number; webhookUrl?: string };

function handleRequest(api: PayPalApi, request: FakeRequest): FakeResponse {
  const isFromBrowser = request.url.pathname.startsWith(BROWSER_PATH_PREFIX);
  try {
    if (!isFromBrowser) return handleApiRequest(api, request);
    return { ...handleBrowserRequest(api.context, request), headers: CORS_HEADERS };
  } catch (error) {
    if (!(error instanceof FakePayPalError)) throw error;
    return { ...error.response, headers: isFromBrowser ? CORS_HEADERS : {} };
  }
}

export async function startFakePayPal(options: FakePayPalOptions = {}): Promise<FakePayPal> {
  const { getNow = Date.now, webhookUrl = null } = options;
  const context: PayPalContext = {
    state: { orders: [], events: [], hiddenCustomIds: [] },
    getNow,
    onEvent: () => deliverQueuedEvents(),
  };
  const { deliverQueuedEvents, stopDelivery, ...webhookControl } = createWebhookQueue(context);
  const { takeFault, ...faultControl } = createFaultList<PayPalFault>();
  const accessTokens = createAccessTokens(getNow);
  const server = await startHttpServer(options, (request) =>
    handleRequest({ context, accessTokens, takeFault }, request),
  );
  webhookControl.setWebhookUrl(webhookUrl);

  return {
    ...faultControl,
    ...webhookControl,
    url: server.url,
    close() {
      stopDelivery();
      return server.close();
    },
    clientOptions: { baseUrl: server.url, ...FAKE_PAYPAL_CREDENTIALS },
    approveOrder: (payPalOrderId, source) => approveOrder(context, payPalOrderId, source),
    settleCapture: (captureId, status) => settleCapture(context, captureId, status),
    settleRefund: (refundId, status) => settleRefund(context, refundId, status),
    refundAtPayPal(captureId, amountCents) {
      refundCapture(context, captureId, { origin: 'payPal', amountCents });
    },
    reverseCapture(captureId, amountCents) {
      refundCapture(context, captureId, { origin: 'reversal', amountCents });
    },
    expireAccessTokens: accessTokens.expireAccessTokens,
    deliverWebhook: postDelivery,
    signWebhook: (rawBody) => signWebhook(rawBody, getNow()),
    hideEvents(customId) {
      context.state.hiddenCustomIds.push(customId);
    },
    getLedger: () => structuredClone(context.state.orders),
    exportState: () => structuredClone(context.state),
    importState(state) {
      context.state = v.parse(PayPalStateSchema, state);
    },
  };
}
