/**
 * Doses pair within one date, so moving 00:00 to 23:30 delays each by almost a day and leaves one night without a
 * dose. A midnight dose fills that night. Its date then has one dose more than the schedule, so the user decides.
 */
import { createDosesOn } from '@/lib/core/domain/doses/createDoses';
import { type Dose, rescheduleDose } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import { addDays, type LocalDate } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';
import type { WallTime } from '@/lib/core/domain/time/wallTime';
import { NIGHT_END_TIME } from '@/lib/core/domain/today/todayWindow';

import type { DoseExclusion } from './doseChangeSet';
import { isNightToEveningMove } from './pairDoses';
import { type DosePlan, isPairedOutcome, type PairedOutcome, type PlanInput } from './planDoses';
import { listTimesOn } from './recurrence';
import type { Schedule } from './schedule';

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

function isNightUncovered(
  { localDate, localTime }: Dose,
  schedule: Schedule,
  doses: Dose[],
  exclusions: DoseExclusion[],
): boolean {
  const listTimes = (entries: WallTime[], date: LocalDate): LocalTime[] =>
    entries.filter((entry) => entry.localDate === date).map((entry) => entry.localTime);
  const usedTimes = listTimes([...doses, ...exclusions], localDate);
  const scheduledTimes = schedule.times.map(({ time }) => time);
  const hasOldNightDose = (date: LocalDate): boolean =>
    listTimes(doses, date).some((time) => time < NIGHT_END_TIME && !scheduledTimes.includes(time));

  // A time in excess of the schedule can be a midnight dose that the user has already kept or excluded.
  if (usedTimes.includes(localTime) || usedTimes.length > scheduledTimes.length) return false;
  // The following date retains its night dose when that was logged early.
  return hasOldNightDose(localDate) && !hasOldNightDose(addDays(localDate, 1));
}

/** Returns one dose for each time that `plan` moves from after midnight to the evening. */
export function listMidnightDoses(
  input: PlanInput,
  plan: DosePlan,
  storedDoses: Dose[],
  storedExclusions: DoseExclusion[],
): Dose[] {
  const deletedDoses = new Set(plan.deletedDoses);
  const doses = [...storedDoses.filter((dose) => !deletedDoses.has(dose)), ...plan.insertedDoses];
  const exclusions = [...storedExclusions, ...plan.exclusions];

  const outcomes = plan.outcomes
    .filter(isPairedOutcome)
    .filter(({ dose, newTime }) => isNightToEveningMove(dose.localTime, newTime));
  return [...groupBy(outcomes, ({ newTime }) => newTime)]
    .flatMap(([newTime, timeOutcomes]) => createMidnightDose(input, newTime, timeOutcomes) ?? [])
    .filter((dose) => isNightUncovered(dose, input.schedule, doses, exclusions));
}
