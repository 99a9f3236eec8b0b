import { hasReminder, isOpen } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { type TimeZone, toLocalDate } from '@/lib/core/domain/time/wallTime';

import type { TodayDose } from './todayDose';

/** More logged rows than this no longer fit on a phone screen. */
const MAX_EXPANDED_DOSE_COUNT = 6;

/** The doses at one instant: a routine. */
export interface DoseGroup {
  scheduledAt: number;
  /** The time zone in which the doses were scheduled. */
  timeZone: TimeZone;
  doses: TodayDose[];
  /** `scheduledAt` has passed. */
  hasStarted: boolean;
  /** The group is finished on a long day, or is from an earlier day and predates its medicines. */
  isCollapsible: boolean;
}

export function isLongDay(doses: TodayDose[]): boolean {
  return doses.length > MAX_EXPANDED_DOSE_COUNT;
}

export function listOpenDoses(doses: TodayDose[]): TodayDose[] {
  return doses.filter(({ state }) => isOpen(state));
}

/** Such a row precedes today's rows, where its Take would be mistaken for that of today's first dose. */
function isEarlierPredatingDose({ dose }: TodayDose, today: LocalDate): boolean {
  return !hasReminder(dose) && dose.localDate < today;
}

/** `doses` must be in chronological order. */
export function groupDoses(doses: TodayDose[], scheduleTimeZone: TimeZone, now: number): DoseGroup[] {
  const today = toLocalDate(now, scheduleTimeZone);
  return [...groupBy(doses, ({ dose }) => dose.scheduledAt)].map(([scheduledAt, members]) => ({
    scheduledAt,
    timeZone: members[0].dose.timeZone,
    doses: members,
    hasStarted: scheduledAt <= now,
    isCollapsible:
      (isLongDay(doses) && members.length > 1 && listOpenDoses(members).length === 0) ||
      members.every((member) => isEarlierPredatingDose(member, today)),
  }));
}

/** Returns the doses of the latest action that logged several at once. Undo all reverts only these. */
export function listUndoableBatch(doses: TodayDose[]): TodayDose[] {
  const undoableDoses = doses.filter(({ canUndo }) => canUndo);
  const batches = [...groupBy(undoableDoses, ({ dose }) => dose.actedAt ?? 0)]
    .filter(([, batch]) => batch.length > 1)
    .sort(([firstActedAt], [secondActedAt]) => firstActedAt - secondActedAt);
  return batches.at(-1)?.[1] ?? [];
}

/** Returns the group at which Today opens: the latest that is due, or else the first that has a reminder ahead. */
export function findCurrentGroup(groups: DoseGroup[]): DoseGroup | undefined {
  return (
    groups.filter(({ doses }) => doses.some(({ isDue }) => isDue)).at(-1) ??
    groups.find(({ doses }) => listOpenDoses(doses).some(({ dose }) => hasReminder(dose)))
  );
}

export function findLatestStartedGroup(groups: DoseGroup[]): DoseGroup | undefined {
  return groups.filter(({ hasStarted }) => hasStarted).at(-1);
}

export function countDueDosesBefore(doses: TodayDose[], instant: number): number {
  return doses.filter(({ dose, isDue }) => isDue && dose.scheduledAt < instant).length;
}
