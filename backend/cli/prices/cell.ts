/** A number or date comes only from XLSX, where the cell's type removes any doubt about its format. */
export type Cell = string | number | boolean | Date | null;

/** A spreadsheet runs such text as a formula. Leading apostrophes match, so escaping is reversible. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

const INVISIBLE_CHARACTERS = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\uFEFF]/g;

/** The text that a reader sees in the cell, without padding or invisible characters. */
export function getCellText(cell: Cell | undefined): string {
  const text = cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? '');
  return text.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').replace(/\s+/g, ' ').trim();
}

/** East Asian keyboards type １．２０ for 1.20. */
export function toHalfWidth(text: string): string {
  return text.replace(/[\uFF01-\uFF5E]/g, (character) => character.normalize('NFKC'));
}

export function isBlankRow(cells: Cell[]): boolean {
  return cells.every((cell) => getCellText(cell) === '');
}

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Lower-case words without accents or punctuation, for comparing names. */
export function splitIntoWords(text: string): string[] {
  const unaccented = text.normalize('NFKD').replace(/[\u0300-\u036F]/g, '');
  return unaccented.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
