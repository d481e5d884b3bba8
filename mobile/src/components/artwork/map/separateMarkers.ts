import type { Point } from './projection';
import type { Bounds } from './viewport';

const MAX_ITERATION_COUNT = 200;
/** Markers are moved slightly further than needed, so that the iteration ends. */
const OVERSHOOT = 0.5;

function moveWithin(point: Point, angle: number, distance: number, bounds: Bounds): void {
  point.x = Math.min(bounds.maxX, Math.max(bounds.minX, point.x + Math.cos(angle) * distance));
  point.y = Math.min(bounds.maxY, Math.max(bounds.minY, point.y + Math.sin(angle) * distance));
}

/** Moves `points` apart, inside `bounds`, until the gap between each pair is at least `minGap`. */
export function separateMarkers<T extends Point & { radius: number }>(
  points: T[],
  minGap: number,
  bounds: Bounds,
): T[] {
  const markers = points.map((point) => ({ ...point }));
  const pairs = markers.flatMap((first, index) =>
    markers.slice(index + 1).map((second) => ({ first, second })),
  );

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration += 1) {
    let hasOverlap = false;
    for (const { first, second } of pairs) {
      const minDistance = first.radius + minGap + second.radius;
      const overlap = minDistance - Math.hypot(second.x - first.x, second.y - first.y);
      if (overlap <= 0) continue;
      hasOverlap = true;
      const angle = Math.atan2(second.y - first.y, second.x - first.x);
      moveWithin(first, angle, -overlap / 2 - OVERSHOOT, bounds);
      moveWithin(second, angle, overlap / 2 + OVERSHOOT, bounds);
    }
    if (!hasOverlap) break;
  }
  return markers;
}
