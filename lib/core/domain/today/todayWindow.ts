import { addDays, type LocalDate } from '@/lib/core/domain/time/localDate';
import {
  getStartOfDay,
  type TimeZone,
  toInstant,
  toLocalDate,
  toWallTime,
} from '@/lib/core/domain/time/wallTime';

const EVENING_START_TIME = '18:00';
const NIGHT_END_TIME = '04:00';

export interface TodayWindow {
  now: number;
  /** The current date in the schedule time zone. */
  today: LocalDate;
  /** The start of `today`. */
  startAt: number;
  /** Open doses scheduled before this instant are listed, whatever their date. */
  endAt: number;
}

function getWindowEnd(now: number, timeZone: TimeZone): number {
  const { localDate, localTime } = toWallTime(now, timeZone);
  const endTime = localTime >= EVENING_START_TIME ? NIGHT_END_TIME : '00:00';
  return toInstant({ localDate: addDays(localDate, 1), localTime: endTime }, timeZone);
}

/** The end follows `phoneTimeZone`, because that is where the user goes to bed. */
export function getTodayWindow(
  now: number,
  scheduleTimeZone: TimeZone,
  phoneTimeZone: TimeZone,
): TodayWindow {
  const today = toLocalDate(now, scheduleTimeZone);
  return {
    now,
    today,
    startAt: getStartOfDay(today, scheduleTimeZone),
    endAt: getWindowEnd(now, phoneTimeZone),
  };
}
