import { DAY_MS, MINUTE_MS } from '@/lib/core/domain/time/durations';
import {
  addDays,
  countDaysBetween,
  getLatestDate,
  getWeekday,
  type LocalDate,
} from '@/lib/core/domain/time/localDate';
import { toMinuteOfDay } from '@/lib/core/domain/time/localTime';

import { MAX_INTERVAL_DAYS, type Schedule, type ScheduledTime } from './schedule';

export function hasEnded({ endDate }: Pick<Schedule, 'endDate'>, date: LocalDate): boolean {
  return endDate !== null && endDate < date;
}

/** Returns whether `schedule` can have doses on or after `date`. */
export function isRunning(schedule: Schedule, date: LocalDate): boolean {
  return schedule.times.length > 0 && !hasEnded(schedule, date);
}

function isScheduledOn(schedule: Schedule, date: LocalDate): boolean {
  const { startDate, weekdays, intervalDays } = schedule;
  if (date < startDate || !isRunning(schedule, date)) return false;
  if (weekdays !== null) return weekdays.includes(getWeekday(date));
  return intervalDays === null || countDaysBetween(startDate, date) % intervalDays === 0;
}

export function listTimesOn(schedule: Schedule, date: LocalDate): ScheduledTime[] {
  return isScheduledOn(schedule, date) ? schedule.times : [];
}

/** Returns the first date with doses on or after `earliestDate`. */
export function findScheduledDate(schedule: Schedule, earliestDate: LocalDate): LocalDate | null {
  let date = getLatestDate(earliestDate, schedule.startDate);
  for (let dayCount = 0; dayCount < MAX_INTERVAL_DAYS && isRunning(schedule, date); dayCount += 1) {
    if (isScheduledOn(schedule, date)) return date;
    date = addDays(date, 1);
  }
  return null;
}

/** Returns the smallest difference between neighbors of sorted `values` that repeat every `period`. */
function findShortestGap(values: number[], period: number): number {
  const nextPeriodValue = Math.min(...values) + period;
  return Math.min(...values.map((value, index) => (values[index + 1] ?? nextPeriodValue) - value));
}

/** Returns half of the shortest interval between two doses of `schedule`, in milliseconds. */
export function getMinimumInterval({ times, weekdays, intervalDays }: Schedule): number {
  const shortestDayGap = weekdays ? findShortestGap(weekdays, 7) : (intervalDays ?? 1);
  const timeOffsets = times.map(({ time }) => toMinuteOfDay(time) * MINUTE_MS);
  return findShortestGap(timeOffsets, shortestDayGap * DAY_MS) / 2;
}

/** Returns how many dates apart two doses can be and still lie within the minimum interval. */
export function getMinimumIntervalDays(schedule: Schedule): number {
  return schedule.times.length === 0 ? 0 : Math.ceil(getMinimumInterval(schedule) / DAY_MS);
}
