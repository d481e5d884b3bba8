import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { extname } from 'node:path';

import Papa from 'papaparse';

import type { CommandContext } from '../commandContext';
import { escapeFormula } from '../prices/cell';
import { formatCount } from './format';

/** `rows` starts with the header. `data` is the same content for `--json`. */
type Spreadsheet = { rows: (string | number)[][]; data: unknown };

/** Without it, Excel reads UTF-8 as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';

function formatDelimitedText(rows: Spreadsheet['rows'], delimiter: string): string {
  return Papa.unparse(rows, { delimiter, newline: '\n' });
}

async function encodeFile(rows: Spreadsheet['rows'], extension: string): Promise<string | Buffer> {
  switch (extension) {
    case '.csv':
      return `${BYTE_ORDER_MARK}${formatDelimitedText(rows, ',')}\n`;
    case '.tsv':
      return `${BYTE_ORDER_MARK}${formatDelimitedText(rows, '\t')}\n`;
    case '.xlsx': {
      const { default: writeXlsxFile } = await import('write-excel-file/node');
      return writeXlsxFile(rows).toBuffer();
    }
    default:
      throw new Error(`file must end in .csv, .tsv or .xlsx, received "${extension}"`);
  }
}

/** Writes to `file`, or to standard output if it is undefined. No cell can run as a formula. */
export async function writeSpreadsheet(
  context: CommandContext,
  file: string | undefined,
  { rows: unescapedRows, data }: Spreadsheet,
): Promise<void> {
  const rows = unescapedRows.map((cells) =>
    cells.map((cell) => (typeof cell === 'string' ? escapeFormula(cell) : cell)),
  );
  if (file === undefined) {
    context.printResult(data, () => formatDelimitedText(rows, ','));
    return;
  }
  const path = context.resolvePath(file);
  const content = await encodeFile(rows, extname(path).toLowerCase());
  if (existsSync(path)) {
    context.printNote(`${path} exists.`);
    await context.requireConfirmation('Overwrite it?');
  }
  await writeFile(path, content);
  const rowCount = rows.length - 1;
  context.printResult(
    { path, rowCount },
    () => `Wrote ${formatCount(rowCount, 'row')} to ${path}.`,
  );
}
