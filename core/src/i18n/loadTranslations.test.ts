import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { LANGUAGES } from './languages';
import { loadTranslations } from './loadTranslations';

it.each(LANGUAGES)('loads the current text of %s.json', async (language) => {
  const json = readFileSync(new URL(`../../locales/${language}.json`, import.meta.url), 'utf8');

  expect(await loadTranslations(language), 'run `npm run generate:locales`').toEqual(
    JSON.parse(json),
  );
});
