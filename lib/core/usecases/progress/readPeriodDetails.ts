import { selectDoseCountsByDate, selectDoseCountsByScheduledTime } from '@/lib/core/db/doseCounts';
import { selectMedicines } from '@/lib/core/db/medicines';
import { calculateAdherencePercentage, sumDoseCounts } from '@/lib/core/domain/adherence/adherence';
import { type Breakdown, buildBreakdown } from '@/lib/core/domain/adherence/breakdown';
import { findMissedDosePattern, type MissedDosePattern } from '@/lib/core/domain/adherence/missedDosePattern';
import { addDays } from '@/lib/core/domain/time/localDate';
import { getPeriodRange, type PeriodDays } from '@/lib/core/domain/time/period';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { type AdherenceSummary, readAdherenceSummary } from './readAdherenceSummary';

export interface PeriodDetails extends AdherenceSummary {
  /** The adherence of the equally long period before this one. Null if the history covers less than half of it. */
  previousPercentage: number | null;
  onTimeCount: number;
  breakdown: Breakdown;
  pattern: MissedDosePattern | null;
}

export function readPeriodDetails(context: UseCaseContext, periodDays: PeriodDays): PeriodDetails {
  const { database, formatter } = context;
  const { now, today } = readScheduleTime(context);
  const summary = readAdherenceSummary(context, null, periodDays);
  const timeCounts = selectDoseCountsByScheduledTime(database, summary.series.range, now);
  const medicines = selectMedicines(database).map(({ medicine }) => medicine);
  const breakdown = buildBreakdown(timeCounts, summary.days, medicines, formatter.locale.firstWeekday);

  const previousRange = getPeriodRange(addDays(today, -periodDays), periodDays);
  const previousDays =
    summary.earlierDayCount < periodDays / 2
      ? []
      : selectDoseCountsByDate(database, null, previousRange, now);

  return {
    ...summary,
    previousPercentage: calculateAdherencePercentage(sumDoseCounts(previousDays)),
    onTimeCount: timeCounts.reduce((total, { onTimeCount }) => total + onTimeCount, 0),
    breakdown,
    pattern: findMissedDosePattern(breakdown),
  };
}
