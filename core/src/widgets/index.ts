export * from './buildWidgetTimeline';
export * from './widgetEntry';
