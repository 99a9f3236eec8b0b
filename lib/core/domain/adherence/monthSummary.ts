import { groupBy } from '@/lib/core/domain/groupBy';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { getMonth, type Month } from '@/lib/core/domain/time/month';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';

import { type DoseCounts, sumDoseCounts } from './adherence';
import type { DayCounts } from './dayCounts';
import { extendStreak, type Streak } from './streak';

/** The counts of one month, and the streak over all history through its last day. */
export interface MonthSummary extends DoseCounts, Streak {
  month: Month;
}

/** A date ends everywhere within 12 hours of its end in UTC, and its deadlines within 12 more. The rest is margin. */
const SETTLED_AFTER_MS = 2 * DAY_MS;

/**
 * Months before the result are settled: they have no open dose, so their summaries do not depend on `now`.
 * Today and yesterday are never in a settled month, in any time zone.
 */
export function getFirstUnsettledMonth(now: number): Month {
  return getMonth(toLocalDate(now - SETTLED_AFTER_MS, 'UTC'));
}

/** Returns a summary for each month in `days`. `initialStreak` is the streak before the first of them. */
export function summarizeMonths(
  initialStreak: Streak,
  days: readonly DayCounts[],
  today: LocalDate,
): MonthSummary[] {
  let streak = initialStreak;
  return [...groupBy(days, (day) => getMonth(day.localDate))].map(([month, monthDays]) => {
    streak = extendStreak(streak, monthDays, today);
    return { month, ...sumDoseCounts(monthDays), ...streak };
  });
}
