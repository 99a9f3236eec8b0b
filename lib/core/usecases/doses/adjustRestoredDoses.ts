import { selectUnloggedDosesByDeadline, updateDoseState } from '@/lib/core/db/doses';
import { MISSED_AFTER_MS } from '@/lib/core/domain/doses/dose';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { excludeDoses } from './excludeDoses';
import { generateDoses } from './generateDoses';

export interface AdjustedDoseCounts {
  /** Left out because they would be missed by now. */
  excludedCount: number;
  /** Due now, and possibly logged after the backup. */
  unconfirmedCount: number;
}

/** A backup cannot know what was logged after `backupCreatedAt`, so no dose since then counts as missed. */
export function adjustRestoredDoses(context: UseCaseContext, backupCreatedAt: number): AdjustedDoseCounts {
  const { database, runTransaction } = context;
  return runTransaction(() => {
    const time = readScheduleTime(context);
    const { now, today } = time;
    generateDoses(database, time);
    const excludedDoses = selectUnloggedDosesByDeadline(database, backupCreatedAt, now);
    excludeDoses(database, excludedDoses, today);
    const dueDoses = selectUnloggedDosesByDeadline(database, now, now + MISSED_AFTER_MS);
    for (const dose of dueDoses) updateDoseState(database, { ...dose, isUnconfirmedAfterRestore: true });
    return { excludedCount: excludedDoses.length, unconfirmedCount: dueDoses.length };
  });
}
