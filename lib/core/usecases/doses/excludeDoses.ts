import { applyDoseChangeSet } from '@/lib/core/db/applyDoseChangeSet';
import type { Database } from '@/lib/core/db/database';
import { type Dose, MAX_DATE_SHIFT_DAYS } from '@/lib/core/domain/doses/dose';
import { createEmptyChangeSet, createExclusion } from '@/lib/core/domain/schedules/doseChangeSet';
import { addDays, type LocalDate } from '@/lib/core/domain/time/localDate';

/** Deletes `doses`, whose times have passed, so that no edit generates them again. Needs a transaction. */
export function excludeDoses(database: Database, doses: Dose[], today: LocalDate): void {
  // An edit never reaches an older date, so those doses need no exclusion.
  const earliestDate = addDays(today, -MAX_DATE_SHIFT_DAYS);
  const exclusions = doses
    .filter(({ localDate }) => localDate >= earliestDate)
    .map((dose) => createExclusion(dose, dose.scheduledAt));
  applyDoseChangeSet(database, { ...createEmptyChangeSet(), deletedDoses: doses, exclusions });
}
