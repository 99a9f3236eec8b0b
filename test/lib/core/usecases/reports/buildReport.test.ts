import { logAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import { buildReport } from '@/lib/core/usecases/reports/buildReport';
import { readReportScope } from '@/lib/core/usecases/reports/readReportScope';
import { setVitalEnabled } from '@/lib/core/usecases/vitals/vitalTypes';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';
import { addCustomVital, addReading, editVitalType } from '@/test/support/vitals';

let app;
beforeEach(async () => {
  app = await createTestApp({ now: '2026-06-09 07:00' });
});

function buildReportText(includedIds: string[]) {
  const { html } = buildReport(app.context, { periodDays: 7, includedIds, name: '' });
  return html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
}

test('a medicine row counts past doses and keeps the strength that they had', () => {
  const metformin = addMedicine(app, { strength: '500 mg' });
  app.clock.setTime('2026-06-09 08:00');
  metformin.applyAction('take', '08:00');
  app.clock.setTime('2026-06-10 07:00');
  metformin.saveEdit({ strength: '850 mg' });
  app.clock.setTime('2026-06-10 20:00');
  metformin.applyAction('take', '20:00');
  app.clock.setTime('2026-06-11 08:00');
  metformin.applyAction('skip', '08:00');

  expect(buildReportText([metformin.id])).toContain(
    'Metformin Now 850 mg Every day · From 9 Jun 2026 08:00 · 20:00 2 1 2 40% 9 Jun: 500 mg (1 taken) 10 Jun – 11 Jun: 850 mg (1 taken)',
  );
});

function takeDoses(medicine, date: string) {
  for (const time of ['08:00', '20:00']) {
    app.clock.setTime(`${date} ${time}`);
    medicine.applyAction('take', time);
  }
}

test('a strength that was changed and changed back is listed as three periods', () => {
  const metformin = addMedicine(app, { strength: '500 mg' });
  takeDoses(metformin, '2026-06-09');
  metformin.saveEdit({ strength: '850 mg' });
  takeDoses(metformin, '2026-06-10');
  metformin.saveEdit({ strength: '500 mg' });
  takeDoses(metformin, '2026-06-11');
  expect(buildReportText([metformin.id])).toContain(
    '9 Jun: 500 mg (2 taken) 10 Jun: 850 mg (2 taken) 11 Jun: 500 mg (2 taken)',
  );
});

test('a changed amount is listed even when another time still has the old amount', () => {
  const createTimes = (morningAmount: string) => [
    { time: '08:00', amount: morningAmount, instruction: null },
    { time: '20:00', amount: '1 tablet', instruction: null },
  ];
  const changedMedicine = addMedicine(app, { times: createTimes('1 tablet') });
  const unchangedMedicine = addMedicine(app, { name: 'Ramipril', times: createTimes('2 tablets') });
  takeDoses(changedMedicine, '2026-06-09');
  changedMedicine.saveEdit({ times: createTimes('2 tablets') });
  takeDoses(changedMedicine, '2026-06-10');
  expect(buildReportText([changedMedicine.id])).toContain(
    '9 Jun – 10 Jun: 1 tablet (3 taken) 10 Jun: 2 tablets (1 taken)',
  );
  expect(buildReportText([unchangedMedicine.id])).not.toContain(' taken)');
});

test('a finished course is offered until its last day leaves the period', () => {
  addMedicine(app, { endDate: '2026-06-10' });
  app.clock.setTime('2026-06-16 12:00');
  expect(readReportScope(app.context, 7).medicines).toHaveLength(1);
  app.clock.setTime('2026-06-17 12:00');
  expect(readReportScope(app.context, 7).medicines).toEqual([]);
});

test('readings are selected by the dates printed beside them when the schedule runs in another time zone', () => {
  addMedicine(app);
  app.clock.setTime(Date.parse('2026-06-10T18:00Z'));
  app.clock.setTimeZone('America/Los_Angeles');
  addReading(app, 'heartRate', { value1: '60', takenAt: '2026-06-03 20:00' });
  addReading(app, 'heartRate', { value1: '61', takenAt: '2026-06-04 00:00' });
  addReading(app, 'heartRate', { value1: '62' });
  expect(buildReportText(['heartRate'])).toMatch(/4 Jun 2026 – 10 Jun 2026 .* 2 readings: 61–62 bpm/);

  app.clock.setTimeZone('Asia/Tokyo');
  addReading(app, 'heartRate', { value1: '63' });
  expect(buildReportText(['heartRate'])).toContain('11 Jun 2026 03:00 63 bpm');
});

test('a medicine without counted doses has no percentage', () => {
  const text = buildReportText([addMedicine(app).id]);
  expect(text).toContain('No doses in this period');
  expect(text).not.toMatch(/\d%|NaN/);
});

test('as-needed doses are counted but have no adherence', () => {
  const { id } = addMedicine(app, {
    name: 'Ibuprofen',
    strength: '200 mg',
    times: [],
    asNeededAmount: '1 tablet',
  });
  logAsNeededDose(app.context, id);
  logAsNeededDose(app.context, id);
  expect(buildReportText([id])).toContain('Ibuprofen 200 mg As needed · From 9 Jun 2026 1 tablet 2 – – –');
});

test('an archived medicine is offered while it has doses in the period', () => {
  const metformin = addMedicine(app);
  app.clock.setTime('2026-06-09 08:00');
  metformin.applyAction('take', '08:00');
  metformin.setStatus('archived');
  app.clock.setTime('2026-06-15 12:00');
  expect(buildReportText([metformin.id])).toMatch(/Metformin .* Archived .* 1 0 0 100%/);
  app.clock.setTime('2026-06-16 12:00');
  expect(readReportScope(app.context, 7).medicines).toEqual([]);
});

test('unselected and disabled items, medicine notes and earlier readings are left out', () => {
  const { id } = addMedicine(app, { notes: 'Private note' });
  addMedicine(app, { name: 'Sertraline' });
  editVitalType(app, 'weight', { targetMax: '70' });
  addReading(app, 'weight', { value1: '71.2', note: 'after breakfast' });
  addReading(app, 'weight', { value1: '99.9', takenAt: '2026-06-02 23:59' });
  addReading(app, 'hba1c', { value1: '6.5', takenAt: '2026-01-01 09:00' });
  addReading(app, 'heartRate', { value1: '64' });
  addReading(app, 'temperature', { value1: '37' });
  setVitalEnabled(app.context, 'temperature', false);

  const text = buildReportText([id, 'weight', 'hba1c', 'temperature']);
  expect(text).toContain('Weight Target: up to 70.0 kg. 1 reading: 71.2 kg. 1 outside the target.');
  expect(text).toContain('9 Jun 2026 07:00 71.2 kg ◆ after breakfast');
  expect(text).toContain('HbA1c No target set. No readings in this period.');
  expect(text).not.toMatch(/Sertraline|Private note|99\.9|Heart rate|Temperature/);
});

test('user input is escaped in the HTML', () => {
  const text = `<img src=x>"&{{a}}$&`;
  const medicine = addMedicine(app, { name: text, strength: text });
  const vital = addCustomVital(app, { name: text, unit: text, targetMin: '1' });
  addReading(app, vital.id, { value1: '350', note: text });
  const { html, fileName } = buildReport(app.context, {
    periodDays: 7,
    includedIds: [medicine.id, vital.id],
    name: text,
  });
  expect(html).not.toContain('<img');
  expect(html).toContain('1 reading: 350 &#60;img src=x&#62;&#34;&#38;{{a}}$&#38;.');
  expect(fileName).toBe('Dosewren-report-2026-06-09-0700.pdf');
});

test('a report in the United States uses Letter paper, pounds and a 12-hour clock', async () => {
  app = await createTestApp({ languageTag: 'en-US' });
  addReading(app, 'weight', { value1: '70', unitSymbol: 'kg' });
  expect(buildReportText(['weight'])).toContain('Jun 10, 2026 7:00 AM 154.3 lb');
  expect(buildReport(app.context, { periodDays: 7, includedIds: [], name: '' }).paper).toMatchObject({
    width: 612,
    height: 792,
  });
});
