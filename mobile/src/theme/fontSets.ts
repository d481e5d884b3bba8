import { getTypeface, type Language, type Typeface } from '@farhop/core';

import type { FontRole } from './typography';

type NotoScript = 'Arabic' | 'Devanagari' | 'Hebrew' | 'JP' | 'KR' | 'SC' | 'TC' | 'Thai';

export type FontFamily =
  | 'Inter_400Regular'
  | 'Inter_600SemiBold'
  | 'Urbanist_600SemiBold'
  | 'Urbanist_700Bold'
  | `NotoSans${NotoScript}_${'Regular' | 'SemiBold'}`;

type FontSet = {
  families: Record<FontRole, FontFamily>;
  /** The least line height, in ems, that leaves room for the script's stacked marks and descenders. */
  minLineHeightEm: number;
};

/** The logo and the map's markers use it in every language. */
export const BRAND_FONT_FAMILY = 'Urbanist_700Bold';

/** One heading weight keeps the app small, and it looks as heavy as Urbanist's bold. */
function createFontSet(body: FontFamily, heading: FontFamily, minLineHeightEm: number): FontSet {
  return { families: { bold: heading, semiBold: heading, body }, minLineHeightEm };
}

const FONT_SETS: Record<Typeface, FontSet> = {
  urbanist: {
    families: {
      bold: 'Urbanist_700Bold',
      semiBold: 'Urbanist_600SemiBold',
      body: 'Inter_400Regular',
    },
    minLineHeightEm: 1,
  },
  inter: createFontSet('Inter_400Regular', 'Inter_600SemiBold', 1.25),
  arabic: createFontSet('NotoSansArabic_Regular', 'NotoSansArabic_SemiBold', 1.55),
  hebrew: createFontSet('NotoSansHebrew_Regular', 'NotoSansHebrew_SemiBold', 1.25),
  thai: createFontSet('NotoSansThai_Regular', 'NotoSansThai_SemiBold', 1.55),
  devanagari: createFontSet('NotoSansDevanagari_Regular', 'NotoSansDevanagari_SemiBold', 1.5),
  jp: createFontSet('NotoSansJP_Regular', 'NotoSansJP_SemiBold', 1.35),
  kr: createFontSet('NotoSansKR_Regular', 'NotoSansKR_SemiBold', 1.35),
  sc: createFontSet('NotoSansSC_Regular', 'NotoSansSC_SemiBold', 1.35),
  tc: createFontSet('NotoSansTC_Regular', 'NotoSansTC_SemiBold', 1.35),
};

export function getFontSet(language: Language): FontSet {
  return FONT_SETS[getTypeface(language)];
}
