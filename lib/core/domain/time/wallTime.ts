/**
 * The only conversions between wall time and instants (epoch milliseconds).
 *
 * Offsets come from `Intl.DateTimeFormat` with an explicit `timeZone`, because Hermes `Date` keeps the
 * time zone that the process started with and the dayjs timezone plugin is unreliable on Hermes.
 */
import { memoizeUnary } from '@/lib/core/domain/memoizeUnary';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './durations';
import type { LocalDate } from './localDate';
import type { LocalTime } from './localTime';

/** An IANA time zone name, such as `Europe/Berlin`. */
export type TimeZone = string;

export interface WallTime {
  localDate: LocalDate;
  localTime: LocalTime;
}

/** A phone that gets only an offset from its network reports a name that `Intl` rejects, such as `GMT+05:30`. */
const FIXED_OFFSET_PATTERN = /^GMT([+-])(\d\d):?(\d\d)$/;

/**
 * A phone rejects a name that its time zone database lacks, and a backup can come from a newer phone. These are
 * the names added since Android 8 (IANA 2017a), each with an older name that has the same offsets since 2025.
 */
const FALLBACK_TIME_ZONES = new Map<TimeZone, TimeZone>([
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Qostanay', 'Asia/Aqtobe'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['Pacific/Kanton', 'Pacific/Enderbury'],
]);

function createDateTimeFormat(timeZone: TimeZone): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    });
  } catch (error) {
    const fallbackTimeZone = FALLBACK_TIME_ZONES.get(timeZone);
    if (!fallbackTimeZone) throw error;
    return createDateTimeFormat(fallbackTimeZone);
  }
}

/** `instant` must be a whole second. */
function readUtcOffset(instant: number, dateTimeFormat: Intl.DateTimeFormat): number {
  const fields = dateTimeFormat.format(instant).split(/\D+/).map(Number);
  const [month = NaN, day, year = NaN, hour = NaN, minute, second] = fields;
  // With `hour12: false`, some engines print midnight as hour 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - instant;
}

/** Formats and offsets are cached because each `Intl` call is a native call on Hermes. */
const getOffsetResolver = memoizeUnary((timeZone: TimeZone): ((instant: number) => number) => {
  const [, sign, hours, minutes] = FIXED_OFFSET_PATTERN.exec(timeZone) ?? [];
  if (sign) return () => (sign === '-' ? -1 : 1) * (Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS);

  const dateTimeFormat = createDateTimeFormat(timeZone);
  const getOffset = memoizeUnary((instant: number) => readUtcOffset(instant, dateTimeFormat));
  return (instant) => {
    const utcDayStart = Math.floor(instant / DAY_MS) * DAY_MS;
    const dayStartOffset = getOffset(utcDayStart);
    const hasTransition = dayStartOffset !== getOffset(utcDayStart + DAY_MS);
    return hasTransition ? getOffset(Math.floor(instant / SECOND_MS) * SECOND_MS) : dayStartOffset;
  };
});

/** Returns wall time minus UTC at `instant`, in milliseconds. */
export function getUtcOffset(instant: number, timeZone: TimeZone): number {
  return getOffsetResolver(timeZone)(instant);
}

export function hasSameUtcOffset(
  instant: number,
  firstTimeZone: TimeZone,
  secondTimeZone: TimeZone,
): boolean {
  return getUtcOffset(instant, firstTimeZone) === getUtcOffset(instant, secondTimeZone);
}

export function toWallTime(instant: number, timeZone: TimeZone): WallTime {
  const isoText = new Date(instant + getUtcOffset(instant, timeZone)).toISOString();
  return { localDate: isoText.slice(0, 10), localTime: isoText.slice(11, 16) };
}

export function toLocalDate(instant: number, timeZone: TimeZone): LocalDate {
  return toWallTime(instant, timeZone).localDate;
}

/** A time in a DST gap shifts forward by the length of the gap; a repeated time uses its first occurrence. */
export function toInstant({ localDate, localTime }: WallTime, timeZone: TimeZone): number {
  const wallTimeAsUtc = Date.parse(`${localDate}T${localTime}:00Z`);
  const earlierOffset = getUtcOffset(wallTimeAsUtc - DAY_MS, timeZone);
  const laterOffset = getUtcOffset(wallTimeAsUtc + DAY_MS, timeZone);
  if (earlierOffset === laterOffset) return wallTimeAsUtc - earlierOffset;

  const validOffset = [earlierOffset, laterOffset].find(
    (offset) => getUtcOffset(wallTimeAsUtc - offset, timeZone) === offset,
  );
  return wallTimeAsUtc - (validOffset ?? earlierOffset);
}

export function getStartOfDay(localDate: LocalDate, timeZone: TimeZone): number {
  return toInstant({ localDate, localTime: '00:00' }, timeZone);
}
