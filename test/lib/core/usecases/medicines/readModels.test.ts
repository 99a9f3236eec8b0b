import { selectRequiredMedicine, upsertMedicine } from '@/lib/core/db/medicines';
import { findDuplicateMedicine } from '@/lib/core/usecases/medicines/findDuplicateMedicine';
import { readMedicineDetail } from '@/lib/core/usecases/medicines/readMedicineDetail';
import { readMedicineEditor, readNewMedicineEditor } from '@/lib/core/usecases/medicines/readMedicineEditor';
import { readMedicineList } from '@/lib/core/usecases/medicines/readMedicineList';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

const NOW = '2026-06-10T07:00';

test('readMedicineList groups medicines and summarizes their schedules', async () => {
  const app = await createTestApp({ now: NOW });
  addMedicine(app, { name: 'Salbutamol', times: [], asNeededAmount: '2 puffs' });
  addMedicine(app, { name: 'Alendronate', times: ['07:30'], weekdays: [7], startDate: '2026-06-11' });
  addMedicine(app, { name: 'Amoxicillin', times: ['08:00'], startDate: '2026-06-01', endDate: '2026-06-09' });
  addMedicine(app).setStatus('paused');
  addMedicine(app, { name: 'Ramipril' }).setStatus('archived');
  expect(readMedicineList(app.context)).toMatchObject({
    active: [
      { scheduleText: 'Every Sunday · 07:30 · Starts tomorrow' },
      { scheduleText: 'As needed · 2 puffs' },
    ],
    paused: [{ scheduleText: 'Every day · 08:00, 20:00' }],
    ended: [{ scheduleText: 'Every day · 08:00 · Ended yesterday' }],
    archived: [{ medicine: { name: 'Ramipril' } }],
  });
});

test('readMedicineDetail names the next unlogged dose', async () => {
  const app = await createTestApp({ now: NOW });
  const medicine = addMedicine(app, { times: ['08:00'], intervalDays: 28 });
  expect(readMedicineDetail(app.context, medicine.id).nextDoseText).toBe('today at 08:00');
  medicine.applyAction('take', '08:00');
  expect(readMedicineDetail(app.context, medicine.id).nextDoseText).toBe('Wed 8 July at 08:00');
  expect(readMedicineDetail(app.context, 'unknown')).toBeNull();
});

test('the editor takes the default snooze and offers the times of other active medicines', async () => {
  const app = await createTestApp({ now: NOW });
  savePreferences(app.context, { defaultSnoozeMinutes: 30 });
  const metformin = addMedicine(app);
  addMedicine(app, { name: 'Ramipril', times: ['09:00'] });
  addMedicine(app, { name: 'Aspirin', times: ['10:00'] }).setStatus('paused');
  expect(readNewMedicineEditor(app.context)).toMatchObject({
    draft: { snoozeMinutes: 30, schedule: { times: [], startDate: '2026-06-10' } },
    timesInUse: ['08:00', '09:00', '20:00'],
  });
  expect(readMedicineEditor(app.context, metformin.id)).toMatchObject({
    draft: { snoozeMinutes: 10 },
    timesInUse: ['09:00'],
  });
});

test('there is no editor for medicine 201 until one is archived', async () => {
  const app = await createTestApp({ now: NOW });
  const { database, runTransaction } = app.context;
  const firstMedicine = addMedicine(app, { times: [] });
  const template = selectRequiredMedicine(database, firstMedicine.id);
  runTransaction(() => {
    for (let index = 1; index < 200; index += 1)
      upsertMedicine(database, { ...template, medicine: { ...template.medicine, id: String(index) } });
  });
  expect(readNewMedicineEditor(app.context)).toBeNull();
  firstMedicine.setStatus('archived');
  expect(readNewMedicineEditor(app.context)).not.toBeNull();
});

test('findDuplicateMedicine ignores case and spacing, and reports only a new duplicate', async () => {
  const app = await createTestApp({ now: NOW });
  const originalMedicine = addMedicine(app, { strength: '500 mg' });
  const findDuplicateId = (medicineId, name, strength) =>
    findDuplicateMedicine(app.context, medicineId, { name, strength })?.id;
  expect(findDuplicateId(null, 'metformin', '500MG')).toBe(originalMedicine.id);
  expect(findDuplicateId(null, 'Metformin', null)).toBe(originalMedicine.id);
  expect(findDuplicateId(null, 'Metformin', '850 mg')).toBeUndefined();
  expect(findDuplicateId(originalMedicine.id, 'Metformin', '500 mg')).toBeUndefined();

  const duplicate = addMedicine(app, { strength: '500 mg' });
  expect(findDuplicateId(duplicate.id, 'Metformin', '500 mg')).toBeUndefined();
  duplicate.setStatus('archived');
  expect(findDuplicateId(duplicate.id, 'Metformin', '500 mg')).toBe(originalMedicine.id);
  const renamedMedicine = addMedicine(app, { name: 'Ramipril' });
  expect(findDuplicateId(renamedMedicine.id, 'Metformin', '500 mg')).toBe(originalMedicine.id);
});
