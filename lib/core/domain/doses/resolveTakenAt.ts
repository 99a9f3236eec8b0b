import { type TimeZone, toInstant, toWallTime, type WallTime } from '@/lib/core/domain/time/wallTime';

/**
 * Returns the instant of the picked `wallTime`, or null when it is after `now`. An unchanged `wallTime` yields
 * `initialInstant` itself, which keeps its seconds and its occurrence in a repeated DST hour.
 */
export function resolveTakenAt(
  wallTime: WallTime,
  initialInstant: number,
  timeZone: TimeZone,
  now: number,
): number | null {
  const { localDate, localTime } = toWallTime(initialInstant, timeZone);
  const isUnchanged = wallTime.localDate === localDate && wallTime.localTime === localTime;
  const takenAt = isUnchanged ? initialInstant : toInstant(wallTime, timeZone);
  return takenAt <= now ? takenAt : null;
}
