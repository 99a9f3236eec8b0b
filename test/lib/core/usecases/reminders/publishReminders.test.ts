import { type DraftOptions, LARGE_REGIMEN } from '@/dev/fixtures/medicineDrafts';
import { selectOpenDoses } from '@/lib/core/db/doses';
import { DAY_MS, MINUTE_MS } from '@/lib/core/domain/time/durations';
import { toWallTime } from '@/lib/core/domain/time/wallTime';
import { deleteMedicine } from '@/lib/core/usecases/medicines/deleteMedicine';
import { readReminderInput } from '@/lib/core/usecases/reminders/publishReminders';
import { readReminderCoverage, scheduleTestAlarm } from '@/lib/core/usecases/reminders/reminderCheck';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import { DEFAULT_TIME_ZONE, parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { setStoreStatus } from '@/test/support/subscription';
import { createTestApp } from '@/test/support/testApp';

/** Returns `MM-DD HH:mm`. */
function formatFireAt({ fireAt }: { fireAt: number }) {
  const { localDate, localTime } = toWallTime(fireAt, DEFAULT_TIME_ZONE);
  return `${localDate.slice(5)} ${localTime}`;
}

async function createAppWithMetformin(options?: DraftOptions, now?: string) {
  const app = await createTestApp({ now });
  const { reminders } = app.services;
  const metformin = addMedicine(app, options);
  const synchronizeApp = () => app.runtime.synchronizer.synchronize();
  const listPendingTimes = (count?: number) =>
    reminders.getState().pendingNotifications.slice(0, count).map(formatFireAt);
  await synchronizeApp();
  return { app, reminders, metformin, synchronizeApp, listPendingTimes };
}

test('doses at one instant share an alarm with the first alarm tone by name and the shortest snooze', async () => {
  const { app, reminders, synchronizeApp } = await createAppWithMetformin({
    strength: '500 mg',
    amount: '2 tablets',
  });
  addMedicine(app, { name: 'bisoprolol', alarmTone: 3, snoozeMinutes: 30 });
  addMedicine(app, { name: 'Aspirin', alarmEnabled: false, alarmTone: 2, snoozeMinutes: 5 });
  await synchronizeApp();

  expect(reminders.fireNextReminder()).toMatchObject({
    fireAt: parseWallTime('2026-06-10 08:00'),
    title: 'Time for your medicines',
    body: 'Aspirin\nbisoprolol\nMetformin 500 mg · 2 tablets',
    alarmTone: 3,
    snoozeMinutes: 5,
  });
});

test('after one dose is taken and the other snoozed, the 08:10 reminder names only the snoozed one', async () => {
  const { app, reminders, metformin, synchronizeApp } = await createAppWithMetformin();
  const ramipril = addMedicine(app, { name: 'Ramipril' });
  await synchronizeApp();
  reminders.fireNextReminder();
  metformin.applyAction('take', '08:00');
  ramipril.applyAction('snooze', '08:00');
  await synchronizeApp();

  expect(reminders.getState().displayedNotifications).toEqual([]);
  expect(reminders.fireNextReminder()).toMatchObject({
    fireAt: parseWallTime('2026-06-10 08:10'),
    body: 'Ramipril',
  });
});

test('a stopped or dismissed reminder logs nothing and repeats after 15 and 30 minutes', async () => {
  const { reminders, metformin, synchronizeApp } = await createAppWithMetformin();
  for (const expectedTime of ['06-10 08:00', '06-10 08:15', '06-10 08:30']) {
    const reminder = reminders.fireNextReminder();
    expect(formatFireAt(reminder)).toBe(expectedTime);
    reminders.stopRinging();
    reminders.dismissNotification(reminder.id);
    await synchronizeApp();
    expect(reminders.getState().displayedNotifications).toEqual([]);
    expect(metformin.getDose('08:00')?.state).toBe('pending');
  }
  expect(formatFireAt(reminders.fireNextReminder())).toBe('06-10 20:00');
});

test('an unanswered alarm falls silent after two minutes and stays as a notification', async () => {
  const { app, reminders } = await createAppWithMetformin();
  expect(reminders.fireNextReminder()).toEqual(reminders.getRingingAlarm());
  app.clock.advanceTime(2 * MINUTE_MS);
  reminders.deliverDueReminders();
  expect(reminders.getRingingAlarm()).toBeUndefined();
  expect(reminders.getState().displayedNotifications).toHaveLength(1);
});

test('the setting turns repeats off', async () => {
  const { app, synchronizeApp, listPendingTimes } = await createAppWithMetformin();
  savePreferences(app.context, { repeatsEnabled: false });
  await synchronizeApp();
  expect(listPendingTimes(3)).toEqual(['06-10 08:00', '06-10 20:00', '06-11 08:00']);
});

test('a 30-minute snooze is silent until 08:30 and restarts the repeats, before and after the app commits it', async () => {
  const { app, reminders, synchronizeApp, listPendingTimes } = await createAppWithMetformin({
    snoozeMinutes: 30,
  });
  const expectedTimes = ['06-10 08:30', '06-10 08:45', '06-10 09:00', '06-10 20:00'];
  await app.runtime.stop();
  reminders.queueAction('snooze', reminders.fireNextReminder().doseIds);
  expect(listPendingTimes(4)).toEqual(expectedTimes);

  await app.relaunch('2026-06-10 08:20');
  await synchronizeApp();
  expect(reminders.getState()).toMatchObject({ queuedActions: [], displayedNotifications: [] });
  expect(listPendingTimes(4)).toEqual(expectedTimes);
});

test.each(['07:00', '08:05', '22:20'])(
  'at %s, 30 doses a day are covered for 13 days by at most 60 reminders, the last a notice',
  async (time) => {
    const app = await createTestApp();
    const { reminders } = app.services;
    for (const options of LARGE_REGIMEN) addMedicine(app, options);
    await app.relaunch(`2026-06-10 ${time}`);
    await app.runtime.synchronizer.synchronize();

    const now = app.clock.getTime();
    const { pendingNotifications } = reminders.getState();
    const remindedDoseIds = new Set(pendingNotifications.flatMap(({ doseIds }) => doseIds));
    const firstUncoveredDose = selectOpenDoses(app.context.database, now).find(
      ({ dose }) => dose.scheduledAt > now && !remindedDoseIds.has(dose.id),
    )?.dose;
    expect(pendingNotifications.length).toBeLessThanOrEqual(60);
    expect(firstUncoveredDose?.scheduledAt).toBeGreaterThan(now + 13 * DAY_MS);
    expect(pendingNotifications.at(-1)).toMatchObject({
      title: 'Open Dosewren to keep your reminders coming',
      fireAt: firstUncoveredDose?.scheduledAt,
    });
  },
);

test('every 28 days rings for a year without the app being opened, then gives the last notice', async () => {
  const { reminders, listPendingTimes } = await createAppWithMetformin({
    times: ['08:00'],
    intervalDays: 28,
  });
  expect(listPendingTimes()).toContain('07-08 08:00');
  expect(reminders.getState().pendingNotifications.slice(-2)).toMatchObject([
    { body: 'Metformin', fireAt: parseWallTime('2027-06-09 08:00') },
    { id: 'lastNotice', fireAt: parseWallTime('2027-07-07 08:00') },
  ]);
});

test('a course that ends has no last notice, and Reminder check gives its last date', async () => {
  const { app, reminders } = await createAppWithMetformin({ endDate: '2026-06-12' });
  expect(reminders.getState().plan?.schedule.notices).toEqual([]);
  expect(readReminderCoverage(app.context).lastDate).toBe('2026-06-12');
  app.clock.setTime('2026-06-12 21:00');
  expect(readReminderCoverage(app.context).lastDate).toBeNull();
});

test('during a lapse, Reminder check gives the last date before the reminders end', async () => {
  const { app } = await createAppWithMetformin();
  await setStoreStatus(app, 'expired');
  expect(readReminderCoverage(app.context).lastDate).toBe('2026-06-23');
});

test('a cutoff before the limit ends the plan with its own notice', async () => {
  const { app, reminders } = await createAppWithMetformin();
  const { doses, options } = readReminderInput(app.context);
  const cutoff = { fireAt: parseWallTime('2026-06-12 20:00'), title: 'Reminders have ended', body: '' };
  await reminders.schedule(doses, {
    ...options,
    cutoffs: [...options.cutoffs, cutoff],
  });
  expect(reminders.getState().pendingNotifications.slice(-2)).toMatchObject([
    { fireAt: parseWallTime('2026-06-12 08:00') },
    cutoff,
  ]);
});

test('a phone that was off from 07:50 to 08:30 delivers one reminder at boot, then the 20:00 one', async () => {
  const { app, reminders, metformin } = await createAppWithMetformin();
  const [morningDoseId, eveningDoseId] = ['08:00', '20:00'].map(metformin.getDoseId);
  await app.runtime.stop();
  app.clock.setTime('2026-06-10 08:30');
  expect(reminders.deliverDueReminders()).toMatchObject([{ doseIds: [morningDoseId] }]);
  expect(reminders.fireNextReminder().doseIds).toEqual([eveningDoseId]);
});

test('"Hide medicine names" removes every name from the plan and from displayed reminders', async () => {
  const { app, reminders, synchronizeApp } = await createAppWithMetformin({
    strength: '500 mg',
    amount: '2 tablets',
  });
  const sensitiveText = /Metformin|Ramipril|500 mg|tablets/;
  addMedicine(app, { name: 'Ramipril' });
  await synchronizeApp();
  reminders.fireNextReminder();
  expect(JSON.stringify(reminders.getState().plan?.schedule)).not.toMatch(sensitiveText);

  savePreferences(app.context, { hideMedicineNames: true });
  await synchronizeApp();
  expect(reminders.getState().displayedNotifications).toMatchObject([{ body: '2 medicines are due' }]);
  expect(JSON.stringify(reminders.getState())).not.toMatch(sensitiveText);
});

test.each(['take', 'skip', 'paused', 'archived', 'delete'])(
  '%s withdraws a ringing reminder and its repeats',
  async (change) => {
    const { app, reminders, metformin, synchronizeApp, listPendingTimes } = await createAppWithMetformin();
    reminders.fireNextReminder();
    if (change === 'delete') await deleteMedicine(app.context, metformin.id);
    else if (change === 'take' || change === 'skip') metformin.applyAction(change, '08:00');
    else metformin.setStatus(change);
    await synchronizeApp();

    expect(reminders.getRingingAlarm()).toBeUndefined();
    expect(reminders.getState().displayedNotifications).toEqual([]);
    expect(listPendingTimes()).not.toContain('06-10 08:15');
  },
);

test('Undo restores the remaining repeats without ringing at once', async () => {
  const { app, reminders, metformin, synchronizeApp, listPendingTimes } = await createAppWithMetformin();
  metformin.applyAction('take', '08:00');
  await synchronizeApp();
  app.clock.setTime('2026-06-10 08:20');
  metformin.applyAction('undo', '08:00');
  await synchronizeApp();

  expect(reminders.getState().displayedNotifications).toEqual([]);
  expect(listPendingTimes(2)).toEqual(['06-10 08:30', '06-10 20:00']);
});

test('a dose from before the medicine was saved has a reminder only when snoozed', async () => {
  const { metformin, synchronizeApp, listPendingTimes } = await createAppWithMetformin(
    {},
    '2026-06-10 08:02',
  );
  expect(listPendingTimes(1)).toEqual(['06-10 20:00']);
  metformin.applyAction('snooze', '08:00');
  await synchronizeApp();
  expect(listPendingTimes(1)).toEqual(['06-10 08:12']);
});

test.each(['2027-06-10 10:00', '2026-06-10 21:00'])(
  '20:00 rings after the clock was set to %s and corrected',
  async (wrongTime) => {
    const { app, reminders, metformin, synchronizeApp } = await createAppWithMetformin();
    app.clock.setTime(wrongTime);
    await synchronizeApp();
    metformin.applyAction('take', '2026-06-10 20:00');
    metformin.applyAction('undo', '2026-06-10 20:00');
    app.clock.setTime('2026-06-10 10:00');
    await synchronizeApp();
    expect(reminders.fireNextReminder().fireAt).toBe(parseWallTime('2026-06-10 20:00'));
  },
);

test('the test alarm survives a new plan, rings once with a tone in use, and is then removed', async () => {
  const { app, reminders, synchronizeApp } = await createAppWithMetformin({ alarmTone: 4 });
  const expectedFireAt = app.clock.getTime() + 10_000;
  await scheduleTestAlarm(app.context);
  await synchronizeApp();
  expect(reminders.fireNextReminder()).toMatchObject({
    title: 'Test alarm',
    fireAt: expectedFireAt,
    alarmTone: 4,
  });

  app.clock.advanceTime(3 * MINUTE_MS);
  await synchronizeApp();
  expect(reminders.getState().displayedNotifications).toEqual([]);
});
