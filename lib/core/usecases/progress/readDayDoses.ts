import { z } from 'zod';

import { selectAsNeededDosesBetween } from '@/lib/core/db/asNeededDoses';
import { selectDoseCountsByDate } from '@/lib/core/db/doseCounts';
import { selectDosesBetween } from '@/lib/core/db/doses';
import type { DayCounts } from '@/lib/core/domain/adherence/dayCounts';
import type { NamedAsNeededDose } from '@/lib/core/domain/doses/asNeededDose';
import { isExpired } from '@/lib/core/domain/doses/dose';
import { createDoseRecord, type DoseRecord } from '@/lib/core/domain/doses/doseRecord';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { getStartOfDay, toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

/** The Unix epoch. No phone's clock reports an earlier date. */
const MIN_DATE: LocalDate = '1970-01-01';

export interface NamedDoseRecord extends DoseRecord {
  medicineName: string;
}

export interface DayDoses {
  today: LocalDate;
  /** Null when `records` is empty. */
  counts: DayCounts | null;
  records: NamedDoseRecord[];
  asNeededDoses: NamedAsNeededDose[];
}

/** `date` comes from a link. Returns null unless it is a valid date from `MIN_DATE` to today. */
export function readDayDoses(context: UseCaseContext, date: string): DayDoses | null {
  const { database } = context;
  const { now, today } = readScheduleTime(context);
  if (!z.iso.date().safeParse(date).success || date < MIN_DATE || date > today) return null;

  const records = selectDosesBetween(database, date, date)
    .filter(({ dose }) => !isExpired(dose, now))
    .map(({ dose, medicine }) => ({ ...createDoseRecord(dose, now), medicineName: medicine.name }))
    .sort(
      (first, second) =>
        first.dose.scheduledAt - second.dose.scheduledAt ||
        first.medicineName.localeCompare(second.medicineName),
    );
  const [counts = null] =
    records.length > 0 ? selectDoseCountsByDate(database, null, { startDate: date, endDate: date }, now) : [];

  // An as-needed dose is dated in its own time zone, which is less than a day from UTC.
  const utcStartAt = getStartOfDay(date, 'UTC');
  const asNeededDoses = selectAsNeededDosesBetween(
    database,
    utcStartAt - DAY_MS,
    utcStartAt + 2 * DAY_MS,
  ).filter(({ dose }) => toLocalDate(dose.takenAt, dose.timeZone) === date);
  return { today, counts, records, asNeededDoses };
}
