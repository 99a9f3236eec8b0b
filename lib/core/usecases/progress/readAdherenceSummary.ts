import { selectDoseCountsByDate, selectFirstDoseDate } from '@/lib/core/db/doseCounts';
import { type DoseCounts, sumDoseCounts } from '@/lib/core/domain/adherence/adherence';
import { type AdherenceSeries, buildPeriodSeries } from '@/lib/core/domain/adherence/chartBars';
import type { DayCounts } from '@/lib/core/domain/adherence/dayCounts';
import { countDaysBetween } from '@/lib/core/domain/time/localDate';
import { getPeriodRange, type PeriodDays } from '@/lib/core/domain/time/period';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

export interface AdherenceSummary {
  periodDays: PeriodDays;
  /** The number of days from the first dose to the start of the period; 0 if no dose precedes the period. */
  earlierDayCount: number;
  days: DayCounts[];
  counts: DoseCounts;
  series: AdherenceSeries;
}

/** A null `medicineId` counts all medicines. */
export function readAdherenceSummary(
  context: UseCaseContext,
  medicineId: string | null,
  periodDays: PeriodDays,
): AdherenceSummary {
  const { now, today } = readScheduleTime(context);
  const range = getPeriodRange(today, periodDays);
  const days = selectDoseCountsByDate(context.database, medicineId, range, now);
  const firstDoseDate = selectFirstDoseDate(context.database, medicineId) ?? today;
  return {
    periodDays,
    earlierDayCount: Math.max(0, countDaysBetween(firstDoseDate, range.startDate)),
    days,
    counts: sumDoseCounts(days),
    series: buildPeriodSeries(range, days),
  };
}
