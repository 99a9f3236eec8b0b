import { selectActiveMedicines } from '@/lib/core/db/medicines';
import { type Dose, isUpcoming } from '@/lib/core/domain/doses/dose';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { computeTimeZoneSwitch } from '@/lib/core/usecases/doses/computeTimeZoneSwitch';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

const PREVIEW_DOSE_COUNT = 2;

export interface MedicineSwitchPreview {
  medicine: Medicine;
  previousDoseAt: number | null;
  nextInstantsIfKept: number[];
  nextInstantsIfSwitched: number[];
  /** The dose that keeps its instant in a switch. */
  keptDose: Dose | null;
  /** The doses that a switch leaves out. */
  excludedDoses: Dose[];
}

/** Compares both choices of the travel prompt, for each medicine that has an upcoming dose. */
export function previewTimeZoneSwitch(context: UseCaseContext): MedicineSwitchPreview[] {
  const { database, services } = context;
  const time = { ...readScheduleTime(context), timeZone: services.clock.getTimeZone() };
  const listNextInstants = (doses: Dose[]): number[] =>
    doses
      .filter((dose) => isUpcoming(dose, time.now))
      .slice(0, PREVIEW_DOSE_COUNT)
      .map(({ scheduledAt }) => scheduledAt);

  return selectActiveMedicines(database).flatMap((scheduledMedicine) => {
    const { plan, doses } = computeTimeZoneSwitch(database, scheduledMedicine, time);
    if (plan.updatedDoses.length === 0) return [];
    return {
      medicine: scheduledMedicine.medicine,
      previousDoseAt: plan.previousDoseAt,
      nextInstantsIfKept: listNextInstants(doses),
      nextInstantsIfSwitched: listNextInstants(plan.updatedDoses),
      keptDose: plan.keptDose,
      excludedDoses: plan.deletedDoses,
    };
  });
}
