import { type LocalTime, toMinuteOfDay } from '@/lib/core/domain/time/localTime';

/**
 * Pairs old times with the nearest new times, one to one, and returns the old time of each paired new time.
 * Earlier groups in `oldTimeGroups` choose first; a tie goes to the later new time.
 */
export function pairTimes(oldTimeGroups: LocalTime[][], newTimes: LocalTime[]): Map<LocalTime, LocalTime> {
  const oldTimeByNewTime = new Map<LocalTime, LocalTime>();
  const pairedOldTimes = new Set<LocalTime>();

  for (const oldTimes of oldTimeGroups) {
    const candidates = oldTimes
      .flatMap((oldTime) =>
        newTimes.map((newTime) => ({
          oldTime,
          newTime,
          shift: toMinuteOfDay(newTime) - toMinuteOfDay(oldTime),
        })),
      )
      .sort((first, second) => Math.abs(first.shift) - Math.abs(second.shift) || second.shift - first.shift);

    for (const { oldTime, newTime } of candidates) {
      if (pairedOldTimes.has(oldTime) || oldTimeByNewTime.has(newTime)) continue;
      pairedOldTimes.add(oldTime);
      oldTimeByNewTime.set(newTime, oldTime);
    }
  }
  return oldTimeByNewTime;
}
