import * as v from 'valibot';

/** The response of `POST /esim`. `html` is rendered and escaped by the server. */
export const LinkResponseSchema = v.variant('status', [
  v.object({ status: v.literal('found'), html: v.string() }),
  v.object({ status: v.picklist(['invalid', 'preparing', 'cancelled']) }),
]);
export type LinkResponse = v.InferOutput<typeof LinkResponseSchema>;
