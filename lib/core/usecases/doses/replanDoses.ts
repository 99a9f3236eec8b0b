import { applyDoseChangeSet } from '@/lib/core/db/applyDoseChangeSet';
import type { Database } from '@/lib/core/db/database';
import { selectExclusionsFrom } from '@/lib/core/db/doseExclusions';
import { selectMedicineDosesFrom } from '@/lib/core/db/doses';
import { selectMedicine, updateGenerationState } from '@/lib/core/db/medicines';
import { type Dose, isOpenAt, isUpcoming, MAX_DATE_SHIFT_DAYS } from '@/lib/core/domain/doses/dose';
import { createEmptyChangeSet } from '@/lib/core/domain/schedules/doseChangeSet';
import { type DosePlan, planDoses, type PlanReason } from '@/lib/core/domain/schedules/planDoses';
import { getMinimumIntervalDays } from '@/lib/core/domain/schedules/recurrence';
import type { GenerationState, ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { addDays, getEarliestDate, getLatestDate } from '@/lib/core/domain/time/localDate';
import type { ScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { computeTimeZoneSwitch } from './computeTimeZoneSwitch';

export interface Replan {
  plan: DosePlan;
  generation: GenerationState;
  /** The open doses that the plan does not delete. */
  retainedDoses: Dose[];
}

/** Computes, without writing, how the stored doses must change to follow the given status and schedule. */
export function computeReplan(
  database: Database,
  { medicine, schedule, generation }: ScheduledMedicine,
  reason: PlanReason,
  { now, timeZone, today }: ScheduleTime,
): Replan {
  const doses = selectMedicineDosesFrom(database, medicine.id, addDays(today, -MAX_DATE_SHIFT_DAYS));
  const openDoses = doses.filter((dose) => isOpenAt(dose, now));
  const isClockSetBack =
    Math.max(generation.replannedAt, medicine.createdAt) > now ||
    generation.effectiveDate > addDays(today, MAX_DATE_SHIFT_DAYS);
  const effectiveDate = isClockSetBack ? today : getLatestDate(today, generation.effectiveDate);
  if (medicine.status !== 'active') {
    const plan = { ...createEmptyChangeSet(), deletedDoses: openDoses, outcomes: [] };
    return { plan, generation: { ...generation, effectiveDate, replannedAt: now }, retainedDoses: [] };
  }

  // A dose that kept its instant in a time zone switch can be upcoming although it is dated before today.
  const upcomingDose = doses.find((dose) => isUpcoming(dose, now));
  const startDate = getEarliestDate(effectiveDate, upcomingDose?.localDate ?? effectiveDate);
  // The range covers every dose that could be within the minimum interval of one taken today.
  const endDate = getLatestDate(
    generation.generatedThroughDate,
    addDays(effectiveDate, getMinimumIntervalDays(schedule)),
  );
  const exclusions = selectExclusionsFrom(database, medicine.id, startDate);
  const previousSchedule = selectMedicine(database, medicine.id)?.schedule ?? schedule;
  const plan = planDoses(
    { reason, medicine, schedule, previousSchedule, timeZone, now },
    { startDate, endDate },
    doses,
    exclusions,
  );
  const deletedDoses = new Set(plan.deletedDoses);
  return {
    plan,
    generation: { generatedThroughDate: endDate, effectiveDate, replannedAt: now },
    retainedDoses: openDoses.filter((dose) => !deletedDoses.has(dose)),
  };
}

/** Makes the doses follow the stored status, schedule and time zone from now on. Needs a transaction. */
export function replanDoses(
  database: Database,
  scheduledMedicine: ScheduledMedicine,
  time: ScheduleTime,
): void {
  const zoneSwitch = computeTimeZoneSwitch(database, scheduledMedicine, time);
  if (zoneSwitch.doses.some((dose) => isUpcoming(dose, time.now) && dose.timeZone !== time.timeZone)) {
    applyDoseChangeSet(database, zoneSwitch.plan);
  }

  const { plan, generation } = computeReplan(database, scheduledMedicine, 'resume', time);
  applyDoseChangeSet(database, plan);
  updateGenerationState(database, scheduledMedicine.medicine.id, generation);
}
