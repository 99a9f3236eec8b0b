import { getDayStatus } from '@/lib/core/domain/adherence/dayCounts';
import {
  extendStreak,
  type Streak,
  STREAK_MILESTONES,
  type StreakMilestone,
} from '@/lib/core/domain/adherence/streak';
import { addDays } from '@/lib/core/domain/time/localDate';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { loadUnsummarizedHistory } from './monthSummaries';

export interface StreakModel extends Streak {
  /** Set on the day that the streak reaches a milestone, and on the next until that day is complete. */
  milestone: StreakMilestone | null;
}

/** A null `medicineId` reads the streak of all medicines together. */
export function readStreak(context: UseCaseContext, medicineId: string | null): StreakModel {
  const { now, today } = readScheduleTime(context);
  const { initialStreak, days } = loadUnsummarizedHistory(context.database, medicineId, today, now);
  const streak = extendStreak(initialStreak, days, today);

  const milestone = STREAK_MILESTONES.find((dayCount) => dayCount === streak.currentStreakDays);
  if (!milestone) return { ...streak, milestone: null };
  const yesterday = addDays(today, -1);
  const isRecent = days.some((day) => day.localDate >= yesterday && getDayStatus(day, today) === 'allTaken');
  return { ...streak, milestone: isRecent ? milestone : null };
}
