import { IdSchema, TimestampSchema } from '@farhop/core';
import * as v from 'valibot';

/** Who made a change: an operator's e-mail address, or the name of the project's credentials. */
export type Actor = { uid: string | null; name: string };

export const AuditRecordSchema = v.object({
  action: v.picklist([
    'importCatalog',
    'restoreCatalog',
    'revokeLinks',
    'resendLink',
    'replaceEmail',
    'refundOrder',
    'dismissIncidents',
    'eraseCustomer',
    'grantRole',
    'revokeRole',
  ]),
  actorUid: v.nullable(v.string()),
  actorName: v.string(),
  orderId: v.nullable(IdSchema),
  /** Never a customer's e-mail address, because audit records outlive an erasure. */
  detail: v.nullable(v.string()),
  createdAt: TimestampSchema,
});
export type AuditRecord = v.InferOutput<typeof AuditRecordSchema>;
