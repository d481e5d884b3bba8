import { LANGUAGES, type WidgetTimeline } from '@farhop/core';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { createWidget, widgetsDirectory } from 'expo-widgets';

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

/** iOS lays the extension out for the first of the phone's languages that the app has. */
function isSystemLayoutRightToLeft(): boolean {
  const systemLocale = getLocales().find(({ languageCode }) =>
    LANGUAGES.some((language) => language.split('-')[0] === languageCode),
  );
  return systemLocale?.textDirection === 'rtl';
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
