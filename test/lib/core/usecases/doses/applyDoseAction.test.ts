import { applyInAppAction } from '@/lib/core/usecases/doses/applyDoseAction';
import { correctDose } from '@/lib/core/usecases/doses/correctDose';
import { reconcileDoses } from '@/lib/core/usecases/doses/reconcileDoses';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

const MORNING_DOSE = '2026-06-10 08:00';
let app;
let medicine;

beforeEach(async () => {
  app = await createTestApp();
  medicine = addMedicine(app);
  app.clock.setTime('2026-06-10 08:00');
});

function createQueuedAction(
  actionType,
  wallTime,
  doseId = medicine.getDoseId(MORNING_DOSE),
  source = 'alarm',
) {
  return {
    id: `${actionType} ${wallTime}`,
    actionType,
    doseIds: [doseId],
    actedAt: parseWallTime(wallTime),
    source,
  };
}

describe('in the app', () => {
  test('take, undo and two relaunches leave one pending dose with the same id', async () => {
    const doseId = medicine.getDose('08:00').id;
    medicine.applyAction('take', '08:00');
    medicine.applyAction('undo', '08:00');
    await app.relaunch();
    await app.relaunch();
    expect(medicine.describeDay()).toEqual(['08:00 pending', '20:00 pending']);
    expect(medicine.listDoses()[0]).toMatchObject({ id: doseId, takenAt: null, source: null });
  });

  test.each(['take', 'skip', 'snooze'])('%s does not change a taken dose', (actionType) => {
    medicine.applyAction('take', '08:00');
    app.clock.setTime('2026-06-10 08:01');
    expect(medicine.applyAction(actionType, '08:00')).toEqual([]);
    expect(medicine.getDose('08:00')).toMatchObject({ state: 'taken', takenAt: parseWallTime(MORNING_DOSE) });
  });

  test('undo works through the local day of the action', () => {
    medicine.applyAction('take', '08:00');
    app.clock.setTime('2026-06-11 00:10');
    medicine.applyAction('take', '2026-06-10 20:00');
    medicine.applyAction('undo', MORNING_DOSE);
    medicine.applyAction('undo', '2026-06-10 20:00');
    expect(medicine.describeDay('2026-06-10')).toEqual(['08:00 taken', '20:00 pending']);
  });

  test('a snooze expires without an action, and the dose is missed 12 hours after its time', () => {
    medicine.applyAction('snooze', '08:00');
    const states = ['08:09', '08:10', '19:59', '20:00'].map((time) => {
      app.clock.setTime(`2026-06-10 ${time}`);
      return medicine.getDose('08:00').state;
    });
    expect(states).toEqual(['snoozed', 'pending', 'pending', 'missed']);
  });

  test.each([
    ['08:00', '20:00', 'pending'],
    ['19:50', '20:00', 'pending'],
    ['19:51', '20:00', 'snoozed'],
    ['19:49', '08:00', 'snoozed'],
    ['19:50', '08:00', 'pending'],
  ])('a snooze at %s leaves the %s dose %s', (time, doseKey, expectedState) => {
    app.clock.setTime(`2026-06-10 ${time}`);
    medicine.applyAction('snooze', doseKey);
    expect(medicine.getDose(doseKey).state).toBe(expectedState);
  });

  test('doses that are snoozed together use the shortest snooze of the open ones', () => {
    const longSnoozeMedicine = addMedicine(app, { snoozeMinutes: 30 });
    const takenMedicine = addMedicine(app, { snoozeMinutes: 5 });
    takenMedicine.applyAction('take', '08:00');
    applyInAppAction(
      app.context,
      'snooze',
      [medicine, longSnoozeMedicine, takenMedicine].map(({ getDoseId }) => getDoseId('08:00')),
    );
    expect(longSnoozeMedicine.getDose('08:00').snoozeUntil).toBe(parseWallTime('2026-06-10 08:10'));
  });

  test('undo of an early dose applies the edits made since it was logged', () => {
    medicine.applyAction('take', '20:00');
    medicine.saveEdit({ strength: '850 mg' });
    medicine.applyAction('undo', '20:00');
    expect(medicine.getDose('20:00')).toMatchObject({ state: 'pending', strength: '850 mg' });
  });
});

describe('from the native queue', () => {
  test('a take after midnight logs the dose of the previous day', () => {
    const nightMedicine = addMedicine(app, { times: ['23:50'] });
    app.clock.setTime('2026-06-11 00:10');
    reconcileDoses(app.context, [
      createQueuedAction('take', '2026-06-11 00:10', nightMedicine.getDoseId('2026-06-10 23:50')),
    ]);
    expect(nightMedicine.describeDay('2026-06-10')).toEqual(['23:50 taken']);
    expect(nightMedicine.describeDay()).toEqual(['23:50 pending']);
  });

  test.each([
    [
      'take',
      '2026-06-10 08:05',
      { state: 'taken', takenAt: parseWallTime('2026-06-10 08:05'), source: 'widget' },
    ],
    ['skip', '2026-06-10 08:05', { state: 'skipped' }],
    ['take', '2026-06-10 21:00', { state: 'taken' }],
    ['skip', '2026-06-10 21:00', { state: 'missed' }],
  ])('a %s at %s is judged at that time three days later', (actionType, wallTime, expectedDose) => {
    app.clock.setTime('2026-06-13 12:00');
    reconcileDoses(app.context, [createQueuedAction(actionType, wallTime, undefined, 'widget')]);
    expect(medicine.getDose(MORNING_DOSE)).toMatchObject(expectedDose);
  });

  test('a stale notification does not change a logged dose', () => {
    medicine.applyAction('take', '08:00');
    app.clock.setTime('2026-06-10 08:10');
    reconcileDoses(
      app.context,
      ['skip', 'snooze'].map((actionType) => createQueuedAction(actionType, '2026-06-10 08:05')),
    );
    expect(medicine.getDose('08:00')).toMatchObject({ state: 'taken', source: 'app' });
  });

  test('a replayed take does not override a later undo', () => {
    const action = createQueuedAction('take', MORNING_DOSE);
    reconcileDoses(app.context, [action]);
    medicine.applyAction('undo', '08:00');
    reconcileDoses(app.context, [action]);
    expect(medicine.getDose('08:00').state).toBe('pending');
  });

  test('a skip that is processed late does not override a newer snooze', () => {
    app.clock.setTime('2026-06-10 08:05');
    medicine.applyAction('snooze', '08:00');
    reconcileDoses(app.context, [createQueuedAction('skip', '2026-06-10 08:01')]);
    expect(medicine.getDose('08:00').state).toBe('snoozed');
  });

  test('actions apply in the order of their taps', () => {
    app.clock.setTime('2026-06-10 09:00');
    reconcileDoses(app.context, [
      createQueuedAction('skip', '2026-06-10 08:20'),
      createQueuedAction('take', '2026-06-10 08:10'),
    ]);
    expect(medicine.getDose('08:00').state).toBe('taken');
  });

  test('an actedAt in the future does not block an action', () => {
    app.clock.setTime('2026-06-10 15:00');
    medicine.applyAction('snooze', '08:00');
    app.clock.setTime('2026-06-10 08:05');
    reconcileDoses(app.context, [createQueuedAction('take', '2026-06-10 08:05')]);
    expect(medicine.getDose('08:00').state).toBe('taken');
  });

  test('an actedAt that was in the future does not block an action that is processed after it', () => {
    app.clock.setTime('2026-06-10 15:00');
    medicine.applyAction('snooze', '08:00');
    app.clock.setTime('2026-06-10 08:00');
    reconcileDoses(app.context, []);
    app.clock.setTime('2026-06-10 16:00');
    reconcileDoses(app.context, [createQueuedAction('take', '2026-06-10 08:05')]);
    expect(medicine.getDose('08:00').state).toBe('taken');
  });

  test('an action for a deleted dose does not block later actions', () => {
    reconcileDoses(app.context, [
      createQueuedAction('snooze', MORNING_DOSE, 'deleted'),
      createQueuedAction('take', MORNING_DOSE),
    ]);
    expect(medicine.getDose('08:00').state).toBe('taken');
  });
});

describe('correctDose', () => {
  beforeEach(() => app.clock.setTime('2026-06-12 12:00'));

  test('marks a missed dose as taken and logged later, and can clear that again', () => {
    const takenAt = parseWallTime('2026-06-10 08:15');
    correctDose(app.context, medicine.getDoseId(MORNING_DOSE), { state: 'taken', takenAt });
    expect(medicine.getDose(MORNING_DOSE)).toMatchObject({ state: 'taken', takenAt, isLoggedLater: true });
    correctDose(app.context, medicine.getDoseId(MORNING_DOSE), { state: 'pending' });
    expect(medicine.getDose(MORNING_DOSE)).toMatchObject({
      state: 'missed',
      takenAt: null,
      isLoggedLater: false,
    });
  });

  test('changes the takenAt and the state of a dose that was logged on time', () => {
    const doseId = medicine.getDoseId(MORNING_DOSE);
    const takenAt = parseWallTime('2026-06-10 07:40');
    reconcileDoses(app.context, [createQueuedAction('take', MORNING_DOSE)]);
    correctDose(app.context, doseId, { state: 'taken', takenAt });
    expect(medicine.getDose(MORNING_DOSE)).toMatchObject({ state: 'taken', takenAt, isLoggedLater: true });
    correctDose(app.context, doseId, { state: 'skipped' });
    expect(medicine.getDose(MORNING_DOSE)).toMatchObject({
      state: 'skipped',
      takenAt: null,
      isLoggedLater: true,
    });
  });

  test('refuses a future takenAt and ignores an upcoming dose', () => {
    const correction = { state: 'taken', takenAt: parseWallTime('2026-06-12 12:01') };
    expect(() => correctDose(app.context, medicine.getDoseId(MORNING_DOSE), correction)).toThrow(RangeError);
    correctDose(app.context, medicine.getDoseId('20:00'), { state: 'skipped' });
    expect(medicine.getDose('20:00').state).toBe('pending');
  });
});
