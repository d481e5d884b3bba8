import { describe, expect, it } from 'vitest';

import {
  findEnglishSentences,
  findExtraKeys,
  findMissingKeys,
  findPlaceholderMismatches,
} from './checkTranslations';
import { listTranslatedLanguages, readTranslations } from './readTranslations';

const english = readTranslations('en');

describe.each(listTranslatedLanguages())('%s.json', (language) => {
  it('has every key and every CLDR plural form', () => {
    expect(findMissingKeys(english, readTranslations(language), language)).toEqual([]);
  });

  it('has no extra key or plural form', () => {
    expect(findExtraKeys(english, readTranslations(language), language)).toEqual([]);
  });

  it('keeps the placeholders and tags of the English text', () => {
    expect(findPlaceholderMismatches(english, readTranslations(language), language)).toEqual([]);
  });

  it.skipIf(language === 'en')('leaves no sentence in English', () => {
    expect(findEnglishSentences(english, readTranslations(language))).toEqual([]);
  });
});
