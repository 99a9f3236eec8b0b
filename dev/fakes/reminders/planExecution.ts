/** The reference for how native code executes a `ReminderPlan`. The Kotlin and Swift ports follow it. */
import type { QueuedDoseAction } from '@/lib/core/domain/doses/doseAction';
import type { AlarmTone } from '@/lib/core/domain/medicines/medicine';
import type { PlannedDose, PlannedNotice, ReminderSchedule } from '@/lib/core/domain/reminders/reminderPlan';
import { MINUTE_MS } from '@/lib/core/domain/time/durations';

/** The doses that ring at `fireAt`, which identifies the reminder. */
export interface DoseGroup {
  fireAt: number;
  doseIds: string[];
}

export interface Reminder extends DoseGroup {
  scheduledAt: number;
  /** Null for a standard notification. */
  alarmTone: AlarmTone | null;
  /** Null when Snooze is not offered. */
  snoozeMinutes: number | null;
}

/** Stored between executions. */
interface DeliveryState {
  /** The `now` of the previous execution, even if the clock has since been set back. Null before the first. */
  executedAt: number | null;
  displayedGroups: DoseGroup[];
}

interface PlanExecution {
  /** To deliver now, with sound. */
  dueReminders: Reminder[];
  /** What remains of `displayedGroups`, to update silently. A group that is absent here is withdrawn. */
  retainedReminders: Reminder[];
  /** To register with the system. */
  pendingReminders: Reminder[];
  dueNotices: PlannedNotice[];
  pendingNotices: PlannedNotice[];
}

function getShortestSnoozeMinutes(doses: PlannedDose[]): number {
  return Math.min(...doses.map((dose) => dose.snoozeMinutes));
}

function canSnoozeUntil(dose: PlannedDose, snoozeUntil: number): boolean {
  return dose.scheduledAt < snoozeUntil && snoozeUntil < dose.deadlineAt;
}

function mergeAction(doses: PlannedDose[], action: QueuedDoseAction, now: number): PlannedDose[] {
  const targets = doses.filter(({ id, actedAt, deadlineAt }) => {
    const isSuperseded = actedAt !== null && action.actedAt <= actedAt && actedAt <= now;
    return action.doseIds.includes(id) && action.actedAt < deadlineAt && !isSuperseded;
  });
  if (targets.length === 0) return doses;
  if (action.actionType !== 'snooze') return doses.filter((dose) => !targets.includes(dose));

  const snoozeUntil = action.actedAt + getShortestSnoozeMinutes(targets) * MINUTE_MS;
  return doses.map((dose) =>
    targets.includes(dose) && canSnoozeUntil(dose, snoozeUntil) ? { ...dose, remindAt: snoozeUntil } : dose,
  );
}

function mergeQueue(doses: PlannedDose[], actions: QueuedDoseAction[], now: number): PlannedDose[] {
  return [...actions]
    .sort((first, second) => first.actedAt - second.actedAt)
    .reduce((mergedDoses, action) => mergeAction(mergedDoses, action, now), doses)
    .filter((dose) => now < dose.deadlineAt);
}

function listRingInstants(dose: PlannedDose, repeatOffsetsMs: number[]): number[] {
  return [0, ...repeatOffsetsMs]
    .map((offset) => dose.remindAt + offset)
    .filter((fireAt) => fireAt < dose.deadlineAt && (dose.actedAt === null || dose.actedAt < fireAt));
}

function createReminder(fireAt: number, members: PlannedDose[], now: number): Reminder {
  const snoozeMinutes = getShortestSnoozeMinutes(members);
  const snoozeUntil = Math.max(fireAt, now) + snoozeMinutes * MINUTE_MS;
  return {
    fireAt,
    doseIds: members.map((dose) => dose.id),
    scheduledAt: Math.max(...members.map((dose) => dose.scheduledAt)),
    alarmTone: members.find((dose) => dose.alarmTone !== null)?.alarmTone ?? null,
    snoozeMinutes: members.some((dose) => canSnoozeUntil(dose, snoozeUntil)) ? snoozeMinutes : null,
  };
}

function groupByInstant(
  doses: PlannedDose[],
  now: number,
  listInstants: (dose: PlannedDose) => number[],
): Reminder[] {
  const membersByInstant = new Map<number, PlannedDose[]>();
  for (const dose of doses) {
    for (const fireAt of listInstants(dose)) {
      membersByInstant.set(fireAt, [...(membersByInstant.get(fireAt) ?? []), dose]);
    }
  }
  return [...membersByInstant]
    .map(([fireAt, members]) => createReminder(fireAt, members, now))
    .sort((first, second) => first.fireAt - second.fireAt);
}

function listPendingReminders(schedule: ReminderSchedule, doses: PlannedDose[], now: number): Reminder[] {
  const listFutureInstants = (dose: PlannedDose): number[] =>
    listRingInstants(dose, schedule.repeatOffsetsMs).filter((fireAt) => now < fireAt);
  const ringingDoses = doses.filter((dose) => listFutureInstants(dose).length > 0);
  const repeatedInstants = [...new Set(ringingDoses.map((dose) => dose.remindAt))]
    .sort((first, second) => first - second)
    .slice(0, schedule.repeatedGroupCount);
  return groupByInstant(ringingDoses, now, (dose) =>
    listFutureInstants(dose).filter(
      (fireAt) => fireAt === dose.remindAt || repeatedInstants.includes(dose.remindAt),
    ),
  );
}

/** Afterwards the caller stores `now` as `executedAt`, and the retained and due reminders as `displayedGroups`. */
export function executePlan(
  schedule: ReminderSchedule,
  actions: QueuedDoseAction[],
  state: DeliveryState,
  now: number,
): PlanExecution {
  const doses = mergeQueue(schedule.doses, actions, now);
  const isDue = (fireAt: number): boolean => (state.executedAt ?? now) < fireAt && fireAt <= now;

  // A dose with several undelivered rings, as after a boot, rings once.
  const dueReminders = groupByInstant(doses, now, (dose) =>
    listRingInstants(dose, schedule.repeatOffsetsMs).filter(isDue).slice(-1),
  );
  const dueDoseIds = dueReminders.flatMap((reminder) => reminder.doseIds);
  const retainedReminders = state.displayedGroups.flatMap(({ fireAt, doseIds }) => {
    const members = doses.filter(
      (dose) => doseIds.includes(dose.id) && dose.remindAt <= now && !dueDoseIds.includes(dose.id),
    );
    return members.length === 0 || now < fireAt ? [] : [createReminder(fireAt, members, now)];
  });

  return {
    dueReminders,
    retainedReminders,
    pendingReminders: listPendingReminders(schedule, doses, now),
    dueNotices: schedule.notices.filter((notice) => isDue(notice.fireAt)),
    pendingNotices: schedule.notices.filter((notice) => now < notice.fireAt),
  };
}
