import type { Translations } from './readTranslations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /\{\{.*?\}\}|<\/?\w+>/g;
const COUNT_PLACEHOLDER = '{{count, number}}';
const SAMPLE_COUNTS = Array.from({ length: 201 }, (_value, count) => count);

// Brand names, units and technical terms that translations keep.
const UNTRANSLATED_TERMS =
  /name@example\.com|SM-DP\+|MM\/YY|Wi-Fi|(Apple|Google) Pay|\b(Farhop|PayPal|iPhone|Android|Samsung|eSIM|SIM|ICCID|APN|QR|GB|MB|min)\b/g;

// Languages share single words with English ("Total", "Support"), and sometimes pairs.
const MIN_SENTENCE_WORD_COUNT = 3;

export function removePluralSuffix(key: string): string {
  return key.replace(PLURAL_SUFFIX, '');
}

/** The English text that `key` translates. Every plural form translates `_other`. */
function findSourceText(english: Translations, key: string): string | undefined {
  return english[key.replace(PLURAL_SUFFIX, '_other')];
}

function listExpectedKeys(english: Translations, language: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const keys = Object.keys(english).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => `${removePluralSuffix(key)}_${category}`)
      : [key],
  );
  return [...new Set(keys)];
}

export function findMissingKeys(
  english: Translations,
  translations: Translations,
  language: string,
): string[] {
  return listExpectedKeys(english, language).filter((key) => !translations[key]?.trim());
}

export function findExtraKeys(
  english: Translations,
  translations: Translations,
  language: string,
): string[] {
  const expectedKeys = new Set(listExpectedKeys(english, language));
  return Object.keys(translations).filter((key) => !expectedKeys.has(key));
}

/** True for a form such as Arabic `_two`, and false for Russian `_one`, which also covers 21. */
function coversOneCount(key: string, language: string): boolean {
  const category = /_(zero|one|two)$/.exec(key)?.[1];
  if (category === undefined) return false;
  const rules = new Intl.PluralRules(language);
  return SAMPLE_COUNTS.filter((count) => rules.select(count) === category).length === 1;
}

function joinPlaceholders(text: string, isCountOptional: boolean): string {
  return [...new Set(text.match(PLACEHOLDER))]
    .filter((placeholder) => !(isCountOptional && placeholder === COUNT_PLACEHOLDER))
    .sort()
    .join(' ');
}

export function findPlaceholderMismatches(
  english: Translations,
  translations: Translations,
  language: string,
): string[] {
  return Object.entries(translations).flatMap(([key, text]) => {
    const isCountOptional = coversOneCount(key, language);
    const expected = joinPlaceholders(findSourceText(english, key) ?? text, isCountOptional);
    const received = joinPlaceholders(text, isCountOptional);
    return received === expected ? [] : [`${key}: expected "${expected}", received "${received}"`];
  });
}

function listWords(text: string): string[] {
  return (
    text
      .replace(PLACEHOLDER, ' ')
      .replace(UNTRANSLATED_TERMS, ' ')
      .match(/[\p{L}’]+/gu) ?? []
  );
}

function listSentences(text: string): string[] {
  return text
    .split(/[.?!](?:\s|$)/)
    .map(listWords)
    .filter((words) => words.length >= MIN_SENTENCE_WORD_COUNT)
    .map((words) => words.join(' '));
}

/** Keys whose text contains a whole sentence of the English text. */
export function findEnglishSentences(english: Translations, translations: Translations): string[] {
  return Object.entries(translations)
    .filter(([key, text]) => {
      const words = listWords(text).join(' ');
      const sentences = listSentences(findSourceText(english, key) ?? '');
      return sentences.some((sentence) => words.includes(sentence));
    })
    .map(([key]) => key);
}
