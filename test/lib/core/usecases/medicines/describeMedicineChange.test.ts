import { createMedicineDraft } from '@/dev/fixtures/medicineDrafts';
import { createScheduleFormValues } from '@/lib/core/domain/schedules/scheduleForm';
import { describeConflict, describeMedicineSave } from '@/lib/core/usecases/medicines/describeMedicineChange';
import { readMedicineEditor, readNewMedicineEditor } from '@/lib/core/usecases/medicines/readMedicineEditor';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp, type TestApp } from '@/test/support/testApp';

function describeSave({ context }: TestApp, medicineId: string | null, options = {}) {
  const editor = medicineId ? readMedicineEditor(context, medicineId) : readNewMedicineEditor(context);
  const { schedule } = createMedicineDraft('2026-06-10', options);
  return describeMedicineSave(context, editor, createScheduleFormValues(schedule));
}

test('a new medicine is described by its first reminder', async () => {
  const app = await createTestApp({ now: '2026-06-10T12:00' });
  expect(describeSave(app, null)).toEqual(['First reminder today at 20:00']);
  expect(describeSave(app, null, { times: ['08:00'] })).toEqual(['First reminder tomorrow at 08:00']);
  expect(describeSave(app, null, { startDate: '2026-06-09', intervalDays: 3 })).toEqual([
    'First reminder Fri 12 June at 08:00',
  ]);
  expect(describeSave(app, null, { times: ['08:00'], endDate: '2026-06-10' })).toEqual([
    'No reminders: no dose is left before the end date.',
  ]);
  expect(describeSave(app, null, { times: [] })).toEqual(['No reminders. Log it on Today when you take it.']);
  expect(describeSave(app, null, { weekdays: [] })).toEqual([]);
});

test('an edit is described by what happens to each of today’s doses', async () => {
  const app = await createTestApp({ now: '2026-06-10T07:00' });
  const metformin = addMedicine(app);
  const describeTimes = (...times: string[]) => describeSave(app, metformin.id, { times });
  app.clock.setTime('2026-06-10T08:05');
  metformin.applyAction('take', '08:00');
  expect(describeTimes('08:00', '20:00')).toEqual(['Next reminder today at 20:00']);
  expect(describeTimes('09:00', '20:00')).toEqual([
    'Today’s 08:00 dose is already logged. 09:00 starts tomorrow.',
    'Next reminder today at 20:00',
  ]);

  app.clock.setTime('2026-06-10T12:00');
  expect(describeTimes('08:00', '17:50')).toEqual([
    'Today’s 20:00 dose moves to 17:50.',
    'Next reminder today at 17:50',
  ]);
  expect(describeTimes('08:00')).toEqual([
    'Today’s 20:00 dose will be removed.',
    'Next reminder tomorrow at 08:00',
  ]);
  expect(describeTimes('08:00', '10:00', '14:00', '20:00')).toEqual([
    '10:00 starts tomorrow.',
    'A dose will be added today at 14:00.',
    'Next reminder today at 14:00',
  ]);

  app.clock.setTime('2026-06-10T19:00');
  expect(describeTimes('08:00', '18:00')).toEqual([
    '20:00 still rings today. 18:00 starts tomorrow.',
    'Next reminder today at 20:00',
  ]);
  metformin.setStatus('paused');
  expect(describeTimes('08:00')).toEqual(['No reminders while this medicine is paused.']);
});

test('during travel a reminder is described in both time zones', async () => {
  const app = await createTestApp({ now: '2026-06-10T12:00' });
  addMedicine(app);
  app.clock.setTimeZone('America/New_York');
  expect(describeSave(app, null)).toEqual(['First reminder today at 14:00 (20:00 Berlin time)']);
});

test('a conflict names both doses', async () => {
  const app = await createTestApp({ now: '2026-06-10T07:55' });
  const methotrexate = addMedicine(app, { times: ['08:00'], weekdays: [3] });
  methotrexate.applyAction('take', '08:00');
  const { conflicts } = methotrexate.saveEdit({ weekdays: [4] });
  expect(conflicts.map((conflict) => describeConflict(app.context, conflict))).toEqual([
    'You took a dose today at 07:55.\nA new dose would be due tomorrow at 08:00.',
  ]);
});
