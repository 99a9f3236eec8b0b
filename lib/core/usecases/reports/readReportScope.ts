import { selectMedicines } from '@/lib/core/db/medicines';
import { selectPastDoses } from '@/lib/core/db/pastDoses';
import { countReadings, selectLatestReadings } from '@/lib/core/db/vitalReadings';
import { hasEnded } from '@/lib/core/domain/schedules/recurrence';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import { getPeriodRange, type PeriodDays } from '@/lib/core/domain/time/period';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { ReportContent } from '@/lib/core/formats/report/report';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { readEnabledVitals } from '@/lib/core/usecases/vitals/vitalTypes';

interface ReportScope extends Pick<ReportContent, 'periodDays' | 'dateRange' | 'timeZone'> {
  medicines: ScheduledMedicine[];
  vitals: { vital: Vital; readingCount: number }[];
}

/**
 * Returns what a report of the last `periodDays` days can include: each medicine that is current or has doses in
 * the period, and each enabled vital that has ever been logged.
 */
export function readReportScope(context: UseCaseContext, periodDays: PeriodDays): ReportScope {
  const { database, services } = context;
  const scheduleTime = readScheduleTime(context);
  const { now, today } = scheduleTime;
  const dateRange = getPeriodRange(today, periodDays);
  // Readings use the phone's time zone, as their charts do, unless `dateRange` has already ended in it.
  const phoneTimeZone = services.clock.getTimeZone();
  const timeZone = toLocalDate(now, phoneTimeZone) <= today ? phoneTimeZone : scheduleTime.timeZone;
  const instantRange = toInstantRange(dateRange, timeZone);

  return {
    periodDays,
    dateRange,
    timeZone,
    medicines: selectMedicines(database).filter(
      ({ medicine, schedule }) =>
        (medicine.status !== 'archived' && !hasEnded(schedule, dateRange.startDate)) ||
        selectPastDoses(database, medicine.id, dateRange, scheduleTime).length > 0,
    ),
    vitals: readEnabledVitals(context)
      .map((vital) => ({ vital, readingCount: countReadings(database, vital.id, instantRange) }))
      .filter(
        ({ vital, readingCount }) =>
          readingCount > 0 || selectLatestReadings(database, vital.id, 1).length > 0,
      ),
  };
}
