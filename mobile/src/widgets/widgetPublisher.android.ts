import type { WidgetTimeline } from '@farhop/core';
import {
  registerWidgetConfigurationScreen,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetTaskHandlerProps,
} from 'react-native-android-widget';

import { loadWidget } from './android/loadWidget';
import WidgetConfigurationScreen from './android/WidgetConfigurationScreen';
import { deleteWidgetStyle, writeTimeline } from './android/widgetStorage';
import { createWidgetPublisher } from './createWidgetPublisher';
import { ANDROID_WIDGET_NAMES } from './widgetNames';

async function updateWidgets(timeline: WidgetTimeline): Promise<void> {
  await writeTimeline(timeline);
  await Promise.all(
    Object.values(ANDROID_WIDGET_NAMES).map((widgetName) =>
      requestWidgetUpdate({ widgetName, renderWidget: loadWidget }),
    ),
  );
}

/** Android has no timelines: its periodic update draws the stored entry that is current. */
async function handleWidgetTask({
  widgetAction,
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  if (widgetAction === 'WIDGET_DELETED') {
    await deleteWidgetStyle(widgetInfo.widgetId);
    return;
  }
  renderWidget(await loadWidget(widgetInfo));
}

export const widgetPublisher = createWidgetPublisher(updateWidgets);

export function registerWidgets(): void {
  registerWidgetTaskHandler(handleWidgetTask);
  registerWidgetConfigurationScreen(WidgetConfigurationScreen);
}
