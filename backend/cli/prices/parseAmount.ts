import { CENTS_PER_UNIT } from '@farhop/core';

import { MAX_PRICE_CENTS } from '../../src/services/catalog/priceList';
import { type Cell, getCellText, toHalfWidth } from './cell';
import { isCurrencyMarker } from './currency';
import type { ParseResult } from './priceFileError';

type Amount = { cents: number; currencyMarker: string | null };

const MAX_TEXT_LENGTH = 40;
/** A spreadsheet formula yields 0.30000000000000004 for 0.1 + 0.2. */
const FLOAT_TOLERANCE_CENTS = 1e-6;

const NOT_A_NUMBER = 'not a price: write a number such as 1.20';
const NEGATIVE = 'a price cannot be negative';

const AMOUNT_PATTERN = /^([^\d.,]*)([\d.,](?:.*\d)?[.,]?)(\D*)$/;
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const PLAIN_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;
/** Groups of three digits, then an optional fraction after a different separator. */
const GROUPED_NUMBER = /^([1-9]\d{0,2}([ '’.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function parseNumber(text: string): ParseResult<number> {
  if (AMBIGUOUS_NUMBER.test(text)) {
    const asInteger = text.replace(/\D/, '');
    const asDecimal = Number(text.replace(',', '.'));
    return {
      error: `ambiguous, since it can mean ${asInteger} or ${asDecimal}: write no thousands separator and at most two decimals`,
    };
  }
  if (PLAIN_NUMBER.test(text)) return { value: Number(text.replace(',', '.')) };
  const [, integerPart, , fraction = '0'] = GROUPED_NUMBER.exec(text) ?? [];
  if (integerPart === undefined) return { error: NOT_A_NUMBER };
  return { value: Number(`${integerPart.replace(/\D/g, '')}.${fraction}`) };
}

function convertToAmount(
  number: number,
  isInCents: boolean,
  currencyMarker: string | null,
): ParseResult<Amount> {
  const exactCents = isInCents ? number : number * CENTS_PER_UNIT;
  const cents = Math.round(exactCents);
  if (number < 0) return { error: NEGATIVE };
  if (cents > MAX_PRICE_CENTS) return { error: `a price is at most ${MAX_PRICE_CENTS} cents` };
  if (Math.abs(exactCents - cents) > FLOAT_TOLERANCE_CENTS) {
    const remedy = isInCents ? 'this column takes whole cents' : 'round it to two decimals';
    return { error: `a fraction of a cent: ${remedy}` };
  }
  return { value: { cents, currencyMarker } };
}

export function parseAmount(cell: Cell, isInCents: boolean): ParseResult<Amount> {
  if (typeof cell === 'number') return convertToAmount(cell, isInCents, null);
  if (cell instanceof Date) return { error: 'the cell is a date: format the column as numbers' };

  const text = toHalfWidth(getCellText(cell));
  if (text === '') return { error: 'the price is missing: write 0 for no charge' };
  const match = text.length <= MAX_TEXT_LENGTH ? AMOUNT_PATTERN.exec(text) : null;
  if (!match) return { error: NOT_A_NUMBER };

  const [, prefix = '', digits = '', suffix = ''] = match;
  // Accounting formats write a negative amount as (1.20) or 1.20-.
  if (/[-−–(]/.test(prefix) || /^ ?[-−]/.test(suffix)) return { error: NEGATIVE };
  // A leading apostrophe is how a spreadsheet marks a number as text.
  const marker = `${prefix.replace(/^'?\+?/, '')}${suffix}`.trim();
  if (marker !== '' && !isCurrencyMarker(marker)) return { error: NOT_A_NUMBER };
  if (marker !== '' && isInCents) {
    return { error: 'ambiguous, since this column takes cents: remove the currency sign' };
  }

  const number = parseNumber(digits);
  return 'error' in number ? number : convertToAmount(number.value, isInCents, marker || null);
}
