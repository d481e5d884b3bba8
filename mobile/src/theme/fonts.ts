import Ionicons from '@expo/vector-icons/Ionicons';
import type { Language } from '@farhop/core';
import { loadAsync } from 'expo-font';

import { fontFiles } from './fontFiles';
import { BRAND_FONT_FAMILY, type FontFamily, getFontSet } from './fontSets';

function loadFamilies(families: FontFamily[]): Promise<void> {
  return loadAsync(Object.fromEntries(families.map((family) => [family, fontFiles[family]])));
}

/** Loads what the screens need in `language`, and no other script. */
export async function loadFonts(language: Language): Promise<void> {
  await Promise.all([
    loadFamilies([BRAND_FONT_FAMILY, ...Object.values(getFontSet(language).families)]),
    Ionicons.loadFont(),
  ]);
}

export function loadBodyFonts(languages: readonly Language[]): Promise<void> {
  return loadFamilies(languages.map((language) => getFontSet(language).families.body));
}
