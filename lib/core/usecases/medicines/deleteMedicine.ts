import { deleteMedicineRow } from '@/lib/core/db/medicines';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { reconcileDoses } from '@/lib/core/usecases/doses/reconcileDoses';

/** Deletes a medicine with its whole history. */
export function deleteMedicine(context: UseCaseContext, medicineId: string): void {
  context.runTransaction(() => {
    deleteMedicineRow(context.database, medicineId);
    // With fewer dose times per day, the other medicines need a later horizon.
    reconcileDoses(context, []);
  });
}
