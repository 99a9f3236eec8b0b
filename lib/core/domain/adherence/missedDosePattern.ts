import type { Weekday } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';

import { type DoseCounts, getCountedDoseCount, sumDoseCounts } from './adherence';
import type { Breakdown, BreakdownGroup, MedicineBreakdownGroup } from './breakdown';

export type MissedDosePattern =
  | { kind: 'time'; group: BreakdownGroup<LocalTime> }
  | { kind: 'medicine'; group: MedicineBreakdownGroup }
  | { kind: 'weekday'; group: BreakdownGroup<Weekday> };

/** Several doses missed on one day are one event, so the threshold counts days. */
const MIN_MISSED_DAY_COUNT = 4;
const MIN_OTHER_DOSE_COUNT = 5;
const MIN_MISS_RATE_RATIO = 3;

function getMissRate(counts: DoseCounts): number {
  return counts.missedCount / getCountedDoseCount(counts);
}

function isPattern(group: BreakdownGroup<unknown>, total: DoseCounts): boolean {
  const otherMissedCount = total.missedCount - group.missedCount;
  const otherDoseCount = getCountedDoseCount(total) - getCountedDoseCount(group);
  return (
    group.missedDayCount >= MIN_MISSED_DAY_COUNT &&
    otherDoseCount >= MIN_OTHER_DOSE_COUNT &&
    group.missedCount > otherMissedCount &&
    // Comparing rates excludes a group that has most missed doses only because it has most doses.
    group.missedCount * otherDoseCount >= MIN_MISS_RATE_RATIO * otherMissedCount * getCountedDoseCount(group)
  );
}

/** Returns the group that clearly holds most missed doses. Of several, the one with the highest miss rate. */
export function findMissedDosePattern({
  byTime,
  byMedicine,
  byWeekday,
}: Breakdown): MissedDosePattern | null {
  const total = sumDoseCounts(byTime);
  const candidates: MissedDosePattern[] = [
    ...byTime.map((group) => ({ kind: 'time' as const, group })),
    ...byMedicine.map((group) => ({ kind: 'medicine' as const, group })),
    ...byWeekday.map((group) => ({ kind: 'weekday' as const, group })),
  ];
  return candidates
    .filter(({ group }) => isPattern(group, total))
    .reduce<MissedDosePattern | null>(
      (best, candidate) =>
        best && getMissRate(best.group) >= getMissRate(candidate.group) ? best : candidate,
      null,
    );
}
