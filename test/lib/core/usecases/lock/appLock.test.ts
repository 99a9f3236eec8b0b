import { selectSettings, updateSettings } from '@/lib/core/db/settings';
import { createAppLock, setLockEnabled } from '@/lib/core/usecases/lock/appLock';
import { createTestApp } from '@/test/support/testApp';

async function launchWithLock(lockEnabled = true) {
  const { context, services, clock } = await createTestApp();
  const { appLifecycle, authenticator } = services;
  context.runTransaction(() => updateSettings(context.database, { lockEnabled }));
  const appLock = createAppLock(context);
  appLock.observeLifecycle();
  return {
    ...authenticator,
    ...appLock,
    setLifecycleState: appLifecycle.setState,
    advanceTime: clock.advanceTime,
    readSettings: () => selectSettings(context.database),
    leaveApp(durationMs: number) {
      appLifecycle.setState('inactive');
      appLifecycle.setState('background');
      clock.advanceTime(durationMs);
      appLifecycle.setState('active');
    },
    async changeLock(isEnabled: boolean, answer) {
      const result = setLockEnabled(context, appLock, isEnabled);
      await authenticator.answerPrompt(answer);
      return result;
    },
  };
}

test('the app launches locked, and locks again after 30 seconds in the background but not sooner', async () => {
  const lock = await launchWithLock();
  expect(lock.getState()).toBe('locked');
  await lock.answerPrompt('authenticated');

  lock.leaveApp(29_999);
  expect([lock.getState(), lock.pendingPrompts.length]).toEqual(['unlocked', 0]);
  lock.leaveApp(30_000);
  expect([lock.getState(), lock.pendingPrompts.length]).toEqual(['locked', 1]);
});

test('the content is covered in the app switcher, and a clock that was set back locks the app', async () => {
  const lock = await launchWithLock();
  await lock.answerPrompt('authenticated');
  lock.setLifecycleState('inactive');
  expect(lock.getState()).toBe('covered');
  lock.leaveApp(-1);
  expect(lock.getState()).toBe('locked');
});

test('without the setting nothing is covered or locked', async () => {
  const lock = await launchWithLock(false);
  lock.setLifecycleState('inactive');
  expect(lock.getState()).toBe('unlocked');
  lock.leaveApp(60_000);
  expect([lock.getState(), lock.pendingPrompts.length]).toEqual(['unlocked', 0]);
});

test.each([
  ['authenticated', 'before', 'unlocked'],
  ['authenticated', 'after', 'unlocked'],
  ['rejected', 'before', 'locked'],
  ['rejected', 'after', 'locked'],
])(
  'a slow prompt that is %s %s the app is active again leaves it %s, with no second prompt',
  async (answer, order, expectedState) => {
    const lock = await launchWithLock();
    lock.setLifecycleState('background');
    lock.advanceTime(60_000);
    if (order === 'before') await lock.answerPrompt(answer);
    lock.setLifecycleState('active');
    if (order === 'after') await lock.answerPrompt(answer);
    expect([lock.getState(), lock.pendingPrompts.length]).toEqual([expectedState, 0]);
  },
);

test('an abandoned prompt in Settings does not suspend the timeout', async () => {
  const lock = await launchWithLock();
  await lock.answerPrompt('authenticated');
  void lock.authenticateUser();
  lock.leaveApp(60_000);
  await lock.answerPrompt('rejected');
  expect(lock.getState()).toBe('locked');
});

test('turning the lock on hides medicine names, and both directions need authentication', async () => {
  const lock = await launchWithLock(false);
  expect(await lock.changeLock(true, 'rejected')).toBe('rejected');
  expect(await lock.changeLock(true, 'noPasscode')).toBe('noPasscode');
  expect(lock.readSettings()).toMatchObject({ lockEnabled: false, hideMedicineNames: false });

  await lock.changeLock(true, 'authenticated');
  await lock.changeLock(false, 'rejected');
  expect(lock.readSettings()).toMatchObject({ lockEnabled: true, hideMedicineNames: true });
  await lock.changeLock(false, 'authenticated');
  expect(lock.readSettings()).toMatchObject({ lockEnabled: false, hideMedicineNames: true });
});

test('after the phone passcode is removed, the app opens and the lock can be turned off', async () => {
  const lock = await launchWithLock();
  await lock.answerPrompt('noPasscode');
  expect(lock.getState()).toBe('unlocked');
  expect(await lock.changeLock(false, 'noPasscode')).toBe('saved');
});
