import type { Language } from '../i18n/languages';
import generated from './countryNames.generated.json';

/** ISO 3166-1 alpha-2 codes, and XK for Kosovo. */
export const COUNTRY_CODES = generated.codes.split('|');

const parsedColumns = new Map<string, Map<string, string | undefined>>();

/** `column` has one "|"-separated value for each of `COUNTRY_CODES`. It is parsed on first use. */
function readColumn(column: string, countryCode: string): string | undefined {
  let valuesByCountry = parsedColumns.get(column);
  if (!valuesByCountry) {
    const values = column.split('|');
    valuesByCountry = new Map(COUNTRY_CODES.map((code, index) => [code, values[index]]));
    parsedColumns.set(column, valuesByCountry);
  }
  return valuesByCountry.get(countryCode);
}

/** Returns `countryCode` itself if it is not in `COUNTRY_CODES`. */
export function getCountryName(countryCode: string, language: Language): string {
  return readColumn(generated.names[language], countryCode) ?? countryCode;
}

export function getAlpha3Code(countryCode: string): string {
  return readColumn(generated.alpha3Codes, countryCode) ?? countryCode;
}

/** The country's names in its own official languages, where they differ from the English one. */
export function listNativeNames(countryCode: string): string[] {
  const names = readColumn(generated.nativeNames, countryCode);
  return names ? names.split(';') : [];
}
