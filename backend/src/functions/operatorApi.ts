import {
  CatalogSchema,
  EmailSchema,
  IdSchema,
  NonNegativeIntegerSchema,
  PurchaseKeySchema,
} from '@farhop/core';
import * as v from 'valibot';

import { AuditRecordSchema } from '../db/auditRecord';
import { CatalogSummarySchema } from '../db/catalogVersion';
import { PriceListSchema } from '../services/catalog/priceList';
import {
  LedgerCursorSchema,
  LedgerEntrySchema,
  LedgerRequestSchema,
  OrderDetailsSchema,
  PurchaseSummarySchema,
} from '../services/support/supportSchemas';

const EmptySchema = v.object({});
const OrderRequestSchema = v.object({ orderId: IdSchema });
const VersionSchema = NonNegativeIntegerSchema;

/** The request and response of each callable function that the operator's commands use. */
export const operatorApi = {
  importCatalog: {
    request: v.object({
      priceList: PriceListSchema,
      expectedVersion: v.nullable(VersionSchema),
      restoredVersion: v.optional(VersionSchema),
    }),
    response: CatalogSummarySchema,
  },
  getCatalogVersion: {
    request: v.object({ version: v.nullable(VersionSchema) }),
    response: v.object({ catalog: v.nullable(CatalogSchema) }),
  },
  listCatalogVersions: {
    request: EmptySchema,
    response: v.object({ versions: v.array(CatalogSummarySchema) }),
  },
  findOrders: {
    request: v.object({ query: v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(254)) }),
    response: v.object({ orders: v.array(OrderDetailsSchema), matchCount: v.number() }),
  },
  revokeLinks: {
    request: OrderRequestSchema,
    response: v.object({ revokedTokenCount: v.number(), revokedGrantCount: v.number() }),
  },
  resendLink: {
    request: v.object({ orderId: IdSchema, email: v.nullable(EmailSchema) }),
    response: v.object({ email: v.string(), hasRevokedLinks: v.boolean() }),
  },
  refundOrder: {
    request: OrderRequestSchema,
    response: v.object({ purchases: v.array(PurchaseSummarySchema) }),
  },
  listUnresolvedPayments: {
    request: EmptySchema,
    response: v.object({
      payments: v.array(
        v.object({ ...PurchaseSummarySchema.entries, reviewReasons: v.array(v.string()) }),
      ),
    }),
  },
  dismissIncidents: { request: PurchaseKeySchema, response: EmptySchema },
  exportOrders: {
    request: LedgerRequestSchema,
    response: v.object({ entries: v.array(LedgerEntrySchema), cursor: LedgerCursorSchema }),
  },
  eraseCustomer: {
    request: v.object({ email: EmailSchema }),
    response: v.object({ orderIds: v.array(IdSchema) }),
  },
  listAuditRecords: {
    request: v.object({ limit: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1000)) }),
    response: v.object({ records: v.array(AuditRecordSchema) }),
  },
};

export type OperatorFunctionName = keyof typeof operatorApi;
export type OperatorRequest<Name extends OperatorFunctionName> = v.InferOutput<
  (typeof operatorApi)[Name]['request']
>;
export type OperatorResponse<Name extends OperatorFunctionName> = v.InferOutput<
  (typeof operatorApi)[Name]['response']
>;
