import type { TimeZone } from './wallTime';

/** Returns the city in `timeZone`, such as "Los Angeles". */
export function formatTimeZoneName(timeZone: TimeZone): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
