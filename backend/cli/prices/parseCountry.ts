import { findCountryCode } from '@farhop/core';

import type { ParseResult } from './priceFileError';

/** Without its punctuation, this spreadsheet placeholder would be Namibia's code. */
const NOT_AVAILABLE = /^#?n[/.]a\.?$/i;

export function parseCountry(text: string): ParseResult<string> {
  if (text === '') return { error: 'the country is missing' };
  const countryCode = NOT_AVAILABLE.test(text) ? null : findCountryCode(text);
  return countryCode === null
    ? { error: 'unknown or ambiguous country: use its ISO 3166 code or full English name' }
    : { value: countryCode };
}
