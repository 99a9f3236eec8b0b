import type { LocalDate, Weekday } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';

export const SCHEDULE_KINDS = ['daily', 'weekdays', 'interval', 'asNeeded'] as const;
export type ScheduleKind = (typeof SCHEDULE_KINDS)[number];

/** Counted across all medicines, so that the reminder plan always covers at least two days. */
export const MAX_TIMES_PER_DAY = 24;
export const MAX_INTERVAL_DAYS = 365;

export interface ScheduledTime {
  time: LocalTime;
  /** Free text, such as "2 tablets" or "0.5 ml". */
  amount: string | null;
  /** Free text, such as "with breakfast". */
  instruction: string | null;
}

export interface Schedule {
  kind: ScheduleKind;
  /** Sorted by time, without duplicates. Empty when `kind` is `asNeeded`. */
  times: ScheduledTime[];
  /** Sorted. Null unless `kind` is `weekdays`. */
  weekdays: Weekday[] | null;
  /** Null unless `kind` is `interval`. Counts calendar days from `startDate`. */
  intervalDays: number | null;
  /** Null unless `kind` is `asNeeded`. */
  asNeededAmount: string | null;
  startDate: LocalDate;
  /** Inclusive. */
  endDate: LocalDate | null;
}
