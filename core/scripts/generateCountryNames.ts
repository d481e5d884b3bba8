// Hermes has no Intl.DisplayNames, so country names are generated from Node's CLDR data.
import { writeFileSync } from 'node:fs';

import codeMappings from 'cldr-core/supplemental/codeMappings.json';
import territoryInfo from 'cldr-core/supplemental/territoryInfo.json';

import { LANGUAGES } from '../src/i18n/languages';

const OUTPUT_URL = new URL('../src/countries/countryNames.generated.json', import.meta.url);
const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

// CLDR regions that ISO 3166-1 does not assign. Kosovo (XK) stays, since carriers use its code.
const NON_ISO_CODES = new Set('AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' '));

// The long names of these regions carry a political qualifier, such as "SAR China".
const SHORT_NAME_CODES = ['HK', 'MO', 'PS'];
const OFFICIAL_STATUSES = ['official', 'de_facto_official'];

type LanguageUse = { _populationPercent: string; _officialStatus?: string };
type Territory = { _population: string; languagePopulation?: Record<string, LanguageUse> };

const territories: Record<string, Territory> = territoryInfo.supplemental.territoryInfo;
const isoCodes: Record<string, Record<string, string>> = codeMappings.supplemental.codeMappings;

function listCountryCodes(): string[] {
  const englishNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    .filter((code) => englishNames.of(code) !== undefined && !NON_ISO_CODES.has(code))
    .filter((code) => new Intl.Locale(`und-${code}`).region === code);
}

function getCountryName(countryCode: string, language: string): string | undefined {
  const style = SHORT_NAME_CODES.includes(countryCode) ? 'short' : 'long';
  return new Intl.DisplayNames(language, { type: 'region', style, fallback: 'none' }).of(
    countryCode,
  );
}

function listOfficialLanguages(countryCode: string): string[] {
  const languages = Object.entries(territories[countryCode]?.languagePopulation ?? {})
    .filter(([, { _officialStatus }]) => OFFICIAL_STATUSES.includes(_officialStatus ?? ''))
    .map(([language]) => language.replaceAll('_', '-'));
  return Intl.DisplayNames.supportedLocalesOf(languages);
}

function joinNativeNames(countryCode: string): string {
  const names = new Set(
    listOfficialLanguages(countryCode).map((language) => getCountryName(countryCode, language)),
  );
  names.delete(getCountryName(countryCode, 'en'));
  names.delete(undefined);
  return [...names].join(';');
}

const countryCodes = listCountryCodes();

function joinColumn(getValue: (countryCode: string) => string | undefined): string {
  return countryCodes.map(getValue).join('|');
}

const output = {
  codes: countryCodes.join('|'),
  alpha3Codes: joinColumn((code) => isoCodes[code]?._alpha3),
  nativeNames: joinColumn(joinNativeNames),
  names: Object.fromEntries(
    LANGUAGES.map((language) => [language, joinColumn((code) => getCountryName(code, language))]),
  ),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(output, null, 2)}\n`);
