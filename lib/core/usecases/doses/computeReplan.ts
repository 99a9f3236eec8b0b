import type { Database } from '@/lib/core/db/database';
import { selectExclusionsFrom } from '@/lib/core/db/doseExclusions';
import { selectMedicineDosesFrom } from '@/lib/core/db/doses';
import { selectMedicine } from '@/lib/core/db/medicines';
import { type Dose, isOpenAt, isUpcoming, MAX_DATE_SHIFT_DAYS } from '@/lib/core/domain/doses/dose';
import type { DoseExclusion } from '@/lib/core/domain/schedules/doseChangeSet';
import { listMidnightDoses } from '@/lib/core/domain/schedules/midnightDoses';
import { listResumedDoses, planPause } from '@/lib/core/domain/schedules/pausedDoses';
import {
  type DosePlan,
  planDoses,
  type PlanInput,
  type PlanReason,
} from '@/lib/core/domain/schedules/planDoses';
import { getMinimumIntervalDays } from '@/lib/core/domain/schedules/recurrence';
import type { GenerationState, ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { addDays, getEarliestDate, getLatestDate, type LocalDate } from '@/lib/core/domain/time/localDate';
import type { ScheduleTime } from '@/lib/core/usecases/scheduleTime';

export interface Replan {
  plan: DosePlan;
  generation: GenerationState;
  /** The open doses that the plan does not delete. */
  retainedDoses: Dose[];
  /** The doses from `listMidnightDoses`, which are not in `plan`. */
  midnightDoses: Dose[];
}

function getNextGeneration(
  { medicine, schedule, generation }: ScheduledMedicine,
  { now, today }: ScheduleTime,
): GenerationState {
  const isClockSetBack =
    Math.max(generation.replannedAt, medicine.createdAt) > now ||
    generation.effectiveDate > addDays(today, MAX_DATE_SHIFT_DAYS);
  const effectiveDate = isClockSetBack ? today : getLatestDate(today, generation.effectiveDate);
  // An active medicine gets every dose that could be within the minimum interval of one taken today.
  const generatedThroughDate =
    medicine.status === 'active'
      ? getLatestDate(
          generation.generatedThroughDate,
          addDays(effectiveDate, getMinimumIntervalDays(schedule)),
        )
      : generation.generatedThroughDate;
  return { generatedThroughDate, effectiveDate, replannedAt: now };
}

/** Returns the rows that a change can reach. For a resume, they include the doses that the pause stored. */
function selectPlanRows(
  database: Database,
  input: PlanInput,
  today: LocalDate,
): { doses: Dose[]; exclusions: DoseExclusion[] } {
  const earliestDate = addDays(today, -MAX_DATE_SHIFT_DAYS);
  const doses = selectMedicineDosesFrom(database, input.medicine.id, earliestDate);
  const exclusions = selectExclusionsFrom(database, input.medicine.id, earliestDate);
  if (input.reason !== 'resume') return { doses, exclusions };
  return {
    doses: [...listResumedDoses(input, exclusions), ...doses],
    exclusions: exclusions.filter(({ elapsedAt }) => elapsedAt === null || elapsedAt <= input.now),
  };
}

/** Computes, without writing, how the stored doses must change to follow the given status and schedule. */
export function computeReplan(
  database: Database,
  scheduledMedicine: ScheduledMedicine,
  reason: PlanReason,
  time: ScheduleTime,
): Replan {
  const { medicine, schedule } = scheduledMedicine;
  const { now, timeZone, today } = time;
  const previousSchedule = selectMedicine(database, medicine.id)?.schedule ?? schedule;
  const input = { reason, medicine, schedule, previousSchedule, timeZone, now };
  const { doses, exclusions } = selectPlanRows(database, input, today);
  const generation = getNextGeneration(scheduledMedicine, time);

  // A dose that kept its instant can be upcoming although it is dated before today.
  const { effectiveDate, generatedThroughDate: endDate } = generation;
  const upcomingDose = doses.find((dose) => isUpcoming(dose, now));
  const startDate = getEarliestDate(effectiveDate, upcomingDose?.localDate ?? effectiveDate);
  const range = { startDate, endDate };
  if (medicine.status !== 'active') {
    return {
      plan: planPause(input, range, doses, exclusions),
      generation,
      retainedDoses: [],
      midnightDoses: [],
    };
  }

  const plan = planDoses(input, range, doses, exclusions);
  const deletedDoses = new Set(plan.deletedDoses);
  return {
    plan,
    generation,
    retainedDoses: doses.filter((dose) => isOpenAt(dose, now) && !deletedDoses.has(dose)),
    midnightDoses: listMidnightDoses(input, plan, doses, exclusions),
  };
}
