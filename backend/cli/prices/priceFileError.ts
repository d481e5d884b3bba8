/** `row` is 1-based, as a spreadsheet shows it. A null location means the whole row or file. */
export type PriceFault = {
  row: number | null;
  column: string | null;
  value: string | null;
  message: string;
};

/** What a cell parser returns: the value, or why the cell is refused. */
export type ParseResult<Value> = { value: Value } | { error: string };

function formatFault({ row, column, value, message }: PriceFault): string {
  const location = [
    row === null ? null : `row ${row}`,
    column === null ? null : `column ${JSON.stringify(column)}`,
    value === null ? null : `value ${JSON.stringify(value.slice(0, 80))}`,
  ].filter((part) => part !== null);
  return location.length === 0 ? message : `${location.join(', ')}: ${message}`;
}

export class PriceFileError extends Error {
  override readonly name = 'PriceFileError';
  readonly faults: PriceFault[];

  constructor(faults: PriceFault[]) {
    const sortedFaults = [...faults].sort((first, second) => (first.row ?? 0) - (second.row ?? 0));
    super(['The price file was refused.', ...sortedFaults.map(formatFault)].join('\n  '));
    this.faults = sortedFaults;
  }
}

export function createFileError(message: string): PriceFileError {
  return new PriceFileError([{ row: null, column: null, value: null, message }]);
}
