import {
  MAX_NETWORK_COUNT,
  type PriceListCountry,
  type PriceListNetwork,
} from '../../src/services/catalog/priceList';
import { type Cell, getCellText, isBlankRow } from './cell';
import { type CurrencyMention, resolveCurrency } from './currency';
import { findConflicts } from './findConflicts';
import { findHeader, type Header, validateHeader } from './findHeader';
import { parsePriceRow, type PriceRow } from './parsePriceRow';
import { createFileError, PriceFileError } from './priceFileError';

export type PriceFile = {
  /** Null if neither the file nor `--currency` names one. */
  currency: string | null;
  countries: PriceListCountry[];
  /** What was left unread, so that nothing is skipped silently. */
  notes: string[];
};

function isRepeatedHeader(header: Header, cells: Cell[]): boolean {
  return header.columns.every(({ index, title }) => getCellText(cells[index]) === title);
}

function listIgnoredParts(header: Header, rows: Cell[][]): string[] {
  const titleNotes = rows.slice(0, header.rowIndex).flatMap((cells, rowIndex) => {
    const text = cells.map(getCellText).filter(Boolean).join(' ').slice(0, 60);
    return text ? `Ignored row ${rowIndex + 1}, above the header: ${JSON.stringify(text)}.` : [];
  });
  const ignoredTitles = header.cells
    .filter((_cell, cellIndex) => !header.columns.some(({ index }) => index === cellIndex))
    .map(getCellText)
    .filter(Boolean)
    .map((title) => JSON.stringify(title));
  const columnNotes =
    ignoredTitles.length > 0 ? [`Ignored columns: ${ignoredTitles.join(', ')}.`] : [];
  return [...titleNotes, ...columnNotes];
}

function listHeaderCurrencies({ columns, rowIndex }: Header): CurrencyMention[] {
  return columns.flatMap(({ title, currencyMarker: marker }) =>
    marker === null ? [] : { row: rowIndex + 1, column: title, value: marker, marker },
  );
}

function groupByCountry(priceRows: PriceRow[]): PriceListCountry[] {
  const networksByCountry = new Map<string, PriceListNetwork[]>();
  for (const { identity, network } of priceRows) {
    if (!identity || !network) continue;
    const networks = networksByCountry.get(identity.countryCode) ?? [];
    networksByCountry.set(identity.countryCode, [...networks, network]);
  }
  return [...networksByCountry].map(([code, networks]) => ({ code, networks }));
}

/** Throws a `PriceFileError` with every fault, or returns the networks in the order of `rows`. */
export function parsePriceTable(rows: Cell[][], expectedCurrency?: string): PriceFile {
  const header = findHeader(rows);
  validateHeader(header);

  const dataRows: { cells: Cell[]; row: number }[] = [];
  for (const [rowIndex, cells] of rows.entries()) {
    if (rowIndex <= header.rowIndex || isBlankRow(cells) || isRepeatedHeader(header, cells))
      continue;
    dataRows.push({ cells, row: rowIndex + 1 });
    if (dataRows.length > MAX_NETWORK_COUNT) {
      throw createFileError(
        `the file has too many rows: the limit is ${MAX_NETWORK_COUNT} networks`,
      );
    }
  }
  if (dataRows.length === 0) throw createFileError('the file has no rows under its header');

  const priceRows = dataRows.map(({ cells, row }) => parsePriceRow(header, cells, row));
  const optionMentions = expectedCurrency
    ? [{ row: null, column: null, value: expectedCurrency, marker: expectedCurrency }]
    : [];
  const { currency, faults: currencyFaults } = resolveCurrency([
    ...optionMentions,
    ...listHeaderCurrencies(header),
    ...priceRows.flatMap((priceRow) => priceRow.currencyMentions),
  ]);
  const faults = [
    ...priceRows.flatMap((priceRow) => priceRow.faults),
    ...findConflicts(header, priceRows),
    ...currencyFaults,
  ];
  if (faults.length > 0) throw new PriceFileError(faults);
  return { currency, countries: groupByCountry(priceRows), notes: listIgnoredParts(header, rows) };
}
