import { selectOpenDoses } from '@/lib/core/db/doses';
import { reconcileDoses } from '@/lib/core/usecases/doses/reconcileDoses';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

const toIsoText = (dose) => new Date(dose.scheduledAt).toISOString().slice(0, 16);

function openAppAt(app, wallTime) {
  app.clock.setTime(wallTime);
  reconcileDoses(app.context, []);
}

describe('wall-clock times', () => {
  test('a daily time keeps its wall time across a DST transition', async () => {
    const medicine = addMedicine(await createTestApp({ now: '2026-03-28 06:00' }), { times: ['08:00'] });
    expect(medicine.listDoses().slice(0, 2).map(toIsoText)).toEqual(['2026-03-28T07:00', '2026-03-29T06:00']);
  });

  test('an interval counts calendar days across a DST transition', async () => {
    const app = await createTestApp({ now: '2026-03-07 06:00', timeZone: 'America/New_York' });
    const medicine = addMedicine(app, { times: ['08:00'], intervalDays: 2 });
    expect(medicine.listDoses().slice(0, 2).map(toIsoText)).toEqual(['2026-03-07T13:00', '2026-03-09T12:00']);
  });

  test.each([
    ['in a DST gap shifts forward', '2026-03-28', '2026-03-29', '2026-03-29T01:30'],
    ['in a repeated hour uses its first occurrence', '2026-10-24', '2026-10-25', '2026-10-25T00:30'],
  ])('a time %s', async (_description, creationDate, transitionDate, expectedIsoText) => {
    const medicine = addMedicine(await createTestApp({ now: `${creationDate} 12:00` }), { times: ['02:30'] });
    expect(
      medicine
        .listDoses()
        .filter(({ localDate }) => localDate === transitionDate)
        .map(toIsoText),
    ).toEqual([expectedIsoText]);
  });

  test('a weekday schedule has doses only on its weekdays', async () => {
    const medicine = addMedicine(await createTestApp(), { times: ['08:00'], weekdays: [1, 7] });
    expect(
      medicine
        .listDoses()
        .slice(0, 3)
        .map(({ localDate }) => localDate),
    ).toEqual(['2026-06-14', '2026-06-15', '2026-06-21']);
  });
});

describe('the day on which a medicine is added', () => {
  test('no dose is generated for an earlier day, and the interval still counts from startDate', async () => {
    const medicine = addMedicine(await createTestApp(), { startDate: '2026-06-02', intervalDays: 3 });
    expect(medicine.listDoses()[0].localDate).toBe('2026-06-11');
  });

  test('times that have passed stay pending for 12 hours and are then removed, never missed', async () => {
    const app = await createTestApp({ now: '2026-06-10 21:00' });
    const medicine = addMedicine(app);
    expect(
      medicine
        .listDoses()
        .slice(0, 3)
        .map(({ predatesMedicine }) => predatesMedicine),
    ).toEqual([true, true, false]);

    openAppAt(app, '2026-06-11 08:59');
    expect(medicine.describeDay('2026-06-10')).toEqual(['08:00 pending', '20:00 pending']);
    openAppAt(app, '2026-06-11 09:00');
    expect(medicine.describeDay('2026-06-10')).toEqual([]);
  });

  test('a time that has passed stays until midnight when that is later, and permanently once it is logged', async () => {
    const app = await createTestApp({ now: '2026-06-10 09:00' });
    const medicine = addMedicine(app, { times: ['07:00', '08:00'] });
    openAppAt(app, '2026-06-10 23:59');
    medicine.applyAction('take', '08:00');
    expect(medicine.describeDay()).toEqual(['07:00 pending', '08:00 taken']);
    openAppAt(app, '2026-06-11 00:00');
    expect(medicine.describeDay('2026-06-10')).toEqual(['08:00 taken']);
  });
});

describe('the generation horizon', () => {
  test.each([
    ['14 days for a dense schedule', { times: ['06:00', '09:00', '12:00', '15:00', '18:00'] }, '2026-06-24'],
    ['60 dose times for a daily schedule', { times: ['08:00'] }, '2026-08-09'],
    ['a year for a sparse schedule', { times: ['08:00'], intervalDays: 28 }, '2027-06-09'],
    ['the second dose of a yearly schedule', { times: ['08:00'], intervalDays: 365 }, '2027-06-10'],
  ])('covers %s', async (_description, options, expectedDate) => {
    expect(
      addMedicine(await createTestApp(), options)
        .listDoses()
        .at(-1).localDate,
    ).toBe(expectedDate);
  });

  test('pausing a dense schedule extends a sparse one', async () => {
    const app = await createTestApp();
    const denseMedicine = addMedicine(app);
    const sparseMedicine = addMedicine(app, { times: ['08:00'], intervalDays: 90 });
    denseMedicine.setStatus('paused');
    expect(sparseMedicine.listDoses()).toHaveLength(5);
  });

  test('30 days without opening the app give 59 missed doses and one due', async () => {
    const app = await createTestApp();
    const medicine = addMedicine(app);
    app.clock.setTime('2026-06-10 08:00');
    medicine.applyAction('take', '08:00');

    openAppAt(app, '2026-07-10 12:00');
    expect(medicine.countMissedDoses()).toBe(59);
    expect(medicine.describeDay()).toEqual(['08:00 pending', '20:00 pending']);
  });

  test('a second reconciliation commits nothing', async () => {
    const app = await createTestApp();
    addMedicine(app);
    openAppAt(app, '2026-09-01 12:00');
    const revision = app.runtime.revisionCounter.getRevision();
    reconcileDoses(app.context, []);
    expect(app.runtime.revisionCounter.getRevision()).toBe(revision);
  });
});

describe('a wrong clock', () => {
  test('set forward a year and corrected, it leaves nothing missed and a bounded list of open doses', async () => {
    const app = await createTestApp();
    const medicine = addMedicine(app);
    openAppAt(app, '2027-06-10 12:00');
    openAppAt(app, '2026-06-10 12:00');

    expect(medicine.countMissedDoses()).toBe(0);
    expect(medicine.describeDay()).toEqual(['08:00 pending', '20:00 pending']);
    expect(selectOpenDoses(app.context.database, app.clock.getTime())).toHaveLength(63);
  });

  test.each([
    [
      'an edit',
      'active',
      (medicine) => medicine.saveEdit({ times: ['09:00', '21:00'] }),
      ['09:00 pending', '21:00 pending'],
    ],
    ['a pause', 'active', (medicine) => medicine.setStatus('paused'), []],
    ['a resume', 'paused', (medicine) => medicine.setStatus('active'), ['08:00 pending', '20:00 pending']],
  ])(
    '%s made while it was ahead applies from the correction',
    async (_description, status, changeMedicine, expectedDay) => {
      const app = await createTestApp();
      const medicine = addMedicine(app);
      medicine.setStatus(status);
      openAppAt(app, '2026-09-10 12:00');
      changeMedicine(medicine);
      openAppAt(app, '2026-06-10 07:30');

      expect(medicine.describeDay()).toEqual(expectedDay);
      expect(medicine.describeDay('2026-09-10')).toEqual(expectedDay);
    },
  );

  test('set back over logged days and corrected, it leaves history unchanged', async () => {
    const app = await createTestApp();
    const medicine = addMedicine(app);
    for (const date of ['2026-06-15', '2026-06-16', '2026-06-17']) {
      openAppAt(app, `${date} 08:00`);
      medicine.applyAction('take', '08:00');
    }
    medicine.setStatus('paused');
    const expectedDoses = medicine.listDoses();

    openAppAt(app, '2026-06-12 07:00');
    openAppAt(app, '2026-06-17 08:00');
    expect(medicine.listDoses()).toEqual(expectedDoses);
  });

  test('a snoozed first-day dose that is ahead again after a correction is due at its time', async () => {
    const app = await createTestApp({ now: '2026-06-10 23:00' });
    const medicine = addMedicine(app, { times: ['09:00'] });
    medicine.applyAction('snooze', '09:00');
    openAppAt(app, '2026-06-10 08:00');
    expect(medicine.getDose('09:00')).toMatchObject({ state: 'pending', predatesMedicine: false });
  });

  test('reset to the year 2000 and corrected, it leaves history unchanged', async () => {
    const app = await createTestApp();
    const medicine = addMedicine(app);
    openAppAt(app, '2026-06-20 07:00');
    medicine.saveEdit({ times: ['09:00'] }, 'keepDose');
    const expectedDoses = medicine.listDoses();

    openAppAt(app, '2000-01-01 00:00');
    openAppAt(app, '2026-06-20 07:00');
    expect(medicine.listDoses()).toEqual(expectedDoses);
  });
});
