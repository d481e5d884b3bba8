import type { Esim, Formatter } from '@farhop/core';

export function isSameLocalDay(formatter: Formatter, first: number, second: number): boolean {
  return formatter.formatFullDate(first) === formatter.formatFullDate(second);
}

/** "08:15" for today, otherwise "4 Jan, 08:15". */
export function formatRecentTime(formatter: Formatter, timestamp: number, now: number): string {
  return isSameLocalDay(formatter, timestamp, now)
    ? formatter.formatTime(timestamp)
    : formatter.formatDateTime(timestamp);
}

/** "5 Jan – 15 Jan 2027", or the date of purchase for an eSIM that never connected. */
export function formatTripDates(
  formatter: Formatter,
  { createdAt, firstConnectedAt, expiresAt, cancelledAt }: Esim,
): string {
  if (firstConnectedAt === null || expiresAt === null) return formatter.formatFullDate(createdAt);
  const endedAt = Math.min(expiresAt, cancelledAt ?? Infinity);
  return [formatter.formatDate(firstConnectedAt), formatter.formatFullDate(endedAt)].join(' – ');
}
