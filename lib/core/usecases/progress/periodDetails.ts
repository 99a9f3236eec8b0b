import { selectDoseCountsByDate, selectDoseCountsByScheduledTime } from '@/lib/core/db/doseCounts';
import { selectMedicines } from '@/lib/core/db/medicines';
import {
  calculateAdherencePercentage,
  type DoseCounts,
  sumDoseCounts,
} from '@/lib/core/domain/adherence/adherence';
import {
  type Breakdown,
  buildBreakdown,
  type ScheduledTimeCounts,
} from '@/lib/core/domain/adherence/breakdown';
import { findMissedDosePattern, type MissedDosePattern } from '@/lib/core/domain/adherence/missedDosePattern';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { addDays, type Weekday } from '@/lib/core/domain/time/localDate';
import { getPeriodRange, type PeriodDays } from '@/lib/core/domain/time/period';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import type { AdherenceSummary } from './readAdherenceSummary';

/** What `PeriodDetails` needs besides the `AdherenceSummary` of the same period. */
interface PeriodCounts {
  periodDays: PeriodDays;
  timeCounts: ScheduledTimeCounts[];
  /** Of the equally long period before this one. */
  previousCounts: DoseCounts;
  medicines: Medicine[];
  firstWeekday: Weekday;
}

export interface PeriodDetails extends AdherenceSummary {
  /** Null if the history covers less than half of the previous period. */
  previousPercentage: number | null;
  onTimeCount: number;
  breakdown: Breakdown;
  pattern: MissedDosePattern | null;
}

export function readPeriodCounts(context: UseCaseContext, periodDays: PeriodDays): PeriodCounts {
  const { database, formatter } = context;
  const { now, today } = readScheduleTime(context);
  const previousRange = getPeriodRange(addDays(today, -periodDays), periodDays);
  return {
    periodDays,
    timeCounts: selectDoseCountsByScheduledTime(database, getPeriodRange(today, periodDays), now),
    previousCounts: sumDoseCounts(selectDoseCountsByDate(database, null, previousRange, now)),
    medicines: selectMedicines(database).map(({ medicine }) => medicine),
    firstWeekday: formatter.locale.firstWeekday,
  };
}

export function buildPeriodDetails(
  summary: AdherenceSummary,
  { periodDays, timeCounts, previousCounts, medicines, firstWeekday }: PeriodCounts,
): PeriodDetails {
  const breakdown = buildBreakdown(timeCounts, summary.days, medicines, firstWeekday);
  return {
    ...summary,
    previousPercentage:
      summary.earlierDayCount < periodDays / 2 ? null : calculateAdherencePercentage(previousCounts),
    onTimeCount: timeCounts.reduce((total, { onTimeCount }) => total + onTimeCount, 0),
    breakdown,
    pattern: findMissedDosePattern(breakdown),
  };
}
