import { selectAsNeededDosages, selectScheduledDosages } from '@/lib/core/db/dosageSummaries';
import { selectDoseCountsByMedicine } from '@/lib/core/db/doseCounts';
import { selectMedicines } from '@/lib/core/db/medicines';
import { selectLatestReadings, selectReadingsBetween } from '@/lib/core/db/vitalReadings';
import { EMPTY_DOSE_COUNTS } from '@/lib/core/domain/adherence/adherence';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import { getPeriodRange, type PeriodDays } from '@/lib/core/domain/time/period';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';
import type { ReportContent, ReportMedicine, ReportVital } from '@/lib/core/formats/report/report';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime, type ScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { readEnabledVitals } from '@/lib/core/usecases/vitals/vitalTypes';

/** An archived medicine is included only when it has doses in the range. */
function readMedicines(
  { database }: UseCaseContext,
  dateRange: DateRange,
  { now, timeZone }: ScheduleTime,
): ReportMedicine[] {
  const countsList = selectDoseCountsByMedicine(database, dateRange, now);
  return selectMedicines(database)
    .map(({ medicine, schedule }) => {
      const asNeededDosages = selectAsNeededDosages(database, medicine.id, dateRange, timeZone);
      return {
        medicine,
        schedule,
        counts: countsList.find(({ medicineId }) => medicineId === medicine.id) ?? EMPTY_DOSE_COUNTS,
        asNeededCount: asNeededDosages.reduce((total, { takenCount }) => total + takenCount, 0),
        dosages: [...selectScheduledDosages(database, medicine.id, dateRange, now), ...asNeededDosages],
      };
    })
    .filter(({ medicine, dosages }) => medicine.status !== 'archived' || dosages.length > 0);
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
  const { today, timeZone } = scheduleTime;
  const dateRange = getPeriodRange(today, periodDays);
  return {
    periodDays,
    dateRange,
    timeZone,
    medicines: readMedicines(context, dateRange, scheduleTime),
    vitals: readVitals(context, dateRange, timeZone),
  };
}
