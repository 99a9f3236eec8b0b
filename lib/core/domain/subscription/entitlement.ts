import { DAY_MS } from '@/lib/core/domain/time/durations';

import type { Lapse } from './lapse';

const OFFLINE_WARNING_DAYS = 5;
export const OFFLINE_GRACE_DAYS = 7;
const LAPSE_REMINDER_DAYS = 14;

/** One response from the store. */
export interface Entitlement {
  active: boolean;
  checkedAt: number;
}

/** The persisted result of the store checks. */
export interface EntitlementState {
  /** The time of the latest "active" response. */
  checkedAt: number | null;
  /** The maximum time of any check or dose action. It does not change while a lapse is in progress. */
  maxObservedTime: number;
  /** The earliest and the most recent check that confirmed no subscription, since that response or the lapse. */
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
  maxObservedTime: 0,
  firstFailedCheckAt: null,
  lastFailedCheckAt: null,
  lapsedAt: null,
  renewedAt: null,
  areRemindersStopped: false,
};

export type SubscriptionStatus =
  | { kind: 'unknown' | 'active' | 'offlineExpired' }
  | { kind: 'offlineWarning'; accessEndsAt: number }
  | ({ kind: 'lapsed' } & Lapse);

/**
 * `recordedAt` is in the future when the clock was wrong then or is wrong now. Until it has passed, time counts from
 * the earliest check since; it is never overwritten, because it may be the correct one of the two.
 */
function resolveStartTime({ firstFailedCheckAt }: EntitlementState, recordedAt: number, now: number): number {
  return recordedAt <= now ? recordedAt : (firstFailedCheckAt ?? recordedAt);
}

export function applyObservedTime(state: EntitlementState, time: number): EntitlementState {
  if (state.lapsedAt !== null && state.renewedAt === null) return state;
  return { ...state, maxObservedTime: Math.max(state.maxObservedTime, time) };
}

/** True when `now` precedes a stored time, so the clock either is behind or was ahead. */
export function isClockUncertain({ maxObservedTime, lapsedAt }: EntitlementState, now: number): boolean {
  return now < Math.max(maxObservedTime, lapsedAt ?? 0);
}

/** A lapse dated before `maxObservedTime` may have arrived with the clock behind, so it restarts at that time. */
function restartBackdatedLapse(state: EntitlementState, now: number): EntitlementState {
  const { maxObservedTime, lapsedAt, renewedAt } = state;
  const isBackdated = lapsedAt !== null && renewedAt === null && lapsedAt < maxObservedTime;
  return isBackdated && now >= maxObservedTime
    ? { ...state, lapsedAt: maxObservedTime, firstFailedCheckAt: null }
    : state;
}

export function getLatestLapse(state: EntitlementState, now: number): Lapse | null {
  const { lapsedAt, renewedAt, areRemindersStopped } = restartBackdatedLapse(state, now);
  if (lapsedAt === null) return null;
  const startedAt = renewedAt === null ? resolveStartTime(state, lapsedAt, now) : lapsedAt;
  return {
    startedAt,
    renewedAt,
    remindersEndAt: startedAt + LAPSE_REMINDER_DAYS * DAY_MS,
    areRemindersStopped,
  };
}

/**
 * Offline time is measured up to the latest failed check, not up to `now`. Otherwise an app that was unopened for a
 * week would show the Paywall until the store had responded.
 */
export function getSubscriptionStatus(state: EntitlementState, now: number): SubscriptionStatus {
  const lapse = getLatestLapse(state, now);
  if (lapse?.renewedAt === null) return { kind: 'lapsed', ...lapse };

  const { checkedAt, lastFailedCheckAt } = state;
  if (checkedAt === null) return { kind: 'unknown' };
  if (lastFailedCheckAt === null) return { kind: 'active' };

  const graceStartedAt = resolveStartTime(state, checkedAt, lastFailedCheckAt);
  const accessEndsAt = graceStartedAt + OFFLINE_GRACE_DAYS * DAY_MS;
  if (lastFailedCheckAt > accessEndsAt) return { kind: 'offlineExpired' };
  return lastFailedCheckAt >= graceStartedAt + OFFLINE_WARNING_DAYS * DAY_MS
    ? { kind: 'offlineWarning', accessEndsAt }
    : { kind: 'active' };
}

export function hasAccess({ kind }: SubscriptionStatus): boolean {
  return kind === 'active' || kind === 'offlineWarning';
}

export function applyFailedCheck(storedState: EntitlementState, now: number): EntitlementState {
  const state = restartBackdatedLapse(storedState, now);
  return {
    ...applyObservedTime(state, now),
    firstFailedCheckAt: Math.min(state.firstFailedCheckAt ?? now, now),
    lastFailedCheckAt: now,
  };
}

function applyActiveResponse(state: EntitlementState, now: number): EntitlementState {
  const lapse = getLatestLapse(state, now);
  return {
    ...state,
    checkedAt: now,
    maxObservedTime: Math.max(state.maxObservedTime, now),
    firstFailedCheckAt: null,
    lastFailedCheckAt: null,
    lapsedAt: lapse && lapse.startedAt,
    // A renewal recorded while the clock was ahead must not make later doses count as lapsed.
    renewedAt: lapse && Math.min(lapse.renewedAt ?? now, now),
  };
}

function applyInactiveResponse(state: EntitlementState, now: number): EntitlementState {
  if (getSubscriptionStatus(state, now).kind === 'lapsed') return applyFailedCheck(state, now);
  const { checkedAt, maxObservedTime } = applyObservedTime(state, now);
  return { ...INITIAL_ENTITLEMENT_STATE, checkedAt, maxObservedTime, lapsedAt: now };
}

export function applyEntitlement(
  state: EntitlementState,
  { active, checkedAt }: Entitlement,
): EntitlementState {
  return active ? applyActiveResponse(state, checkedAt) : applyInactiveResponse(state, checkedAt);
}
