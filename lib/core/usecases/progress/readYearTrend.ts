import { selectMonthSummaries } from '@/lib/core/db/monthSummaries';
import { sumDoseCounts } from '@/lib/core/domain/adherence/adherence';
import type { AdherenceSeries } from '@/lib/core/domain/adherence/chartBars';
import { getFirstUnsettledMonth, summarizeMonths } from '@/lib/core/domain/adherence/monthSummary';
import { addMonths } from '@/lib/core/domain/time/localDate';
import { getMonth, getMonthRange, listMonths, MONTHS_PER_YEAR } from '@/lib/core/domain/time/month';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { loadUnsummarizedHistory } from './monthSummaries';

/** Returns the counts of the last 12 calendar months, the current one included. */
export function readYearTrend(context: UseCaseContext): AdherenceSeries {
  const { now, today } = readScheduleTime(context);
  const { initialStreak, days } = loadUnsummarizedHistory(context.database, null, today, now);
  const firstMonth = addMonths(getMonth(today), 1 - MONTHS_PER_YEAR);
  const summaries = [
    ...selectMonthSummaries(context.database, null, firstMonth, getFirstUnsettledMonth(now)),
    ...summarizeMonths(initialStreak, days, today),
  ];
  return {
    unit: 'month',
    range: { startDate: firstMonth, endDate: today },
    bars: listMonths(firstMonth, MONTHS_PER_YEAR).map((month) => ({
      ...getMonthRange(month),
      ...sumDoseCounts(summaries.filter((summary) => summary.month === month)),
    })),
  };
}
