import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type english from '../../locales/en.json';
import type { Locale } from '../schemas/locale';
import { createFormatter, type Formatter, getLocaleTag } from './formatter';
import { loadTranslations } from './loadTranslations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Everything that produces text for one locale, in the app, the pages, e-mails and widgets. */
export type Localizer = { locale: Locale; i18n: I18n; t: TFunction; formatter: Formatter };

export async function loadLocalizer(locale: Locale): Promise<Localizer> {
  const localeTag = getLocaleTag(locale);
  const i18n = createInstance();
  const t = await i18n.init({
    lng: localeTag,
    resources: { [localeTag]: { translation: await loadTranslations(locale.language) } },
    // React and Preact escape text when they render it.
    interpolation: { escapeValue: false },
  });
  return { locale, i18n, t, formatter: createFormatter(locale, t) };
}
