import {
  buildWidgetTimeline,
  findCurrentWidgetEntry,
  type Localizer,
  type WidgetEntry,
} from '@farhop/core';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import {
  loadPreferredLocalizer,
  requireLocalizer,
  useLocalizerStore,
} from '../../lib/localization';
import { preferences } from '../../lib/preferences';
import EsimWidget from './EsimWidget';
import { readTimeline, readWidgetStyle } from './widgetStorage';

/** The launcher can start this process without the app's screens, which load the localizer. */
export async function loadWidgetLocalizer(): Promise<Localizer> {
  if (useLocalizerStore.getState().localizer === null) {
    await preferences.load();
    await loadPreferredLocalizer();
  }
  return requireLocalizer();
}

export async function loadCurrentEntry(): Promise<WidgetEntry> {
  const now = Date.now();
  const timeline =
    (await readTimeline()) ?? buildWidgetTimeline(null, await loadWidgetLocalizer(), now);
  return findCurrentWidgetEntry(timeline, now);
}

export async function loadWidget({
  widgetId,
  width,
  height,
}: WidgetInfo): Promise<WidgetRepresentation> {
  const [entry, widgetStyle] = await Promise.all([loadCurrentEntry(), readWidgetStyle(widgetId)]);
  const props = { entry, widgetStyle, width, height };
  return {
    light: <EsimWidget {...props} colorScheme="light" />,
    dark: <EsimWidget {...props} colorScheme="dark" />,
  };
}
