import { CENTS_PER_UNIT } from '@farhop/core';
import stringWidth from 'string-width';

/** Aligns columns by their width in a terminal, where a CJK character takes two cells. */
export function formatTable(head: string[], rows: (string | number)[][]): string {
  const textRows = rows.map((cells) => cells.map(String));
  const widths = head.map((title, index) =>
    textRows.reduce(
      (width, cells) => Math.max(width, stringWidth(cells[index] ?? '')),
      title.length,
    ),
  );
  const padCell = (text: string, index: number): string =>
    text + ' '.repeat((widths[index] ?? 0) - stringWidth(text));
  return [head, widths.map((width) => '-'.repeat(width)), ...textRows]
    .map((cells) => cells.map(padCell).join('  ').trimEnd())
    .join('\n');
}

export function formatAmount(cents: number): string {
  return (cents / CENTS_PER_UNIT).toFixed(2);
}

export function formatTotal(purchase: { totalCents: number; currency: string }): string {
  return `${formatAmount(purchase.totalCents)} ${purchase.currency}`;
}

export function formatUtcTime(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, 19).replace('T', ' ');
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** `cancelledByOperator` becomes `cancelled by operator`. */
export function formatCode(code: string): string {
  return code.replace(
    /PayPal|[A-Z]/g,
    (match) => ` ${match === 'PayPal' ? match : match.toLowerCase()}`,
  );
}
