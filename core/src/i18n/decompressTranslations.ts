import { inflateSync, strFromU8, strToU8 } from 'fflate';
import type { ResourceKey } from 'i18next';

import type { Language } from './languages';
import compressedTranslations from './translations.generated.json';

/** Reverses `core/scripts/generateTranslations.ts`: base64, DEFLATE, UTF-8, JSON. */
export function decompressTranslations(language: Exclude<Language, 'en'>): ResourceKey {
  const isLatin1 = true;
  const bytes = inflateSync(strToU8(atob(compressedTranslations[language]), isLatin1));
  const parseTranslations: (json: string) => ResourceKey = JSON.parse;
  return parseTranslations(strFromU8(bytes));
}
