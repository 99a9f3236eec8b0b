import type { Dose } from '@/lib/core/domain/doses/dose';

export interface Lapse {
  startedAt: number;
  renewedAt: number | null;
  remindersEndAt: number;
  areRemindersStopped: boolean;
}

/**
 * Returns when an unlogged dose is removed, or Infinity if it was never open during the lapse. A dose whose reminder
 * rang stays until it would be missed, so that renewing in response to a reminder does not lose it.
 */
export function getRemovalTime({ scheduledAt, deadlineAt }: Dose, lapse: Lapse): number {
  if (deadlineAt <= lapse.startedAt || scheduledAt >= (lapse.renewedAt ?? Infinity)) return Infinity;
  const hadReminder = scheduledAt < (lapse.areRemindersStopped ? lapse.startedAt : lapse.remindersEndAt);
  return hadReminder ? deadlineAt : scheduledAt;
}
