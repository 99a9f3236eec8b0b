import type { Database } from '@/lib/core/db/database';
import { insertRows } from '@/lib/core/db/insertRows';
import { selectActiveMedicines, updateGenerationState } from '@/lib/core/db/medicines';
import { doses } from '@/lib/core/db/schema/doses';
import { createDosesOn } from '@/lib/core/domain/doses/createDoses';
import { findGenerationHorizon } from '@/lib/core/domain/schedules/generationHorizon';
import { addDays, listDates } from '@/lib/core/domain/time/localDate';
import type { ScheduleTime } from '@/lib/core/usecases/scheduleTime';

/** Extends every active medicine's doses from its last generated date to the horizon. Needs a transaction. */
export function generateDoses(database: Database, { timeZone, today }: ScheduleTime): void {
  const activeMedicines = selectActiveMedicines(database);
  const endDate = findGenerationHorizon(
    activeMedicines.map(({ schedule }) => schedule),
    today,
  );

  for (const { medicine, schedule, generation } of activeMedicines) {
    if (generation.generatedThroughDate >= endDate) continue;
    const dates = listDates({ startDate: addDays(generation.generatedThroughDate, 1), endDate });
    insertRows(
      database,
      doses,
      dates.flatMap((date) => createDosesOn(medicine, schedule, date, timeZone)),
    );
    updateGenerationState(database, medicine.id, { generatedThroughDate: endDate });
  }
}
