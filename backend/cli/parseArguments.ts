import { EmailSchema } from '@farhop/core';
import { InvalidArgumentError } from 'commander';
import * as v from 'valibot';

import { isTwoDecimalCurrency } from '../src/services/catalog/priceList';

export function parseEmailArgument(text: string): string {
  const result = v.safeParse(EmailSchema, text);
  if (!result.success) throw new InvalidArgumentError('It must be an e-mail address.');
  return result.output;
}

export function parseIntegerArgument(text: string): number {
  if (!/^[1-9]\d{0,8}$/.test(text))
    throw new InvalidArgumentError('It must be a positive integer.');
  return Number(text);
}

export function parseCurrencyArgument(text: string): string {
  const currency = text.toUpperCase();
  if (!isTwoDecimalCurrency(currency)) {
    throw new InvalidArgumentError('It must be the ISO 4217 code of a currency with two decimals.');
  }
  return currency;
}

/** Returns the start of the day in UTC. */
export function parseDateArgument(text: string): number {
  const time = Date.parse(`${text}T00:00:00Z`);
  // The round trip refuses 2027-02-30, which Date.parse moves into March.
  if (!(time >= 0) || new Date(time).toISOString().slice(0, 10) !== text) {
    throw new InvalidArgumentError('It must be a date in the form YYYY-MM-DD.');
  }
  return time;
}
