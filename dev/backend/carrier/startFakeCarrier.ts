import { randomUUID } from 'node:crypto';

import type { HttpEsimProviderOptions } from '@farhop/backend/src/integrations/carrier/createHttpEsimProvider';
import { createSignedHeaders } from '@farhop/backend/src/integrations/signature';

import {
  createFakeEsimProvider,
  type FakeEsimProvider,
} from '../../../test/fakes/fakeEsimProvider';
import { FAKE_CARRIER_API_KEY, FAKE_CARRIER_CALLBACK_SECRET } from '../fakeCredentials';
import {
  type ListenOptions,
  postDelivery,
  type RunningServer,
  type SignedDelivery,
  startHttpServer,
} from '../startHttpServer';
import { handleCarrierRequest } from './handleCarrierRequest';

export type FakeCarrier = RunningServer & {
  clientOptions: HttpEsimProviderOptions;
  callbackSecret: string;
  /** Its control methods send no callback, so that a test decides when one arrives. */
  provider: FakeEsimProvider;
  createCallback: (esimId: string) => SignedDelivery;
  /** Resolves to the response's status. */
  sendCallback: (esimId: string) => Promise<number>;
  setCallbackUrl: (url: string) => void;
};

type FakeCarrierOptions = ListenOptions & { getNow?: () => number; callbackUrl?: string };

export async function startFakeCarrier(options: FakeCarrierOptions = {}): Promise<FakeCarrier> {
  const { getNow = Date.now } = options;
  let { callbackUrl } = options;
  const provider = createFakeEsimProvider({ getNow });
  const server = await startHttpServer(options, (request) =>
    handleCarrierRequest(provider, request),
  );

  function createCallback(esimId: string): SignedDelivery {
    const rawBody = JSON.stringify({ eventId: randomUUID(), esimId });
    const secret = FAKE_CARRIER_CALLBACK_SECRET;
    return { headers: createSignedHeaders({ secret, rawBody, now: getNow() }), rawBody };
  }

  return {
    ...server,
    clientOptions: { baseUrl: server.url, apiKey: FAKE_CARRIER_API_KEY },
    callbackSecret: FAKE_CARRIER_CALLBACK_SECRET,
    provider,
    createCallback,
    async sendCallback(esimId) {
      if (callbackUrl === undefined) throw new Error('sendCallback requires a callbackUrl');
      return postDelivery(createCallback(esimId), callbackUrl);
    },
    setCallbackUrl(url) {
      callbackUrl = url;
    },
  };
}
