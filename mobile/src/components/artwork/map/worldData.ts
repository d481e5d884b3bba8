import { type Point, WORLD_WIDTH } from './projection';
import generated from './worldData.generated.json';

const CELLS_PER_UNIT = generated.columnCount / WORLD_WIDTH;
const countryPositions: Record<string, number[] | undefined> = generated.countryPositions;

/** Each encoded row has the base-36 lengths of alternating sea and land runs, from the west. */
const encodedRows = generated.landRows.split('|');
const decodedRows = new Map<number, Uint8Array>();

function decodeRow(rowIndex: number): Uint8Array {
  const cells = new Uint8Array(generated.columnCount);
  let columnIndex = 0;
  encodedRows[rowIndex]?.split(' ').forEach((encodedLength, runIndex) => {
    const runLength = parseInt(encodedLength, 36);
    cells.fill(runIndex % 2, columnIndex, columnIndex + runLength);
    columnIndex += runLength;
  });
  decodedRows.set(rowIndex, cells);
  return cells;
}

/** Returns a test for the `x` values of one parallel. The map repeats to the east and west. */
export function createLandTest(y: number): (x: number) => boolean {
  const rowIndex = Math.floor(y * CELLS_PER_UNIT);
  const cells = decodedRows.get(rowIndex) ?? decodeRow(rowIndex);
  const { length } = cells;
  return (x) => cells[((Math.floor(x * CELLS_PER_UNIT) % length) + length) % length] === 1;
}

export function findCountryPosition(countryCode: string): Point | null {
  const [x, y] = countryPositions[countryCode] ?? [];
  return x === undefined || y === undefined ? null : { x, y };
}
