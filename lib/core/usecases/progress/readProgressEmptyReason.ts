import { selectFirstDoseDate } from '@/lib/core/db/doseCounts';
import { selectMedicines } from '@/lib/core/db/medicines';
import type { UseCaseContext } from '@/lib/core/usecases/context';

/** Returns why Progress has nothing to show, or null when there is a schedule or a history. */
export function readProgressEmptyReason({ database }: UseCaseContext): 'noMedicines' | 'onlyAsNeeded' | null {
  if (selectFirstDoseDate(database, null) !== null) return null;
  const medicines = selectMedicines(database).filter(({ medicine }) => medicine.status !== 'archived');
  if (medicines.length === 0) return 'noMedicines';
  return medicines.every(({ schedule }) => schedule.kind === 'asNeeded') ? 'onlyAsNeeded' : null;
}
