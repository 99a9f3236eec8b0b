import { selectDoseCountsByDate, selectFirstDoseDate } from '@/lib/core/db/doseCounts';
import { EMPTY_DOSE_COUNTS } from '@/lib/core/domain/adherence/adherence';
import { type DayCounts, type DayStatus, getDayStatus } from '@/lib/core/domain/adherence/dayCounts';
import { listDates } from '@/lib/core/domain/time/localDate';
import { getMonth, getMonthRange, type Month } from '@/lib/core/domain/time/month';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

export interface CalendarDay extends DayCounts {
  status: DayStatus | 'future';
}

export interface CalendarMonth {
  month: Month;
  /** The months from the first dose through today. */
  firstMonth: Month;
  lastMonth: Month;
  days: CalendarDay[];
}

/** Reads the current month if `requestedMonth` is null or outside the history. */
export function readCalendarMonth(context: UseCaseContext, requestedMonth: Month | null): CalendarMonth {
  const { now, today } = readScheduleTime(context);
  const firstDoseDate = selectFirstDoseDate(context.database, null);
  const firstMonth = getMonth(firstDoseDate && firstDoseDate < today ? firstDoseDate : today);
  const lastMonth = getMonth(today);
  const month =
    requestedMonth && requestedMonth >= firstMonth && requestedMonth <= lastMonth
      ? requestedMonth
      : lastMonth;

  const range = getMonthRange(month);
  const dayByDate = new Map(
    selectDoseCountsByDate(context.database, null, range, now).map((day) => [day.localDate, day]),
  );
  const days = listDates(range).map((localDate): CalendarDay => {
    const day = dayByDate.get(localDate) ?? { localDate, ...EMPTY_DOSE_COUNTS, openCount: 0 };
    return { ...day, status: localDate > today ? 'future' : getDayStatus(day, today) };
  });
  return { month, firstMonth, lastMonth, days };
}
