import type { WidgetEntry } from '@farhop/core';

import type { WidgetPalette } from '../widgetPalette';

/** Passed to each part as a prop, because widget trees cannot use hooks. Sizes are in dp. */
export type WidgetContext = {
  entry: WidgetEntry;
  palette: WidgetPalette;
  isSmall: boolean;
  /** Too low for a header of two lines, as on a home screen in landscape. */
  isLow: boolean;
  contentWidth: number;
  contentHeight: number;
};
