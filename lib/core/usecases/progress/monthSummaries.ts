import type { Database } from '@/lib/core/db/database';
import { selectDoseCountsByDate } from '@/lib/core/db/doseCounts';
import { selectMedicines } from '@/lib/core/db/medicines';
import { insertMonthSummaries, selectMonthSummaries } from '@/lib/core/db/monthSummaries';
import type { DayCounts } from '@/lib/core/domain/adherence/dayCounts';
import {
  getFirstUnsettledMonth,
  type MonthSummary,
  summarizeMonths,
} from '@/lib/core/domain/adherence/monthSummary';
import { EMPTY_STREAK, type Streak } from '@/lib/core/domain/adherence/streak';
import { addDays, addMonths, type LocalDate } from '@/lib/core/domain/time/localDate';
import type { UseCaseContext } from '@/lib/core/usecases/context';

interface UnsummarizedHistory {
  /** The streak before the first of `days`. */
  initialStreak: Streak;
  days: DayCounts[];
}

/** Counts the days after the latest stored summary, through `endDate`. With no summary, that is all history. */
export function loadUnsummarizedHistory(
  database: Database,
  medicineId: string | null,
  endDate: LocalDate,
  now: number,
): UnsummarizedHistory {
  // After the clock is set back, stored summaries can lie in months that are no longer settled.
  const [summary] = selectMonthSummaries(database, medicineId, getFirstUnsettledMonth(now), 1);
  const startDate = summary ? addMonths(summary.month, 1) : null;
  const isRangeEmpty = startDate !== null && startDate > endDate;
  return {
    initialStreak: summary ?? EMPTY_STREAK,
    days: isRangeEmpty ? [] : selectDoseCountsByDate(database, medicineId, { startDate, endDate }, now),
  };
}

/** Stores the missing summaries of settled months. It makes reads faster and never changes their results. */
export function refreshMonthSummaries({ database, runTransaction, services }: UseCaseContext): void {
  const now = services.clock.getTime();
  const firstUnsettledDate = getFirstUnsettledMonth(now);
  const lastSettledDate = addDays(firstUnsettledDate, -1);

  function buildMissingSummaries(medicineId: string | null): MonthSummary[] {
    const { initialStreak, days } = loadUnsummarizedHistory(database, medicineId, lastSettledDate, now);
    return summarizeMonths(initialStreak, days, firstUnsettledDate);
  }

  // A medicine's summary is missing only if the overall summary of that month is missing too.
  const overallSummaries = buildMissingSummaries(null);
  if (overallSummaries.length === 0) return;
  runTransaction(() => {
    insertMonthSummaries(database, null, overallSummaries);
    for (const { medicine } of selectMedicines(database))
      insertMonthSummaries(database, medicine.id, buildMissingSummaries(medicine.id));
  });
}
