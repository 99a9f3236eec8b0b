import { type Dose, isUpcoming } from '@/lib/core/domain/doses/dose';
import { type LocalTime, toMinuteOfDay } from '@/lib/core/domain/time/localTime';

/** What one medicine has stored for one date. */
export interface StoredDay {
  doses: Dose[];
  excludedTimes: LocalTime[];
}

/**
 * Pairs old times with the nearest new times, one to one, and returns the old time of each paired new time.
 * Earlier groups in `oldTimeGroups` choose first; a tie goes to the later new time.
 */
function pairTimes(oldTimeGroups: LocalTime[][], newTimes: LocalTime[]): Map<LocalTime, LocalTime> {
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

function pairStoredTimes(
  { doses, excludedTimes }: StoredDay,
  scheduledTimes: LocalTime[],
  priorityTimes: LocalTime[],
  now: number,
): Map<LocalTime, LocalTime> {
  const doseTimes = doses.map(({ localTime }) => localTime);
  const upcomingTimes = doses.filter((dose) => isUpcoming(dose, now)).map(({ localTime }) => localTime);
  return pairTimes(
    [priorityTimes, upcomingTimes, doseTimes, excludedTimes].map((times) =>
      times.filter((time) => !scheduledTimes.includes(time)),
    ),
    scheduledTimes.filter((time) => !doseTimes.includes(time) && !excludedTimes.includes(time)),
  );
}

/**
 * Returns, for each of `scheduledTimes` that has no dose, the unscheduled time in `day` that covers it.
 * Past and logged doses choose first, except those that already covered none of `previousTimes`: such a dose
 * would otherwise take the new time of an upcoming dose and drop it.
 */
export function pairDoses(
  day: StoredDay,
  previousTimes: LocalTime[],
  scheduledTimes: LocalTime[],
  now: number,
): Map<LocalTime, LocalTime> {
  const pastTimes = day.doses.filter((dose) => !isUpcoming(dose, now)).map(({ localTime }) => localTime);
  const coveringTimes = [...previousTimes, ...pairStoredTimes(day, previousTimes, pastTimes, now).values()];
  const priorityTimes = pastTimes.filter((time) => coveringTimes.includes(time));
  return pairStoredTimes(day, scheduledTimes, priorityTimes, now);
}
