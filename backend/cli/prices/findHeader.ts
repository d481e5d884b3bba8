import { type Cell, getCellText, splitIntoWords } from './cell';
import { isCurrencyMarker } from './currency';
import { createFileError, type PriceFault, PriceFileError } from './priceFileError';

export const MAX_HEADER_ROW = 50;

export const REQUIRED_FIELDS = [
  'country',
  'network',
  'technology',
  'price_per_gb',
  'base_per_day',
] as const;
export type Field = (typeof REQUIRED_FIELDS)[number] | 'id' | 'currency';

export type Column = {
  field: Field;
  index: number;
  title: string;
  isInCents: boolean;
  /** From a title such as `Price per GB (EUR)`. */
  currencyMarker: string | null;
};

export type Header = { rowIndex: number; cells: Cell[]; columns: Column[] };

const FIELDS_BY_TITLE = new Map<string, Field>([
  ['country', 'country'],
  ['countrycode', 'country'],
  ['countryname', 'country'],
  ['network', 'network'],
  ['networkname', 'network'],
  ['technology', 'technology'],
  ['pricepergb', 'price_per_gb'],
  ['pricepergbcents', 'price_per_gb'],
  ['baseperday', 'base_per_day'],
  ['baseperdaycents', 'base_per_day'],
  ['id', 'id'],
  ['networkid', 'id'],
  ['currency', 'currency'],
]);

const TITLE_WITH_CURRENCY = /^(.+?(?:gb|day|cents))[\s_([]*(?:in )?([^\s_()[\]]+)[)\]]?$/i;

function parseColumn(cell: Cell, index: number): Column | null {
  const title = getCellText(cell);
  if (title.length > 60) return null;
  const [, name = title, suffix = ''] = TITLE_WITH_CURRENCY.exec(title) ?? [];
  const currencyMarker = suffix !== '' && isCurrencyMarker(suffix) ? suffix : null;
  const key = splitIntoWords(currencyMarker === null ? title : name).join('');
  const field = FIELDS_BY_TITLE.get(key);
  return field ? { field, index, title, isInCents: key.endsWith('cents'), currencyMarker } : null;
}

export function listMissingFields({ columns }: Header): Field[] {
  return REQUIRED_FIELDS.filter((field) => !columns.some((column) => column.field === field));
}

/** The first row that names the most required columns. Rows above it are a title. */
export function findHeader(rows: Cell[][]): Header {
  return rows.slice(0, MAX_HEADER_ROW).reduce<Header>(
    (best, cells, rowIndex) => {
      const columns = cells.map(parseColumn).filter((column) => column !== null);
      const header = { rowIndex, cells, columns };
      return listMissingFields(header).length < listMissingFields(best).length ? header : best;
    },
    { rowIndex: 0, cells: [], columns: [] },
  );
}

export function validateHeader(header: Header): void {
  if (header.columns.length === 0) {
    throw createFileError(
      `no header in the first ${MAX_HEADER_ROW} rows: one row must name the columns ${REQUIRED_FIELDS.join(', ')}`,
    );
  }
  const row = header.rowIndex + 1;
  const missingFaults = listMissingFields(header).map((field): PriceFault => {
    return { row, column: field, value: null, message: 'the header has no such column' };
  });
  // A code and a name can both give the country. `parsePriceRow` checks that they agree.
  const duplicateFaults = header.columns
    .filter(({ field }) => field !== 'country')
    .filter((column) => header.columns.find(({ field }) => field === column.field) !== column)
    .map(({ field, title }): PriceFault => {
      return { row, column: title, value: null, message: `${field} has two columns: remove one` };
    });
  const faults = [...missingFaults, ...duplicateFaults];
  if (faults.length > 0) throw new PriceFileError(faults);
}
