import type { Point } from './projection';
import { separateMarkers } from './separateMarkers';
import type { Bounds } from './viewport';

export type StopPoint = Point & { countryCode: string; stopNumber: number };
export type Marker = StopPoint & { radius: number };

export const NUMBERED_RADIUS = 11;
const NUMBERED_GAP = 8;
const DOT_RADIUS = 3.5;
const DOT_GAP = 3;
/** Beyond this distance from its position, a marker appears to be in another country. */
const MAX_DISPLACEMENT = 2 * NUMBERED_RADIUS;

/** Numbers every stop if the markers fit near their positions, otherwise only the first and last. */
export function positionMarkers(stops: StopPoint[], bounds: Bounds): Marker[] {
  const numberedMarkers = separateMarkers(
    stops.map((stop) => ({ ...stop, radius: NUMBERED_RADIUS, origin: stop })),
    NUMBERED_GAP,
    bounds,
  );
  const isCrowded = numberedMarkers.some(
    ({ x, y, origin }) => Math.hypot(x - origin.x, y - origin.y) > MAX_DISPLACEMENT,
  );
  if (!isCrowded) return numberedMarkers;

  const compactMarkers = stops.map((stop, index) => ({
    ...stop,
    radius: index === 0 || index === stops.length - 1 ? NUMBERED_RADIUS : DOT_RADIUS,
  }));
  return separateMarkers(compactMarkers, DOT_GAP, bounds);
}
