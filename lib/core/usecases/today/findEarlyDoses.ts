import { selectDosesByIds, selectMedicineDosesFrom } from '@/lib/core/db/doses';
import { MAX_DATE_SHIFT_DAYS } from '@/lib/core/domain/doses/dose';
import type { MedicineDose } from '@/lib/core/domain/doses/medicineDose';
import { addDays } from '@/lib/core/domain/time/localDate';
import { findRecentLogInstant, isEarly } from '@/lib/core/domain/today/earlyDose';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

export interface EarlyDose extends MedicineDose {
  lastLoggedAt: number;
}

/** Returns the doses that need a confirmation: over 2 hours early, with their medicine logged in the last 12. */
export function findEarlyDoses(context: UseCaseContext, doseIds: string[]): EarlyDose[] {
  const { database } = context;
  const { now, today } = readScheduleTime(context);
  return selectDosesByIds(database, doseIds)
    .filter(({ dose }) => isEarly(dose, now))
    .flatMap(({ dose, medicine }) => {
      const recentDoses = selectMedicineDosesFrom(
        database,
        medicine.id,
        addDays(today, -MAX_DATE_SHIFT_DAYS),
      );
      const lastLoggedAt = findRecentLogInstant(recentDoses, now);
      return lastLoggedAt === null ? [] : { dose, medicine, lastLoggedAt };
    })
    .sort(
      (first, second) =>
        first.lastLoggedAt - second.lastLoggedAt || first.medicine.name.localeCompare(second.medicine.name),
    );
}
