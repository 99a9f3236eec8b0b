import type { LocalDate } from '@/lib/core/domain/time/localDate';

import { type DayCounts, getDayStatus } from './dayCounts';

export interface Streak {
  currentStreakDays: number;
  bestStreakDays: number;
}

export const EMPTY_STREAK: Streak = { currentStreakDays: 0, bestStreakDays: 0 };

export const STREAK_MILESTONES = [7, 30, 100, 365] as const;
export type StreakMilestone = (typeof STREAK_MILESTONES)[number];

export function isSameStreak(first: Streak, second: Streak): boolean {
  return (
    first.currentStreakDays === second.currentStreakDays && first.bestStreakDays === second.bestStreakDays
  );
}

/** Continues `streak` over `days`, which must be in date order. Only a day before `today` can break it. */
export function extendStreak(streak: Streak, days: readonly DayCounts[], today: LocalDate): Streak {
  let { currentStreakDays, bestStreakDays } = streak;
  for (const day of days) {
    const status = getDayStatus(day, today);
    if (status === 'allTaken') {
      currentStreakDays += 1;
      bestStreakDays = Math.max(bestStreakDays, currentStreakDays);
    } else if ((status === 'someTaken' || status === 'noneTaken') && day.localDate < today) {
      currentStreakDays = 0;
    }
  }
  return { currentStreakDays, bestStreakDays };
}
