import { LARGE_REGIMEN } from '@/dev/fixtures/medicineDrafts';
import { findCurrentGroup, listUndoableBatch } from '@/lib/core/domain/today/doseGroup';
import { adjustRestoredDoses } from '@/lib/core/usecases/doses/adjustRestoredDoses';
import { applyInAppAction } from '@/lib/core/usecases/doses/applyDoseAction';
import { correctDose } from '@/lib/core/usecases/doses/correctDose';
import { logAsNeededDose, removeAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import { readToday } from '@/lib/core/usecases/today/readToday';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp, type TestApp } from '@/test/support/testApp';

let app: TestApp;
beforeEach(async () => {
  app = await createTestApp({ now: '2026-06-10 07:00' });
});

function readTodayAt(wallTime?: string) {
  if (wallTime) app.clock.setTime(wallTime);
  return readToday(app.context);
}
const listRows = (wallTime?: string) => readTodayAt(wallTime).groups.flatMap(({ doses }) => doses);
const describeRows = (wallTime?: string) =>
  listRows(wallTime).map(({ dose, state }) => `${dose.localDate.slice(5)} ${dose.localTime} ${state}`);

describe('listed doses', () => {
  test('lists an earlier dose while it is open, outside the ring', () => {
    addMedicine(app);
    expect(describeRows('2026-06-11 07:59')).toEqual([
      '06-10 20:00 pending',
      '06-11 08:00 pending',
      '06-11 20:00 pending',
    ]);
    expect(readTodayAt().summary).toMatchObject({
      takenCount: 0,
      scheduledCount: 2,
      status: 'due',
      statusCount: 1,
    });
    expect(describeRows('2026-06-11 08:00')).toEqual(['06-11 08:00 pending', '06-11 20:00 pending']);
  });

  test('lists the doses before 04:00 from 18:00, outside the ring', () => {
    addMedicine(app, { times: ['03:59', '04:00'], startDate: '2026-06-11' });
    expect(describeRows('2026-06-10 17:59')).toEqual([]);
    expect(describeRows('2026-06-10 18:00')).toEqual(['06-11 03:59 pending']);
    expect(readTodayAt().summary).toMatchObject({ scheduledCount: 0, status: 'unscheduled' });
  });

  test('offers Undo through the local day of the action, whatever the date of the dose', () => {
    const medicine = addMedicine(app, { times: ['01:00', '23:50'] });
    app.clock.setTime('2026-06-10 23:55');
    medicine.applyAction('take', '2026-06-11 01:00');
    app.clock.setTime('2026-06-11 00:10');
    medicine.applyAction('take', '2026-06-10 23:50');

    expect(describeRows('2026-06-11 17:00')).toEqual([
      '06-10 23:50 taken',
      '06-11 01:00 taken',
      '06-11 23:50 pending',
    ]);
    expect(listRows().map(({ canUndo }) => canUndo)).toEqual([true, false, false]);
    expect(readTodayAt().summary).toMatchObject({ takenCount: 1, scheduledCount: 2 });
    expect(describeRows('2026-06-12 00:00')).not.toContain('06-10 23:50 taken');
  });

  test('does not list an earlier dose because it was corrected today', () => {
    const medicine = addMedicine(app, { times: ['08:00'] });
    app.clock.setTime('2026-06-11 07:00');
    correctDose(app.context, medicine.getDoseId('2026-06-10 08:00'), { state: 'skipped' });
    expect(describeRows()).toEqual(['06-11 08:00 pending']);
  });

  test('lists doses that predate their medicine as neither due nor missed', () => {
    app.clock.setTime('2026-06-10 21:00');
    addMedicine(app);
    const predatingRow = { state: 'pending', isDue: false, dose: { predatesMedicine: true } };
    expect(listRows()).toMatchObject([predatingRow, predatingRow]);
    expect(readTodayAt()).toMatchObject({
      summary: { status: 'unlogged', statusCount: 2 },
      nextReminderAt: parseWallTime('2026-06-11 08:00'),
    });
    expect(describeRows('2026-06-11 09:00')).toEqual(['06-11 08:00 pending', '06-11 20:00 pending']);
  });

  test('marks the dose that came due after a restored backup', () => {
    addMedicine(app);
    app.clock.setTime('2026-06-10 08:05');
    adjustRestoredDoses(app.context, parseWallTime('2026-06-10 07:00'));
    expect(listRows().map(({ dose }) => dose.isUnconfirmedAfterRestore)).toEqual([true, false]);
  });

  test("lists the rest of the phone's day while the schedule's day is behind it", () => {
    const medicine = addMedicine(app, { times: ['08:00'] });
    medicine.applyAction('take', '08:00');
    app.clock.setTimeZone('Asia/Tokyo');
    expect(describeRows('2026-06-11 06:00')).toEqual(['06-10 08:00 taken', '06-11 08:00 pending']);
    expect(readTodayAt()).toMatchObject({
      display: { today: '2026-06-11' },
      summary: { status: 'upcoming' },
    });
  });
});

describe('open rows', () => {
  test.each([
    ['2026-06-10 08:00', [true, false]],
    ['2026-06-10 19:50', [false, false]],
    ['2026-06-10 19:51', [false, true]],
  ])('enables Snooze at %s for %j', (wallTime, expected) => {
    addMedicine(app);
    expect(listRows(wallTime).map(({ canSnooze }) => canSnooze)).toEqual(expected);
  });

  test('limits Snooze to 12 hours after the time of a dose that predates its medicine', () => {
    app.clock.setTime('2026-06-10 21:00');
    addMedicine(app);
    expect(listRows().map(({ canSnooze }) => canSnooze)).toEqual([false, true]);
  });

  test('shows when the medicine was last taken for 24 hours', () => {
    const medicine = addMedicine(app, { times: ['08:00'] });
    app.clock.setTime('2026-06-10 08:02');
    medicine.applyAction('take', '08:00');
    expect(listRows('2026-06-11 08:02')).toMatchObject([{ lastTakenAt: parseWallTime('2026-06-10 08:02') }]);
    expect(listRows('2026-06-11 08:03')).toMatchObject([{ lastTakenAt: null }]);
  });

  test('shows the latest of several taken doses, whatever their order in the schedule', () => {
    const medicine = addMedicine(app, { times: ['08:00', '12:00', '20:00'] });
    app.clock.setTime('2026-06-10 12:00');
    medicine.applyAction('take', '12:00');
    app.clock.setTime('2026-06-10 15:00');
    medicine.applyAction('take', '08:00');
    expect(listRows().map(({ lastTakenAt }) => lastTakenAt)).toEqual([null, null, app.clock.getTime()]);
  });

  test('keeps the last taken time when an edit changes the schedule kind', () => {
    const medicine = addMedicine(app, { times: [] });
    logAsNeededDose(app.context, medicine.id);
    medicine.saveEdit({ times: ['08:00'] }, 'keepDose');
    expect(listRows('2026-06-10 08:00')).toMatchObject([{ lastTakenAt: parseWallTime('2026-06-10 07:00') }]);

    medicine.applyAction('take', '08:00');
    medicine.saveEdit({ times: [] });
    expect(readTodayAt().asNeededMedicines).toMatchObject([
      { lastTakenAt: parseWallTime('2026-06-10 08:00'), undoableDoseId: null },
    ]);
  });
});

describe('summary', () => {
  test('follows the day from the first reminder to the last dose', () => {
    const medicine = addMedicine(app);
    const expectSummary = (status: string, nextReminderTime: string) =>
      expect(readTodayAt()).toMatchObject({
        summary: { status },
        nextReminderAt: parseWallTime(nextReminderTime),
      });

    expectSummary('upcoming', '2026-06-10 08:00');
    app.clock.setTime('2026-06-10 08:00');
    medicine.applyAction('snooze', '08:00');
    expectSummary('snoozed', '2026-06-10 08:10');
    app.clock.setTime('2026-06-10 08:10');
    expectSummary('due', '2026-06-10 20:00');
    app.clock.setTime('2026-06-10 20:00');
    medicine.applyAction('take', '20:00');
    expectSummary('missed', '2026-06-11 08:00');
    medicine.applyAction('take', '08:00');
    expectSummary('complete', '2026-06-11 08:00');
  });

  test('distinguishes no medicines, a day without doses, a pause and an archived medicine', () => {
    expect(readTodayAt().regimenStatus).toBe('empty');
    const medicine = addMedicine(app, { intervalDays: 28 });
    expect(readTodayAt('2026-06-12 07:00')).toMatchObject({
      regimenStatus: 'active',
      groups: [],
      nextReminderAt: parseWallTime('2026-07-08 08:00'),
    });
    medicine.setStatus('paused');
    expect(readTodayAt()).toMatchObject({ regimenStatus: 'paused', nextReminderAt: null });
    medicine.setStatus('archived');
    expect(readTodayAt().regimenStatus).toBe('ended');
  });

  test('has ended after the last day, and still lists a dose of that day while it is open', () => {
    addMedicine(app, { endDate: '2026-06-10' });
    expect(readTodayAt('2026-06-10 23:59').regimenStatus).toBe('active');
    expect(readTodayAt('2026-06-11 00:00').regimenStatus).toBe('ended');
    expect(describeRows()).toEqual(['06-10 20:00 pending']);
  });
});

describe('groups', () => {
  test('orders a routine by name, collapses it when finished and opens at the latest due one', () => {
    for (const options of [...LARGE_REGIMEN].reverse()) addMedicine(app, options);
    const morningRows = listRows('2026-06-10 08:00').filter(({ isDue }) => isDue);
    const names = morningRows.map(({ medicine }) => medicine.name);
    expect(names).toEqual([...names].sort());
    applyInAppAction(
      app.context,
      'take',
      morningRows.map(({ dose }) => dose.id),
    );

    const { groups } = readTodayAt();
    expect(groups.map(({ doses, isCollapsible }) => [doses.length, isCollapsible])).toEqual([
      [10, true],
      [7, false],
      [7, false],
      [6, false],
    ]);
    expect(findCurrentGroup(groups)?.scheduledAt).toBe(parseWallTime('2026-06-10 12:00'));
    expect(findCurrentGroup(readTodayAt('2026-06-10 18:05').groups)?.scheduledAt).toBe(
      parseWallTime('2026-06-10 18:00'),
    );
  });

  test("collapses yesterday's doses that predate their medicine, and opens at today's first dose", () => {
    app.clock.setTime('2026-06-10 21:00');
    const medicine = addMedicine(app);
    const listCollapsibleFlags = (wallTime?: string) =>
      readTodayAt(wallTime).groups.map(({ isCollapsible }) => isCollapsible);
    expect(listCollapsibleFlags()).toEqual([false, false]);
    expect(listCollapsibleFlags('2026-06-11 07:00')).toEqual([true, true, false, false]);
    expect(findCurrentGroup(readTodayAt().groups)?.scheduledAt).toBe(parseWallTime('2026-06-11 08:00'));

    medicine.applyAction('snooze', '2026-06-10 20:00');
    expect(listCollapsibleFlags('2026-06-11 07:15')).toEqual([true, false, false, false]);
  });

  test('Undo all covers only the doses that were logged together', () => {
    addMedicine(app, { name: 'A' }).applyAction('skip', '08:00');
    const doseIds = ['B', 'C'].map((name) => addMedicine(app, { name }).getDoseId('08:00'));
    expect(listUndoableBatch(listRows('2026-06-10 08:00'))).toEqual([]);
    applyInAppAction(app.context, 'take', doseIds);
    expect(listUndoableBatch(listRows()).map(({ dose }) => dose.id)).toEqual(doseIds);
  });
});

describe('as-needed medicines', () => {
  test('shows the last dose, offers Undo on its day and stays outside the ring', () => {
    const { id } = addMedicine(app, { times: [], asNeededAmount: '2 puffs' });
    logAsNeededDose(app.context, id);
    app.clock.setTime('2026-06-13 09:00');
    logAsNeededDose(app.context, id);
    const { summary, asNeededMedicines } = readTodayAt();
    expect(summary).toMatchObject({ takenCount: 0, scheduledCount: 0 });
    expect(asNeededMedicines).toMatchObject([{ amount: '2 puffs', lastTakenAt: app.clock.getTime() }]);

    removeAsNeededDose(app.context, String(asNeededMedicines[0]?.undoableDoseId));
    expect(readTodayAt().asNeededMedicines).toMatchObject([
      { lastTakenAt: parseWallTime('2026-06-10 07:00'), undoableDoseId: null },
    ]);
  });

  test('omits those that are paused, ended or not started', () => {
    addMedicine(app, { times: [] }).setStatus('paused');
    addMedicine(app, { times: [], endDate: '2026-06-10' });
    addMedicine(app, { times: [], startDate: '2026-06-12' });
    expect(readTodayAt().asNeededMedicines).toHaveLength(1);
    expect(readTodayAt('2026-06-11 07:00').asNeededMedicines).toEqual([]);
  });
});
