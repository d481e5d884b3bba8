import * as v from 'valibot';

import { MAX_NETWORKS_PER_COUNTRY, MAX_STOP_COUNT } from '../limits';
import { NetworkIdSchema, NetworkSchema } from './catalog';
import { CountryCodeSchema, hasUniqueValues } from './primitives';

/** A stop as the client sends it: ids only, never prices. Its position is its array index. */
const StopSelectionSchema = v.object({
  countryCode: CountryCodeSchema,
  networkIds: v.pipe(
    v.array(NetworkIdSchema),
    v.nonEmpty('networkIds must have at least 1 item'),
    v.maxLength(MAX_NETWORKS_PER_COUNTRY),
    v.check(hasUniqueValues, 'networkIds must not contain duplicates'),
  ),
});
export type StopSelection = v.InferOutput<typeof StopSelectionSchema>;

export const StopSelectionListSchema = v.pipe(
  v.array(StopSelectionSchema),
  v.maxLength(
    MAX_STOP_COUNT,
    (issue) => `stops must have at most ${MAX_STOP_COUNT} items, received ${issue.received}`,
  ),
  v.check(
    (stops) => hasUniqueValues(stops.map((stop) => stop.countryCode)),
    'stops must not contain a countryCode twice',
  ),
);

/** A stop with its selected networks and their prices. */
export const StopSchema = v.object({
  countryCode: CountryCodeSchema,
  networks: v.pipe(v.array(NetworkSchema), v.nonEmpty()),
});
export type Stop = v.InferOutput<typeof StopSchema>;
