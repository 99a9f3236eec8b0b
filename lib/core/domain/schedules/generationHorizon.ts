import { addDays, type LocalDate } from '@/lib/core/domain/time/localDate';

import { isRunning, listTimesOn } from './recurrence';
import type { Schedule } from './schedule';

const MIN_HORIZON_DAYS = 14;
const MAX_HORIZON_DAYS = 366;

/** Enough distinct dose times to fill the reminder plan. */
export const REQUIRED_INSTANT_COUNT = 60;

/** Returns the last date for which doses must exist. */
export function findGenerationHorizon(schedules: Schedule[], today: LocalDate): LocalDate {
  const runningSchedules = schedules.filter((schedule) => isRunning(schedule, today));
  const maxDayCount = runningSchedules.length > 0 ? MAX_HORIZON_DAYS : MIN_HORIZON_DAYS;
  let horizon = today;
  let instantCount = 0;
  for (let dayCount = 1; dayCount <= maxDayCount; dayCount += 1) {
    const date = addDays(today, dayCount);
    const times = runningSchedules.flatMap((schedule) => listTimesOn(schedule, date));
    instantCount += new Set(times.map(({ time }) => time)).size;
    horizon = date;
    if (dayCount >= MIN_HORIZON_DAYS && instantCount >= REQUIRED_INSTANT_COUNT) break;
  }
  return horizon;
}
