import { strFromU8, unzipSync } from 'fflate';

import { createFileError } from './priceFileError';

const MAX_UNPACKED_MB = 20;
const MAX_CELL_COUNT = 1_000_000;

const SHEET_PATH = /worksheets\/[^/]+\.xml$/;
/** A cell element with content. Cells that only have a format are self-closing. */
const FILLED_CELL = /<c r="([A-Z]{1,3})(\d+)"[^<>/]*>(?!<\/c>)/g;

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The reader allocates the whole rectangle up to the last value, however empty it is. */
function assertSheetExtent(sheetXml: string): void {
  let lastColumn = 'A';
  let lastRow = 1;
  for (const [, column = 'A', row] of sheetXml.matchAll(FILLED_CELL)) {
    if (getColumnNumber(column) > getColumnNumber(lastColumn)) lastColumn = column;
    lastRow = Math.max(lastRow, Number(row));
  }
  if (getColumnNumber(lastColumn) * lastRow > MAX_CELL_COUNT) {
    throw createFileError(
      `a sheet has values as far as column ${lastColumn} and row ${lastRow}: the limit is ${MAX_CELL_COUNT} cells`,
    );
  }
}

/** A small archive can hold a sheet that exhausts the memory, so this runs before it is read. */
export function assertWorkbookSize(bytes: Buffer): void {
  let unpackedByteCount = 0;
  const sheets = unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_MB * 1e6) {
        throw createFileError(
          `the workbook unpacks to over ${MAX_UNPACKED_MB} MB: save the price sheet on its own`,
        );
      }
      return SHEET_PATH.test(name);
    },
  });
  for (const sheet of Object.values(sheets)) assertSheetExtent(strFromU8(sheet));
}
