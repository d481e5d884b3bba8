import { type Point, projectCoordinates, WORLD_WIDTH } from './projection';
import { createLandTest } from './worldData';

export type Size = { width: number; height: number };
export type Bounds = { minX: number; maxX: number; minY: number; maxY: number };

/** `origin` is the map position at the top left corner; `scale` is in points per map unit. */
export type Viewport = { origin: Point; scale: number };

const MAX_ROUTE_SCALE = 13;
const MAX_SINGLE_STOP_SCALE = 6;
const MIN_LAND_FRACTION = 0.12;
const MAX_SINGLE_STOP_LAND_FRACTION = 0.85;
const LAND_SAMPLE_SPACING = 16;
const ZOOM_OUT_FACTOR = 0.8;
/** The world view starts at the Bering Strait, so that no continent is split. */
const WORLD_VIEW_CORNER = projectCoordinates(79, -169);

function calculateBounds(points: Point[]): Bounds {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return {
    minX: Math.min(...xs),
    maxX: Math.max(...xs),
    minY: Math.min(...ys),
    maxY: Math.max(...ys),
  };
}

function calculateLandFraction({ origin, scale }: Viewport, { width, height }: Size): number {
  let landCount = 0;
  let sampleCount = 0;
  for (let y = height / 2; y < height; y += LAND_SAMPLE_SPACING) {
    const isLand = createLandTest(origin.y + y / scale);
    for (let x = 0; x < width; x += LAND_SAMPLE_SPACING) {
      sampleCount += 1;
      if (isLand(origin.x + x / scale)) landCount += 1;
    }
  }
  return landCount / sampleCount;
}

/** Shifts positions by one world width where that narrows the route, as across the Pacific. */
export function unwrapPositions<T extends Point>(positions: T[]): T[] {
  const candidates = positions.map((westmost) =>
    positions.map((point) =>
      point.x < westmost.x ? { ...point, x: point.x + WORLD_WIDTH } : point,
    ),
  );
  const calculateSpan = (points: Point[]): number => {
    const { minX, maxX } = calculateBounds(points);
    return maxX - minX;
  };
  return candidates.sort((a, b) => calculateSpan(a) - calculateSpan(b))[0] ?? [];
}

export function frameWorld({ width, height }: Size, topInset: number): Viewport {
  const scale = width / WORLD_WIDTH;
  // A header too low for the whole map shows the northern temperate zone.
  const top = Math.min(
    topInset - 24,
    height - (projectCoordinates(0, 0).y - WORLD_VIEW_CORNER.y) * scale,
  );
  return { origin: { x: WORLD_VIEW_CORNER.x, y: WORLD_VIEW_CORNER.y - top / scale }, scale };
}

/** Centres `positions` in `stopArea`, zoomed out far enough to show a recognisable coast. */
export function frameRoute(positions: Point[], size: Size, stopArea: Bounds): Viewport {
  const route = calculateBounds(positions);
  const centreAtScale = (scale: number): Viewport => ({
    scale,
    origin: {
      x: (route.minX + route.maxX - (stopArea.minX + stopArea.maxX) / scale) / 2,
      y: (route.minY + route.maxY - (stopArea.minY + stopArea.maxY) / scale) / 2,
    },
  });

  const showsCoast = (viewport: Viewport): boolean => {
    const landFraction = calculateLandFraction(viewport, size);
    const maxLandFraction = positions.length === 1 ? MAX_SINGLE_STOP_LAND_FRACTION : 1;
    return landFraction >= MIN_LAND_FRACTION && landFraction <= maxLandFraction;
  };

  let viewport = centreAtScale(
    Math.min(
      positions.length === 1 ? MAX_SINGLE_STOP_SCALE : MAX_ROUTE_SCALE,
      (stopArea.maxX - stopArea.minX) / (route.maxX - route.minX),
      (stopArea.maxY - stopArea.minY) / (route.maxY - route.minY),
    ),
  );
  while (viewport.scale * ZOOM_OUT_FACTOR > size.width / WORLD_WIDTH && !showsCoast(viewport)) {
    viewport = centreAtScale(viewport.scale * ZOOM_OUT_FACTOR);
  }
  return viewport;
}

export function projectToScreen({ x, y }: Point, { origin, scale }: Viewport): Point {
  return { x: (x - origin.x) * scale, y: (y - origin.y) * scale };
}
