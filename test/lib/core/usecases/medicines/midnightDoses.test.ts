import { describeConflict } from '@/lib/core/usecases/medicines/describeMedicineChange';
import { addMedicine, formatPhoneTime } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

let app;
let medicine;

beforeEach(async () => {
  app = await createTestApp({ now: '2026-06-10 00:00' });
  medicine = addMedicine(app, { times: ['00:30'] });
  app.clock.setTime('2026-06-10 00:30');
  medicine.applyAction('take', '00:30');
  app.clock.setTime('2026-06-10 19:00');
});

test.each([
  ['2026-06-10 19:00', '06-10 23:30'],
  ['2026-06-10 23:45', '06-11 00:30'],
  ['2026-06-11 00:10', '06-11 00:30'],
])('00:30 changed to 23:30 at %s offers that night’s dose at %s', (editTime, expectedTime) => {
  app.clock.setTime(editTime);
  expect(formatPhoneTime(app, medicine.previewEdit({ times: ['23:30'] }).nextDoseAt)).toBe(expectedTime);
  expect(medicine.saveEdit({ times: ['23:30'] }).conflicts).toMatchObject([{ neighbor: null }]);

  medicine.saveEdit({ times: ['23:30'] }, 'keepDose');
  expect(medicine.saveEdit({ strength: '850 mg' }).status).toBe('saved');
  expect(medicine.listNextTimes()).toEqual([expectedTime, '06-11 23:30']);
});

test('the form and the question name the added dose', () => {
  expect(medicine.previewEdit({ times: ['23:30'] }).todayOutcomes).toMatchObject([
    { kind: 'added', newTime: '23:30' },
  ]);
  const [conflict] = medicine.saveEdit({ times: ['23:30'] }).conflicts;
  expect(describeConflict(app.context, conflict)).toBe(
    'A new dose would be due today at 23:30.\nWith it, that day has one dose more than usual. Without it, that night has one dose fewer.',
  );
});

test('an excluded midnight dose is not offered again', () => {
  medicine.saveEdit({ times: ['23:30'] }, 'excludeDose');
  expect(medicine.saveEdit({ strength: '850 mg' }).status).toBe('saved');
  expect(medicine.listNextTimes()).toEqual(['06-11 23:30', '06-12 23:30']);
  expect(medicine.saveEdit({ times: ['23:00'] }).status).toBe('saved');
  expect(medicine.listNextTimes()).toEqual(['06-11 23:00', '06-12 23:00']);
});

test('a taken midnight dose is not offered again at a later time', () => {
  medicine.saveEdit({ times: ['20:00'] }, 'keepDose');
  medicine.applyAction('take', '20:00');
  expect(medicine.saveEdit({ times: ['23:30'] }).status).toBe('saved');
  expect(medicine.saveEdit({ strength: '850 mg' }).status).toBe('saved');
  expect(medicine.listNextTimes()).toEqual(['06-11 23:30', '06-12 23:30']);
});

test.each([
  ['05:00', ['06-11 07:00', '06-11 15:00', '06-11 23:00']],
  ['12:00', ['06-11 15:00', '06-11 23:00', '06-12 07:00']],
  ['15:30', ['06-11 16:00', '06-11 23:00', '06-12 07:00']],
])('00:00, 08:00 and 16:00 moved one hour earlier at %s lose no dose', (editTime, expectedTimes) => {
  medicine.saveEdit({ times: ['00:00', '08:00', '16:00'] });
  app.clock.setTime(`2026-06-11 ${editTime}`);
  for (const time of ['00:00', '08:00']) if (time < editTime) medicine.applyAction('take', time);

  medicine.saveEdit({ times: ['07:00', '15:00', '23:00'] }, 'keepDose');
  expect(medicine.listNextTimes(3)).toEqual(expectedTimes);

  expect(medicine.saveEdit({ strength: '850 mg' }).status).toBe('saved');
  medicine.setStatus('paused');
  medicine.setStatus('active');
  expect(medicine.listNextTimes(3)).toEqual(expectedTimes);
});

test.each([
  ['23:00', ['06-10 23:00', '06-11 23:00']],
  ['00:30', ['06-11 00:30', '06-12 00:30']],
])('a kept midnight dose follows a second move, to %s', (time, expectedTimes) => {
  medicine.saveEdit({ times: ['23:30'] }, 'keepDose');
  medicine.saveEdit({ times: [time] });
  expect(medicine.listNextTimes()).toEqual(expectedTimes);
});

test('a night whose dose was taken early gets no second one', () => {
  medicine.applyAction('take', '2026-06-11 00:30');
  medicine.saveEdit({ times: ['23:30'] }, 'keepDose');
  expect(medicine.saveEdit({ strength: '850 mg' }).status).toBe('saved');
  expect(medicine.listNextTimes()).toEqual(['06-11 23:30', '06-12 23:30']);
});

test('a resume offers the midnight dose of a time that moved during the pause', () => {
  medicine.setStatus('paused');
  medicine.saveEdit({ times: ['23:30'] });
  expect(medicine.setStatus('active').status).toBe('conflict');
  medicine.setStatus('active', 'keepDose');
  expect(medicine.listNextTimes()).toEqual(['06-10 23:30', '06-11 23:30']);
});

test('a morning dose that moves to the evening starts tomorrow without a question', () => {
  app.clock.setTime('2026-06-11 03:00');
  const morningMedicine = addMedicine(app, { name: 'Ramipril', times: ['04:00'] });
  morningMedicine.applyAction('take', '04:00');
  expect(morningMedicine.saveEdit({ times: ['23:30'] }).status).toBe('saved');
  expect(morningMedicine.listNextTimes()).toEqual(['06-12 23:30', '06-13 23:30']);
});

test('a weekly night dose that moves to the evening is not repeated that day', () => {
  medicine.saveEdit({ weekdays: [3] });
  expect(medicine.saveEdit({ times: ['23:30'] }).status).toBe('saved');
  expect(medicine.listNextTimes()).toEqual(['06-17 23:30', '06-24 23:30']);
});

test('a course that ends today gains no dose', () => {
  medicine.saveEdit({ endDate: '2026-06-10' });
  expect(medicine.saveEdit({ times: ['23:30'] }).status).toBe('saved');
  expect(medicine.listNextTimes()).toEqual([]);
});
