import {
  CountryCodeSchema,
  CurrencySchema,
  EsimSchema,
  IdSchema,
  NonNegativeIntegerSchema,
  PurchaseKeySchema,
  TimestampSchema,
} from '@farhop/core';
import * as v from 'valibot';

import { AuditRecordSchema } from '../../db/auditRecord';
import { PaymentProgressSchema } from '../../db/paymentSchema';
import { CHARGED_STATES, REFUND_STATES } from '../payments/paymentStates';

export const PurchaseSummarySchema = v.object({
  ...PurchaseKeySchema.entries,
  orderId: IdSchema,
  createdAt: TimestampSchema,
  /** The country that the buyer chose in the shop. */
  buyerCountryCode: CountryCodeSchema,
  /** For a top-up, the next three fields are what it adds. */
  countryCodes: v.array(CountryCodeSchema),
  dataGb: NonNegativeIntegerSchema,
  days: NonNegativeIntegerSchema,
  totalCents: NonNegativeIntegerSchema,
  currency: CurrencySchema,
  ...v.pick(PaymentProgressSchema, [
    'state',
    'reason',
    'stateChangedAt',
    'history',
    'captureId',
    'refundId',
    'lastError',
    'incidents',
  ]).entries,
});
export type PurchaseSummary = v.InferOutput<typeof PurchaseSummarySchema>;

export function hasCompletedCapture({ state }: PurchaseSummary): boolean {
  return CHARGED_STATES.includes(state) || REFUND_STATES.includes(state);
}

/** Support never needs the activation code, so it stays on the server. */
const EsimSummarySchema = v.object({
  ...v.pick(EsimSchema, [
    'id',
    'iccid',
    'totalMb',
    'usedMb',
    'installedAt',
    'firstConnectedAt',
    'expiresAt',
    'cancelledAt',
    'profileReplacementCount',
  ]).entries,
  status: v.string(),
  remainingDays: NonNegativeIntegerSchema,
  stops: v.array(v.object({ countryCode: CountryCodeSchema, networkNames: v.array(v.string()) })),
});
export type EsimSummary = v.InferOutput<typeof EsimSummarySchema>;

export const OrderDetailsSchema = v.object({
  ...PurchaseSummarySchema.entries,
  orderNumber: v.string(),
  email: v.nullable(v.string()),
  isBlocked: v.boolean(),
  esim: v.nullable(EsimSummarySchema),
  topUps: v.array(PurchaseSummarySchema),
  emails: v.array(v.object({ kind: v.string(), state: v.string(), createdAt: TimestampSchema })),
  auditRecords: v.array(AuditRecordSchema),
});
export type OrderDetails = v.InferOutput<typeof OrderDetailsSchema>;

export const LEDGER_ENTRY_TYPES = ['sale', 'refund'] as const;

export const LedgerEntrySchema = v.object({
  ...v.omit(PurchaseSummarySchema, ['history', 'lastError']).entries,
  entryType: v.picklist(LEDGER_ENTRY_TYPES),
  bookedAt: TimestampSchema,
  orderNumber: v.string(),
});
export type LedgerEntry = v.InferOutput<typeof LedgerEntrySchema>;

/** The last document of the previous page. */
export const LedgerCursorSchema = v.nullable(v.object({ bookedAt: TimestampSchema, id: IdSchema }));

export const LedgerRequestSchema = v.object({
  kind: PurchaseKeySchema.entries.kind,
  entryType: v.picklist(LEDGER_ENTRY_TYPES),
  /** Inclusive. */
  startAt: TimestampSchema,
  /** Exclusive. */
  endAt: TimestampSchema,
  cursor: LedgerCursorSchema,
});
export type LedgerRequest = v.InferOutput<typeof LedgerRequestSchema>;
