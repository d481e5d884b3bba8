import * as v from 'valibot';

import type { Esim } from '../schemas/esim';

/** The part of an eSIM that may leave the app: it excludes the profile and its activation code. */
export type WidgetEsim = Pick<
  Esim,
  | 'id'
  | 'totalMb'
  | 'usedMb'
  | 'days'
  | 'installedAt'
  | 'firstConnectedAt'
  | 'expiresAt'
  | 'cancelledAt'
  | 'measuredAt'
  | 'updatedAt'
> & { stops: { countryCode: string }[] };

export const WIDGET_STYLES = ['bars', 'circles'] as const;
export type WidgetStyle = (typeof WIDGET_STYLES)[number];

const WidgetToneSchema = v.picklist(['neutral', 'muted', 'success', 'warning', 'accent']);
export type WidgetTone = v.InferOutput<typeof WidgetToneSchema>;

const WidgetMeterSchema = v.object({
  /** The part that is left, from 0 to 1. */
  fraction: v.number(),
  tone: WidgetToneSchema,
  /** "6.4 GB left" */
  label: v.string(),
  /** "6.4", shown with one of the captions. */
  figure: v.string(),
  /** "of 10 GB" */
  caption: v.string(),
  /** "/10 GB" */
  shortCaption: v.string(),
});
export type WidgetMeter = v.InferOutput<typeof WidgetMeterSchema>;

const WidgetUsageSchema = v.object({
  /** The first and the last country, or the only one. */
  countryCodes: v.array(v.string()),
  data: WidgetMeterSchema,
  days: WidgetMeterSchema,
  updatedLabel: v.string(),
});
export type WidgetUsage = v.InferOutput<typeof WidgetUsageSchema>;

/**
 * What every widget and watch shows from `startsAt` until the next entry, already translated.
 * No field is `null`, because iOS stores entries in a property list.
 */
export const WidgetEntrySchema = v.object({
  startsAt: v.number(),
  url: v.string(),
  isRightToLeft: v.boolean(),
  /** False if Urbanist lacks letters of the language. */
  hasBrandFont: v.boolean(),
  title: v.string(),
  status: v.string(),
  statusTone: WidgetToneSchema,
  /** False for an active eSIM with enough data, whose status a small widget omits. */
  isStatusProminent: v.boolean(),
  accessibilityLabel: v.string(),
  /** Absent when the phone has no eSIM. */
  usage: v.optional(WidgetUsageSchema),
});
export type WidgetEntry = v.InferOutput<typeof WidgetEntrySchema>;

export type WidgetTimeline = [WidgetEntry, ...WidgetEntry[]];
