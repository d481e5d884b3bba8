import { getTextDirection, type Language, type TextDirection } from '@farhop/core';
import { createContext, use } from 'react';

/** The language that sets the fonts and the direction below it. `LanguageRoot` provides it. */
export const LanguageContext = createContext<Language>('en');

/** Use this instead of `I18nManager.isRTL`, which is always false in this app. */
export function useDirection(): TextDirection {
  return getTextDirection(use(LanguageContext));
}
