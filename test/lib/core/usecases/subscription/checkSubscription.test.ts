import { SANDBOX_OFFERS } from '@/dev/fakes/entitlements';
import { selectEntitlementState } from '@/lib/core/db/entitlement';
import { acceptDisclaimer, completeOnboarding } from '@/lib/core/usecases/onboarding/onboarding';
import { readSubscriptionStatus } from '@/lib/core/usecases/subscription/entitlementState';
import {
  purchaseSubscription,
  restorePurchases,
} from '@/lib/core/usecases/subscription/purchaseSubscription';
import { readAccessLevel } from '@/lib/core/usecases/subscription/readAccessLevel';
import { readOfflineWarning, readPaywall } from '@/lib/core/usecases/subscription/readSubscriptionNotices';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import {
  listPendingNotifications,
  relaunchAndCheck,
  setStoreStatus,
  waitForStoreChecks,
} from '@/test/support/subscription';
import { createTestApp } from '@/test/support/testApp';

const OFFER_ID = SANDBOX_OFFERS[0].id;

test('access needs the disclaimer, the rest of onboarding and a purchase, in that order', async () => {
  const { context } = await createTestApp({ isFreshInstall: true });
  expect(readAccessLevel(context)).toBe('disclaimer');
  acceptDisclaimer(context);
  expect(readAccessLevel(context)).toBe('setup');
  completeOnboarding(context);
  expect(await restorePurchases(context)).toBe('inactive');
  expect(readAccessLevel(context)).toBe('paywall');
  expect(readPaywall(context)).toEqual({ reason: 'subscribe', reminderNotice: null });
  expect(await purchaseSubscription(context, OFFER_ID)).toBe('active');
  expect(readAccessLevel(context)).toBe('full');
});

test('a pending, cancelled or refused purchase leaves the state unchanged until the store approves it', async () => {
  const app = await createTestApp();
  await setStoreStatus(app, 'expired');
  const expectedState = selectEntitlementState(app.context.database);
  for (const purchaseResult of ['pending', 'cancelled', 'refused'] as const) {
    app.services.entitlements.setState({ purchaseResult });
    expect(await purchaseSubscription(app.context, OFFER_ID)).toBe(purchaseResult);
    expect(selectEntitlementState(app.context.database)).toEqual(expectedState);
  }
  await setStoreStatus(app, 'active');
  expect(readAccessLevel(app.context)).toBe('full');
});

test.each([
  ['an unreachable store', 'offline', true],
  ['a refusing store', 'refused', true],
  ['a cached "active" answer', 'active', false],
  ['an "inactive" response from an empty cache', 'expired', false],
] as const)(
  'with %s, Today warns from day 5, the Paywall shows after day 7 and reminders continue',
  async (_, status, isConnected) => {
    const app = await createTestApp();
    addMedicine(app);
    app.services.networkStatus.setConnected(isConnected);
    await setStoreStatus(app, status);

    await relaunchAndCheck(app, '2026-06-15 06:59');
    expect(readOfflineWarning(app.context)).toBeNull();
    await relaunchAndCheck(app, '2026-06-15 07:00');
    expect(readOfflineWarning(app.context)).toBe('Wednesday 17 June at 07:00');
    await relaunchAndCheck(app, '2026-06-17 07:00');
    expect(readAccessLevel(app.context)).toBe('full');
    await relaunchAndCheck(app, '2026-06-17 07:01');
    expect(readAccessLevel(app.context)).toBe('paywall');

    await relaunchAndCheck(app, '2026-08-01 07:00');
    expect(readPaywall(app.context)).toEqual({
      reason: 'offlineExpired',
      reminderNotice: { kind: 'unaffected' },
    });
    expect(listPendingNotifications(app)[0]?.fireAt).toBe(parseWallTime('2026-08-01 08:00'));

    app.services.networkStatus.setConnected(true);
    await setStoreStatus(app, 'active');
    expect(readAccessLevel(app.context)).toBe('full');
  },
);

test('after a month unopened, start-up has full access without waiting for the store', async () => {
  const app = await createTestApp();
  app.services.entitlements.current = () => new Promise(() => undefined);
  await relaunchAndCheck(app, '2026-07-10 07:00');
  expect(readAccessLevel(app.context)).toBe('full');
});

test('an "inactive" response that was requested before a purchase does not undo it', async () => {
  const app = await createTestApp({ isFreshInstall: true });
  const resolvers: ((entitlement) => void)[] = [];
  app.services.entitlements.current = () => new Promise((resolve) => resolvers.push(resolve));
  await relaunchAndCheck(app, '2026-06-10 07:01');
  await purchaseSubscription(app.context, OFFER_ID);
  expect(resolvers).not.toHaveLength(0);
  resolvers[0]?.({ active: false, checkedAt: app.clock.getTime() });
  await waitForStoreChecks(app);
  expect(readSubscriptionStatus(app.context).kind).toBe('active');
});

test('a lapse starts only while the user can see the app', async () => {
  const app = await createTestApp();
  app.services.appLifecycle.setState('background');
  await setStoreStatus(app, 'expired');
  expect(readSubscriptionStatus(app.context).kind).toBe('active');
  app.services.appLifecycle.setState('active');
  await waitForStoreChecks(app);
  expect(readSubscriptionStatus(app.context).kind).toBe('lapsed');
});

test.each(['2027-06-10 07:00', '2025-06-10 07:00'])(
  'offline, a clock set to %s and corrected does not shorten the grace period',
  async (wrongTime) => {
    const app = await createTestApp();
    await setStoreStatus(app, 'offline');
    await relaunchAndCheck(app, wrongTime);
    app.clock.setTime('2026-06-16 07:00');
    app.clock.emitChange();
    await waitForStoreChecks(app);
    expect(readOfflineWarning(app.context)).toBe('Wednesday 17 June at 07:00');
  },
);

test('a check made while the clock was a year ahead grants seven offline days, not a year', async () => {
  const app = await createTestApp();
  await relaunchAndCheck(app, '2027-06-10 07:00');
  await setStoreStatus(app, 'offline');
  await relaunchAndCheck(app, '2026-06-10 07:00');
  expect(readAccessLevel(app.context)).toBe('full');
  await relaunchAndCheck(app, '2026-06-18 07:00');
  expect(readAccessLevel(app.context)).toBe('paywall');
});
