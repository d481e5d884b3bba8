import { loadLocalizer, type Localizer, resolveLanguage } from '@farhop/core';
import type { Request } from 'express';

/** For pages without an order. They show no numbers or dates, so the country has no effect. */
export function loadBrowserLocalizer(request: Request): Promise<Localizer> {
  const language = resolveLanguage(request.acceptsLanguages());
  return loadLocalizer({ language, countryCode: 'GB' });
}
