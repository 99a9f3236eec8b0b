/**
 * Doses pair within one date, so moving 00:00 to 23:30 delays each by almost a day and leaves one night without a
 * dose. A midnight dose fills that night. Its date then has one dose more than the schedule, so the user decides.
 */
import { createDosesOn } from '@/lib/core/domain/doses/createDoses';
import { type Dose, rescheduleDose } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import { addDays } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';
import { EVENING_START_TIME, NIGHT_END_TIME } from '@/lib/core/domain/today/todayWindow';

import type { DoseExclusion } from './doseChangeSet';
import { type DosePlan, isPairedOutcome, type PairedOutcome, type PlanInput } from './planDoses';
import { listTimesOn } from './recurrence';

/** `outcomes` are in date order. Where `newTime` has passed that night, the night's dose keeps its old instant. */
function createMidnightDose(
  { medicine, schedule, timeZone, now }: PlanInput,
  newTime: LocalTime,
  outcomes: PairedOutcome[],
): Dose | null {
  const movedDose = outcomes.find(({ kind }) => kind === 'moved')?.dose;
  const localDate = movedDose ? addDays(movedDose.localDate, -1) : outcomes.at(-1)?.localDate;
  // The night's dose was dated on the following day.
  if (!localDate || listTimesOn(schedule, addDays(localDate, 1)).length === 0) return null;

  const candidates = createDosesOn(medicine, schedule, localDate, timeZone);
  const candidate = candidates.find(({ localTime }) => localTime === newTime);
  const scheduledAt = [candidate, movedDose].find((dose) => dose && dose.scheduledAt > now)?.scheduledAt;
  return candidate && scheduledAt ? rescheduleDose(candidate, scheduledAt) : null;
}

/** Returns one dose for each time that `plan` moves from after midnight to the evening. */
export function listMidnightDoses(
  input: PlanInput,
  plan: DosePlan,
  storedDoses: Dose[],
  exclusions: DoseExclusion[],
): Dose[] {
  function canInsertDose({ localDate, localTime }: Dose): boolean {
    const hadNightDose = storedDoses.some(
      (dose) => dose.localDate === localDate && dose.localTime < NIGHT_END_TIME,
    );
    const isTimeUsed = [...storedDoses, ...plan.insertedDoses, ...exclusions].some(
      (entry) => entry.localDate === localDate && entry.localTime === localTime,
    );
    return hadNightDose && !isTimeUsed;
  }

  const outcomes = plan.outcomes
    .filter(isPairedOutcome)
    .filter(({ dose, newTime }) => dose.localTime < NIGHT_END_TIME && newTime >= EVENING_START_TIME);
  return [...groupBy(outcomes, ({ newTime }) => newTime)]
    .flatMap(([newTime, timeOutcomes]) => createMidnightDose(input, newTime, timeOutcomes) ?? [])
    .filter(canInsertDose);
}
