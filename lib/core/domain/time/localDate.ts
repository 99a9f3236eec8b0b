import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS } from './durations';

// UTC mode keeps calendar arithmetic independent of the process time zone, which Hermes caches.
dayjs.extend(utc);

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is chronological order. */
export type LocalDate = string;

/** ISO 8601 weekday numbers: 1 is Monday and 7 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

function serializeDate(date: dayjs.Dayjs): LocalDate {
  return date.toISOString().slice(0, 10);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  // Every UTC day has the same length, and dayjs's `add` is several times slower.
  return serializeDate(dayjs.utc(Date.parse(date) + dayCount * DAY_MS));
}

/** Clamps the day to the length of the resulting month. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return serializeDate(dayjs.utc(date).add(monthCount, 'month'));
}

/** Returns `laterDate - earlierDate` in calendar days; negative when the order is reversed. */
export function countDaysBetween(earlierDate: LocalDate, laterDate: LocalDate): number {
  return dayjs.utc(laterDate).diff(dayjs.utc(earlierDate), 'day');
}

export function getWeekday(date: LocalDate): Weekday {
  return dayjs.utc(date).day() || 7;
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = Math.max(0, countDaysBetween(startDate, endDate) + 1);
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}

/** Returns the seven weekdays in the order of a week that starts on `firstWeekday`. */
export function listWeekdays(firstWeekday: Weekday): Weekday[] {
  return [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
}

export function getEarliestDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate < secondDate ? firstDate : secondDate;
}

export function getLatestDate(firstDate: LocalDate, secondDate: LocalDate): LocalDate {
  return firstDate > secondDate ? firstDate : secondDate;
}
