import { DEMO_MEDICINES, LARGE_REGIMEN } from '@/dev/fixtures/medicineDrafts';
import { isOpen } from '@/lib/core/domain/doses/dose';
import { MINUTE_MS } from '@/lib/core/domain/time/durations';
import { listRedrawInstants } from '@/lib/core/domain/widgets/resolveWidgetContent';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import { deleteAllData } from '@/lib/core/usecases/storage/deleteAllData';
import { recordEntitlement } from '@/lib/core/usecases/subscription/entitlementState';
import { readToday } from '@/lib/core/usecases/today/readToday';
import { publishWidgets, readWidgetSnapshot } from '@/lib/core/usecases/widgets/publishWidgets';
import { runWhileStopped } from '@/lib/runtime/startRuntime';
import { parseWallTime } from '@/test/fakes/clock';
import { createBackupBytes, createFastCryptoApp, restoreBackup } from '@/test/support/backup';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';
import { describeWidgetPage, pressWidgetTake, readWidgetContent } from '@/test/support/widgets';

async function publishAndReadMessage(app) {
  await publishWidgets(app.context);
  const { message, nextRow, page } = readWidgetContent(app);
  expect([nextRow, page]).toEqual([null, []]);
  return `${message.title}: ${message.detail}`;
}

test('the widgets have a message for each state without open doses', async () => {
  const app = await createTestApp();
  expect(await publishAndReadMessage(app)).toBe('No medicines yet: Tap to add your first medicine.');

  const metformin = addMedicine(app, { times: ['08:00'], intervalDays: 28 });
  app.clock.setTime('2026-06-10 21:00');
  expect(await publishAndReadMessage(app)).toBe('Nothing more today: Next: 08:00 Wed 8 July');
  metformin.applyAction('take', '08:00');
  app.clock.advanceTime(MINUTE_MS);
  expect(await publishAndReadMessage(app)).toBe('All done for today: Next: 08:00 Wed 8 July');
  app.clock.setTime('2026-06-11 09:00');
  expect(await publishAndReadMessage(app)).toBe('Nothing scheduled today: Next: 08:00 Wed 8 July');

  metformin.setStatus('paused');
  expect(await publishAndReadMessage(app)).toBe('Medicines paused: Open Dosewren to resume one.');
  addMedicine(app, { name: 'Salbutamol', times: [] });
  expect(await publishAndReadMessage(app)).toBe('Nothing scheduled today: No doses coming up');
});

test('the widgets list the last dose of a course after midnight, and later show the ended message', async () => {
  const app = await createTestApp();
  addMedicine(app, { times: ['23:50'], endDate: '2026-06-10' });
  app.clock.setTime('2026-06-11 00:10');
  await publishWidgets(app.context);
  expect(readWidgetContent(app).nextRow).toMatchObject({ state: 'due' });
  app.clock.setTime('2026-06-13 09:00');
  expect(await publishAndReadMessage(app)).toBe('No current medicines: Tap to add one.');
});

test('without a subscription the snapshot has no doses, and a renewal restores them', async () => {
  const app = await createTestApp();
  addMedicine(app);
  recordEntitlement(app.context, { active: false, checkedAt: app.clock.getTime() });
  expect(await publishAndReadMessage(app)).toBe('Subscription needed: Open Dosewren to subscribe.');
  expect(readWidgetSnapshot(app.context).rows).toEqual([]);

  recordEntitlement(app.context, { active: true, checkedAt: app.clock.getTime() });
  await publishWidgets(app.context);
  expect(describeWidgetPage(app)).toEqual(['Metformin 08:00 open', 'Metformin 20:00 open']);
});

test('with the app closed, the widgets roll over at midnight and are later out of date', async () => {
  const app = await createTestApp();
  addMedicine(app).applyAction('take', '08:00');
  const source = { snapshot: readWidgetSnapshot(app.context), actions: [] };
  await app.runtime.stop();

  app.clock.setTime('2026-06-10 23:59');
  expect(readWidgetContent(app).progress.text).toBe('1 of 2 taken');
  expect(listRedrawInstants(source, app.clock.getTime())[0]).toBe(parseWallTime('2026-06-11 00:00'));
  app.clock.setTime('2026-06-11 00:00');
  expect(readWidgetContent(app).progress.text).toBe('0 of 2 taken');
  expect(describeWidgetPage(app)).toEqual(['Metformin 20:00 yesterday due', 'Metformin 08:00 open']);
  pressWidgetTake(app, 0);
  expect(readWidgetContent(app).progress.text).toBe('0 of 2 taken');

  app.clock.setTime('2026-06-22 23:59');
  expect(describeWidgetPage(app)).toEqual(['Metformin 08:00 missed', 'Metformin 20:00 due']);
  app.clock.setTime('2026-06-23 00:00');
  expect(readWidgetContent(app)).toMatchObject({
    page: [],
    progress: null,
    message: { title: 'Open Dosewren' },
  });
});

test('a snapshot is not displayed after the clock is set back or the UTC offset changes', async () => {
  const app = await createTestApp();
  addMedicine(app);
  await app.runtime.stop();
  app.clock.setTimeZone('Europe/Paris');
  expect(readWidgetContent(app)).not.toBeNull();
  app.clock.setTimeZone('Europe/London');
  expect(readWidgetContent(app)).toBeNull();
  app.clock.setTimeZone('Europe/Berlin');
  app.clock.setTime('2026-06-09 23:00');
  expect(readWidgetContent(app)).toBeNull();
});

test.each(['Europe/Berlin', 'America/Los_Angeles'])(
  'across a DST change, one snapshot has the doses and counts of Today on a phone in %s',
  async (phoneTimeZone) => {
    const app = await createTestApp({ now: '2026-10-23 08:05' });
    const metformin = addMedicine(app, { times: ['02:30', '08:00', '08:10', '23:30'] });
    addMedicine(app, { name: 'Aspirin', times: ['08:10'], intervalDays: 2 }).applyAction('take', '08:10');
    metformin.applyAction('snooze', '08:10');
    metformin.applyAction('skip', '02:30');
    app.clock.setTimeZone(phoneTimeZone);
    await app.relaunch();

    for (let stepIndex = 0; stepIndex < 2 * 144; stepIndex += 1) {
      const { summary, groups } = readToday(app.context);
      const doses = groups.flatMap((group) => group.doses);
      const expectedRows = doses.map(({ dose, state, isDue }) => [
        dose.id,
        isDue ? 'due' : isOpen(state) ? 'open' : state,
      ]);
      const { progress, page } = readWidgetContent(app, 20);
      expect(progress.text).toBe(`${summary.takenCount} of ${summary.scheduledCount} taken`);
      expect(page.map(({ doseIds, state }) => [...doseIds, state])).toEqual(expectedRows);
      app.clock.advanceTime(stepIndex === 0 ? 5 * MINUTE_MS : 10 * MINUTE_MS);
    }
  },
);

test('with more doses than fit, the latest due ones come first', async () => {
  const app = await createTestApp();
  addMedicine(app, { name: 'Aspirin', times: ['07:30'] }).applyAction('take', '07:30');
  addMedicine(app, { times: ['08:00', '12:00', '20:00'], amount: '2 tablets' });
  addMedicine(app, { name: 'Zinc', times: ['12:00'] });
  await app.relaunch('2026-06-10 12:05');
  expect(describeWidgetPage(app, 4)).toEqual([
    'Metformin 12:00 due',
    'Zinc 12:00 due',
    'Metformin 08:00 due',
    'Metformin 20:00 open',
  ]);
  expect(readWidgetContent(app)).toMatchObject({
    nextRow: { caption: 'Due now', time: '12:00', openDetail: '12:00 · 2 tablets · Due now' },
    nextRowNote: '+1 more',
    pageNote: '+2 more',
  });
});

test('with names hidden, the snapshot has no medicine text and each dose time has one row', async () => {
  const app = await createTestApp({ now: '2026-06-10 06:00' });
  const [levothyroxine, metformin, ramipril] = DEMO_MEDICINES.map((options) => addMedicine(app, options));
  levothyroxine.applyAction('take', '07:00');
  savePreferences(app.context, { hideMedicineNames: true });
  await app.relaunch('2026-06-10 08:00');
  expect(JSON.stringify(app.services.reminders.getState().widgetSnapshot)).not.toMatch(
    /Levothyroxine|Metformin|Ramipril|Salbutamol|mg|mcg|tablet|capsule|breakfast|dinner/,
  );
  expect(describeWidgetPage(app)).toEqual(['2 medicines 08:00 due', '1 medicine 20:00 open']);
  expect(readWidgetContent(app).page.map((row) => row.takeLabel)).toEqual(['Take all', 'Take']);

  pressWidgetTake(app, 0);
  await app.runtime.synchronizer.synchronize();
  expect([...metformin.describeDay(), ...ramipril.describeDay()]).toEqual([
    '08:00 taken',
    '20:00 pending',
    '08:00 taken',
  ]);
  expect(describeWidgetPage(app)).toEqual(['2 medicines 08:00 taken', '1 medicine 20:00 open']);
});

test('30 doses a day are covered for three days in under 150 kB, and an unchanged snapshot is identical', async () => {
  const app = await createTestApp();
  for (const options of LARGE_REGIMEN) addMedicine(app, options);
  const snapshot = readWidgetSnapshot(app.context);
  expect(snapshot.entries.at(-1).startAt).toBe(parseWallTime('2026-06-13 00:00'));
  expect(JSON.stringify(snapshot).length).toBeLessThan(150_000);
  app.clock.advanceTime(30 * MINUTE_MS);
  expect(readWidgetSnapshot(app.context)).toEqual(snapshot);
});

test('a restore replaces the snapshot, and Delete all data removes it', async () => {
  const app = await createFastCryptoApp();
  addMedicine(app);
  const backupBytes = await createBackupBytes(app);
  addMedicine(app, { name: 'Aspirin' });
  await app.relaunch('2026-06-10 08:05');
  expect(describeWidgetPage(app)).toEqual(['Aspirin 08:00 due', 'Metformin 08:00 due']);

  await restoreBackup(app, backupBytes);
  await app.runtime.synchronizer.publish();
  expect(describeWidgetPage(app)).toEqual(['Metformin 08:00 due', 'Metformin 20:00 open']);
  expect(readWidgetContent(app).nextRow.openDetail).toBe('08:00 · May be logged already');

  await runWhileStopped(app.services, () => deleteAllData(app.services));
  expect(app.services.reminders.getState().widgetSnapshot).toBeNull();
});
