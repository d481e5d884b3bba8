import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { getCellText } from './cell';
import { findHeader, listMissingFields, MAX_HEADER_ROW } from './findHeader';
import { createFileError, type PriceFault, PriceFileError } from './priceFileError';

const DELIMITERS = [',', ';', '\t', '|'];
const REPLACEMENT_CHARACTER = '\uFFFD';
const SAVE_ADVICE = 'save the file as "CSV UTF-8" or as an Excel workbook (.xlsx)';

/** Counting separators fails on titles and decimal commas, so the header decides. */
function findDelimiter(text: string): string {
  const missingCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW });
    return listMissingFields(findHeader(data)).length;
  });
  return DELIMITERS[missingCounts.indexOf(Math.min(...missingCounts))] ?? ',';
}

/** The parser recognizes a quote only directly after the delimiter, not in `a, "b"`. */
function removePaddedQuotes(value: string): string {
  return /^ +"(.*)" *$/.exec(value)?.[1]?.replaceAll('""', '"') ?? value;
}

function findUndecodableCells(rows: string[][]): PriceFault[] {
  const header = findHeader(rows);
  return rows.flatMap((cells, rowIndex) =>
    cells.flatMap((value, columnIndex) => {
      if (!value.includes(REPLACEMENT_CHARACTER)) return [];
      const column = getCellText(header.cells[columnIndex]) || String(columnIndex + 1);
      return { row: rowIndex + 1, column, value, message: `the text is not UTF-8: ${SAVE_ADVICE}` };
    }),
  );
}

/** Reads CSV or TSV in UTF-8, or in UTF-16 with a byte order mark. */
export function readDelimitedText(bytes: Uint8Array): string[][] {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  if (text.includes('\0')) throw createFileError(`the file is not UTF-8 text: ${SAVE_ADVICE}`);

  const { data: rows, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    newline: '\n',
    transform: removePaddedQuotes,
  });
  if (text.includes(REPLACEMENT_CHARACTER)) throw new PriceFileError(findUndecodableCells(rows));

  // Cell boundaries are unknown after a stray quote, so only the first error is reliable.
  const [quoteError] = errors;
  if (quoteError) {
    const message = 'a quote is not closed, or has text after it: write a quote in a cell as ""';
    const row = (quoteError.row ?? 0) + 1;
    throw new PriceFileError([{ row, column: null, value: null, message }]);
  }
  return rows;
}
