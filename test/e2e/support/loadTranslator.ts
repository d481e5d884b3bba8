import { readFile } from 'node:fs/promises';

import { createInstance } from 'i18next';

/** Playwright cannot load @farhop/core, so this reads the locale file itself. */
export async function loadTranslator(language: string) {
  const fileUrl = new URL(`../../../core/locales/${language}.json`, import.meta.url);
  const translation = JSON.parse(await readFile(fileUrl, 'utf8'));
  return createInstance().init({ lng: language, resources: { [language]: { translation } } });
}

/** Stands for any interpolated value in the argument of `createTextPattern`. */
export const ANY_VALUE = '___';

/** Matches text that starts with `text`, apart from a direction mark. */
export function createTextPattern(text: string) {
  const escapedText = text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return new RegExp(`^\u200f?${escapedText.replaceAll(ANY_VALUE, '.+')}`);
}
