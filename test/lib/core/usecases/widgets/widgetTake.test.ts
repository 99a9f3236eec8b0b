import fc from 'fast-check';

import { MINUTE_MS, SECOND_MS } from '@/lib/core/domain/time/durations';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';
import { describeWidgetPage, pressWidgetTake, readWidgetContent } from '@/test/support/widgets';

test('Take with the app closed shows at once, stops the reminder and is logged at the time of the tap', async () => {
  const app = await createTestApp();
  const metformin = addMedicine(app);
  await app.runtime.stop();
  app.services.reminders.fireNextReminder();
  app.clock.setTime('2026-06-10 08:05');

  pressWidgetTake(app, 0);
  app.clock.advanceTime(150);
  pressWidgetTake(app, 0);
  expect(describeWidgetPage(app)).toEqual(['Metformin 08:00 taken', 'Metformin 20:00 open']);
  expect(readWidgetContent(app)).toMatchObject({
    progress: { text: '1 of 2 taken' },
    nextRow: { caption: 'Next dose', time: '20:00' },
    pageNote: 'Next: 20:00',
  });
  const { displayedNotifications, pendingNotifications } = app.services.reminders.getState();
  expect(displayedNotifications).toEqual([]);
  expect(pendingNotifications[0].fireAt).toBe(parseWallTime('2026-06-10 20:00'));

  app.clock.setTime('2026-06-10 21:00');
  app.services.reminders.queueAction('skip', [metformin.getDoseId('2026-06-10 20:00')]);
  expect(describeWidgetPage(app)).toEqual(['Metformin 08:00 taken', 'Metformin 20:00 skipped']);
  app.clock.advanceTime(MINUTE_MS);
  expect(readWidgetContent(app)).toMatchObject({ page: [], progress: { text: '1 of 2 taken' } });

  await app.relaunch('2026-06-13 09:00');
  expect(metformin.getDose('2026-06-10 08:00')).toMatchObject({
    state: 'taken',
    source: 'widget',
    takenAt: parseWallTime('2026-06-10 08:05'),
  });
});

test('the next page appears five seconds after the last Take, and taken rows leave after 15 minutes', async () => {
  const app = await createTestApp();
  for (const name of 'ABCDE') addMedicine(app, { name, times: ['08:00'] });
  await app.relaunch('2026-06-10 08:00');
  pressWidgetTake(app, 1);
  pressWidgetTake(app, 0);
  await app.runtime.synchronizer.synchronize();

  app.clock.advanceTime(5 * SECOND_MS - 1);
  expect(describeWidgetPage(app)).toEqual(['A 08:00 taken', 'B 08:00 taken']);
  app.clock.advanceTime(1);
  pressWidgetTake(app, 0);
  await app.runtime.synchronizer.synchronize();

  app.clock.advanceTime(15 * MINUTE_MS - 1);
  expect(describeWidgetPage(app)).toEqual(['C 08:00 taken', 'D 08:00 due']);
  app.clock.advanceTime(1);
  expect(describeWidgetPage(app)).toEqual(['D 08:00 due', 'E 08:00 due']);
});

test('an unacknowledged Take is not counted twice, and does not hide a later Undo', async () => {
  const app = await createTestApp();
  const metformin = addMedicine(app);
  await app.relaunch('2026-06-10 08:00');
  app.services.doseActionQueue.acknowledgeActions = () => Promise.reject(new Error('Simulated failure'));
  pressWidgetTake(app, 0);
  await app.runtime.synchronizer.synchronize();
  expect(readWidgetContent(app).progress.text).toBe('1 of 2 taken');

  app.clock.advanceTime(MINUTE_MS);
  metformin.applyAction('undo', '08:00');
  await app.runtime.synchronizer.synchronize();
  expect(describeWidgetPage(app)).toEqual(['Metformin 08:00 due', 'Metformin 20:00 open']);
});

test('a queued Take shows on a dose that was last changed while the clock was ahead', async () => {
  const app = await createTestApp();
  const metformin = addMedicine(app);
  app.clock.setTime('2026-06-10 15:00');
  metformin.applyAction('take', '08:00');
  metformin.applyAction('undo', '08:00');
  await app.relaunch('2026-06-10 08:00');
  await app.runtime.stop();
  pressWidgetTake(app, 0);
  expect(describeWidgetPage(app)).toEqual(['Metformin 08:00 taken', 'Metformin 20:00 open']);
});

test('Take moves no row, before or after it is committed, and every open dose can be reached', async () => {
  const scenarioArbitrary = fc.record({
    schedules: fc.array(fc.subarray<string>(['06:00', '08:00', '12:00', '23:00'], { minLength: 1 }), {
      minLength: 1,
      maxLength: 4,
    }),
    now: fc.constantFrom('2026-06-10 08:05', '2026-06-10 12:05', '2026-06-11 00:05'),
    rowCapacity: fc.integer({ min: 1, max: 4 }),
    hideMedicineNames: fc.boolean(),
    tapOffset: fc.nat(3),
  });
  const splitRowScenario = {
    schedules: [['08:00', '12:00'], ['08:00']],
    now: '2026-06-10 08:05' as const,
    rowCapacity: 2,
    hideMedicineNames: true,
    tapOffset: 0,
  };
  await fc.assert(
    fc.asyncProperty(
      scenarioArbitrary,
      async ({ schedules, now, rowCapacity, hideMedicineNames, tapOffset }) => {
        const app = await createTestApp();
        const medicines = schedules.map((times, index) => addMedicine(app, { name: `M${index}`, times }));
        savePreferences(app.context, { hideMedicineNames });
        app.clock.setTime(now);
        medicines[0].applyAction('snooze', '08:00');
        app.clock.advanceTime(SECOND_MS);
        await app.runtime.synchronizer.synchronize();
        const listPageDoseIds = () => readWidgetContent(app, rowCapacity).page.map((row) => row.doseIds);

        while (readWidgetContent(app).nextRow) {
          const expectedDoseIds = listPageDoseIds();
          const openRowIndexes = readWidgetContent(app, rowCapacity).page.flatMap(({ state }, index) =>
            state === 'due' || state === 'open' ? index : [],
          );
          pressWidgetTake(app, openRowIndexes[tapOffset % openRowIndexes.length], rowCapacity);
          const queuedProgress = readWidgetContent(app).progress;
          expect(listPageDoseIds()).toEqual(expectedDoseIds);
          await app.runtime.synchronizer.synchronize();
          expect(listPageDoseIds()).toEqual(expectedDoseIds);
          expect(readWidgetContent(app).progress).toEqual(queuedProgress);
          app.clock.advanceTime(10 * SECOND_MS);
        }
      },
    ),
    { seed: 9, numRuns: 12, examples: [[splitRowScenario]] },
  );
});
