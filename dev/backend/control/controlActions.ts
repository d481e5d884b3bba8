import { revokeAccessTokens } from '@farhop/backend/src/services/access/revokeAccessTokens';
import { CountryCodeSchema, IdSchema } from '@farhop/core';
import * as v from 'valibot';

import { buyEsim, createUnpaidOrder, PurchaseRequestSchema } from './buyEsim';
import type { ControlContext } from './controlContext';
import { CARRIER_METHODS, SERVICE_NAMES, type ServiceName, setOutage } from './outages';

const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

function defineAction<Schema extends v.GenericSchema, Output>(
  schema: Schema,
  runAction: (input: v.InferOutput<Schema>) => Output,
): (input: v.InferInput<Schema>) => Output {
  return (input) => runAction(v.parse(schema, input));
}

/** What the control page and the browser tests can do, each as `POST /api/<name>`. */
export function createControlActions(context: ControlContext, downServices: Set<ServiceName>) {
  const { dependencies, standIns } = context;
  const { carrier, payPal, smtp, pushGateway } = standIns;

  /** Resolves when the backend has stored the change, or failed to read it from the carrier. */
  async function changeEsim(esimId: string, applyChange: () => void): Promise<void> {
    applyChange();
    await carrier.sendCallback(esimId);
  }

  return {
    createUnpaidOrder: defineAction(PurchaseRequestSchema, (request) =>
      createUnpaidOrder(context, request),
    ),
    buyEsim: defineAction(PurchaseRequestSchema, (request) => buyEsim(context, request)),
    install: defineAction(v.object({ esimId: IdSchema }), ({ esimId }) =>
      changeEsim(esimId, () => carrier.provider.install(esimId)),
    ),
    attach: defineAction(
      v.object({ esimId: IdSchema, countryCode: v.optional(CountryCodeSchema) }),
      ({ esimId, countryCode }) =>
        changeEsim(esimId, () => carrier.provider.attach(esimId, countryCode)),
    ),
    useData: defineAction(v.object({ esimId: IdSchema, dataMb: CountSchema }), (input) =>
      changeEsim(input.esimId, () => carrier.provider.useData(input.esimId, input.dataMb)),
    ),
    revokeLinks: defineAction(v.object({ esimId: IdSchema }), (input) =>
      revokeAccessTokens(dependencies, input),
    ),
    settleCapture: defineAction(
      v.object({ captureId: v.string(), status: v.picklist(['COMPLETED', 'DECLINED']) }),
      ({ captureId, status }) => payPal.settleCapture(captureId, status),
    ),
    setOutage: defineAction(
      v.object({ service: v.picklist(SERVICE_NAMES), isDown: v.boolean() }),
      ({ service, isDown }) => {
        setOutage(standIns, service, isDown);
        if (isDown) downServices.add(service);
        else downServices.delete(service);
      },
    ),
    // `esimId` is required, so that a test's fault cannot affect a concurrent test.
    addCarrierFault: defineAction(
      v.object({
        esimId: IdSchema,
        method: v.picklist(CARRIER_METHODS),
        mode: v.picklist(['unavailable', 'rejected', 'pending', 'timeout', 'timeoutAfterApply']),
        count: v.optional(CountSchema),
      }),
      (fault) => carrier.provider.addFault(fault),
    ),
    listEmails: defineAction(v.object({ to: v.string() }), ({ to }) =>
      smtp.getMessages().filter((message) => message.to === to),
    ),
    listPushMessages: defineAction(v.object({ esimId: IdSchema }), ({ esimId }) =>
      pushGateway.getMessages().filter((message) => message.esimId === esimId),
    ),
    listPayPalOrders: defineAction(v.object({ customId: v.string() }), ({ customId }) =>
      payPal.getLedger().filter((order) => order.customId === customId),
    ),
  };
}

export type ControlActions = ReturnType<typeof createControlActions>;
