import { jest } from '@jest/globals';

import { DOSE_ACTION_TYPES } from '@/lib/core/domain/doses/doseAction';
import { MINUTE_MS, SECOND_MS } from '@/lib/core/domain/time/durations';
import { synchronizeInBackground } from '@/lib/runtime/synchronizeInBackground';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp, type TestApp } from '@/test/support/testApp';

beforeEach(() => void jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
afterAll(() => void jest.useRealTimers());

/** Runs promise callbacks, but no timer. */
const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

function throwFailure(): never {
  throw new Error('Injected failure');
}

async function createAppWithMetformin() {
  const app = await createTestApp();
  const metformin = addMedicine(app);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  const { reminders } = app.services;
  reminders.calls.length = 0;
  const countPublications = () => reminders.calls.filter((methodName) => methodName === 'schedule').length;
  return { app, reminders, metformin, countPublications };
}

/** Each makes one step fail, so that the process ends with only the earlier steps done. */
const FAILURE_INJECTORS = {
  'reading the queue': (app: TestApp) =>
    jest.spyOn(app.services.doseActionQueue, 'listActions').mockImplementation(async () => throwFailure()),
  'the commit': (app: TestApp) => {
    const { runTransaction } = app.context;
    return jest.spyOn(app.context, 'runTransaction').mockImplementation((write) =>
      runTransaction<never>(() => {
        write();
        throwFailure();
      }),
    );
  },
  'storing the plan': (app: TestApp) =>
    jest.spyOn(app.services.reminders, 'schedule').mockImplementation(async () => throwFailure()),
  'the acknowledgement': (app: TestApp) =>
    jest
      .spyOn(app.services.doseActionQueue, 'acknowledgeActions')
      .mockImplementation(async () => throwFailure()),
};

const EXPECTED_OUTCOMES = {
  take: { state: 'taken', nextReminderTime: '2026-06-10 20:00' },
  skip: { state: 'skipped', nextReminderTime: '2026-06-10 20:00' },
  snooze: { state: 'snoozed', nextReminderTime: '2026-06-10 08:10' },
};

describe.each(Object.entries(FAILURE_INJECTORS))('a crash before %s', (_stepName, injectFailure) => {
  test.each(DOSE_ACTION_TYPES)('neither loses a %s nor applies it twice', async (actionType) => {
    const { app, reminders, metformin } = await createAppWithMetformin();
    const { state, nextReminderTime } = EXPECTED_OUTCOMES[actionType];
    const { doseIds, fireAt: tapTime } = reminders.fireNextReminder();
    const failure = injectFailure(app);
    reminders.queueAction(actionType, doseIds);
    await app.runtime.stop();

    expect(failure).toHaveBeenCalled();
    expect(reminders.getState()).toMatchObject({
      queuedActions: [{ actionType }],
      displayedNotifications: [],
    });
    expect(reminders.getState().pendingNotifications[0]?.fireAt).toBe(parseWallTime(nextReminderTime));

    failure.mockRestore();
    await app.relaunch('2026-06-10 08:05');
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    expect(metformin.getDose('08:00')).toMatchObject({ state, actedAt: tapTime, source: 'alarm' });
    expect(reminders.getState()).toMatchObject({ queuedActions: [], displayedNotifications: [] });
    expect(reminders.getState().pendingNotifications[0]?.fireAt).toBe(parseWallTime(nextReminderTime));
  });
});

test('an unacknowledged Take is not replayed over a later Undo', async () => {
  const { app, reminders, metformin } = await createAppWithMetformin();
  const failure = FAILURE_INJECTORS['the acknowledgement'](app);
  reminders.queueAction('take', reminders.fireNextReminder().doseIds);
  await flushPromises();
  app.clock.advanceTime(MINUTE_MS);
  expect(metformin.applyAction('undo', '08:00')).toHaveLength(1);
  await app.runtime.stop();
  failure.mockRestore();

  expect(reminders.fireNextReminder().fireAt).toBe(parseWallTime('2026-06-10 08:15'));
  await app.relaunch();
  expect(metformin.getDose('08:00')?.state).toBe('pending');
});

test('an action queued while the app was not running is committed before the launch resolves', async () => {
  const { app, reminders, metformin } = await createAppWithMetformin();
  await app.runtime.stop();
  reminders.queueAction('take', reminders.fireNextReminder().doseIds, 'widget');
  await app.relaunch('2026-06-13 12:00');
  expect(metformin.getDose('2026-06-10 08:00')).toMatchObject({
    takenAt: parseWallTime('2026-06-10 08:00'),
    source: 'widget',
  });
});

test('the headless task commits, renews the plan and acknowledges without any timer', async () => {
  const { app, reminders } = await createAppWithMetformin();
  await app.runtime.stop();
  app.services.appLifecycle.setState('background');
  const getLastNoticeTime = () => reminders.getState().pendingNotifications.at(-1)?.fireAt ?? 0;
  const previousLastNoticeTime = getLastNoticeTime();
  reminders.queueAction('take', reminders.fireNextReminder().doseIds);

  await synchronizeInBackground(app.services);
  expect(reminders.getState().queuedActions).toEqual([]);
  expect(getLastNoticeTime()).toBeGreaterThan(previousLastNoticeTime);
  await app.relaunch();
});

test('the headless task resolves and keeps the queue when the database cannot be opened', async () => {
  const { app, reminders } = await createAppWithMetformin();
  await app.runtime.stop();
  reminders.queueAction('take', reminders.fireNextReminder().doseIds);
  await app.services.keyStore.deleteKey('databaseKey');
  await synchronizeInBackground(app.services);
  expect(reminders.getState().queuedActions).toHaveLength(1);
});

test('foreground commits are published together, after a delay', async () => {
  const { metformin, countPublications } = await createAppWithMetformin();
  metformin.applyAction('take', '08:00');
  metformin.applyAction('take', '20:00');
  await flushPromises();
  expect(countPublications()).toBe(0);
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  expect(countPublications()).toBe(1);
});

test.each<[string, (app: TestApp) => unknown]>([
  ['leaving the foreground', (app) => app.services.appLifecycle.setState('background')],
  ['stop', (app) => app.runtime.stop()],
])('%s publishes a delayed commit at once', async (_triggerName, runTrigger) => {
  const { app, reminders, metformin } = await createAppWithMetformin();
  metformin.applyAction('take', '08:00');
  await runTrigger(app);
  await flushPromises();
  expect(reminders.fireNextReminder().fireAt).toBe(parseWallTime('2026-06-10 20:00'));
});

test('requests during a slow publication wait for it and cause one more', async () => {
  const { app, reminders, metformin } = await createAppWithMetformin();
  let finishPublication = () => {};
  const schedule = jest
    .spyOn(reminders, 'schedule')
    .mockImplementationOnce(() => new Promise((resolve) => (finishPublication = () => resolve('scheduled'))));
  app.services.appLifecycle.setState('background');
  metformin.applyAction('take', '08:00');
  await flushPromises();
  metformin.applyAction('skip', '20:00');
  reminders.queueAction('take', [metformin.getDoseId('2026-06-11 08:00')], 'widget');
  await flushPromises();
  expect(schedule).toHaveBeenCalledTimes(1);

  finishPublication();
  await flushPromises();
  expect(schedule).toHaveBeenCalledTimes(2);
  expect(reminders.getState().queuedActions).toEqual([]);
  expect(reminders.fireNextReminder().fireAt).toBe(parseWallTime('2026-06-11 20:00'));
});

test('a failed publication is reported and retried at the next minute', async () => {
  const { app, reminders, metformin } = await createAppWithMetformin();
  const failure = FAILURE_INJECTORS['storing the plan'](app);
  metformin.applyAction('take', '08:00');
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(app.runtime.synchronizer.getState().hasFailed).toBe(true);

  failure.mockRestore();
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(app.runtime.synchronizer.getState().hasFailed).toBe(false);
  expect(reminders.fireNextReminder().fireAt).toBe(parseWallTime('2026-06-10 20:00'));
});

test.each<[string, (app: TestApp) => unknown]>([
  ['resume', (app) => app.services.appLifecycle.setState('active')],
  ['a clock change', (app) => app.clock.emitChange()],
  ['a clock tick', () => jest.advanceTimersByTimeAsync(MINUTE_MS)],
  [
    'a launch with an unreadable queue',
    (app) => {
      FAILURE_INJECTORS['reading the queue'](app);
      return app.relaunch();
    },
  ],
])('%s generates doses and renews the plan', async (_triggerName, runTrigger) => {
  const { app, reminders, metformin } = await createAppWithMetformin();
  app.clock.setTime('2026-09-01 00:00');
  await runTrigger(app);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(metformin.describeDay()).toEqual(['08:00 pending', '20:00 pending']);
  expect(reminders.fireNextReminder().fireAt).toBe(parseWallTime('2026-09-01 08:00'));
});

test('a stopped runtime makes no native call', async () => {
  const { app, reminders } = await createAppWithMetformin();
  await app.runtime.stop();
  reminders.queueAction('take', reminders.fireNextReminder().doseIds);
  await app.runtime.synchronizer.synchronize();
  await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);
  expect(reminders.calls).toEqual([]);
});
