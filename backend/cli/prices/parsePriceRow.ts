import type { PriceListNetwork } from '../../src/services/catalog/priceList';
import { type Cell, getCellText, isBlankRow, toHalfWidth } from './cell';
import { type CurrencyMention, isCurrencyMarker } from './currency';
import type { Column, Field, Header } from './findHeader';
import { parseAmount } from './parseAmount';
import { parseCountry } from './parseCountry';
import { deriveNetworkId, parseNetworkId, parseNetworkName, parseTechnology } from './parseNetwork';
import type { ParseResult, PriceFault } from './priceFileError';

export type NetworkIdentity = { countryCode: string; id: string; name: string };

export type PriceRow = {
  row: number;
  /** Present even if a price is refused, so that one run also reports the duplicates. */
  identity: NetworkIdentity | null;
  network: PriceListNetwork | null;
  currencyMentions: CurrencyMention[];
  faults: PriceFault[];
};

/** An unquoted decimal comma splits a price in two and moves every later cell to the right. */
function hasShiftedCells(header: Header, cells: Cell[]): boolean {
  const columnCount = header.cells.length;
  if (cells.length <= columnCount) return false;
  if (!isBlankRow(cells.slice(columnCount))) return true;

  // Only empty cells overflow. That hides a shift if the last column can take any value.
  const lastField = header.columns.find(({ index }) => index === columnCount - 1)?.field ?? 'id';
  const hasIntegerPrice = header.columns
    .filter(({ field }) => field === 'price_per_gb' || field === 'base_per_day')
    .some(({ index }) => /^\D*\d+$/.test(getCellText(cells[index])));
  return lastField === 'id' && hasIntegerPrice;
}

export function parsePriceRow(header: Header, cells: Cell[], row: number): PriceRow {
  const result: PriceRow = { row, identity: null, network: null, currencyMentions: [], faults: [] };
  if (hasShiftedCells(header, cells)) {
    const message = `${cells.length} cells under a header of ${header.cells.length}: put quotes around a value that contains the separator`;
    result.faults.push({ row, column: null, value: cells.map(getCellText).join(' | '), message });
    return result;
  }

  function locateCell(column: Column): Omit<PriceFault, 'message'> {
    return { row, column: column.title, value: getCellText(cells[column.index]) };
  }

  /** Yields undefined if the column is absent or its cell is refused. */
  function readField<Value>(
    field: Field,
    parseCell: (text: string, column: Column) => ParseResult<Value>,
  ): Value | undefined {
    let value: Value | undefined;
    for (const column of header.columns.filter((candidate) => candidate.field === field)) {
      const parsed = parseCell(getCellText(cells[column.index]), column);
      if ('error' in parsed) {
        result.faults.push({ ...locateCell(column), message: parsed.error });
      } else if (value !== undefined && value !== parsed.value) {
        result.faults.push({ ...locateCell(column), message: `the ${field} columns disagree` });
      } else {
        value = parsed.value;
      }
    }
    return value;
  }

  function parsePrice(_text: string, column: Column): ParseResult<number> {
    const amount = parseAmount(cells[column.index] ?? null, column.isInCents);
    if ('error' in amount) return amount;
    const marker = amount.value.currencyMarker;
    if (marker !== null) result.currencyMentions.push({ ...locateCell(column), marker });
    return { value: amount.value.cents };
  }

  function parseCurrency(text: string, column: Column): ParseResult<string> {
    const marker = toHalfWidth(text);
    if (marker === '') return { value: marker };
    if (!isCurrencyMarker(marker)) return { error: 'unknown currency: use a code such as EUR' };
    result.currencyMentions.push({ ...locateCell(column), marker });
    return { value: marker };
  }

  const countryCode = readField('country', parseCountry);
  const name = readField('network', parseNetworkName);
  const technology = readField('technology', parseTechnology);
  const explicitId = readField('id', parseNetworkId);
  readField('currency', parseCurrency);
  const pricePerGbCents = readField('price_per_gb', parsePrice);
  const basePerDayCents = readField('base_per_day', parsePrice);

  if (countryCode === undefined || name === undefined) return result;
  const id = explicitId ?? deriveNetworkId(countryCode, name);
  result.identity = { countryCode, id, name };
  if (technology !== undefined && pricePerGbCents !== undefined && basePerDayCents !== undefined) {
    result.network = { id, name, technology, pricePerGbCents, basePerDayCents };
  }
  return result;
}
