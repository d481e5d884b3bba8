import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

/** English is not compressed, because it defines the keys' types and the crash screen's text. */
export async function loadTranslations(language: Language): Promise<ResourceKey> {
  if (language === 'en') return (await import('../../locales/en.json')).default;
  const { decompressTranslations } = await import('./decompressTranslations');
  return decompressTranslations(language);
}
