import type { TFunction } from 'i18next';

import { getCountryName } from '../countries';
import type { Locale } from '../schemas/locale';
import { CENTS_PER_UNIT, MB_PER_GB } from '../units';
import { normalizeIntlText } from './normalizeIntlText';

type Route = { countryCode: string }[];

export type Formatter = {
  formatNumber: (value: number) => string;
  /** "€19.00" */
  formatMoney: (cents: number, currency: string) => string;
  /** "€19" for a whole amount, otherwise like `formatMoney`. */
  formatCompactMoney: (cents: number, currency: string) => string;
  /** "6.4": the figure in GB, rounded down, without its unit. */
  formatGb: (dataMb: number) => string;
  /** "14:20" */
  formatTime: (timestamp: number) => string;
  /** "19 Jan" */
  formatDate: (timestamp: number) => string;
  /** "19 Jan 2027" */
  formatFullDate: (timestamp: number) => string;
  /** "19 Jan, 14:20" */
  formatDateTime: (timestamp: number) => string;
  /** "Thursday" */
  formatWeekday: (timestamp: number) => string;
  /** "Orange, Movistar" */
  formatList: (items: string[]) => string;
  formatCountry: (countryCode: string) => string;
  /** "Portugal – Italy", or "Japan" for one stop. */
  formatRouteTitle: (stops: Route) => string;
};

const DATE_OPTIONS = { day: 'numeric', month: 'short' } as const;

export function getLocaleTag({ language, countryCode }: Locale): string {
  return `${language}-${countryCode}`;
}

/** Keeps one decimal, or two below 1 GB, so that a small balance does not read as 0. */
function roundDownToGb(dataMb: number): number {
  const stepMb = dataMb < MB_PER_GB ? 10 : 100;
  return (Math.floor(dataMb / stepMb) * stepMb) / MB_PER_GB;
}

export function createFormatter(locale: Locale, t: TFunction): Formatter {
  const localeTag = getLocaleTag(locale);
  const numberFormat = new Intl.NumberFormat(localeTag);
  const currencyFormats = new Map<string, Intl.NumberFormat>();
  let hourOptions: Intl.ResolvedDateTimeFormatOptions | undefined;

  function formatNumber(value: number): string {
    return normalizeIntlText(numberFormat.format(value));
  }

  function formatCurrency(cents: number, currency: string, fractionDigits: number): string {
    const cacheKey = `${currency}/${fractionDigits}`;
    const format =
      currencyFormats.get(cacheKey) ??
      new Intl.NumberFormat(localeTag, {
        style: 'currency',
        currency,
        minimumFractionDigits: fractionDigits,
        maximumFractionDigits: fractionDigits,
      });
    currencyFormats.set(cacheKey, format);
    return normalizeIntlText(format.format(cents / CENTS_PER_UNIT));
  }

  // Not cached: a DateTimeFormat keeps the time zone of its creation, and travellers change zones.
  function formatTimestamp(timestamp: number, options: Intl.DateTimeFormatOptions): string {
    // Tickets and bookings use the Gregorian calendar, also where the locale's default is another.
    const format = new Intl.DateTimeFormat(localeTag, { ...options, calendar: 'gregory' });
    return normalizeIntlText(format.format(timestamp));
  }

  /** A 24-hour clock pads the hour ("04:37"); a 12-hour clock does not ("4:37 AM"). */
  function getTimeOptions(): Intl.DateTimeFormatOptions {
    hourOptions ??= new Intl.DateTimeFormat(localeTag, { hour: 'numeric' }).resolvedOptions();
    return { hour: hourOptions.hour12 ? 'numeric' : '2-digit', minute: '2-digit' };
  }

  function formatCountry(countryCode: string): string {
    return getCountryName(countryCode, locale.language);
  }

  return {
    formatNumber,
    formatMoney: (cents, currency) => formatCurrency(cents, currency, 2),
    formatCompactMoney: (cents, currency) =>
      formatCurrency(cents, currency, cents % CENTS_PER_UNIT === 0 ? 0 : 2),
    formatGb: (dataMb) => formatNumber(roundDownToGb(dataMb)),
    formatTime: (timestamp) => formatTimestamp(timestamp, getTimeOptions()),
    formatDate: (timestamp) => formatTimestamp(timestamp, DATE_OPTIONS),
    formatFullDate: (timestamp) => formatTimestamp(timestamp, { ...DATE_OPTIONS, year: 'numeric' }),
    formatDateTime: (timestamp) =>
      formatTimestamp(timestamp, { ...DATE_OPTIONS, ...getTimeOptions() }),
    formatWeekday: (timestamp) => formatTimestamp(timestamp, { weekday: 'long' }),
    formatList: (items) => items.join(t('common.listSeparator')),
    formatCountry,
    formatRouteTitle: (stops) =>
      stops
        .filter((_stop, stopIndex) => stopIndex === 0 || stopIndex === stops.length - 1)
        .map((stop) => formatCountry(stop.countryCode))
        .join(' – '),
  };
}
