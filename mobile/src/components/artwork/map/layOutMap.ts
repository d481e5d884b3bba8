import { type Arcs, buildArcs } from './buildArcs';
import { buildLandPath } from './buildLandPath';
import { type Marker, NUMBERED_RADIUS, positionMarkers, type StopPoint } from './positionMarkers';
import { frameRoute, frameWorld, projectToScreen, type Size, unwrapPositions } from './viewport';
import { findCountryPosition } from './worldData';

export type MapLayout = { landPath: string; dotSpacing: number; arcs: Arcs; markers: Marker[] };

const MARKER_MARGIN = NUMBERED_RADIUS + 10;
const SIDE_MARGIN = 44;
const SHEET_OVERLAP = 24;
const WORLD_DOT_SPACING = 3;
const ROUTE_DOT_SPACING = 5;
/** Below this scale, islands such as New Zealand need the world's finer dots. */
const MIN_ROUTE_DOT_SCALE = 3;

function locateStops(countryCodes: string[]): StopPoint[] {
  return countryCodes.flatMap((countryCode, stopIndex) => {
    const position = findCountryPosition(countryCode);
    return position === null ? [] : [{ ...position, countryCode, stopNumber: stopIndex + 1 }];
  });
}

/** Shows the world if there is no stop, or no room for one below `topInset`. */
export function layOutMap(countryCodes: string[], size: Size, topInset: number): MapLayout {
  const stops = unwrapPositions(locateStops(countryCodes));
  const stopArea = {
    minX: SIDE_MARGIN,
    maxX: size.width - SIDE_MARGIN,
    minY: topInset + MARKER_MARGIN,
    maxY: size.height - SHEET_OVERLAP - MARKER_MARGIN,
  };

  if (stops.length === 0 || stopArea.maxY <= stopArea.minY || stopArea.maxX <= stopArea.minX) {
    return {
      landPath: buildLandPath(frameWorld(size, topInset), size, WORLD_DOT_SPACING),
      dotSpacing: WORLD_DOT_SPACING,
      arcs: buildArcs([], topInset),
      markers: [],
    };
  }

  const viewport = frameRoute(stops, size, stopArea);
  const dotSpacing = viewport.scale < MIN_ROUTE_DOT_SCALE ? WORLD_DOT_SPACING : ROUTE_DOT_SPACING;
  const markers = positionMarkers(
    stops.map((stop) => ({ ...stop, ...projectToScreen(stop, viewport) })),
    stopArea,
  );
  return {
    landPath: buildLandPath(viewport, size, dotSpacing),
    dotSpacing,
    arcs: buildArcs(markers, topInset + 2),
    markers,
  };
}
