import { toWallTime } from '@/lib/core/domain/time/wallTime';
import type { Clock } from '@/lib/core/services/clock';

/** Returns a name such as `Dosewren-backup-2026-06-10-0700.dosewren`. */
export function createExportFileName(clock: Clock, contentName: string, extension: string): string {
  const { localDate, localTime } = toWallTime(clock.getTime(), clock.getTimeZone());
  return `Dosewren-${contentName}-${localDate}-${localTime.replace(':', '')}.${extension}`;
}
