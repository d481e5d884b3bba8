export type Point = { x: number; y: number };

/** Map units: 1 is one degree of longitude. `x` starts at 180° W and `y` at `NORTH_LATITUDE`. */
export const WORLD_WIDTH = 360;
const NORTH_LATITUDE = 80;
export const SOUTH_LATITUDE = -57;

function calculateMercatorY(latitude: number): number {
  return (Math.asinh(Math.tan((latitude * Math.PI) / 180)) * 180) / Math.PI;
}

export function projectCoordinates(latitude: number, longitude: number): Point {
  const visibleLatitude = Math.min(NORTH_LATITUDE, Math.max(SOUTH_LATITUDE, latitude));
  return {
    x: longitude + WORLD_WIDTH / 2,
    y: calculateMercatorY(NORTH_LATITUDE) - calculateMercatorY(visibleLatitude),
  };
}
