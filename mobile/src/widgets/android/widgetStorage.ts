import {
  WIDGET_STYLES,
  WidgetEntrySchema,
  type WidgetStyle,
  type WidgetTimeline,
} from '@farhop/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { readRecord, writeRecord } from '../../lib/storage/versionedRecord';

const TIMELINE_KEY = 'widgetTimeline';
const TimelineSchema = v.tupleWithRest([WidgetEntrySchema], WidgetEntrySchema);

function getStyleKey(widgetId: number): string {
  return `widgetStyle.${widgetId}`;
}

export function readTimeline(): Promise<WidgetTimeline | null> {
  return readRecord(AsyncStorage, TIMELINE_KEY, TimelineSchema);
}

export function writeTimeline(timeline: WidgetTimeline): Promise<void> {
  return writeRecord(AsyncStorage, TIMELINE_KEY, timeline);
}

export async function readWidgetStyle(widgetId: number): Promise<WidgetStyle> {
  return (
    (await readRecord(AsyncStorage, getStyleKey(widgetId), v.picklist(WIDGET_STYLES))) ?? 'bars'
  );
}

export function writeWidgetStyle(widgetId: number, widgetStyle: WidgetStyle): Promise<void> {
  return writeRecord(AsyncStorage, getStyleKey(widgetId), widgetStyle);
}

export function deleteWidgetStyle(widgetId: number): Promise<void> {
  return AsyncStorage.removeItem(getStyleKey(widgetId));
}
