import { selectSettings } from '@/lib/core/db/settings';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';

import type { UseCaseContext } from './context';

export interface ScheduleTime {
  now: number;
  /** The time zone in which schedules run, which is not always the phone's. */
  timeZone: TimeZone;
  today: LocalDate;
}

export function readScheduleTime({ database, services }: UseCaseContext): ScheduleTime {
  const now = services.clock.getTime();
  const timeZone = selectSettings(database).scheduleTimeZone;
  return { now, timeZone, today: toLocalDate(now, timeZone) };
}
