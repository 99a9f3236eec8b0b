import { HOUR_MS } from '@/lib/core/domain/time/durations';

/** A dose taken at most this long before or after its scheduled time is on time. */
export const ON_TIME_TOLERANCE_MS = HOUR_MS;

/** The counted doses of some period. Open and expired doses are not counted. */
export interface DoseCounts {
  takenCount: number;
  skippedCount: number;
  missedCount: number;
}

export const EMPTY_DOSE_COUNTS: DoseCounts = { takenCount: 0, skippedCount: 0, missedCount: 0 };

export function getCountedDoseCount({ takenCount, skippedCount, missedCount }: DoseCounts): number {
  return takenCount + skippedCount + missedCount;
}

export function sumDoseCounts(countsList: readonly DoseCounts[]): DoseCounts {
  const total = { ...EMPTY_DOSE_COUNTS };
  for (const counts of countsList) {
    total.takenCount += counts.takenCount;
    total.skippedCount += counts.skippedCount;
    total.missedCount += counts.missedCount;
  }
  return total;
}

/** Rounds to the nearest integer, but to 0 or 100 only when exact. Returns null when `totalCount` is 0. */
export function calculatePercentage(partCount: number, totalCount: number): number | null {
  if (totalCount === 0) return null;
  if (partCount === 0) return 0;
  if (partCount === totalCount) return 100;
  return Math.min(99, Math.max(1, Math.round((100 * partCount) / totalCount)));
}

/** Returns taken ÷ (taken + skipped + missed) as a rounded percentage, or null when no dose is counted. */
export function calculateAdherencePercentage(counts: DoseCounts): number | null {
  return calculatePercentage(counts.takenCount, getCountedDoseCount(counts));
}
