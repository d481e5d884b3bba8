import type { Localizer } from '@farhop/core';

import { requireLocalizer, useLocalizerStore } from '../lib/localization';

/** `t`, `formatter` and `locale` for the language and country chosen in the shop. */
export function useLocalizer(): Localizer {
  return requireLocalizer(useLocalizerStore((state) => state.localizer));
}
