import { ALLOWED_STATUS_BY_SYSTEM } from '@/dev/fakes/reminders/systemStatus';
import { findUrgentProblem, type ReminderStatus } from '@/lib/core/domain/reminders/reminderStatus';
import { publishReminders, readReminderInput } from '@/lib/core/usecases/reminders/publishReminders';
import { createDeviceDoseActionQueue } from '@/lib/device/doseActionQueue';
import type { DoseAlarmsModule } from '@/modules/dose-alarms';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

const { Android: ANDROID, 'iOS 26.1': IOS, 'iOS 18': OLD_IOS } = ALLOWED_STATUS_BY_SYSTEM;

test('schedule returns denied without permission, and the stored plan rings once it is granted', async () => {
  const app = await createTestApp();
  const { reminders } = app.services;
  addMedicine(app);
  reminders.setStatus({ ...IOS, notifications: 'requestable', systemAlarms: 'requestable' });
  const { doses, options } = readReminderInput(app.context);
  expect(await reminders.schedule(doses, options)).toBe('denied');
  expect((await reminders.getStatus()).notifications).toBe('requestable');

  await reminders.requestPermissions();
  expect(await reminders.getStatus()).toEqual(IOS);
  expect(reminders.fireNextReminder().body).toBe('Metformin');
});

test('requestPermissions shows no prompt for a blocked permission', async () => {
  const { reminders } = (await createTestApp()).services;
  const blockedStatus: ReminderStatus = { ...IOS, notifications: 'blocked', systemAlarms: 'blocked' };
  reminders.setStatus(blockedStatus);
  await reminders.requestPermissions();
  expect(await reminders.getStatus()).toEqual(blockedStatus);
});

test.each<[string, ReminderStatus, boolean]>([
  ['Android', ANDROID, true],
  ['Android without the full-screen permission', { ...ANDROID, lockScreen: 'blocked' }, true],
  ['Android without exact alarms', { ...ANDROID, exactAlarms: 'blocked' }, false],
  ['Android with the alarm volume off', { ...ANDROID, alarmVolume: 'blocked' }, false],
  ['iOS 26.1', IOS, true],
  ['iOS 26.1 before the prompt', { ...IOS, systemAlarms: 'requestable' }, false],
  ['iOS 18', OLD_IOS, false],
])('canRingAlarms on %s', async (_description, status, expected) => {
  const { reminders } = (await createTestApp()).services;
  reminders.setStatus(status);
  expect(await reminders.canRingAlarms()).toBe(expected);
});

test('findUrgentProblem ignores what cannot be changed or affects no current reminder', () => {
  const status: ReminderStatus = { ...ANDROID, alarmVolume: 'blocked', hibernation: 'blocked' };
  expect(findUrgentProblem(status, true)).toBe('alarmVolume');
  expect(findUrgentProblem(status, false)).toBeUndefined();
  expect(findUrgentProblem({ ...status, notifications: 'requestable' }, false)).toBe('notifications');
  expect(findUrgentProblem(OLD_IOS, true)).toBeUndefined();

  const iosStatus: ReminderStatus = { ...IOS, timeSensitive: 'blocked', immediateDelivery: 'blocked' };
  expect(findUrgentProblem(iosStatus, true)).toBe('timeSensitive');
  expect(findUrgentProblem(iosStatus, false)).toBe('immediateDelivery');
});

test('cancel withdraws a delivered reminder, and clearAll also deletes the plan and the queue', async () => {
  const app = await createTestApp();
  const { reminders, doseActionQueue } = app.services;
  const eveningDoseId = addMedicine(app).getDoseId('20:00');
  await publishReminders(app.context);
  await app.runtime.stop();

  await reminders.cancel(reminders.fireNextReminder().doseIds);
  expect(reminders.getState().displayedNotifications).toEqual([]);
  expect(reminders.fireNextReminder().doseIds).toEqual([eveningDoseId]);

  reminders.queueAction('snooze', [eveningDoseId]);
  await reminders.clearAll();
  expect(reminders.getState()).toMatchObject({ plan: null, pendingNotifications: [] });
  expect(await doseActionQueue.listActions()).toEqual([]);
});

test('listActions orders by the time of the tap and skips a damaged entry', async () => {
  const action = { id: 'first', actionType: 'take', doseIds: ['dose'], actedAt: 1_000, source: 'widget' };
  const entries = [
    JSON.stringify({ ...action, id: 'second', actedAt: 2_000.5 }),
    '{"id":',
    '{}',
    JSON.stringify(action),
  ];
  const queue = createDeviceDoseActionQueue({ listQueuedActions: async () => entries } as DoseAlarmsModule);
  expect(await queue.listActions()).toEqual([action, { ...action, id: 'second', actedAt: 2_000 }]);
});
