import { getDayStatus } from '@/lib/core/domain/adherence/dayCounts';
import {
  extendStreak,
  type Streak,
  STREAK_MILESTONES,
  type StreakMilestone,
} from '@/lib/core/domain/adherence/streak';
import { MAX_DATE_SHIFT_DAYS } from '@/lib/core/domain/doses/dose';
import { addDays } from '@/lib/core/domain/time/localDate';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { loadUnsummarizedHistory } from './monthSummaries';

interface StreakModel extends Streak {
  /** Set on the day that the streak reaches a milestone, and on the next until that day is complete. */
  milestone: StreakMilestone | null;
}

/** A null `medicineId` reads the streak of all medicines together. */
export function readStreak(context: UseCaseContext, medicineId: string | null): StreakModel {
  const { now, today } = readScheduleTime(context);
  // After a westward time zone switch, a day that is already complete can be dated after today.
  const endDate = addDays(today, MAX_DATE_SHIFT_DAYS);
  const { initialStreak, days } = loadUnsummarizedHistory(context.database, medicineId, endDate, now);
  const streak = extendStreak(initialStreak, days, today);

  const milestone = STREAK_MILESTONES.find((dayCount) => dayCount === streak.currentStreakDays);
  if (!milestone) return { ...streak, milestone: null };
  const yesterday = addDays(today, -1);
  const isRecent = days.some((day) => day.localDate >= yesterday && getDayStatus(day, today) === 'allTaken');
  return { ...streak, milestone: isRecent ? milestone : null };
}
