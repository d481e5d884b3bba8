import type { Localizer, WidgetEntry, WidgetTimeline } from '@farhop/core';

import { WIDGET_PALETTES } from '../widgetPalette';

/** Colors are 0xRRGGBB integers. */
export type WatchEntry = {
  startsAt: number;
  dataFigure: string;
  dataFraction: number;
  dataColor: number;
  daysLabel: string;
  status: string;
  statusColor: number;
};

/** Decoded by targets/_shared/WatchPayload.swift and by WatchPayload.kt in wear/. */
export type WatchPayload = {
  hasEsim: boolean;
  isRightToLeft: boolean;
  title: string;
  /** Base64 PNG images of the first and the last country. */
  flagImages: string[];
  dataUnit: string;
  trackColor: number;
  entries: WatchEntry[];
};

const PALETTE = WIDGET_PALETTES.dark;

function parseHexColor(color: string): number {
  return parseInt(color.slice(1), 16);
}

function buildWatchEntry({ startsAt, status, statusTone, usage }: WidgetEntry): WatchEntry {
  return {
    startsAt,
    dataFigure: usage?.data.figure ?? '',
    dataFraction: usage?.data.fraction ?? 0,
    dataColor: parseHexColor(PALETTE[usage?.data.tone ?? 'muted']),
    daysLabel: usage?.days.label ?? '',
    status,
    statusColor: parseHexColor(PALETTE[statusTone]),
  };
}

/** Constant fields are sent once, because the platforms limit a payload to 65–100 KB. */
export function buildWatchPayload(
  timeline: WidgetTimeline,
  { t }: Localizer,
  flagImages: string[],
): WatchPayload {
  const [{ usage, isRightToLeft, title }] = timeline;
  return {
    hasEsim: usage !== undefined,
    isRightToLeft,
    title,
    flagImages,
    dataUnit: t('common.gbUnit'),
    trackColor: parseHexColor(PALETTE.track),
    entries: timeline.map(buildWatchEntry),
  };
}
