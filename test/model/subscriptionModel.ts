import assert from 'node:assert/strict';

import fc from 'fast-check';

import { getDoseState } from '@/lib/core/domain/doses/dose';
import { hasAccess } from '@/lib/core/domain/subscription/entitlement';
import { DAY_MS } from '@/lib/core/domain/time/durations';
import { stopReminders } from '@/lib/core/usecases/subscription/entitlementState';

/** An independent statement of the subscription rules. It is exact until the clock is set back. */
export function createSubscriptionModel(now) {
  return {
    storeAnswer: 'active',
    lastActiveAt: now,
    lastOpenedAt: now,
    lapses: [],
    doseIdsCorrectedToMissed: [],
    isExact: true,
  };
}

const findCurrentLapse = ({ lapses }) => lapses.find(({ endedAt }) => endedAt === Infinity);

export function recordStoreCheck(model, now) {
  model.isExact &&= now >= model.lastOpenedAt;
  model.lastOpenedAt = now;
  const lapse = findCurrentLapse(model);
  if (model.storeAnswer === 'expired' && !lapse) model.lapses.push({ startedAt: now, endedAt: Infinity });
  if (model.storeAnswer !== 'active') return;
  model.lastActiveAt = now;
  if (lapse) lapse.endedAt = now;
}

export const SUBSCRIPTION_STEPS = {
  changeStoreState: {
    weight: 3,
    parameters: {
      status: fc.constantFrom('active', 'active', 'expired', 'expired', 'offline', 'refused'),
      isConnected: fc.constantFrom(true, true, true, false),
    },
    run({ app, subscriptionModel }, { status, isConnected }) {
      app.services.networkStatus.setConnected(isConnected);
      app.services.entitlements.setState({ status });
      subscriptionModel.storeAnswer = isConnected ? status : 'offline';
    },
  },
  stopReminders: {
    weight: 1,
    parameters: {},
    run({ app, subscriptionModel }) {
      stopReminders(app.context);
      const lapse = findCurrentLapse(subscriptionModel);
      if (lapse) lapse.isStopped = true;
    },
  },
};

/** Returns the instant from which doses have no reminder. */
export function getRemindersEndTime(status) {
  if (status.kind !== 'lapsed') return Infinity;
  return status.areRemindersStopped ? -Infinity : status.remindersEndAt;
}

export function assertSubscriptionRules(model, { subscriptionStatus, doses, notifications, now }) {
  const remindersEndAt = getRemindersEndTime(subscriptionStatus);
  if (remindersEndAt === -Infinity) assert.equal(notifications.length, 0);
  if (
    now < remindersEndAt &&
    doses.some((dose) => dose.state === 'pending' && dose.scheduledAt >= remindersEndAt)
  ) {
    assert(
      notifications.some(({ id }) => id === 'lastNotice'),
      'Reminders end without a last notice',
    );
  }
  if (!model.isExact) return;

  const lapse = findCurrentLapse(model);
  assert.equal(hasAccess(subscriptionStatus), !lapse && now - model.lastActiveAt <= 7 * DAY_MS);
  assert.equal(remindersEndAt, lapse?.isStopped ? -Infinity : (lapse?.startedAt ?? Infinity) + 14 * DAY_MS);
  for (const dose of doses.filter((candidate) => getDoseState(candidate, now) === 'missed')) {
    if (model.doseIdsCorrectedToMissed.includes(dose.id)) continue;
    const isInLapse = model.lapses.some(
      ({ startedAt, endedAt }) => startedAt <= dose.scheduledAt && dose.scheduledAt < endedAt,
    );
    assert(!isInLapse, `Dose ${dose.id} came due during a lapse and is missed`);
  }
}
