import type { WidgetTimeline } from '@farhop/core';
import { File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import { isSystemLayoutRightToLeft } from '../lib/systemDirection';
import { createWidgetPublisher } from './createWidgetPublisher';
import { buildIosWidgetProps } from './ios/buildIosWidgetProps';
import { EsimWidget } from './ios/EsimWidget';
import { loadFlagFile } from './loadFlagFile';
import { IOS_WIDGET_NAME } from './widgetNames';

const widget = createWidget(IOS_WIDGET_NAME, EsimWidget);

/** The widget extension can read only files in the app group's directory. */
async function shareFlagFile(countryCode: string): Promise<string> {
  const sharedFile = new File(widgetsDirectory, `flag-${countryCode}.png`);
  if (!sharedFile.exists) await (await loadFlagFile(countryCode)).copy(sharedFile);
  return sharedFile.uri;
}

async function updateWidgets(timeline: WidgetTimeline): Promise<void> {
  const countryCodes = timeline[0].usage?.countryCodes ?? [];
  const flagUris = await Promise.all(countryCodes.map(shareFlagFile));
  const isSystemRightToLeft = isSystemLayoutRightToLeft();
  widget.updateTimeline(
    timeline.map((entry) => ({
      date: new Date(entry.startsAt),
      props: buildIosWidgetProps(entry, flagUris, isSystemRightToLeft),
    })),
  );
}

export const widgetPublisher = createWidgetPublisher(updateWidgets);

/** `createWidget` has stored the layout by now. A reload applies it after an app update. */
export function registerWidgets(): void {
  widget.reload();
}
