import { type Dose, isUpcoming } from '@/lib/core/domain/doses/dose';
import { type LocalTime, toMinuteOfDay } from '@/lib/core/domain/time/localTime';
import { EVENING_START_TIME, NIGHT_END_TIME } from '@/lib/core/domain/today/todayWindow';

const MINUTES_PER_DAY = 24 * 60;

/** What one medicine has stored for one date. */
export interface StoredDay {
  doses: Dose[];
  excludedTimes: LocalTime[];
}

export function isNightToEveningMove(oldTime: LocalTime, newTime: LocalTime): boolean {
  return oldTime < NIGHT_END_TIME && newTime >= EVENING_START_TIME;
}

/** From 00:00 to 23:00 is one hour back, not 23 hours ahead. */
function getShiftMinutes(oldTime: LocalTime, newTime: LocalTime): number {
  const shiftMinutes = toMinuteOfDay(newTime) - toMinuteOfDay(oldTime);
  return isNightToEveningMove(oldTime, newTime) ? shiftMinutes - MINUTES_PER_DAY : shiftMinutes;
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
        newTimes.map((newTime) => ({ oldTime, newTime, shift: getShiftMinutes(oldTime, newTime) })),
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
  // On a date that gained a midnight dose, the dose in excess of the schedule is the night dose.
  const pastDayTimes = pastTimes.filter((time) => time >= NIGHT_END_TIME);
  const coveringTimes = [
    ...previousTimes,
    ...pairStoredTimes(day, previousTimes, pastDayTimes, now).values(),
  ];
  const priorityTimes = pastTimes.filter((time) => coveringTimes.includes(time));
  return pairStoredTimes(day, scheduledTimes, priorityTimes, now);
}
