/**
 * After an edit or a time zone switch, a date can have upcoming doses that the schedule would not generate again.
 * A pause stores each dose of such a date as an exclusion whose `elapsedAt` is its instant.
 */
import { createDose } from '@/lib/core/domain/doses/createDoses';
import { type Dose, isOpenAt, isUpcoming, rescheduleDose } from '@/lib/core/domain/doses/dose';
import type { DateRange } from '@/lib/core/domain/time/localDate';

import { createEmptyChangeSet, createExclusion, type DoseExclusion } from './doseChangeSet';
import { type DosePlan, isPairedOutcome, planDoses, type PlanInput } from './planDoses';

/** Deletes the open doses among one medicine's `doses`. */
export function planPause(
  input: PlanInput,
  range: DateRange,
  doses: Dose[],
  exclusions: DoseExclusion[],
): DosePlan {
  const openDoses = doses.filter((dose) => isOpenAt(dose, input.now));
  const closedDoses = doses.filter((dose) => !isOpenAt(dose, input.now));
  const upcomingDoses = openDoses.filter((dose) => isUpcoming(dose, input.now));

  const { insertedDoses } = planDoses(input, range, closedDoses, exclusions);
  const generatedInstantById = new Map(insertedDoses.map(({ id, scheduledAt }) => [id, scheduledAt]));
  const irregularDates = upcomingDoses
    .filter(({ id, scheduledAt }) => generatedInstantById.get(id) !== scheduledAt)
    .map(({ localDate }) => localDate);

  // An exclusion at an unscheduled time would pair with another time once it has elapsed, and drop that dose.
  const pairedOutcomes = planDoses(input, range, doses, exclusions).outcomes.filter(isPairedOutcome);
  const coveredTimeById = new Map(pairedOutcomes.map(({ dose, newTime }) => [dose.id, newTime]));

  return {
    ...createEmptyChangeSet(),
    deletedDoses: openDoses,
    exclusions: upcomingDoses
      .filter(({ localDate }) => irregularDates.includes(localDate))
      .map((dose) => ({ ...dose, localTime: coveredTimeById.get(dose.id) ?? dose.localTime }))
      .map((dose) => createExclusion(dose, dose.scheduledAt)),
    outcomes: [],
  };
}

/** Returns the stored doses that are still ahead. `planDoses` fills in their amount and instruction. */
export function listResumedDoses(
  { medicine, timeZone, now }: PlanInput,
  exclusions: DoseExclusion[],
): Dose[] {
  return exclusions.flatMap(({ localDate, localTime: time, elapsedAt }) => {
    if (elapsedAt === null || elapsedAt <= now) return [];
    const dose = createDose(medicine, localDate, { time, amount: null, instruction: null }, timeZone);
    // After a westward time zone switch during the pause, the scheduled time is the later one.
    return rescheduleDose(dose, Math.max(elapsedAt, dose.scheduledAt));
  });
}
