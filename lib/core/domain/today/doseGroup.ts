import { isOpen } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';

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
  /** The group is finished, and the day has more than `MAX_EXPANDED_DOSE_COUNT` doses. */
  isCollapsible: boolean;
}

export function isLongDay(doses: TodayDose[]): boolean {
  return doses.length > MAX_EXPANDED_DOSE_COUNT;
}

export function listOpenDoses(doses: TodayDose[]): TodayDose[] {
  return doses.filter(({ state }) => isOpen(state));
}

/** `doses` must be in chronological order. */
export function groupDoses(doses: TodayDose[], scheduleTimeZone: TimeZone, now: number): DoseGroup[] {
  return [...groupBy(doses, ({ dose }) => dose.scheduledAt)].map(([scheduledAt, members]) => ({
    scheduledAt,
    timeZone: members[0]?.dose.timeZone ?? scheduleTimeZone,
    doses: members,
    hasStarted: scheduledAt <= now,
    isCollapsible: isLongDay(doses) && members.length > 1 && listOpenDoses(members).length === 0,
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

/** Returns the group at which Today opens: the latest that is due, or else the first that is open. */
export function findCurrentGroup(groups: DoseGroup[]): DoseGroup | undefined {
  return (
    groups.filter(({ doses }) => doses.some(({ isDue }) => isDue)).at(-1) ??
    groups.find(({ doses }) => listOpenDoses(doses).length > 0)
  );
}

export function findLatestStartedGroup(groups: DoseGroup[]): DoseGroup | undefined {
  return groups.filter(({ hasStarted }) => hasStarted).at(-1);
}

export function countDueDosesBefore(doses: TodayDose[], instant: number): number {
  return doses.filter(({ dose, isDue }) => isDue && dose.scheduledAt < instant).length;
}
