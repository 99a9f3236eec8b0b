import { selectUnloggedDosesByDeadline, updateDoseState } from '@/lib/core/db/doses';
import { MISSED_AFTER_MS } from '@/lib/core/domain/doses/dose';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { excludeDoses } from './excludeDoses';
import { generateDoses } from './generateDoses';

/** A backup cannot know what was logged after `backupCreatedAt`, so no dose since then counts as missed. */
export function adjustRestoredDoses(context: UseCaseContext, backupCreatedAt: number): void {
  const { database, runTransaction } = context;
  runTransaction(() => {
    const time = readScheduleTime(context);
    const { now, today } = time;
    generateDoses(database, time);
    excludeDoses(database, selectUnloggedDosesByDeadline(database, backupCreatedAt, now), today);
    for (const dueDose of selectUnloggedDosesByDeadline(database, now, now + MISSED_AFTER_MS)) {
      updateDoseState(database, { ...dueDose, isUnconfirmedAfterRestore: true });
    }
  });
}
