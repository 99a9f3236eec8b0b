import { DAY_MS } from '@/lib/core/domain/time/durations';

const OFFLINE_WARNING_DAYS = 5;
export const OFFLINE_GRACE_DAYS = 7;
const LAPSE_REMINDER_DAYS = 14;

/** One answer from the store. */
export interface Entitlement {
  active: boolean;
  checkedAt: number;
}

/** What the app remembers of the store's answers. */
export interface EntitlementState {
  /** The time of the latest "active" answer. */
  checkedAt: number | null;
  /** The earliest and the most recent failed check since that answer. */
  firstFailedCheckAt: number | null;
  lastFailedCheckAt: number | null;
  /** The latest lapse. It is in progress while `renewedAt` is null. */
  lapsedAt: number | null;
  renewedAt: number | null;
  /** The user chose "Stop reminders" during that lapse. */
  areRemindersStopped: boolean;
}

export const INITIAL_ENTITLEMENT_STATE: EntitlementState = {
  checkedAt: null,
  firstFailedCheckAt: null,
  lastFailedCheckAt: null,
  lapsedAt: null,
  renewedAt: null,
  areRemindersStopped: false,
};

export type SubscriptionStatus =
  | { kind: 'unknown' | 'active' | 'offlineExpired' }
  | { kind: 'offlineWarning'; accessEndsAt: number }
  | { kind: 'lapsed'; remindersEndAt: number; areRemindersStopped: boolean };

/**
 * Offline time is measured up to the latest failed check, not up to the current time. Otherwise an app that was
 * unopened for a week would show the Paywall until the store had answered.
 */
export function getSubscriptionStatus(state: EntitlementState): SubscriptionStatus {
  const { checkedAt, firstFailedCheckAt, lastFailedCheckAt, lapsedAt, renewedAt, areRemindersStopped } =
    state;
  if (lapsedAt !== null && renewedAt === null) {
    return { kind: 'lapsed', remindersEndAt: lapsedAt + LAPSE_REMINDER_DAYS * DAY_MS, areRemindersStopped };
  }
  if (checkedAt === null) return { kind: 'unknown' };
  if (firstFailedCheckAt === null || lastFailedCheckAt === null) return { kind: 'active' };

  // `checkedAt` is in the future after the clock was set back, and must not extend the grace period.
  const graceStartedAt = checkedAt <= lastFailedCheckAt ? checkedAt : firstFailedCheckAt;
  const accessEndsAt = graceStartedAt + OFFLINE_GRACE_DAYS * DAY_MS;
  if (lastFailedCheckAt > accessEndsAt) return { kind: 'offlineExpired' };
  return lastFailedCheckAt >= graceStartedAt + OFFLINE_WARNING_DAYS * DAY_MS
    ? { kind: 'offlineWarning', accessEndsAt }
    : { kind: 'active' };
}

export function hasAccess({ kind }: SubscriptionStatus): boolean {
  return kind === 'active' || kind === 'offlineWarning';
}

export function applyFailedCheck(state: EntitlementState, now: number): EntitlementState {
  return {
    ...state,
    firstFailedCheckAt: Math.min(state.firstFailedCheckAt ?? now, now),
    lastFailedCheckAt: now,
  };
}

/** A lapse or a renewal that was recorded while the clock was ahead moves to the corrected time. */
export function applyEntitlement(
  state: EntitlementState,
  { active, checkedAt }: Entitlement,
): EntitlementState {
  if (active) {
    const renewedAt = state.lapsedAt === null ? null : Math.min(state.renewedAt ?? checkedAt, checkedAt);
    return { ...state, checkedAt, firstFailedCheckAt: null, lastFailedCheckAt: null, renewedAt };
  }
  // A lapse dated before the last "active" answer would end reminders early and remove real history.
  if (state.checkedAt !== null && checkedAt < state.checkedAt) return applyFailedCheck(state, checkedAt);
  if (state.lapsedAt === null || state.renewedAt !== null)
    return { ...state, lapsedAt: checkedAt, renewedAt: null, areRemindersStopped: false };
  return { ...state, lapsedAt: Math.min(state.lapsedAt, checkedAt) };
}
