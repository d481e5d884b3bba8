import { spacing } from '../../theme';

/** Row keys from top to bottom, and the measured height of each row. */
export type RowLayout = { keys: string[]; heights: Record<string, number> };

const ROW_GAP = spacing.sm;
const UNMEASURED_ROW_HEIGHT = 64;

function getRowHeight({ heights }: RowLayout, key: string): number {
  'worklet';
  return heights[key] ?? UNMEASURED_ROW_HEIGHT;
}

export function calculateRowTop(layout: RowLayout, index: number): number {
  'worklet';
  return layout.keys
    .slice(0, index)
    .reduce((top, key) => top + getRowHeight(layout, key) + ROW_GAP, 0);
}

export function calculateListHeight(layout: RowLayout): number {
  'worklet';
  return Math.max(0, calculateRowTop(layout, layout.keys.length) - ROW_GAP);
}

/** The `top` of the row `key` in the last position. */
export function calculateMaxTop(layout: RowLayout, key: string): number {
  'worklet';
  return calculateListHeight(layout) - getRowHeight(layout, key);
}

/** The order of the keys with `draggedKey` at `top`. It passes a row at that row's middle. */
export function reorderKeys(layout: RowLayout, draggedKey: string, top: number): string[] {
  'worklet';
  const others = { keys: layout.keys.filter((key) => key !== draggedKey), heights: layout.heights };
  const index = others.keys.filter(
    (key, otherIndex) => calculateRowTop(others, otherIndex) + getRowHeight(others, key) / 2 < top,
  ).length;
  return others.keys.slice(0, index).concat(draggedKey, others.keys.slice(index));
}
