import { type DateRange, listDates } from '@/lib/core/domain/time/localDate';

import { type DoseCounts, sumDoseCounts } from './adherence';
import type { DayCounts } from './dayCounts';

export type BarUnit = 'day' | 'week' | 'month';

export interface AdherenceBar extends DoseCounts, DateRange {
  /** Set on daily bars only. */
  openCount?: number;
}

export interface AdherenceSeries {
  unit: BarUnit;
  range: DateRange;
  /** Oldest first. The last bar contains today. */
  bars: AdherenceBar[];
}

const MAX_DAILY_BAR_COUNT = 30;

/** Weeks are counted back from the end of `range`, so only the first bar can be shorter than 7 days. */
export function buildPeriodSeries(range: DateRange, days: readonly DayCounts[]): AdherenceSeries {
  const dayByDate = new Map(days.map((day) => [day.localDate, day]));
  const dates = listDates(range);
  const unit = dates.length > MAX_DAILY_BAR_COUNT ? 'week' : 'day';
  const daysPerBar = unit === 'week' ? 7 : 1;

  const bars: AdherenceBar[] = [];
  for (let endIndex = dates.length; endIndex > 0; endIndex -= daysPerBar) {
    const barDates = dates.slice(Math.max(0, endIndex - daysPerBar), endIndex);
    const barDays = barDates.flatMap((date) => dayByDate.get(date) ?? []);
    bars.unshift({
      startDate: barDates[0] ?? range.startDate,
      endDate: barDates.at(-1) ?? range.endDate,
      ...sumDoseCounts(barDays),
      openCount: unit === 'day' ? (barDays[0]?.openCount ?? 0) : undefined,
    });
  }
  return { unit, range, bars };
}
