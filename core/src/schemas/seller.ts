import * as v from 'valibot';

import { EmailSchema } from './primitives';

const RequiredTextSchema = v.pipe(v.string(), v.trim(), v.nonEmpty());
const UrlSchema = v.pipe(v.string(), v.url());

/** The seller's legal details, shown at Checkout and on receipts. */
export const SellerSchema = v.object({
  name: RequiredTextSchema,
  address: RequiredTextSchema,
  supportEmail: EmailSchema,
  termsUrl: UrlSchema,
  privacyUrl: UrlSchema,
});
export type Seller = v.InferOutput<typeof SellerSchema>;
