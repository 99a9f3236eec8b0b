import { selectMedicines } from '@/lib/core/db/medicines';
import { selectSettings } from '@/lib/core/db/settings';
import { MAX_MEDICINE_COUNT, type MedicineStatus } from '@/lib/core/domain/medicines/medicine';
import type { MedicineDraft } from '@/lib/core/domain/medicines/medicineDraft';
import { createBlankDraft } from '@/lib/core/domain/medicines/medicineForm';
import { listTimesInUse } from '@/lib/core/domain/medicines/medicineLimits';
import type { LocalTime } from '@/lib/core/domain/time/localTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

export interface MedicineEditor {
  /** Null for a new medicine. */
  medicineId: string | null;
  status: MedicineStatus;
  draft: MedicineDraft;
  /** The times of the other active medicines. */
  timesInUse: LocalTime[];
}

/** Returns null when there are already `MAX_MEDICINE_COUNT` medicines. */
export function readNewMedicineEditor(context: UseCaseContext): MedicineEditor | null {
  const medicines = selectMedicines(context.database).filter(
    ({ medicine }) => medicine.status !== 'archived',
  );
  if (medicines.length >= MAX_MEDICINE_COUNT) return null;

  const { today } = readScheduleTime(context);
  const draft = createBlankDraft(today, selectSettings(context.database).defaultSnoozeMinutes);
  return { medicineId: null, status: 'active', draft, timesInUse: listTimesInUse(medicines, today) };
}

export function readMedicineEditor(context: UseCaseContext, medicineId: string): MedicineEditor | null {
  const medicines = selectMedicines(context.database);
  const editedMedicine = medicines.find(({ medicine }) => medicine.id === medicineId);
  if (!editedMedicine) return null;

  const { id, status, createdAt, ...medicineValues } = editedMedicine.medicine;
  const otherMedicines = medicines.filter((other) => other !== editedMedicine);
  return {
    medicineId,
    status,
    draft: { ...medicineValues, schedule: editedMedicine.schedule },
    timesInUse: listTimesInUse(otherMedicines, readScheduleTime(context).today),
  };
}
