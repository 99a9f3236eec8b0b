import { selectNextDoseAt } from '@/lib/core/db/doseHistory';
import { selectMedicine } from '@/lib/core/db/medicines';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { type EffectiveStatus, getEffectiveStatus } from '@/lib/core/domain/medicines/regimenStatus';
import type { Schedule } from '@/lib/core/domain/schedules/schedule';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { describeDoseInstant } from './describeMedicineChange';

export interface MedicineDetail {
  medicine: Medicine;
  schedule: Schedule;
  status: EffectiveStatus;
  today: LocalDate;
  /** Such as "tomorrow at 08:00". Null without an upcoming dose. */
  nextDoseText: string | null;
}

export function readMedicineDetail(context: UseCaseContext, medicineId: string): MedicineDetail | null {
  const scheduledMedicine = selectMedicine(context.database, medicineId);
  if (!scheduledMedicine) return null;

  const { medicine, schedule } = scheduledMedicine;
  const { now, today } = readScheduleTime(context);
  const nextDoseAt = selectNextDoseAt(context.database, medicineId, now);
  const nextDoseText = nextDoseAt === null ? null : describeDoseInstant(context, nextDoseAt);
  return { medicine, schedule, status: getEffectiveStatus(scheduledMedicine, today), today, nextDoseText };
}
