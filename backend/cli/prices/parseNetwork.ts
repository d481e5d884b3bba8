import { createHash } from 'node:crypto';

import { type Network, NetworkSchema } from '@farhop/core';
import * as v from 'valibot';

import { ImportedNetworkIdSchema } from '../../src/services/catalog/priceList';
import { splitIntoWords, unescapeFormula } from './cell';
import type { ParseResult } from './priceFileError';

const MAX_SLUG_LENGTH = 50;

const TECHNOLOGY_BY_NAME = new Map<string, Network['technology']>([
  ['4g', '4G'],
  ['lte', '4G'],
  ['4glte', '4G'],
  ['ltea', '4G'],
  ['5g', '5G'],
  ['5gnr', '5G'],
  ['4g5g', '5G'],
  ['lte5g', '5G'],
]);

const SPREADSHEET_ERROR = /^#(?:N\/A|[A-Z/0]+[!?])$/;
/** UTF-8 that was opened as Windows-1252 and saved again, such as TelefÃ³nica. */
const DOUBLE_ENCODED_TEXT = /[ÂÃ][\u0080-\u00BF]|â€/;

export function parseTechnology(text: string): ParseResult<Network['technology']> {
  const value = TECHNOLOGY_BY_NAME.get(splitIntoWords(text).join(''));
  return value ? { value } : { error: 'the technology must be 4G, LTE or 5G' };
}

export function parseNetworkName(text: string): ParseResult<string> {
  const name = unescapeFormula(text);
  if (name === '') return { error: 'the network name is missing' };
  if (SPREADSHEET_ERROR.test(name)) return { error: 'the cell has a formula error' };
  if (DOUBLE_ENCODED_TEXT.test(name) || /\p{Cc}/u.test(name)) {
    return { error: 'the name has garbled characters: type it again' };
  }
  return v.is(NetworkSchema.entries.name, name)
    ? { value: name }
    : { error: 'a network name has at most 60 characters' };
}

/** An empty cell yields null: the id is then derived from the name. */
export function parseNetworkId(text: string): ParseResult<string | null> {
  if (text === '') return { value: null };
  const id = unescapeFormula(text);
  return v.is(ImportedNetworkIdSchema, id)
    ? { value: id }
    : { error: 'an id has at most 64 characters, all ASCII' };
}

/** The same for every import, whatever the row order or the name's case, accents and spacing. */
export function deriveNetworkId(countryCode: string, name: string): string {
  const slug = splitIntoWords(name.replaceAll('+', ' plus ')).join('-');
  const isUsable = /^[a-z0-9-]+$/.test(slug) && slug.length <= MAX_SLUG_LENGTH;
  const hashInput = slug === '' ? name : slug;
  const suffix = isUsable
    ? slug
    : createHash('sha256').update(hashInput).digest('hex').slice(0, 12);
  return `${countryCode.toLowerCase()}-${suffix}`;
}
