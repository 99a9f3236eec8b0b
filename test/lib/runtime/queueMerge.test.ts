import fc from 'fast-check';

import { DOSE_ACTION_TYPES } from '@/lib/core/domain/doses/doseAction';
import { MINUTE_MS } from '@/lib/core/domain/time/durations';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

const actionArbitrary = fc.record({
  delayMinutes: fc.constantFrom(1, 5, 10, 15, 60, 705),
  actionType: fc.constantFrom(...DOSE_ACTION_TYPES, 'snooze', 'snooze'),
  doseIndexes: fc.subarray([0, 1, 2], { minLength: 1 }),
});

test('committing and replaying the queue leaves the reminders that native code derived from it unchanged', async () => {
  const property = fc.asyncProperty(
    fc.array(actionArbitrary, { minLength: 1, maxLength: 5 }),
    async (actions) => {
      const app = await createTestApp({ now: '2026-06-10 07:50' });
      const { reminders } = app.services;
      const doseIds = [
        addMedicine(app, { name: 'A', snoozeMinutes: 5, alarmEnabled: false }).getDoseId('08:00'),
        addMedicine(app, { name: 'B', snoozeMinutes: 30, alarmTone: 2 }).getDoseId('08:00'),
        addMedicine(app, { name: 'C', snoozeMinutes: 15, times: ['08:15'] }).getDoseId('08:15'),
      ];
      const getNearestReminders = () => {
        const { displayedNotifications, pendingNotifications } = reminders.getState();
        return [displayedNotifications, pendingNotifications.slice(0, 12)];
      };
      await app.runtime.stop();
      app.clock.setTime('2026-06-10 08:15');

      for (const { delayMinutes, actionType, doseIndexes } of actions) {
        app.clock.advanceTime(delayMinutes * MINUTE_MS);
        reminders.queueAction(
          actionType,
          doseIds.filter((_, doseIndex) => doseIndexes.includes(doseIndex)),
        );
      }
      const expectedReminders = getNearestReminders();
      await app.relaunch();
      // Nothing has been acknowledged yet, so this replays the queue.
      await app.runtime.synchronizer.reconcile();
      await app.runtime.stop();

      expect(reminders.getState().queuedActions).toEqual([]);
      expect(getNearestReminders()).toEqual(expectedReminders);
    },
  );
  await fc.assert(property, {
    numRuns: 15,
    examples: [
      [
        [
          { delayMinutes: 1, actionType: 'snooze', doseIndexes: [0, 1] },
          { delayMinutes: 1, actionType: 'take', doseIndexes: [0] },
        ],
      ],
    ],
  });
});
