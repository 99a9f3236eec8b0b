import { z } from 'zod';

import { createOptionalTextSchema, normalizeText } from '@/lib/core/domain/text/textSchema';
import type { TranslateText } from '@/lib/core/domain/text/translateText';
import { type Weekday, WEEKDAYS } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';

import { MAX_INTERVAL_DAYS, MAX_TIMES_PER_DAY, type Schedule, type ScheduledTime } from './schedule';

const MAX_AMOUNT_LENGTH = 40;
const MAX_INSTRUCTION_LENGTH = 80;

/** Holds the fields of every kind, so that switching the kind and back loses nothing. */
export interface ScheduleFormValues extends Omit<Schedule, 'weekdays' | 'intervalDays' | 'asNeededAmount'> {
  weekdays: Weekday[];
  intervalDays: string;
  asNeededAmount: string;
}

type ScheduledTimeFormValues = Record<keyof ScheduledTime, string>;

export function createScheduleFormValues(schedule: Schedule): ScheduleFormValues {
  return {
    ...schedule,
    weekdays: schedule.weekdays ?? [],
    intervalDays: String(schedule.intervalDays ?? ''),
    asNeededAmount: schedule.asNeededAmount ?? '',
  };
}

export function sortScheduledTimes(times: ScheduledTime[]): ScheduledTime[] {
  return [...times].sort((first, second) => (first.time < second.time ? -1 : 1));
}

/** `siblingTimes` are the other times of the same schedule. */
export function createScheduledTimeSchema(
  siblingTimes: LocalTime[],
  translateText: TranslateText,
): z.ZodType<ScheduledTime, ScheduledTimeFormValues> {
  return z.object({
    time: z.iso
      .time({ precision: z.TimePrecision.Minute })
      .refine((time) => !siblingTimes.includes(time), translateText('medicines.errors.duplicateTime')),
    amount: createOptionalTextSchema(MAX_AMOUNT_LENGTH, translateText),
    instruction: createOptionalTextSchema(MAX_INSTRUCTION_LENGTH, translateText),
  });
}

/** Each element is the output of `createScheduledTimeSchema`. */
function createTimesSchema(
  timesInUse: LocalTime[],
  translateText: TranslateText,
): z.ZodType<ScheduledTime[], ScheduledTime[]> {
  return z
    .array(z.custom<ScheduledTime>())
    .min(1, translateText('medicines.errors.timeRequired'))
    .refine(
      (times) => new Set([...timesInUse, ...times.map(({ time }) => time)]).size <= MAX_TIMES_PER_DAY,
      translateText('medicines.limits.timeCount.message', { maxCount: MAX_TIMES_PER_DAY }),
    )
    .transform(sortScheduledTimes);
}

function createIntervalSchema(translateText: TranslateText): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => normalizeText(text).normalize('NFKC'))
    .refine(
      (text) => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_INTERVAL_DAYS,
      translateText('medicines.errors.intervalRange', { maxDayCount: MAX_INTERVAL_DAYS }),
    )
    .transform(Number);
}

/** Validates only the fields of the selected kind. `timesInUse` count toward `MAX_TIMES_PER_DAY`. */
export function createScheduleSchema(
  timesInUse: LocalTime[],
  translateText: TranslateText,
): z.ZodType<Schedule, ScheduleFormValues> {
  const times = createTimesSchema(timesInUse, translateText);
  const weekdays = z
    .array(z.literal(WEEKDAYS))
    .min(1, translateText('medicines.errors.weekdayRequired'))
    .transform((selectedWeekdays) => WEEKDAYS.filter((weekday) => selectedWeekdays.includes(weekday)));
  const asNeededAmount = createOptionalTextSchema(MAX_AMOUNT_LENGTH, translateText);
  const recurrence = z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('daily'), times }),
    z.object({ kind: z.literal('weekdays'), times, weekdays }),
    z.object({ kind: z.literal('interval'), times, intervalDays: createIntervalSchema(translateText) }),
    z.object({ kind: z.literal('asNeeded'), asNeededAmount }),
  ]);
  const dateRange = z
    .object({ startDate: z.iso.date(), endDate: z.iso.date().nullable() })
    .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
      error: translateText('medicines.errors.dateOrder'),
    });

  const scheduleSchema = z.intersection(recurrence, dateRange).transform((fields): Schedule => ({
    times: [],
    weekdays: null,
    intervalDays: null,
    asNeededAmount: null,
    ...fields,
  }));
  // `ScheduleFormValues` is a subtype of the union's input, which zod cannot infer.
  return scheduleSchema as z.ZodType<Schedule> as z.ZodType<Schedule, ScheduleFormValues>;
}
