import { createDosesOn } from '@/lib/core/domain/doses/createDoses';
import {
  type Dose,
  isOpenAt,
  isUpcoming,
  MISSED_AFTER_MS,
  rescheduleDose,
} from '@/lib/core/domain/doses/dose';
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
import { pairDoses, type StoredDay } from './pairDoses';
import { listTimesOn } from './recurrence';
import type { Schedule } from './schedule';

/** What happens to one dose or time of one day. */
export type TimeOutcome = { localDate: LocalDate } &
  /** A dose at `newTime` replaces `dose`. */
  (
    | { kind: 'moved'; dose: Dose; newTime: LocalTime }
    /** `dose` stays, and `newTime` starts on the next scheduled day. */
    | { kind: 'kept'; dose: Dose; newTime: LocalTime }
    | { kind: 'removed'; dose: Dose }
    /** The time of `dose` is no longer scheduled, but `dose` is already due and stays open. */
    | { kind: 'keptDue'; dose: Dose }
    | { kind: 'added'; newTime: LocalTime }
    /** `newTime` gets no dose on this day. */
    | { kind: 'deferred'; newTime: LocalTime }
  );

export type PairedOutcome = Extract<TimeOutcome, { kind: 'moved' | 'kept' }>;

export function isPairedOutcome(outcome: TimeOutcome): outcome is PairedOutcome {
  return outcome.kind === 'moved' || outcome.kind === 'kept';
}

export interface DosePlan extends DoseChangeSet {
  outcomes: TimeOutcome[];
}

/** Only a save lists the times that had passed when the medicine was added; the others start at their instant. */
export type PlanReason = 'save' | 'pause' | 'resume' | 'reconcile';

export interface PlanInput {
  reason: PlanReason;
  medicine: Medicine;
  schedule: Schedule;
  previousSchedule: Schedule;
  timeZone: TimeZone;
  now: number;
}

/** An open dose tells the user what to take, so it follows the prescription even when it is already due. */
function refreshDose(plan: DosePlan, dose: Dose, { strength, amount, instruction }: Dose, now: number): void {
  if (!isOpenAt(dose, now)) return;
  // After a clock correction, a time that preceded the medicine can be ahead again.
  const isAheadAgain = dose.predatesMedicine && isUpcoming(dose, now);
  plan.updatedDoses.push({
    ...(isAheadAgain ? rescheduleDose(dose, dose.scheduledAt) : dose),
    strength,
    amount,
    instruction,
  });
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

function planUnpairedDose(plan: DosePlan, dose: Dose, now: number): void {
  if (!isOpenAt(dose, now)) return;
  const isRemoved = isUpcoming(dose, now) || dose.predatesMedicine;
  if (isRemoved) plan.deletedDoses.push(dose);
  plan.outcomes.push({ kind: isRemoved ? 'removed' : 'keptDue', localDate: dose.localDate, dose });
}

function planDay(plan: DosePlan, localDate: LocalDate, day: StoredDay, input: PlanInput): void {
  const { doses, excludedTimes } = day;
  const { medicine, schedule, previousSchedule, timeZone, now } = input;
  const candidates = createDosesOn(medicine, schedule, localDate, timeZone);
  const findDose = (time: LocalTime): Dose | undefined => doses.find(({ localTime }) => localTime === time);
  const listTimes = (source: Schedule): LocalTime[] => listTimesOn(source, localDate).map(({ time }) => time);
  const oldTimeByNewTime = pairDoses(day, listTimes(previousSchedule), listTimes(schedule), now);

  for (const candidate of candidates) {
    const oldTime = oldTimeByNewTime.get(candidate.localTime);
    const dose = findDose(oldTime ?? candidate.localTime);
    if (dose && oldTime) planMovedTime(plan, dose, candidate, now);
    else if (dose) refreshDose(plan, dose, candidate, now);
    else if (oldTime) plan.outcomes.push({ kind: 'deferred', localDate, newTime: candidate.localTime });
    else if (!excludedTimes.includes(candidate.localTime)) planUnpairedTime(plan, candidate, input);
  }

  const pairedTimes = new Set(oldTimeByNewTime.values());
  for (const dose of doses) {
    const isScheduled = candidates.some(({ id }) => id === dose.id);
    if (!isScheduled && !pairedTimes.has(dose.localTime)) planUnpairedDose(plan, dose, now);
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
    planDay(plan, date, { doses: dosesByDate.get(date) ?? [], excludedTimes }, input);
  }
  return plan;
}
