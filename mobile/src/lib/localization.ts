import 'intl-pluralrules';

import { loadLocalizer, type Locale, type Localizer, resolveLocale } from '@farhop/core';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';

import { loadFonts } from '../theme/fonts';
import { preferences } from './preferences';

export const useLocalizerStore = create<{ localizer: Localizer | null }>(() => ({
  localizer: null,
}));

export function requireLocalizer(localizer = useLocalizerStore.getState().localizer): Localizer {
  if (!localizer) throw new Error('localizer is null: loadAppState has not completed');
  return localizer;
}

export async function loadPreferredLocalizer(): Promise<void> {
  const locale = preferences.useStore.getState().locale ?? resolveLocale(getLocales());
  useLocalizerStore.setState({ localizer: await loadLocalizer(locale) });
}

export async function changeLocale(locale: Locale): Promise<void> {
  await preferences.update({ locale });
  // The fonts come first, so that no text is measured in a fallback font.
  await loadFonts(locale.language).finally(loadPreferredLocalizer);
}
