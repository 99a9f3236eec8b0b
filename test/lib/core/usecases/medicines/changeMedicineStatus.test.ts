import { deleteMedicine } from '@/lib/core/usecases/medicines/deleteMedicine';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

let app;
let medicine;

beforeEach(async () => {
  app = await createTestApp();
  medicine = addMedicine(app);
  app.clock.setTime('2026-06-10 08:00');
  medicine.applyAction('take', '08:00');
  app.clock.setTime('2026-06-10 08:30');
});

const listStates = () => medicine.listDoses().map(({ state }) => state);

test.each(['paused', 'archived'])('a %s medicine keeps only its logged and missed doses', (status) => {
  app.clock.setTime('2026-06-11 09:00');
  medicine.setStatus(status);
  expect(listStates()).toEqual(['taken', 'missed']);
});

test('a resume one minute after a pause restores the evening dose', () => {
  medicine.setStatus('paused');
  app.clock.setTime('2026-06-10 08:31');
  medicine.setStatus('active');
  expect(medicine.describeDay()).toEqual(['08:00 taken', '20:00 pending']);
});

test.each(['2026-06-17', '2026-12-01'])('a pause until %s leaves nothing missed', (resumeDate) => {
  medicine.setStatus('paused');
  app.clock.setTime(`${resumeDate} 12:00`);
  medicine.setStatus('active');
  expect(medicine.listDoses()[1]).toMatchObject({
    localDate: resumeDate,
    localTime: '20:00',
    state: 'pending',
  });
});

test.each([
  ['19:30', ['06-10 20:00', '06-10 21:00', '06-11 08:00']],
  ['20:30', ['06-10 21:00', '06-11 08:00', '06-11 18:00']],
])('a resume at %s restores a dose that kept its old time if it is still ahead', (time, expectedTimes) => {
  medicine.saveEdit({ times: ['08:00', '20:00', '21:00'] });
  app.clock.setTime('2026-06-10 19:00');
  medicine.saveEdit({ times: ['08:00', '18:00', '21:00'] });
  medicine.setStatus('paused');
  expect(medicine.listNextTimes()).toEqual([]);

  app.clock.setTime(`2026-06-10 ${time}`);
  medicine.setStatus('active', 'keepDose');
  expect(medicine.listNextTimes(3)).toEqual(expectedTimes);
  expect(medicine.countMissedDoses()).toBe(0);
});

test('a taken dose whose time was removed does not replace another dose on resume', () => {
  medicine.saveEdit({ times: ['08:00', '14:00', '20:00'] });
  medicine.saveEdit({ times: ['14:00', '20:00'] });
  medicine.setStatus('paused');
  medicine.setStatus('active');
  expect(medicine.describeDay()).toEqual(['08:00 taken', '14:00 pending', '20:00 pending']);
});

test('undo while paused removes the dose', () => {
  medicine.setStatus('paused');
  medicine.applyAction('undo', '08:00');
  expect(listStates()).toEqual([]);
});

test('a time moved while paused does not double the taken dose on resume', () => {
  medicine.setStatus('paused');
  medicine.saveEdit({ times: ['09:00', '20:00'] });
  medicine.setStatus('active');
  expect(medicine.describeDay()).toEqual(['08:00 taken', '20:00 pending']);
});

test('a resume reports a conflict that an edit during the pause caused', () => {
  medicine.setStatus('paused');
  medicine.saveEdit({ times: ['08:00'], weekdays: [4] });
  expect(medicine.setStatus('active').status).toBe('conflict');
});

test('deleteMedicine deletes its doses and no others', () => {
  const otherMedicine = addMedicine(app, { name: 'Ramipril', times: ['20:00'] });
  deleteMedicine(app.context, medicine.id);
  expect(listStates()).toEqual([]);
  expect(otherMedicine.describeDay()).toEqual(['20:00 pending']);
});
