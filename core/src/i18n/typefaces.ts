import type { Language } from './languages';

export const NOTO_TYPEFACES = [
  'arabic',
  'hebrew',
  'thai',
  'devanagari',
  'jp',
  'kr',
  'sc',
  'tc',
] as const;
export type NotoTypeface = (typeof NOTO_TYPEFACES)[number];

/** `urbanist` sets headings in Urbanist and body text in Inter. The others are one family for both. */
export type Typeface = 'urbanist' | 'inter' | NotoTypeface;

// Urbanist lacks letters of these languages, and a fallback for single letters would mix fonts in a word.
const TYPEFACES: Partial<Record<Language, Typeface>> = {
  ar: 'arabic',
  bg: 'inter',
  el: 'inter',
  he: 'hebrew',
  hi: 'devanagari',
  hr: 'inter',
  ja: 'jp',
  ko: 'kr',
  pl: 'inter',
  ru: 'inter',
  th: 'thai',
  uk: 'inter',
  vi: 'inter',
  'zh-Hans': 'sc',
  'zh-Hant': 'tc',
};

export function getTypeface(language: Language): Typeface {
  return TYPEFACES[language] ?? 'urbanist';
}
