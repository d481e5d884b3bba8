import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { getCatalog } from '@farhop/backend/src/services/catalog/getCatalog';
import { createOrder } from '@farhop/backend/src/services/purchases/createOrder';
import { createQuote } from '@farhop/backend/src/services/quotes/createQuote';
import {
  type ApiResponse,
  buildOrderLink,
  CountryCodeSchema,
  DataGbSchema,
  DaysSchema,
  DEFAULT_DATA_GB,
  DEFAULT_DAYS,
  EmailSchema,
  type Esim,
  LocaleSchema,
} from '@farhop/core';
import * as v from 'valibot';

import { payByCard } from '../payByCard';
import { getOrigin } from '../stackConfig';
import type { ControlContext } from './controlContext';

const DELIVERY_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

export const PurchaseRequestSchema = v.object({
  email: v.optional(EmailSchema, 'traveller@example.com'),
  countryCodes: v.optional(v.array(CountryCodeSchema), ['PT', 'ES', 'IT']),
  dataGb: v.optional(DataGbSchema, DEFAULT_DATA_GB),
  days: v.optional(DaysSchema, DEFAULT_DAYS),
  locale: v.optional(LocaleSchema, { language: 'en', countryCode: 'GB' }),
});
type PurchaseRequest = v.InferOutput<typeof PurchaseRequestSchema>;

export type BoughtEsim = {
  esim: Esim;
  email: string;
  accessToken: string;
  /** The link as e-mailed. */
  orderLink: string;
  /** The same link on the preview's origin, which opens the app. */
  appLink: string;
};

/** Orders the first network of each country. */
export async function createUnpaidOrder(
  { dependencies }: ControlContext,
  { email, locale, countryCodes, dataGb, days }: PurchaseRequest,
): Promise<ApiResponse<'createOrder'>> {
  const { countries } = await getCatalog(dependencies);
  const stops = countryCodes.map((countryCode) => {
    const networks = countries.find((country) => country.code === countryCode)?.networks ?? [];
    return { countryCode, networkIds: networks.slice(0, 1).map((network) => network.id) };
  });

  const caller = { uid: randomUUID(), esimIds: [], isOperator: false };
  const quote = await createQuote(dependencies, caller, { stops, dataGb, days });
  return createOrder(dependencies, caller, { quoteId: quote.id, email, locale });
}

/** Orders and pays. The running functions confirm the payment and deliver the eSIM. */
export async function buyEsim(
  context: ControlContext,
  request: PurchaseRequest,
): Promise<BoughtEsim> {
  const { config, dependencies, standIns } = context;
  const order = await createUnpaidOrder(context, request);
  await payByCard(dependencies, standIns.payPal, order.checkoutUrl);

  return {
    esim: await waitForEsim(dependencies, order.esimId),
    email: request.email,
    accessToken: order.accessToken,
    orderLink: buildOrderLink(dependencies.settings.webOrigin, order.accessToken),
    appLink: buildOrderLink(getOrigin(config, 'preview'), order.accessToken),
  };
}

async function waitForEsim({ db }: ControlContext['dependencies'], esimId: string): Promise<Esim> {
  const deadline = Date.now() + DELIVERY_TIMEOUT_MS;
  while (Date.now() < deadline) {
    const esim = (await db.esims.doc(esimId).get()).data();
    if (esim) return esim;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`eSIM ${esimId} was not delivered within ${DELIVERY_TIMEOUT_MS} ms`);
}
