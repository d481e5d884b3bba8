import type { PostProcessorModule } from 'i18next';

import type { Language } from './languages';

export type TextDirection = 'ltr' | 'rtl';

const RIGHT_TO_LEFT_LANGUAGES: readonly string[] = ['ar', 'he'];

const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
const LEFT_TO_RIGHT_MARK = '\u200e';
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

/** Adds the invisible marks that Latin terms need inside Arabic or Hebrew text. */
export function addDirectionMarks(text: string): string {
  // A plus sign has no direction, so "SM-DP+" and "+5" would be displayed as "+SM-DP" and "5+".
  const markedText = text
    .replaceAll(`+${FIRST_STRONG_ISOLATE}`, `${FIRST_STRONG_ISOLATE}+`)
    .replaceAll('SM-DP+', `SM-DP+${LEFT_TO_RIGHT_MARK}`);
  // Android, notifications and e-mail subjects take a paragraph's direction from its first letter.
  return LATIN_BEFORE_RIGHT_TO_LEFT.test(text) ? RIGHT_TO_LEFT_MARK + markedText : markedText;
}

export const directionMarker: PostProcessorModule = {
  type: 'postProcessor',
  name: 'directionMarker',
  process: addDirectionMarks,
};
