import type { Database } from '@/lib/core/db/database';
import {
  selectDoseCountsByDate,
  selectDoseCountsByScheduledTime,
  selectFirstDoseDate,
} from '@/lib/core/db/doseCounts';
import { selectMedicines } from '@/lib/core/db/medicines';
import {
  calculateAdherencePercentage,
  type DoseCounts,
  sumDoseCounts,
} from '@/lib/core/domain/adherence/adherence';
import { type Breakdown, buildBreakdown } from '@/lib/core/domain/adherence/breakdown';
import { type AdherenceSeries, buildPeriodSeries } from '@/lib/core/domain/adherence/chartBars';
import { findMissedDosePattern, type MissedDosePattern } from '@/lib/core/domain/adherence/missedDosePattern';
import { addDays, countDaysBetween, type LocalDate } from '@/lib/core/domain/time/localDate';
import { getPeriodRange, type PeriodDays } from '@/lib/core/domain/time/period';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

export interface AdherenceSummary {
  periodDays: PeriodDays;
  /** Tells a period without doses apart from a history that has not started. */
  hasEarlierDoses: boolean;
  counts: DoseCounts;
  series: AdherenceSeries;
}

export interface PeriodAdherence extends AdherenceSummary {
  /** The adherence of the equally long period before this one. Null if the history covers less than half of it. */
  previousPercentage: number | null;
  onTimeCount: number;
  breakdown: Breakdown;
  pattern: MissedDosePattern | null;
}

/** Returns how many days the history reaches back before `date`; not positive if it starts later. */
function countHistoryDaysBefore(database: Database, medicineId: string | null, date: LocalDate): number {
  return countDaysBetween(selectFirstDoseDate(database, medicineId) ?? date, date);
}

export function readPeriodAdherence(context: UseCaseContext, periodDays: PeriodDays): PeriodAdherence {
  const { database, formatter } = context;
  const { now, today } = readScheduleTime(context);
  const range = getPeriodRange(today, periodDays);
  const rangeWithPrevious = { startDate: addDays(range.startDate, -periodDays), endDate: today };
  const daysWithPrevious = selectDoseCountsByDate(database, null, rangeWithPrevious, now);
  const previousDays = daysWithPrevious.filter((day) => day.localDate < range.startDate);
  const days = daysWithPrevious.slice(previousDays.length);
  const earlierDayCount = countHistoryDaysBefore(database, null, range.startDate);
  const timeCounts = selectDoseCountsByScheduledTime(database, range, now);
  const medicines = selectMedicines(database).map(({ medicine }) => medicine);
  const breakdown = buildBreakdown(timeCounts, days, medicines, formatter.locale.firstWeekday);

  return {
    periodDays,
    hasEarlierDoses: earlierDayCount > 0,
    counts: sumDoseCounts(days),
    series: buildPeriodSeries(range, days),
    previousPercentage:
      earlierDayCount < periodDays / 2 ? null : calculateAdherencePercentage(sumDoseCounts(previousDays)),
    onTimeCount: timeCounts.reduce((total, { onTimeCount }) => total + onTimeCount, 0),
    breakdown,
    pattern: findMissedDosePattern(breakdown),
  };
}

export function readMedicineAdherence(
  context: UseCaseContext,
  medicineId: string,
  periodDays: PeriodDays,
): AdherenceSummary {
  const { now, today } = readScheduleTime(context);
  const range = getPeriodRange(today, periodDays);
  const days = selectDoseCountsByDate(context.database, medicineId, range, now);
  return {
    periodDays,
    hasEarlierDoses: countHistoryDaysBefore(context.database, medicineId, range.startDate) > 0,
    counts: sumDoseCounts(days),
    series: buildPeriodSeries(range, days),
  };
}
