import { type TimeZone, toInstant, toWallTime, type WallTime } from './wallTime';

/**
 * Returns the instant of a picked `wallTime`. An unchanged one yields `initialInstant` itself, which keeps its
 * seconds and its occurrence in the repeated hour at the end of DST.
 */
export function resolveEditedInstant(wallTime: WallTime, initialInstant: number, timeZone: TimeZone): number {
  const { localDate, localTime } = toWallTime(initialInstant, timeZone);
  const isUnchanged = wallTime.localDate === localDate && wallTime.localTime === localTime;
  return isUnchanged ? initialInstant : toInstant(wallTime, timeZone);
}
