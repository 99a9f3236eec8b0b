import { selectSettings } from '@/lib/core/db/settings';
import { selectNextPendingInstant } from '@/lib/core/db/todayDoses';
import { hasSameUtcOffset, type TimeZone } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';

export interface TravelStatus {
  scheduleTimeZone: TimeZone;
  phoneTimeZone: TimeZone;
  /** The user chose to keep `scheduleTimeZone` on this trip. */
  isSwitchDeclined: boolean;
}

/** Returns null while the phone and the schedules have the same UTC offset. */
export function readTravelStatus({ database, services: { clock } }: UseCaseContext): TravelStatus | null {
  const { scheduleTimeZone, declinedTimeZone } = selectSettings(database);
  const phoneTimeZone = clock.getTimeZone();
  const now = clock.getTime();
  if (hasSameUtcOffset(now, phoneTimeZone, scheduleTimeZone)) return null;
  return { scheduleTimeZone, phoneTimeZone, isSwitchDeclined: declinedTimeZone !== null };
}

/** Without an upcoming dose, as during a pause, the prompt could not show what a switch changes. */
export function readTravelPromptStatus(context: UseCaseContext): TravelStatus | null {
  const status = readTravelStatus(context);
  if (!status) return null;
  const nextDoseAt = selectNextPendingInstant(context.database, context.services.clock.getTime());
  return nextDoseAt === undefined ? null : status;
}
