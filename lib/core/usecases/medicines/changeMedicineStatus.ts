import { selectRequiredMedicine } from '@/lib/core/db/medicines';
import type { MedicineStatus } from '@/lib/core/domain/medicines/medicine';
import type { ConflictResolution } from '@/lib/core/domain/schedules/intervalConflicts';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import type { UseCaseContext } from '@/lib/core/usecases/context';

import { commitMedicineChange, type MedicineChangeResult } from './commitMedicineChange';

/** Pauses, archives, resumes or restores a medicine. Only a change to `active` can be refused. */
export function changeMedicineStatus(
  context: UseCaseContext,
  medicineId: string,
  status: MedicineStatus,
  conflictResolution?: ConflictResolution,
): MedicineChangeResult {
  function buildMedicine(): ScheduledMedicine {
    const storedMedicine = selectRequiredMedicine(context.database, medicineId);
    return { ...storedMedicine, medicine: { ...storedMedicine.medicine, status } };
  }
  const reason = status === 'active' ? 'resume' : 'pause';
  return commitMedicineChange(context, buildMedicine, reason, conflictResolution);
}
