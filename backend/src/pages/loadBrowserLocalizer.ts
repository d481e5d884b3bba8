import { LANGUAGES, loadLocalizer, type Localizer } from '@farhop/core';
import type { Request } from 'express';

/** For pages without an order. They show no numbers or dates, so the country has no effect. */
export function loadBrowserLocalizer(request: Request): Promise<Localizer> {
  const preferredLanguage = request.acceptsLanguages(['en', ...LANGUAGES]);
  const language = LANGUAGES.find((candidate) => candidate === preferredLanguage) ?? 'en';
  return loadLocalizer({ language, countryCode: 'GB' });
}
