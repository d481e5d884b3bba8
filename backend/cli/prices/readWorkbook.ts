import readXlsxFile, { type Sheet } from 'read-excel-file/node';

import { assertWorkbookSize } from './assertWorkbookSize';
import type { Cell } from './cell';
import { findHeader, listMissingFields } from './findHeader';
import { createFileError, PriceFileError } from './priceFileError';

async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertWorkbookSize(bytes);
    return await readXlsxFile(bytes);
  } catch (error) {
    if (error instanceof PriceFileError) throw error;
    throw createFileError('the file is not a readable workbook: save it as .xlsx or "CSV UTF-8"');
  }
}

function formatSheetNames(sheets: Sheet[]): string {
  return sheets.map(({ sheet }) => JSON.stringify(sheet)).join(', ');
}

function selectSheet(sheets: Sheet[], sheetName: string | undefined): Sheet | undefined {
  if (sheetName !== undefined) return sheets.find(({ sheet }) => sheet === sheetName);

  const missingCounts = sheets.map(({ data }) => listMissingFields(findHeader(data)).length);
  const priceSheets = sheets.filter((_sheet, index) => missingCounts[index] === 0);
  if (priceSheets.length > 1) {
    throw createFileError(
      `the sheets ${formatSheetNames(priceSheets)} each have a price list: choose one with --sheet`,
    );
  }
  return sheets[missingCounts.indexOf(Math.min(...missingCounts))];
}

export async function readWorkbook(
  bytes: Buffer,
  sheetName: string | undefined,
): Promise<{ rows: Cell[][]; notes: string[] }> {
  const sheets = await readSheets(bytes);
  const selectedSheet = selectSheet(sheets, sheetName);
  if (!selectedSheet) {
    throw createFileError(`no such sheet: the workbook has ${formatSheetNames(sheets)}`);
  }
  const otherSheets = sheets.filter((sheet) => sheet !== selectedSheet);
  return {
    rows: selectedSheet.data,
    notes: otherSheets.length > 0 ? [`Ignored sheets: ${formatSheetNames(otherSheets)}.`] : [],
  };
}
