import { describe, expect, it } from 'vitest';

import {
  findEnglishSentences,
  findExtraKeys,
  findMissingKeys,
  findPlaceholderMismatches,
} from './checkTranslations';

const DAYS = { days_one: '{{count, number}} day', days_other: '{{count, number}} days' };

describe('findMissingKeys', () => {
  it('reports an absent or blank text', () => {
    expect(findMissingKeys({ back: 'Back', done: 'Done' }, { done: ' ' }, 'de')).toEqual([
      'back',
      'done',
    ]);
  });

  it('reports a plural form that English does not have', () => {
    const translations = { days_one: 'dzień', days_few: 'dni', days_other: 'dnia' };

    expect(findMissingKeys(DAYS, translations, 'pl')).toEqual(['days_many']);
  });
});

describe('findExtraKeys', () => {
  it('reports an unknown key and a plural form that the language does not have', () => {
    const translations = { back: '戻る', days_one: '日', days_other: '日' };

    expect(findExtraKeys(DAYS, translations, 'ja')).toEqual(['back', 'days_one']);
  });
});

describe('findPlaceholderMismatches', () => {
  it('reports a renamed placeholder', () => {
    expect(
      findPlaceholderMismatches({ pay: 'Pay {{amount}}' }, { pay: '{{Betrag}} zahlen' }, 'de'),
    ).toEqual(['pay: expected "{{amount}}", received "{{Betrag}}"']);
  });

  it('accepts no count in a form that covers one number', () => {
    expect(findPlaceholderMismatches(DAYS, { days_two: 'يومان' }, 'ar')).toEqual([]);
  });

  it.each(['ru', 'fr', 'pt', 'hi'])('requires the count in the "one" form of %s', (language) => {
    expect(findPlaceholderMismatches(DAYS, { days_one: '1' }, language)).toHaveLength(1);
  });
});

describe('findEnglishSentences', () => {
  it('reports one English sentence after a translated one', () => {
    const english = { failed: 'It failed. Please try again.' };

    expect(findEnglishSentences(english, { failed: 'Fehler. Please try again.' })).toEqual([
      'failed',
    ]);
  });

  it('accepts brand names and units', () => {
    const english = { plan: 'Farhop eSIM {{amount}} GB' };

    expect(findEnglishSentences(english, english)).toEqual([]);
  });
});
