import { type Dose, isLogged } from '@/lib/core/domain/doses/dose';
import { addDays, listDates, type LocalDate } from '@/lib/core/domain/time/localDate';
import {
  getStartOfDay,
  type TimeZone,
  toInstant,
  toLocalDate,
  toWallTime,
} from '@/lib/core/domain/time/wallTime';

export const EVENING_START_TIME = '18:00';
export const NIGHT_END_TIME = '04:00';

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

/** The condition of `selectTodayDoses`, for doses that are already in memory. */
export function isInTodayWindow(dose: Dose, { now, today, startAt, endAt }: TodayWindow): boolean {
  if (dose.localDate === today) return true;
  return isLogged(dose.state)
    ? (dose.actedAt ?? 0) >= startAt && !dose.isLoggedLater
    : dose.deadlineAt > now && dose.scheduledAt < endAt;
}

/** Returns the instants at which the window changes, on the dates from `startAt` through `endAt`. */
export function listWindowChanges(
  startAt: number,
  endAt: number,
  scheduleTimeZone: TimeZone,
  phoneTimeZone: TimeZone,
): number[] {
  const listInstants = (localTime: string, timeZone: TimeZone): number[] =>
    listDates({ startDate: toLocalDate(startAt, timeZone), endDate: toLocalDate(endAt, timeZone) }).map(
      (localDate) => toInstant({ localDate, localTime }, timeZone),
    );
  return [
    ...listInstants('00:00', scheduleTimeZone),
    ...listInstants('00:00', phoneTimeZone),
    ...listInstants(EVENING_START_TIME, phoneTimeZone),
  ];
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
