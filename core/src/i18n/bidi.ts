import type { PostProcessorModule } from 'i18next';

import type { Language } from './languages';

export type TextDirection = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_LANGUAGES: readonly string[] = ['ar', 'he'];

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200f';

const WEB_URL = /^https?:\/\//;
const LATIN_BEFORE_RIGHT_TO_LEFT = /^[^\u0590-\u06ff]*[a-z][^\u0590-\u06ff]*[\u0590-\u06ff]/i;

export function getTextDirection(language: Language): TextDirection {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

/**
 * Keeps `value` in its own direction and stops it from reordering the text around it.
 * A URL stays bare, because messaging apps would make the closing character part of the link.
 */
export function isolateValue(value: string): string {
  return WEB_URL.test(value) ? value : FIRST_STRONG_ISOLATE + value + POP_DIRECTIONAL_ISOLATE;
}

/**
 * Android, notifications and e-mail subjects take a paragraph's direction from its first letter,
 * which is wrong for an Arabic or Hebrew sentence that starts with "eSIM".
 */
export const rightToLeftMarker: PostProcessorModule = {
  type: 'postProcessor',
  name: 'rightToLeftMarker',
  process: (text) => (LATIN_BEFORE_RIGHT_TO_LEFT.test(text) ? RIGHT_TO_LEFT_MARK + text : text),
};
