import { logAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { listPendingNotifications } from '@/test/support/subscription';
import { createTestApp } from '@/test/support/testApp';

let app;
let medicine;

/** Publishes the plan and returns the first ring of each dose time, without its repeats. */
async function listFirstFireTimes() {
  await app.runtime.synchronizer.synchronize();
  const notifications = listPendingNotifications(app);
  return notifications
    .filter(
      ({ doseIds }, index) => notifications.findIndex((other) => other.doseIds[0] === doseIds[0]) === index,
    )
    .map(({ fireAt }) => fireAt);
}

async function expectNextReminders(wallTimes: string[], timeZone?: string) {
  expect((await listFirstFireTimes()).slice(0, wallTimes.length)).toEqual(
    wallTimes.map((wallTime) => parseWallTime(wallTime, timeZone)),
  );
}

describe('after the 08:00 dose is taken', () => {
  beforeEach(async () => {
    app = await createTestApp();
    medicine = addMedicine(app);
    app.clock.setTime('2026-06-10 08:00');
    medicine.applyAction('take', '08:00');
    await app.runtime.synchronizer.synchronize();
  });

  test('paused at 08:30 and resumed at 08:31, 20:00 rings', async () => {
    app.clock.setTime('2026-06-10 08:30');
    medicine.setStatus('paused');
    expect(await listFirstFireTimes()).toEqual([]);
    app.clock.setTime('2026-06-10 08:31');
    medicine.setStatus('active');
    await expectNextReminders(['2026-06-10 20:00']);
  });

  test('Undo while paused restores no reminder', async () => {
    medicine.setStatus('paused');
    medicine.applyAction('undo', '08:00');
    expect(await listFirstFireTimes()).toEqual([]);
  });

  test('Undo of a dose that was skipped early restores its reminder', async () => {
    medicine.applyAction('skip', '20:00');
    await expectNextReminders(['2026-06-11 08:00']);
    medicine.applyAction('undo', '20:00');
    expect(medicine.describeDay()).toEqual(['08:00 taken', '20:00 pending']);
    await expectNextReminders(['2026-06-10 20:00']);
  });

  test('moved to 09:00 and then to 09:30, nothing rings before 20:00', async () => {
    for (const time of ['09:00', '09:30']) {
      medicine.saveEdit({ times: [time, '20:00'] });
      await expectNextReminders(['2026-06-10 20:00', `2026-06-11 ${time}`]);
    }
  });

  test.each([
    ['12:00', '17:50', '17:50'],
    ['19:00', '18:00', '20:00'],
  ])('at %s, 20:00 moved to %s rings once today, at %s', async (currentTime, newTime, expectedTime) => {
    app.clock.setTime(`2026-06-10 ${currentTime}`);
    medicine.saveEdit({ times: ['08:00', newTime] });
    await expectNextReminders([`2026-06-10 ${expectedTime}`, '2026-06-11 08:00', `2026-06-11 ${newTime}`]);
  });

  test('with endDate set to today at noon, 20:00 rings and a later launch adds nothing', async () => {
    app.clock.setTime('2026-06-10 12:00');
    medicine.saveEdit({ endDate: '2026-06-10' });
    expect(await listFirstFireTimes()).toEqual([parseWallTime('2026-06-10 20:00')]);
    await app.relaunch('2026-06-12 07:00');
    expect(await listFirstFireTimes()).toEqual([]);
    expect(medicine.listDoses()).toHaveLength(2);
  });
});

test('until the travel prompt is answered, London reminders stay 12 hours apart in Los Angeles', async () => {
  app = await createTestApp({ timeZone: 'Europe/London' });
  addMedicine(app);
  app.clock.setTimeZone('America/Los_Angeles');
  app.clock.setTime('2026-06-10 15:00');
  await expectNextReminders(
    ['2026-06-11 00:00', '2026-06-11 12:00', '2026-06-12 00:00'],
    'America/Los_Angeles',
  );
});

test('an as-needed medicine has no reminder', async () => {
  app = await createTestApp();
  logAsNeededDose(app.context, addMedicine(app, { times: [] }).id);
  expect(await listFirstFireTimes()).toEqual([]);
});
