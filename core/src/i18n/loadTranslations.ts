import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

// Dynamic imports keep every language but the requested one unevaluated.
const loaders: Record<Language, () => Promise<{ default: ResourceKey }>> = {
  ar: () => import('../../locales/ar.json'),
  bg: () => import('../../locales/bg.json'),
  cs: () => import('../../locales/cs.json'),
  da: () => import('../../locales/da.json'),
  de: () => import('../../locales/de.json'),
  el: () => import('../../locales/el.json'),
  en: () => import('../../locales/en.json'),
  es: () => import('../../locales/es.json'),
  fi: () => import('../../locales/fi.json'),
  fr: () => import('../../locales/fr.json'),
  he: () => import('../../locales/he.json'),
  hi: () => import('../../locales/hi.json'),
  hr: () => import('../../locales/hr.json'),
  hu: () => import('../../locales/hu.json'),
  id: () => import('../../locales/id.json'),
  it: () => import('../../locales/it.json'),
  ja: () => import('../../locales/ja.json'),
  ko: () => import('../../locales/ko.json'),
  nb: () => import('../../locales/nb.json'),
  nl: () => import('../../locales/nl.json'),
  pl: () => import('../../locales/pl.json'),
  pt: () => import('../../locales/pt.json'),
  ro: () => import('../../locales/ro.json'),
  ru: () => import('../../locales/ru.json'),
  sk: () => import('../../locales/sk.json'),
  sv: () => import('../../locales/sv.json'),
  th: () => import('../../locales/th.json'),
  tr: () => import('../../locales/tr.json'),
  uk: () => import('../../locales/uk.json'),
  vi: () => import('../../locales/vi.json'),
  'zh-Hans': () => import('../../locales/zh-Hans.json'),
  'zh-Hant': () => import('../../locales/zh-Hant.json'),
};

export async function loadTranslations(language: Language): Promise<ResourceKey> {
  return (await loaders[language]()).default;
}
