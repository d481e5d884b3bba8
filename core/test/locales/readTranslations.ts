import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

/** Text by dotted key, such as `common.days_one`. */
export type Translations = Record<string, string>;

type Section = { [name: string]: string | Section };

const LOCALES_URL = new URL('../../locales/', import.meta.url);

function flattenSection(section: Section, keyPrefix: string): [string, string][] {
  return Object.entries(section).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string'
      ? [[keyPrefix + name, value]]
      : flattenSection(value, `${keyPrefix}${name}.`),
  );
}

export function listTranslatedLanguages(): string[] {
  return readdirSync(LOCALES_URL)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => basename(fileName, '.json'));
}

export function readTranslations(language: string): Translations {
  const json = readFileSync(new URL(`${language}.json`, LOCALES_URL), 'utf8');
  const parseSection: (text: string) => Section = JSON.parse;
  return Object.fromEntries(flattenSection(parseSection(json), ''));
}
