import type { WidgetEntry } from '@farhop/core';

import { WIDGET_PALETTES } from '../widgetPalette';

export type IosWidgetProps = {
  entry: WidgetEntry;
  flagUris: string[];
  palettes: typeof WIDGET_PALETTES;
  /** True if the shop's language and the system's layout have opposite directions. */
  isMirrored: boolean;
};

export function buildIosWidgetProps(
  entry: WidgetEntry,
  flagUris: string[],
  isSystemRightToLeft: boolean,
): IosWidgetProps {
  return {
    entry,
    flagUris,
    palettes: WIDGET_PALETTES,
    isMirrored: entry.isRightToLeft !== isSystemRightToLeft,
  };
}
