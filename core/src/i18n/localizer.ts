import { createInstance, type i18n as I18n, type TFunction } from 'i18next';

import type english from '../../locales/en.json';
import type { Locale } from '../schemas/locale';
import { directionMarker, getTextDirection, isolateValue } from './bidi';
import { createFormatter, type Formatter } from './formatter';
import { loadTranslations } from './loadTranslations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

/** Everything that produces text for one locale, in the app, the pages, e-mails and widgets. */
export type Localizer = { locale: Locale; i18n: I18n; t: TFunction; formatter: Formatter };

export async function loadLocalizer(locale: Locale): Promise<Localizer> {
  const { language } = locale;
  const isRightToLeft = getTextDirection(language) === 'rtl';
  const i18n = createInstance().use(directionMarker);
  const t = await i18n.init({
    // Without the country: one Portuguese text serves both countries, but pt-PT has other plural rules.
    lng: language,
    resources: { [language]: { translation: await loadTranslations(language) } },
    // React and Preact escape HTML when they render, so this hook only isolates the values.
    interpolation: isRightToLeft
      ? { escapeValue: true, escape: isolateValue }
      : { escapeValue: false },
    postProcess: isRightToLeft && directionMarker.name,
  });
  const formatter = createFormatter(locale, t);
  i18n.services.formatter?.add('number', formatter.formatNumber);
  return { locale, i18n, t, formatter };
}
