import { memoizeUnary } from '@/lib/core/domain/memoizeUnary';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { getUtcOffset, type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';

/**
 * The sender's wall time and UTC offset in ISO 8601, such as `2026-06-10T08:00:00+02:00`. Unlike a time zone
 * name, it does not depend on the time zone database of the follower's phone.
 */
export type Timestamp = string;

/** The time zone in which a result of `toDisplayInstant` has the sender's wall time. */
export const DISPLAY_TIME_ZONE: TimeZone = 'UTC';

const UTC_OFFSET_PATTERN = /[+-]\d\d:\d\d$/;

const formatUtcOffset = memoizeUnary(
  (utcOffset: number) =>
    (utcOffset < 0 ? '-' : '+') + new Date(Math.abs(utcOffset)).toISOString().slice(11, 16),
);

export function createTimestamp(instant: number, timeZone: TimeZone): Timestamp {
  const utcOffset = getUtcOffset(instant, timeZone);
  return new Date(instant + utcOffset).toISOString().slice(0, 19) + formatUtcOffset(utcOffset);
}

/** For display in `DISPLAY_TIME_ZONE` only. `Date.parse` returns the true instant. */
export function toDisplayInstant(timestamp: Timestamp): number {
  return Date.parse(timestamp.replace(UTC_OFFSET_PATTERN, 'Z'));
}

export function getTimestampDate(timestamp: Timestamp): LocalDate {
  return toLocalDate(toDisplayInstant(timestamp), DISPLAY_TIME_ZONE);
}

export function getTimestampOffset(timestamp: Timestamp): number {
  return toDisplayInstant(timestamp) - Date.parse(timestamp);
}

/** Returns a copy of `records`, oldest first. */
export function sortByTimestamp<Item extends { at: Timestamp }>(records: readonly Item[]): Item[] {
  return records
    .map((record) => ({ record, instant: Date.parse(record.at) }))
    .sort((first, second) => first.instant - second.instant)
    .map(({ record }) => record);
}
