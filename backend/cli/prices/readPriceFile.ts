import { readFile, stat } from 'node:fs/promises';

import { parsePriceTable, type PriceFile } from './parsePriceTable';
import { createFileError } from './priceFileError';
import { readDelimitedText } from './readDelimitedText';

export const MAX_FILE_MB = 2;
const ZIP_SIGNATURE = 'PK\x03\x04';

export type PriceFileOptions = { currency?: string; sheet?: string };

/** The content decides between XLSX and text, because extensions are often wrong. */
export async function parsePriceFile(
  bytes: Buffer,
  { currency, sheet }: PriceFileOptions = {},
): Promise<PriceFile> {
  if (bytes.toString('latin1', 0, ZIP_SIGNATURE.length) !== ZIP_SIGNATURE) {
    return parsePriceTable(readDelimitedText(bytes), currency);
  }
  const { readWorkbook } = await import('./readWorkbook');
  const { rows, notes } = await readWorkbook(bytes, sheet);
  const priceFile = parsePriceTable(rows, currency);
  return { ...priceFile, notes: [...notes, ...priceFile.notes] };
}

export async function readPriceFile(path: string, options?: PriceFileOptions): Promise<PriceFile> {
  const stats = await stat(path).catch(() => null);
  if (!stats?.isFile()) throw createFileError(`${path} does not exist or is not a file`);
  if (stats.size > MAX_FILE_MB * 1e6) {
    throw createFileError(`the file has ${stats.size} bytes: the limit is ${MAX_FILE_MB} MB`);
  }
  return parsePriceFile(await readFile(path), options);
}
