import * as v from 'valibot';

import { LocaleSchema } from './locale';
import { AccessLevelSchema, EmailSchema, IdSchema } from './primitives';
import { PurchaseKeySchema } from './purchase';
import {
  AddDaysSchema,
  AddGbSchema,
  DataGbSchema,
  DaysSchema,
  PlanQuoteSchema,
  TopUpQuoteSchema,
} from './quote';
import { StopSelectionListSchema } from './route';

export const FUNCTIONS_REGION = 'europe-west1';

const EsimRequestSchema = v.object({ esimId: IdSchema });
const EmptyResponseSchema = v.object({});

/** The request and response of each callable function that the app uses. */
export const apiSchemas = {
  createQuote: {
    request: v.object({
      stops: v.pipe(StopSelectionListSchema, v.nonEmpty('stops must have at least 1 item')),
      dataGb: DataGbSchema,
      days: DaysSchema,
    }),
    response: PlanQuoteSchema,
  },
  createOrder: {
    request: v.object({ quoteId: IdSchema, email: EmailSchema, locale: LocaleSchema }),
    response: v.object({
      orderId: IdSchema,
      esimId: IdSchema,
      accessToken: v.string(),
      checkoutUrl: v.string(),
    }),
  },
  createTopUpQuote: {
    request: v.object({
      esimId: IdSchema,
      addGb: AddGbSchema,
      addDays: AddDaysSchema,
      addStops: StopSelectionListSchema,
    }),
    response: TopUpQuoteSchema,
  },
  createTopUp: {
    request: v.object({ quoteId: IdSchema, locale: LocaleSchema }),
    response: v.object({ topUpId: IdSchema, checkoutUrl: v.string() }),
  },
  voidPayment: {
    request: PurchaseKeySchema,
    /** `isVoided` is true when no money moved and none can. */
    response: v.object({ isVoided: v.boolean() }),
  },
  redeemToken: {
    // Any string passes, because a malformed token gets the same "refused" as an unknown one.
    request: v.object({ accessToken: v.string('accessToken must be a string') }),
    response: v.variant('result', [
      v.object({
        result: v.literal('granted'),
        customToken: v.string(),
        esimId: IdSchema,
        orderId: IdSchema,
        accessLevel: AccessLevelSchema,
      }),
      v.object({ result: v.literal('refused') }),
    ]),
  },
  removeGrant: { request: EsimRequestSchema, response: EmptyResponseSchema },
  refreshUsage: { request: EsimRequestSchema, response: EmptyResponseSchema },
  requestOrderLinks: { request: v.object({ email: EmailSchema }), response: EmptyResponseSchema },
  createCompanionLink: { request: EsimRequestSchema, response: v.object({ url: v.string() }) },
  signOutOtherPhones: {
    /** `accessToken` is the caller's own token, which stays valid. */
    request: v.object({ esimId: IdSchema, accessToken: v.string('accessToken must be a string') }),
    response: EmptyResponseSchema,
  },
  replaceProfile: {
    /** `profileReplacementCount` is the value that the caller last read, so a retry is idempotent. */
    request: v.object({
      esimId: IdSchema,
      profileReplacementCount: v.pipe(v.number(), v.integer(), v.minValue(0)),
    }),
    response: EmptyResponseSchema,
  },
  cancelOrder: { request: EsimRequestSchema, response: EmptyResponseSchema },
  reportCrash: {
    request: v.object({
      errorType: v.pipe(v.string(), v.maxLength(100)),
      stack: v.pipe(v.string(), v.maxLength(8000)),
      appVersion: v.pipe(v.string(), v.maxLength(30)),
    }),
    response: EmptyResponseSchema,
  },
};

export type ApiFunctionName = keyof typeof apiSchemas;
export type ApiRequest<Name extends ApiFunctionName> = v.InferOutput<
  (typeof apiSchemas)[Name]['request']
>;
export type ApiResponse<Name extends ApiFunctionName> = v.InferOutput<
  (typeof apiSchemas)[Name]['response']
>;
