import { SANDBOX_OFFERS } from '@/dev/fakes/entitlements';
import { stopReminders } from '@/lib/core/usecases/subscription/entitlementState';
import { purchaseSubscription } from '@/lib/core/usecases/subscription/purchaseSubscription';
import { readPaywall } from '@/lib/core/usecases/subscription/readSubscriptionNotices';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import {
  listPendingNotifications,
  relaunchAndCheck,
  setStoreStatus,
  waitForStoreChecks,
} from '@/test/support/subscription';
import { createTestApp } from '@/test/support/testApp';

const END_TIME_TEXT = 'Wednesday 24 June at 07:00';

/** The lapse starts on 2026-06-10 at 07:00. */
async function createLapsedApp(draftOptions = {}) {
  const app = await createTestApp();
  const medicine = addMedicine(app, draftOptions);
  await setStoreStatus(app, 'expired');
  return { app, medicine };
}

async function renewSubscription(app) {
  await purchaseSubscription(app.context, SANDBOX_OFFERS[0].id);
  await waitForStoreChecks(app);
}

const getNextFireTime = (app) => listPendingNotifications(app)[0]?.fireAt;

test('reminders continue for 14 days, and the Paywall and the last notice give the end date', async () => {
  const { app } = await createLapsedApp();
  expect(readPaywall(app.context)).toEqual({
    reason: 'lapsed',
    reminderNotice: { kind: 'continuing', endTime: END_TIME_TEXT },
  });
  const notifications = listPendingNotifications(app);
  expect(new Set(notifications.flatMap(({ doseIds }) => doseIds)).size).toBe(28);
  expect(notifications.at(-1)).toMatchObject({
    fireAt: parseWallTime('2026-06-24 07:00'),
    body: expect.stringContaining(END_TIME_TEXT),
  });

  await relaunchAndCheck(app, '2026-06-25 07:00');
  expect(listPendingNotifications(app)).toEqual([]);
  expect(readPaywall(app.context).reminderNotice).toEqual({ kind: 'ended', endTime: END_TIME_TEXT });
});

test('the last notice gives the end date when the limit on pending reminders comes first', async () => {
  const { app } = await createLapsedApp({ times: ['08:00', '11:00', '14:00', '17:00', '20:00'] });
  expect(listPendingNotifications(app).at(-1)).toMatchObject({
    fireAt: parseWallTime('2026-06-21 08:00'),
    body: expect.stringContaining(END_TIME_TEXT),
  });
});

test('a lapse is not retroactive: it starts at the response and keeps earlier missed doses', async () => {
  const app = await createTestApp();
  const medicine = addMedicine(app);
  await app.runtime.stop();
  app.services.entitlements.setState({ status: 'expired' });
  await relaunchAndCheck(app, '2026-07-10 12:00');
  const expectedNotice = { kind: 'continuing', endTime: 'Friday 24 July at 12:00' };
  expect(readPaywall(app.context).reminderNotice).toEqual(expectedNotice);

  // Setting the clock back and correcting it does not move the start either.
  await relaunchAndCheck(app, '2026-06-15 12:00');
  await relaunchAndCheck(app, '2026-07-12 12:00');
  expect(readPaywall(app.context).reminderNotice).toEqual(expectedNotice);
  expect(medicine.countMissedDoses()).toBe(60);
});

test.each(['in the app', 'in the store'])(
  'renewed %s at 07:00 after three weeks: the logged dose is kept, nothing is missed and 08:00 rings',
  async (location) => {
    const { app, medicine } = await createLapsedApp();
    const { entitlements, reminders } = app.services;
    await app.runtime.stop();
    reminders.queueAction('take', reminders.fireNextReminder().doseIds, 'alarm');
    if (location === 'in the store') entitlements.setState({ status: 'active' });
    await relaunchAndCheck(app, '2026-07-01 07:00');
    if (location === 'in the app') await renewSubscription(app);

    expect(medicine.describeDay('2026-06-10')).toEqual(['08:00 taken']);
    expect(medicine.describeDay('2026-06-30')).toEqual([]);
    expect(getNextFireTime(app)).toBe(parseWallTime('2026-07-01 08:00'));
    await relaunchAndCheck(app, '2026-07-01 19:59');
    expect(medicine.countMissedDoses()).toBe(0);
    await relaunchAndCheck(app, '2026-07-01 20:00');
    expect(medicine.countMissedDoses()).toBe(1);
  },
);

test('renewing in response to a reminder keeps that dose open', async () => {
  const { app, medicine } = await createLapsedApp();
  await relaunchAndCheck(app, '2026-06-12 08:02');
  await renewSubscription(app);
  expect(medicine.describeDay()).toEqual(['08:00 pending', '20:00 pending']);
});

test('"Stop reminders" withdraws every reminder until a renewal, and does not apply to the next lapse', async () => {
  const { app } = await createLapsedApp();
  app.services.reminders.fireNextReminder();
  stopReminders(app.context);
  await relaunchAndCheck(app, '2026-06-10 08:40');
  expect(app.services.reminders.getState()).toMatchObject({
    pendingNotifications: [],
    displayedNotifications: [],
  });
  expect(readPaywall(app.context).reminderNotice).toEqual({ kind: 'stopped' });

  await renewSubscription(app);
  expect(getNextFireTime(app)).toBe(parseWallTime('2026-06-10 20:00'));
  stopReminders(app.context);
  await setStoreStatus(app, 'expired');
  expect(getNextFireTime(app)).toBe(parseWallTime('2026-06-10 20:00'));
});

test.each(['2026-09-10 07:00', '2025-06-10 07:00'])(
  'a clock set to %s and corrected during a lapse loses no reminder',
  async (wrongTime) => {
    const { app } = await createLapsedApp();
    const expectedNotifications = listPendingNotifications(app);
    await relaunchAndCheck(app, wrongTime);
    await relaunchAndCheck(app, '2026-06-10 07:05');
    expect(listPendingNotifications(app)).toEqual(expectedNotifications);
  },
);

test.each(['2026-09-10 07:00', '2025-06-10 07:00'])(
  'a lapse reported while the clock reads %s counts from the correction',
  async (wrongTime) => {
    const app = await createTestApp();
    const medicine = addMedicine(app);
    app.clock.setTime(wrongTime);
    await setStoreStatus(app, 'expired');
    await relaunchAndCheck(app, '2026-06-10 07:00');
    await relaunchAndCheck(app, '2026-06-13 07:00');
    expect(readPaywall(app.context).reminderNotice).toEqual({ kind: 'continuing', endTime: END_TIME_TEXT });
    expect(getNextFireTime(app)).toBe(parseWallTime('2026-06-13 08:00'));
    await renewSubscription(app);
    await relaunchAndCheck(app, '2026-06-13 12:00');
    expect(medicine.countMissedDoses()).toBe(0);
  },
);

describe('with the clock set back from 10 July to 15 June', () => {
  async function createAppWithHistory() {
    const app = await createTestApp();
    const medicine = addMedicine(app);
    await relaunchAndCheck(app, '2026-07-10 12:00');
    return { app, medicine };
  }

  test.each(['active', 'expired'] as const)(
    'a subscription that was %s then and has lapsed since keeps every missed dose and 14 days of reminders',
    async (initialStatus) => {
      const { app, medicine } = await createAppWithHistory();
      await setStoreStatus(app, initialStatus);
      await relaunchAndCheck(app, '2026-06-15 12:00');
      await setStoreStatus(app, 'expired');
      await relaunchAndCheck(app, '2026-06-18 12:00');

      await relaunchAndCheck(app, '2026-07-10 12:00');
      await relaunchAndCheck(app, '2026-07-13 12:00');
      expect(readPaywall(app.context).reminderNotice).toEqual({
        kind: 'continuing',
        endTime: 'Friday 24 July at 12:00',
      });
      expect(getNextFireTime(app)).toBe(parseWallTime('2026-07-13 20:00'));
      expect(medicine.countMissedDoses()).toBe(60);
    },
  );

  test.each(['a failed check', 'a logged dose'])(
    '%s on 10 July is enough to date the lapse from the correction',
    async (evidence) => {
      const app = await createTestApp();
      const medicine = addMedicine(app);
      app.clock.setTime('2026-07-10 12:00');
      await app.runtime.synchronizer.synchronize();
      if (evidence === 'a failed check') await setStoreStatus(app, 'offline');
      else medicine.applyAction('take', '08:00');
      app.clock.setTime('2026-06-15 12:00');
      await setStoreStatus(app, 'active');
      await setStoreStatus(app, 'expired');

      await relaunchAndCheck(app, '2026-07-10 12:00');
      expect(getNextFireTime(app)).toBe(parseWallTime('2026-07-10 20:00'));
      expect(medicine.countMissedDoses()).toBe(60);
    },
  );

  test('a lapse and its renewal keep every missed dose', async () => {
    const { app, medicine } = await createAppWithHistory();
    medicine.applyAction('take', '08:00');
    await relaunchAndCheck(app, '2026-06-15 12:00');
    await setStoreStatus(app, 'expired');
    await relaunchAndCheck(app, '2026-06-18 12:00');
    await renewSubscription(app);
    await relaunchAndCheck(app, '2026-07-10 12:00');
    expect(medicine.countMissedDoses()).toBe(60);
  });

  test('offline days do not move a lapse that has ended', async () => {
    const { app, medicine } = await createAppWithHistory();
    await setStoreStatus(app, 'expired');
    await renewSubscription(app);
    await setStoreStatus(app, 'offline');
    await relaunchAndCheck(app, '2026-06-15 12:00');
    await relaunchAndCheck(app, '2026-06-18 12:00');
    await setStoreStatus(app, 'active');
    await relaunchAndCheck(app, '2026-07-10 12:00');
    expect(medicine.countMissedDoses()).toBe(60);
  });
});

test('after a check made with the clock a year ahead, a lapse still has 14 days of reminders and no missed dose', async () => {
  const app = await createTestApp();
  await relaunchAndCheck(app, '2027-06-10 07:00');
  await relaunchAndCheck(app, '2026-06-10 07:00');
  const medicine = addMedicine(app);
  await setStoreStatus(app, 'expired');
  await relaunchAndCheck(app, '2026-07-01 07:00');
  expect(readPaywall(app.context).reminderNotice).toEqual({ kind: 'ended', endTime: END_TIME_TEXT });
  await renewSubscription(app);
  expect(medicine.countMissedDoses()).toBe(0);
});

test('moving the time of a dose that the lapse removed does not regenerate it that day', async () => {
  const { app, medicine } = await createLapsedApp();
  await relaunchAndCheck(app, '2026-07-01 09:00');
  await renewSubscription(app);
  medicine.saveEdit({ times: ['10:00', '20:00'] });
  expect(medicine.describeDay()).toEqual(['20:00 pending']);
});

test('a lapse reported with the clock a minute behind leaves nothing missed after weeks unopened', async () => {
  const app = await createTestApp();
  const medicine = addMedicine(app);
  app.clock.setTime('2026-06-10 06:59');
  await setStoreStatus(app, 'expired');
  await relaunchAndCheck(app, '2026-07-01 07:00');
  expect(medicine.countMissedDoses()).toBe(0);
});
