import { LANGUAGES } from '@farhop/core';
import { getLocales } from 'expo-localization';

/** iOS lays its own controls and the widget out for the first of the phone's languages that the app has. */
export function isSystemLayoutRightToLeft(): boolean {
  const systemLocale = getLocales().find(({ languageCode }) =>
    LANGUAGES.some((language) => language.split('-')[0] === languageCode),
  );
  return systemLocale?.textDirection === 'rtl';
}
