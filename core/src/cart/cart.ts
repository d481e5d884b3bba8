import * as v from 'valibot';

import { DEFAULT_DATA_GB, DEFAULT_DAYS } from '../limits';
import { DataGbSchema, DaysSchema } from '../schemas/quote';
import { StopSelectionListSchema } from '../schemas/route';

export const CartSchema = v.object({
  stops: StopSelectionListSchema,
  dataGb: DataGbSchema,
  days: DaysSchema,
});
export type Cart = v.InferOutput<typeof CartSchema>;

export const EMPTY_CART: Cart = { stops: [], dataGb: DEFAULT_DATA_GB, days: DEFAULT_DAYS };
