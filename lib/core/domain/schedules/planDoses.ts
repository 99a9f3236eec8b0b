import { createDosesOn } from '@/lib/core/domain/doses/createDoses';
import { type Dose, isOpenAt, isUpcoming, MISSED_AFTER_MS } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { addDays, type DateRange, listDates, type LocalDate } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';
import { getStartOfDay, type TimeZone } from '@/lib/core/domain/time/wallTime';

import {
  createEmptyChangeSet,
  createExclusion,
  type DoseChangeSet,
  type DoseExclusion,
} from './doseChangeSet';
import { pairTimes } from './pairTimes';
import type { Schedule } from './schedule';

/** What happens to one dose or time of one day. */
export type TimeOutcome = { localDate: LocalDate } &
  /** A dose at `newTime` replaces `dose`. */
  (
    | { kind: 'moved'; dose: Dose; newTime: LocalTime }
    /** `dose` stays, and `newTime` starts on the next scheduled day. */
    | { kind: 'kept'; dose: Dose; newTime: LocalTime }
    | { kind: 'removed'; dose: Dose }
    | { kind: 'added'; newTime: LocalTime }
    /** `newTime` gets no dose on this day. */
    | { kind: 'deferred'; newTime: LocalTime }
  );

export interface DosePlan extends DoseChangeSet {
  outcomes: TimeOutcome[];
}

/** Only a save lists the times that had passed when the medicine was added; a resume starts at its instant. */
export type PlanReason = 'save' | 'resume';

interface PlanInput {
  reason: PlanReason;
  medicine: Medicine;
  schedule: Schedule;
  timeZone: TimeZone;
  now: number;
}

/** The user has neither logged it nor been reminded of it, so an edit may change or remove it. */
function isEditable(dose: Dose, now: number): boolean {
  return isUpcoming(dose, now) || (dose.predatesMedicine && isOpenAt(dose, now));
}

function refreshDose(plan: DosePlan, dose: Dose, { strength, amount, instruction }: Dose, now: number): void {
  if (!isEditable(dose, now)) return;
  // After a clock correction, a time that preceded the medicine can be ahead again.
  const timing = isUpcoming(dose, now) && {
    predatesMedicine: false,
    deadlineAt: dose.scheduledAt + MISSED_AFTER_MS,
  };
  plan.updatedDoses.push({ ...dose, ...timing, strength, amount, instruction });
}

function planUnpairedTime(
  plan: DosePlan,
  candidate: Dose,
  { reason, medicine, timeZone, now }: PlanInput,
): void {
  const { localDate, localTime: newTime, scheduledAt } = candidate;
  if (scheduledAt > now) {
    plan.insertedDoses.push(candidate);
    plan.outcomes.push({ kind: 'added', localDate, newTime });
  } else if (reason === 'save' && scheduledAt <= medicine.createdAt) {
    const deadlineAt = Math.max(getStartOfDay(addDays(localDate, 1), timeZone), now + MISSED_AFTER_MS);
    plan.insertedDoses.push({ ...candidate, predatesMedicine: true, deadlineAt });
  } else {
    plan.exclusions.push(createExclusion(candidate, scheduledAt));
    plan.outcomes.push({ kind: 'deferred', localDate, newTime });
  }
}

function planMovedTime(plan: DosePlan, dose: Dose, candidate: Dose, now: number): void {
  const isReplaced = isOpenAt(dose, now) && candidate.scheduledAt > now;
  if (isReplaced) {
    plan.deletedDoses.push(dose);
    plan.insertedDoses.push({ ...candidate, isUnconfirmedAfterRestore: dose.isUnconfirmedAfterRestore });
  } else {
    refreshDose(plan, dose, candidate, now);
  }
  plan.outcomes.push({
    kind: isReplaced ? 'moved' : 'kept',
    localDate: dose.localDate,
    dose,
    newTime: candidate.localTime,
  });
}

function planDay(
  plan: DosePlan,
  localDate: LocalDate,
  doses: Dose[],
  excludedTimes: LocalTime[],
  input: PlanInput,
): void {
  const { medicine, schedule, timeZone, now } = input;
  const candidates = createDosesOn(medicine, schedule, localDate, timeZone);
  const toTime = ({ localTime }: Dose): LocalTime => localTime;
  const findDose = (time: LocalTime): Dose | undefined => doses.find(({ localTime }) => localTime === time);

  const scheduledTimes = candidates.map(toTime);
  const unscheduledDoses = doses.filter(({ localTime }) => !scheduledTimes.includes(localTime));
  const oldTimeByNewTime = pairTimes(
    [
      unscheduledDoses.filter((dose) => !isUpcoming(dose, now)).map(toTime),
      unscheduledDoses.filter((dose) => isUpcoming(dose, now)).map(toTime),
      excludedTimes.filter((time) => !scheduledTimes.includes(time)),
    ],
    scheduledTimes.filter((time) => !findDose(time) && !excludedTimes.includes(time)),
  );

  for (const candidate of candidates) {
    const oldTime = oldTimeByNewTime.get(candidate.localTime);
    const dose = findDose(oldTime ?? candidate.localTime);
    if (dose && oldTime) planMovedTime(plan, dose, candidate, now);
    else if (dose) refreshDose(plan, dose, candidate, now);
    else if (oldTime) plan.outcomes.push({ kind: 'deferred', localDate, newTime: candidate.localTime });
    else if (!excludedTimes.includes(candidate.localTime)) planUnpairedTime(plan, candidate, input);
  }

  const pairedTimes = new Set(oldTimeByNewTime.values());
  for (const dose of unscheduledDoses) {
    if (pairedTimes.has(dose.localTime) || !isEditable(dose, now)) continue;
    plan.deletedDoses.push(dose);
    plan.outcomes.push({ kind: 'removed', localDate, dose });
  }
}

/** Returns the changes that make one medicine's `doses` in `range` follow its schedule. */
export function planDoses(
  input: PlanInput,
  range: DateRange,
  doses: Dose[],
  exclusions: DoseExclusion[],
): DosePlan {
  const plan: DosePlan = { ...createEmptyChangeSet(), outcomes: [] };
  const dosesByDate = groupBy(doses, ({ localDate }) => localDate);
  const exclusionsByDate = groupBy(exclusions, ({ localDate }) => localDate);
  for (const date of listDates(range)) {
    const excludedTimes = exclusionsByDate.get(date)?.map(({ localTime }) => localTime) ?? [];
    planDay(plan, date, dosesByDate.get(date) ?? [], excludedTimes, input);
  }
  return plan;
}
