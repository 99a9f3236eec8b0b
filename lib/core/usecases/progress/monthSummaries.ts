import type { Database } from '@/lib/core/db/database';
import { selectDoseCountsByDate } from '@/lib/core/db/doseCounts';
import { selectMedicines } from '@/lib/core/db/medicines';
import {
  insertMonthSummaries,
  selectLastMonthSummary,
  selectMonthSummaries,
} from '@/lib/core/db/monthSummaries';
import type { DayCounts } from '@/lib/core/domain/adherence/dayCounts';
import {
  getFirstUnsettledMonth,
  type MonthSummary,
  summarizeMonths,
} from '@/lib/core/domain/adherence/monthSummary';
import { EMPTY_STREAK, isSameStreak, type Streak } from '@/lib/core/domain/adherence/streak';
import type { Dose } from '@/lib/core/domain/doses/dose';
import { addDays, addMonths, type LocalDate } from '@/lib/core/domain/time/localDate';
import { getMonth, type Month } from '@/lib/core/domain/time/month';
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
  const summary = selectLastMonthSummary(database, medicineId, getFirstUnsettledMonth(now));
  const startDate = summary ? addMonths(summary.month, 1) : null;
  const isRangeEmpty = startDate !== null && startDate > endDate;
  return {
    initialStreak: summary ?? EMPTY_STREAK,
    days: isRangeEmpty ? [] : selectDoseCountsByDate(database, medicineId, { startDate, endDate }, now),
  };
}

/** Returns the missing summaries of the months before `endMonth`, which must all be settled. */
export function buildMissingSummaries(
  database: Database,
  medicineId: string | null,
  now: number,
  endMonth: Month = getFirstUnsettledMonth(now),
): MonthSummary[] {
  const { initialStreak, days } = loadUnsummarizedHistory(database, medicineId, addDays(endMonth, -1), now);
  return summarizeMonths(initialStreak, days, endMonth);
}

/** Stores the missing summaries of settled months. It makes reads faster and never changes their results. */
export function refreshMonthSummaries({ database, runTransaction, services }: UseCaseContext): void {
  const now = services.clock.getTime();
  // A medicine's summary is missing only if the overall summary of that month is missing too.
  const overallSummaries = buildMissingSummaries(database, null, now);
  if (overallSummaries.length === 0) return;
  runTransaction(() => {
    insertMonthSummaries(database, null, overallSummaries);
    for (const { medicine } of selectMedicines(database))
      insertMonthSummaries(database, medicine.id, buildMissingSummaries(database, medicine.id, now));
  });
}

/**
 * Runs `write`, which must change no settled dose other than `dose`. The triggers delete every later summary,
 * but only their streaks can be stale: once a recounted month ends with its old streak, the rest are stored again.
 */
export function preserveLaterSummaries(
  { database, runTransaction, services }: UseCaseContext,
  dose: Dose,
  write: () => void,
): void {
  const now = services.clock.getTime();
  const scopes = [null, dose.medicineId].map((medicineId) => ({
    medicineId,
    oldSummaries: selectMonthSummaries(
      database,
      medicineId,
      getMonth(dose.localDate),
      getFirstUnsettledMonth(now),
    ),
  }));

  runTransaction(() => {
    write();
    for (const { medicineId, oldSummaries } of scopes) {
      for (const [monthIndex, oldSummary] of oldSummaries.entries()) {
        const [summary] = buildMissingSummaries(database, medicineId, now, addMonths(oldSummary.month, 1));
        // Nothing is missing when `write` changed nothing.
        if (!summary) break;
        const hasOldStreak = isSameStreak(summary, oldSummary);
        const laterSummaries = hasOldStreak ? oldSummaries.slice(monthIndex + 1) : [];
        insertMonthSummaries(database, medicineId, [summary, ...laterSummaries]);
        if (hasOldStreak) break;
      }
    }
  });
}
