import type { ResourceKey } from 'i18next';

import type { Language } from './languages';

// Dynamic imports keep every language but the requested one unevaluated.
const loaders: Record<Language, () => Promise<{ default: ResourceKey }>> = {
  en: () => import('../../locales/en.json'),
};

export async function loadTranslations(language: Language): Promise<ResourceKey> {
  return (await loaders[language]()).default;
}
