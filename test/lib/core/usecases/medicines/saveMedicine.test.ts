import { createMedicineDraft } from '@/dev/fixtures/medicineDrafts';
import { selectMedicine, upsertMedicine } from '@/lib/core/db/medicines';
import { logAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import { previewMedicineSave, saveMedicine } from '@/lib/core/usecases/medicines/saveMedicine';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

let app;
beforeEach(async () => {
  app = await createTestApp();
});

function takeDoseOnTime(medicine, time) {
  app.clock.setTime(`2026-06-10 ${time}`);
  medicine.applyAction('take', time);
}

describe('moving a time', () => {
  test('a taken dose covers its new time, however often that moves', () => {
    const medicine = addMedicine(app);
    takeDoseOnTime(medicine, '08:00');
    medicine.saveEdit({ times: ['09:00', '20:00'] });
    medicine.saveEdit({ times: ['09:30', '20:00'] });
    expect(medicine.describeDay()).toEqual(['08:00 taken', '20:00 pending']);
    expect(medicine.describeDay('2026-06-11')).toEqual(['09:30 pending', '20:00 pending']);
  });

  test.each([
    ['12:00', ['08:00', '17:50'], ['08:00', '17:50'], { kind: 'moved', newTime: '17:50' }],
    ['19:00', ['08:00', '18:00'], ['08:00', '20:00'], { kind: 'kept', newTime: '18:00' }],
    ['08:30', ['09:00', '20:00'], ['09:00', '20:00'], { kind: 'moved', newTime: '09:00' }],
    ['12:00', ['08:00'], ['08:00'], { kind: 'removed' }],
    ['12:00', ['20:00'], ['08:00', '20:00'], { kind: 'keptDue' }],
    ['12:00', ['08:00', '14:00', '20:00'], ['08:00', '14:00', '20:00'], { kind: 'added', newTime: '14:00' }],
    ['15:00', ['08:00', '14:00', '20:00'], ['08:00', '20:00'], { kind: 'deferred', newTime: '14:00' }],
  ])('at %s, the times %j leave doses at %j', (time, times, expectedTimes, expectedOutcome) => {
    const medicine = addMedicine(app);
    app.clock.setTime(`2026-06-10 ${time}`);
    expect(medicine.previewEdit({ times }).todayOutcomes).toMatchObject([expectedOutcome]);
    expect(medicine.saveEdit({ times }).status).toBe('saved');
    expect(medicine.describeDay()).toEqual(expectedTimes.map((expectedTime) => `${expectedTime} pending`));
  });

  test('a tie pairs with the later time', () => {
    const medicine = addMedicine(app, { times: ['12:00'] });
    expect(medicine.previewEdit({ times: ['10:00', '14:00'] }).todayOutcomes).toMatchObject([
      { kind: 'added', newTime: '10:00' },
      { kind: 'moved', newTime: '14:00' },
    ]);
  });

  test('a logged dose pairs before a nearer open one', () => {
    const medicine = addMedicine(app);
    takeDoseOnTime(medicine, '08:00');
    medicine.saveEdit({ times: ['21:00'] });
    expect(medicine.describeDay()).toEqual(['08:00 taken']);
  });

  test.each([
    [['08:00', '21:00'], '21:00 pending'],
    [['08:00', '15:00', '20:00'], '20:00 pending'],
    [['08:00', '15:00', '19:00'], '19:00 pending'],
  ])('after a taken time is removed, the times %j leave one evening dose', (times, expectedDose) => {
    const medicine = addMedicine(app, { times: ['08:00', '14:00', '20:00'] });
    for (const time of ['08:00', '14:00']) takeDoseOnTime(medicine, time);
    medicine.saveEdit({ times: ['08:00', '20:00'] });
    medicine.saveEdit({ times });
    expect(medicine.describeDay()).toEqual(['08:00 taken', '14:00 taken', expectedDose]);
  });

  test('a taken dose that covers a moved time still pairs first in the next edit', () => {
    const medicine = addMedicine(app);
    takeDoseOnTime(medicine, '08:00');
    medicine.saveEdit({ times: ['09:00', '20:00'] });
    medicine.saveEdit({ times: ['21:00'] });
    expect(medicine.describeDay()).toEqual(['08:00 taken']);
  });

  test('a dose of tomorrow that was taken early covers its new time', () => {
    const medicine = addMedicine(app, { times: ['01:00'] });
    app.clock.setTime('2026-06-10 23:30');
    medicine.applyAction('take', '2026-06-11 01:00');
    medicine.saveEdit({ times: ['02:00'] });
    expect(medicine.describeDay('2026-06-11')).toEqual(['01:00 taken']);
  });
});

describe('the minimum interval', () => {
  test.each([
    ['keepDose', '2026-06-11'],
    ['excludeDose', '2026-06-18'],
  ])(
    'a weekly dose moved to the next day needs a choice, and %s continues on %s',
    (resolution, expectedDate) => {
      const medicine = addMedicine(app, { times: ['08:00'], weekdays: [3] });
      takeDoseOnTime(medicine, '08:00');
      expect(medicine.saveEdit({ weekdays: [4] })).toMatchObject({
        status: 'conflict',
        conflicts: [
          { newDose: { localDate: '2026-06-11' }, neighbor: { instant: app.clock.getTime(), isTaken: true } },
        ],
      });
      expect(medicine.listDoses()[1].localDate).toBe('2026-06-17');

      medicine.saveEdit({ weekdays: [4] }, resolution);
      expect(medicine.saveEdit({ notes: 'Unrelated edit' }).status).toBe('saved');
      expect(medicine.listDoses()[1].localDate).toBe(expectedDate);
    },
  );

  test('23:30 taken and changed to 00:30 is a conflict', () => {
    const medicine = addMedicine(app, { times: ['23:30'] });
    takeDoseOnTime(medicine, '23:30');
    expect(medicine.saveEdit({ times: ['00:30'] }).conflicts).toMatchObject([
      { newDose: { localDate: '2026-06-11' } },
    ]);
  });

  test('23:30 still open and changed to 00:30 is a conflict', () => {
    const medicine = addMedicine(app, { times: ['23:30'] });
    app.clock.setTime('2026-06-10 19:00');
    expect(medicine.saveEdit({ times: ['00:30'] }).conflicts).toMatchObject([
      { neighbor: { isTaken: false } },
    ]);
  });

  test('an as-needed dose counts when the medicine gets a schedule', () => {
    const medicine = addMedicine(app, { times: [] });
    logAsNeededDose(app.context, medicine.id);
    expect(medicine.saveEdit({ times: ['08:00'] }).status).toBe('conflict');
  });
});

describe('dates', () => {
  test('startDate is unchanged by repeated saves west of UTC', async () => {
    const pacificApp = await createTestApp({ timeZone: 'America/Los_Angeles' });
    const medicine = addMedicine(pacificApp);
    for (const notes of ['first', 'second']) medicine.saveEdit({ notes });
    expect(selectMedicine(pacificApp.context.database, medicine.id).schedule.startDate).toBe('2026-06-10');
  });

  test('endDate is inclusive', () => {
    const medicine = addMedicine(app);
    app.clock.setTime('2026-06-10 12:00');
    medicine.saveEdit({ endDate: '2026-06-10' });
    expect(medicine.listDoses().map(({ localTime }) => localTime)).toEqual(['08:00', '20:00']);
  });

  test('the preview finds a first dose beyond the generation horizon', () => {
    const draft = createMedicineDraft('2028-01-01', { weekdays: [1] });
    expect(previewMedicineSave(app.context, null, draft).nextDoseAt).toBe(parseWallTime('2028-01-03 08:00'));
  });
});

test.each([
  ['2026-06-10 20:05', 1],
  ['2026-06-11 07:00', 2],
  ['2026-06-11 09:00', 2],
])(
  'a prescription changed at %s applies to the open doses from that date, due ones included',
  (now, unchangedCount) => {
    const medicine = addMedicine(app, { strength: '500 mg', amount: '2 tablets' });
    takeDoseOnTime(medicine, '08:00');
    app.clock.setTime(now);
    medicine.saveEdit({ strength: '850 mg', amount: '1 tablet' });
    expect(
      medicine
        .listDoses()
        .slice(0, unchangedCount + 2)
        .map(({ strength, amount }) => `${amount} ${strength}`),
    ).toEqual([...Array(unchangedCount).fill('2 tablets 500 mg'), '1 tablet 850 mg', '1 tablet 850 mg']);
  },
);

describe('limits', () => {
  const saveNewMedicine = (options) =>
    saveMedicine(app.context, null, createMedicineDraft('2026-06-10', options));

  test('a 25th distinct time is refused across medicines', () => {
    addMedicine(app, {
      times: Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`),
    });
    expect(saveNewMedicine({ times: ['08:30'] })).toEqual({ status: 'limitExceeded', limit: 'timeCount' });
    expect(saveNewMedicine({ times: ['08:00'] }).status).toBe('saved');
  });

  test('a 201st medicine is refused until one is archived', () => {
    const firstMedicine = addMedicine(app, { times: [] });
    const template = selectMedicine(app.context.database, firstMedicine.id);
    app.context.runTransaction(() => {
      for (let index = 1; index < 200; index += 1) {
        upsertMedicine(app.context.database, {
          ...template,
          medicine: { ...template.medicine, id: String(index) },
        });
      }
    });
    expect(saveNewMedicine({})).toEqual({ status: 'limitExceeded', limit: 'medicineCount' });
    firstMedicine.setStatus('archived');
    expect(saveNewMedicine({}).status).toBe('saved');
    expect(firstMedicine.setStatus('active').status).toBe('limitExceeded');
  });
});
