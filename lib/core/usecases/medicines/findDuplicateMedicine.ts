import { selectActiveMedicines } from '@/lib/core/db/medicines';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { hasEnded } from '@/lib/core/domain/schedules/recurrence';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

export type MedicineLabel = Pick<Medicine, 'name' | 'strength'>;

function toComparisonKey(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/,/g, '.');
}

/** A missing strength matches any strength, because it does not show that the medicines differ. */
function isSameMedicine(first: MedicineLabel, second: MedicineLabel): boolean {
  if (toComparisonKey(first.name) !== toComparisonKey(second.name)) return false;
  return (
    !first.strength ||
    !second.strength ||
    toComparisonKey(first.strength) === toComparisonKey(second.strength)
  );
}

/**
 * Returns the current medicine that `medicineId` would newly duplicate by being active under `label`.
 * `medicineId` is null for a new medicine.
 */
export function findDuplicateMedicine(
  context: UseCaseContext,
  medicineId: string | null,
  label: MedicineLabel,
): Medicine | null {
  const { today } = readScheduleTime(context);
  const currentMedicines = selectActiveMedicines(context.database)
    .filter(({ schedule }) => !hasEnded(schedule, today))
    .map(({ medicine }) => medicine);
  const storedMedicine = currentMedicines.find(({ id }) => id === medicineId);
  const isKnownDuplicate = (other: Medicine): boolean =>
    storedMedicine !== undefined && isSameMedicine(storedMedicine, other);
  return currentMedicines.find((other) => isSameMedicine(label, other) && !isKnownDuplicate(other)) ?? null;
}
