import { applyDoseChangeSet } from '@/lib/core/db/applyDoseChangeSet';
import { selectLastAsNeededDose } from '@/lib/core/db/asNeededDoses';
import type { Database } from '@/lib/core/db/database';
import { deleteUnelapsedExclusions } from '@/lib/core/db/doseExclusions';
import { selectLastTakenAt } from '@/lib/core/db/doses';
import { selectMedicines, upsertMedicine } from '@/lib/core/db/medicines';
import { MAX_DATE_SHIFT_DAYS } from '@/lib/core/domain/doses/dose';
import { findExceededLimit, type MedicineLimit } from '@/lib/core/domain/medicines/medicineLimits';
import {
  type ConflictResolution,
  excludeConflictingDoses,
  findIntervalConflicts,
  type IntervalConflict,
} from '@/lib/core/domain/schedules/intervalConflicts';
import type { PlanReason } from '@/lib/core/domain/schedules/planDoses';
import { getMinimumInterval, getMinimumIntervalDays } from '@/lib/core/domain/schedules/recurrence';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { addDays } from '@/lib/core/domain/time/localDate';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { computeReplan, type Replan } from '@/lib/core/usecases/doses/computeReplan';
import { generateDoses } from '@/lib/core/usecases/doses/generateDoses';
import { reconcileDoses } from '@/lib/core/usecases/doses/reconcileDoses';
import { readScheduleTime, type ScheduleTime } from '@/lib/core/usecases/scheduleTime';

/** The medicine is unchanged unless `status` is `saved`. After a conflict, call again with a resolution. */
export type MedicineChangeResult =
  | { status: 'saved'; medicineId: string }
  | { status: 'conflict'; conflicts: IntervalConflict[] }
  | { status: 'limitExceeded'; limit: MedicineLimit };

function findConflicts(
  database: Database,
  { medicine, schedule }: ScheduledMedicine,
  { plan, retainedDoses, midnightDoses }: Replan,
  { now, today }: ScheduleTime,
): IntervalConflict[] {
  const lookbackDate = addDays(today, -getMinimumIntervalDays(schedule) - MAX_DATE_SHIFT_DAYS);
  const takenInstants = [
    selectLastTakenAt(database, medicine.id, lookbackDate, now),
    selectLastAsNeededDose(database, medicine.id, now)?.takenAt ?? null,
  ].filter((instant) => instant !== null);
  const neighbors = [
    ...takenInstants.map((instant) => ({ instant, isTaken: true })),
    ...retainedDoses.map(({ scheduledAt }) => ({ instant: scheduledAt, isTaken: false })),
  ];
  return findIntervalConflicts(plan.insertedDoses, midnightDoses, neighbors, getMinimumInterval(schedule));
}

/** Stores the medicine that `buildMedicine` returns and makes its doses follow, in one transaction. */
export function commitMedicineChange(
  context: UseCaseContext,
  buildMedicine: (time: ScheduleTime) => ScheduledMedicine,
  reason: PlanReason,
  conflictResolution?: ConflictResolution,
): MedicineChangeResult {
  const { database, runTransaction } = context;
  return runTransaction((): MedicineChangeResult => {
    // Doses that came due before this change must follow the old schedule.
    reconcileDoses(context, []);
    const time = readScheduleTime(context);
    const changedMedicine = buildMedicine(time);
    const medicineId = changedMedicine.medicine.id;

    const otherMedicines = selectMedicines(database).filter(({ medicine }) => medicine.id !== medicineId);
    const limit = findExceededLimit([...otherMedicines, changedMedicine], time.today);
    if (limit && changedMedicine.medicine.status === 'active') return { status: 'limitExceeded', limit };

    const replan = computeReplan(database, changedMedicine, reason, time);
    const conflicts = findConflicts(database, changedMedicine, replan, time);
    if (conflicts.length > 0 && !conflictResolution) return { status: 'conflict', conflicts };

    upsertMedicine(database, { ...changedMedicine, generation: replan.generation });
    if (reason === 'resume') deleteUnelapsedExclusions(database, medicineId, time.now);
    const changeSet = {
      ...replan.plan,
      insertedDoses: [...replan.midnightDoses, ...replan.plan.insertedDoses],
    };
    applyDoseChangeSet(
      database,
      conflictResolution === 'excludeDose' ? excludeConflictingDoses(changeSet, conflicts) : changeSet,
    );
    generateDoses(database, time);
    return { status: 'saved', medicineId };
  });
}
