import type { Size, Viewport } from './viewport';
import { createLandTest } from './worldData';

/**
 * Builds one horizontal line for each run of land on a hexagonal grid. Stroked with round dashes
 * `dotSpacing` apart, a few hundred lines draw several thousand dots.
 */
export function buildLandPath({ origin, scale }: Viewport, size: Size, dotSpacing: number): string {
  const rowSpacing = (dotSpacing * Math.sqrt(3)) / 2;
  const lines: string[] = [];

  for (let rowIndex = 0; rowIndex * rowSpacing < size.height; rowIndex += 1) {
    const y = rowIndex * rowSpacing;
    const isLand = createLandTest(origin.y + y / scale);
    let x = ((rowIndex % 2) * dotSpacing) / 2;
    while (x < size.width) {
      const startX = x;
      while (x < size.width && isLand(origin.x + x / scale)) x += dotSpacing;
      if (x > startX) lines.push(`M${startX} ${y.toFixed(1)}H${x - dotSpacing / 2}`);
      x += dotSpacing;
    }
  }
  return lines.join('');
}
