import { deleteAsNeededDose, insertAsNeededDose } from '@/lib/core/db/asNeededDoses';
import { selectRequiredMedicine } from '@/lib/core/db/medicines';
import type { UseCaseContext } from '@/lib/core/usecases/context';

export function logAsNeededDose(
  { database, runTransaction, services }: UseCaseContext,
  medicineId: string,
): void {
  const { medicine, schedule } = selectRequiredMedicine(database, medicineId);
  const dose = {
    id: services.crypto.randomUUID(),
    medicineId,
    takenAt: services.clock.getTime(),
    timeZone: services.clock.getTimeZone(),
    strength: medicine.strength,
    amount: schedule.asNeededAmount,
  };
  runTransaction(() => insertAsNeededDose(database, dose));
}

export function removeAsNeededDose({ database, runTransaction }: UseCaseContext, doseId: string): void {
  runTransaction(() => deleteAsNeededDose(database, doseId));
}
