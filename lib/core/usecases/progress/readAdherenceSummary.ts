import { selectDoseCountsByDate, selectFirstDoseDate } from '@/lib/core/db/doseCounts';
import { type DoseCounts, sumDoseCounts } from '@/lib/core/domain/adherence/adherence';
import { type AdherenceSeries, buildPeriodSeries } from '@/lib/core/domain/adherence/chartBars';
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

/** A null `medicineId` counts all medicines. */
export function readAdherenceSummary(
  context: UseCaseContext,
  medicineId: string | null,
  periodDays: PeriodDays,
): AdherenceSummary {
  const { now, today } = readScheduleTime(context);
  const range = getPeriodRange(today, periodDays);
  const days = selectDoseCountsByDate(context.database, medicineId, range, now);
  return {
    periodDays,
    hasEarlierDoses: (selectFirstDoseDate(context.database, medicineId) ?? today) < range.startDate,
    counts: sumDoseCounts(days),
    series: buildPeriodSeries(range, days),
  };
}
