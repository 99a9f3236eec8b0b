import { reconcileDoses } from '@/lib/core/usecases/doses/reconcileDoses';
import { previewTimeZoneSwitch } from '@/lib/core/usecases/travel/previewTimeZoneSwitch';
import { readTravelPromptStatus, readTravelStatus } from '@/lib/core/usecases/travel/readTravelStatus';
import { keepScheduleTimeZone, switchToPhoneTimeZone } from '@/lib/core/usecases/travel/switchTimeZone';
import { addMedicine, formatPhoneTime } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

function changePhoneTimeZone(app, timeZone, wallTime?) {
  app.clock.setTimeZone(timeZone);
  if (wallTime) app.clock.setTime(wallTime);
  reconcileDoses(app.context, []);
}

test('doses keep their instants until the user answers', async () => {
  const app = await createTestApp({ timeZone: 'Europe/London' });
  const medicine = addMedicine(app);
  changePhoneTimeZone(app, 'America/Los_Angeles', '2026-06-10 15:00');

  expect(readTravelStatus(app.context)).toMatchObject({
    scheduleTimeZone: 'Europe/London',
    isSwitchDeclined: false,
  });
  expect(medicine.listNextTimes()).toEqual(['06-11 00:00', '06-11 12:00']);
});

test('a westward switch leaves one dose that day, at its local time', async () => {
  const app = await createTestApp({ timeZone: 'America/New_York' });
  const medicine = addMedicine(app, { times: ['22:00'] });
  changePhoneTimeZone(app, 'America/Los_Angeles', '2026-06-10 11:00');
  switchToPhoneTimeZone(app.context);

  expect(medicine.listNextTimes()).toEqual(['06-10 22:00', '06-11 22:00']);
  expect(readTravelStatus(app.context)).toBeNull();
});

test('an eastward switch keeps the next instant and leaves out a dose that would follow too soon', async () => {
  const app = await createTestApp({ now: '2026-06-08 07:00', timeZone: 'America/Los_Angeles' });
  const medicine = addMedicine(app);
  changePhoneTimeZone(app, 'Europe/Berlin', '2026-06-10 10:00');
  const expectedHistory = medicine.listDoses().slice(0, 4);

  const [preview] = previewTimeZoneSwitch(app.context);
  expect(preview).toMatchObject({
    keptDose: { localTime: '08:00' },
    excludedDoses: [{ localDate: '2026-06-10', localTime: '20:00' }],
  });
  expect(preview.nextInstantsIfKept.map((instant) => formatPhoneTime(app, instant))).toEqual([
    '06-10 17:00',
    '06-11 05:00',
  ]);

  switchToPhoneTimeZone(app.context);
  medicine.saveEdit({ times: ['08:00', '20:30'] });
  expect(medicine.listNextTimes()).toEqual(['06-10 17:00', '06-11 08:00']);
  expect(medicine.listDoses().slice(0, 4)).toEqual(expectedHistory);
});

test('a dose moves later even when the previous one was taken within the minimum interval', async () => {
  const app = await createTestApp();
  const medicine = addMedicine(app);
  changePhoneTimeZone(app, 'Europe/London', '2026-06-10 17:00');
  medicine.applyAction('take', '08:00');
  switchToPhoneTimeZone(app.context);
  expect(medicine.listNextTimes()).toEqual(['06-10 20:00', '06-11 08:00']);
});

test('keeping the schedule time zone holds for one trip', async () => {
  const app = await createTestApp();
  addMedicine(app);
  changePhoneTimeZone(app, 'Asia/Tokyo');
  keepScheduleTimeZone(app.context);
  changePhoneTimeZone(app, 'Asia/Seoul');
  expect(readTravelStatus(app.context).isSwitchDeclined).toBe(true);

  changePhoneTimeZone(app, 'Europe/Paris');
  expect(readTravelStatus(app.context)).toBeNull();
  changePhoneTimeZone(app, 'Asia/Tokyo');
  expect(readTravelStatus(app.context).isSwitchDeclined).toBe(false);
});

test('without a running schedule the time zone follows the phone', async () => {
  const app = await createTestApp();
  addMedicine(app, { times: [] });
  changePhoneTimeZone(app, 'Asia/Tokyo');
  expect(readTravelStatus(app.context)).toBeNull();
});

test('the travel prompt waits for a resume while every medicine is paused', async () => {
  const app = await createTestApp();
  const medicine = addMedicine(app);
  medicine.setStatus('paused');
  changePhoneTimeZone(app, 'Asia/Tokyo');
  expect(readTravelPromptStatus(app.context)).toBeNull();

  medicine.setStatus('active');
  expect(readTravelPromptStatus(app.context)).toMatchObject({ scheduleTimeZone: 'Europe/Berlin' });
});

test('a kept time zone follows the phone once the last course has ended', async () => {
  const app = await createTestApp();
  addMedicine(app, { endDate: '2026-06-12' });
  changePhoneTimeZone(app, 'Asia/Tokyo');
  keepScheduleTimeZone(app.context);
  app.clock.setTime('2026-06-20 07:00');
  expect(addMedicine(app, { name: 'Ramipril' }).listNextTimes()).toEqual(['06-20 08:00', '06-20 20:00']);
});

test.each([
  ['a short pause before an answer', false, '2026-06-10 15:00', '06-11 03:00'],
  ['a long pause after keeping the time zone', true, '2026-06-13 15:00', '06-14 03:00'],
  ['a long pause before an answer', false, '2026-06-13 15:00', '06-13 20:00'],
])('the only medicine resumes abroad from %s', async (_, isDeclined, resumeTime, expectedTime) => {
  const app = await createTestApp();
  const medicine = addMedicine(app, { times: ['20:00'] });
  changePhoneTimeZone(app, 'Asia/Tokyo', '2026-06-10 14:55');
  if (isDeclined) keepScheduleTimeZone(app.context);
  medicine.setStatus('paused');
  app.clock.setTime(resumeTime);
  medicine.setStatus('active');
  expect(medicine.listNextTimes(1)).toEqual([expectedTime]);
});

test('a first-day dose that expires early after a westward switch still covers its moved time', async () => {
  const app = await createTestApp({ now: '2026-06-10 12:00', timeZone: 'Asia/Tokyo' });
  const medicine = addMedicine(app, { times: ['08:00'] });
  changePhoneTimeZone(app, 'Europe/Berlin');
  switchToPhoneTimeZone(app.context);
  app.clock.setTime('2026-06-10 18:00');
  medicine.saveEdit({ times: ['19:00'] });
  expect(medicine.describeDay()).toEqual([]);
});

test('a dose that kept its instant returns after a pause', async () => {
  const app = await createTestApp({ now: '2026-06-08 07:00', timeZone: 'America/Los_Angeles' });
  const medicine = addMedicine(app);
  changePhoneTimeZone(app, 'Europe/Berlin', '2026-06-10 10:00');
  switchToPhoneTimeZone(app.context);

  medicine.setStatus('paused');
  medicine.setStatus('active');
  expect(medicine.listNextTimes()).toEqual(['06-10 17:00', '06-11 08:00']);
});
