import { addDays, type DateRange } from './localDate';
import { getStartOfDay, type TimeZone } from './wallTime';

/** `startAt` is inclusive and `endAt` is exclusive. */
export interface InstantRange {
  startAt: number;
  endAt: number;
}

export function toInstantRange({ startDate, endDate }: DateRange, timeZone: TimeZone): InstantRange {
  return { startAt: getStartOfDay(startDate, timeZone), endAt: getStartOfDay(addDays(endDate, 1), timeZone) };
}
