import type { Point } from './projection';

/** `maxLength` is an upper bound of the path's length, which is enough for a dash animation. */
export type Arcs = { path: string; maxLength: number };

const CURVATURE = 0.36;
const MAX_BEND = 44;

/** Bends each leg towards the north, but keeps it below `minY`. */
function calculateControlPoint(from: Point, to: Point, minY: number): Point {
  const [deltaX, deltaY] = [to.x - from.x, to.y - from.y];
  const bend = Math.min(CURVATURE, MAX_BEND / Math.hypot(deltaX, deltaY)) * (deltaX < 0 ? -1 : 1);
  // The control point of a quadratic curve whose apex touches `minY`.
  const minControlY = minY - Math.sqrt((from.y - minY) * (to.y - minY));
  return {
    x: from.x + deltaX / 2 + deltaY * bend,
    y: Math.max(minControlY, from.y + deltaY / 2 - deltaX * bend),
  };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

export function buildArcs([first, ...rest]: Point[], minY: number): Arcs {
  if (first === undefined) return { path: '', maxLength: 0 };
  const arcs = { path: `M${formatPoint(first)}`, maxLength: 0 };
  let from = first;
  for (const to of rest) {
    const control = calculateControlPoint(from, to, minY);
    arcs.path += `Q${formatPoint(control)} ${formatPoint(to)}`;
    arcs.maxLength += Math.hypot(control.x - from.x, control.y - from.y);
    arcs.maxLength += Math.hypot(to.x - control.x, to.y - control.y);
    from = to;
  }
  return arcs;
}
