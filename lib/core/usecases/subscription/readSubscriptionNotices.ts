import { selectEntitlementState } from '@/lib/core/db/entitlement';
import { selectActiveMedicines } from '@/lib/core/db/medicines';
import { isRunning } from '@/lib/core/domain/schedules/recurrence';
import type { SubscriptionStatus } from '@/lib/core/domain/subscription/entitlement';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { readSubscriptionStatus } from './entitlementState';

export type ReminderNotice =
  { kind: 'unaffected' | 'stopped' } | { kind: 'continuing' | 'ended'; endTime: string };

export interface PaywallModel {
  reason: 'subscribe' | 'lapsed' | 'offlineExpired';
  /** Null when the user has no reminders. */
  reminderNotice: ReminderNotice | null;
}

/** Includes the time, because a date alone would promise that evening's reminders too. */
export function formatEndTime(
  { formatter, services, translateText }: UseCaseContext,
  instant: number,
): string {
  const { localDate, localTime } = toWallTime(instant, services.clock.getTimeZone());
  return translateText('common.dateAndTime.inline', {
    date: formatter.formatDate(localDate, 'long'),
    time: formatter.formatTime(localTime),
  });
}

function getReminderNotice(context: UseCaseContext, status: SubscriptionStatus): ReminderNotice {
  if (status.kind !== 'lapsed') return { kind: 'unaffected' };
  if (status.areRemindersStopped) return { kind: 'stopped' };
  return {
    kind: context.services.clock.getTime() < status.remindersEndAt ? 'continuing' : 'ended',
    endTime: formatEndTime(context, status.remindersEndAt),
  };
}

function getPaywallReason(
  { database }: UseCaseContext,
  { kind }: SubscriptionStatus,
): PaywallModel['reason'] {
  if (kind === 'offlineExpired') return kind;
  return kind === 'lapsed' && selectEntitlementState(database).checkedAt !== null ? 'lapsed' : 'subscribe';
}

export function readPaywall(context: UseCaseContext): PaywallModel {
  const status = readSubscriptionStatus(context);
  const { today } = readScheduleTime(context);
  const hasReminders = selectActiveMedicines(context.database).some(({ schedule }) =>
    isRunning(schedule, today),
  );
  return {
    reason: getPaywallReason(context, status),
    reminderNotice: hasReminders ? getReminderNotice(context, status) : null,
  };
}

/** Returns when offline access ends, as text, or null when no warning is due. */
export function readOfflineWarning(context: UseCaseContext): string | null {
  const status = readSubscriptionStatus(context);
  return status.kind === 'offlineWarning' ? formatEndTime(context, status.accessEndsAt) : null;
}
