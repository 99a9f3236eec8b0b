import { selectDoseCountsByMedicine } from '@/lib/core/db/doseCounts';
import { selectMedicines } from '@/lib/core/db/medicines';
import { selectPastAsNeededDoses, selectPastScheduledDoses } from '@/lib/core/db/pastDoses';
import { selectLatestReadings, selectReadingsBetween } from '@/lib/core/db/vitalReadings';
import { EMPTY_DOSE_COUNTS } from '@/lib/core/domain/adherence/adherence';
import { hasEnded } from '@/lib/core/domain/schedules/recurrence';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import { getPeriodRange, type PeriodDays } from '@/lib/core/domain/time/period';
import { type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { ReportContent, ReportMedicine, ReportVital } from '@/lib/core/formats/report/report';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime, type ScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { readEnabledVitals } from '@/lib/core/usecases/vitals/vitalTypes';

/** A medicine that is archived, or ended before `dateRange`, is included only when it has doses in it. */
function readMedicines(
  { database }: UseCaseContext,
  dateRange: DateRange,
  { now, timeZone }: ScheduleTime,
): ReportMedicine[] {
  const countsList = selectDoseCountsByMedicine(database, dateRange, now);
  return selectMedicines(database)
    .map(({ medicine, schedule }) => {
      const scheduledDoses = selectPastScheduledDoses(database, medicine.id, dateRange, now);
      const asNeededDoses = selectPastAsNeededDoses(database, medicine.id, dateRange, timeZone);
      return {
        medicine,
        schedule,
        counts: countsList.find(({ medicineId }) => medicineId === medicine.id) ?? EMPTY_DOSE_COUNTS,
        asNeededCount: asNeededDoses.length,
        pastDoses: [...scheduledDoses, ...asNeededDoses].sort(
          (first, second) => Date.parse(first.localDate) - Date.parse(second.localDate),
        ),
      };
    })
    .filter(
      ({ medicine, schedule, pastDoses }) =>
        pastDoses.length > 0 || (medicine.status !== 'archived' && !hasEnded(schedule, dateRange.startDate)),
    );
}

/** A vital is included when it is enabled and has ever been logged. */
function readVitals(context: UseCaseContext, dateRange: DateRange, timeZone: TimeZone): ReportVital[] {
  const { database } = context;
  const { startAt, endAt } = toInstantRange(dateRange, timeZone);
  return readEnabledVitals(context)
    .filter(({ id }) => selectLatestReadings(database, id, 1).length > 0)
    .map((vital) => ({ vital, readings: selectReadingsBetween(database, vital.id, startAt, endAt) }));
}

/** Returns everything that a report of the last `periodDays` days can contain. */
export function readReportContent(context: UseCaseContext, periodDays: PeriodDays): ReportContent {
  const scheduleTime = readScheduleTime(context);
  const { now, today } = scheduleTime;
  const dateRange = getPeriodRange(today, periodDays);
  // Readings use the phone's time zone, as their charts do, unless `dateRange` has already ended in it.
  const phoneTimeZone = context.services.clock.getTimeZone();
  const timeZone = toLocalDate(now, phoneTimeZone) <= today ? phoneTimeZone : scheduleTime.timeZone;
  return {
    periodDays,
    dateRange,
    timeZone,
    medicines: readMedicines(context, dateRange, scheduleTime),
    vitals: readVitals(context, dateRange, timeZone),
  };
}
