import type { LocalDate } from '@/lib/core/domain/time/localDate';

import type { DoseCounts } from './adherence';

export interface DayCounts extends DoseCounts {
  localDate: LocalDate;
  openCount: number;
}

export type DayStatus = 'allTaken' | 'someTaken' | 'noneTaken' | 'open' | 'noDoses';

/** `today` stays open while any of its doses is. An earlier day is decided by one skipped or missed dose. */
export function getDayStatus(day: DayCounts, today: LocalDate): DayStatus {
  const hasUntakenDose = day.skippedCount + day.missedCount > 0;
  if (day.openCount > 0 && (!hasUntakenDose || day.localDate === today)) return 'open';
  if (hasUntakenDose) return day.takenCount > 0 ? 'someTaken' : 'noneTaken';
  return day.takenCount > 0 ? 'allTaken' : 'noDoses';
}
