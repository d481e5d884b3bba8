// Types of widgetPublisher.ios.ts and widgetPublisher.android.ts, between which Metro chooses.
import type { WidgetPublisher } from '../lib/services';

export const widgetPublisher: WidgetPublisher;

/** Call it at startup: Android also starts the app without a screen to redraw a widget. */
export function registerWidgets(): void;
