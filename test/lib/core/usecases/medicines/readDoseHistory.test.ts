import { describeDoseStatus } from '@/lib/core/domain/doses/describeDoseStatus';
import { applyDoseAction } from '@/lib/core/usecases/doses/applyDoseAction';
import { correctAsNeededDose, correctDose } from '@/lib/core/usecases/doses/correctDose';
import { logAsNeededDose } from '@/lib/core/usecases/doses/logAsNeededDose';
import {
  findHistoryPage,
  HISTORY_PAGE_SIZE,
  readHistoryEntries,
} from '@/lib/core/usecases/medicines/readDoseHistory';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp, type TestApp } from '@/test/support/testApp';

function listPages({ context }: TestApp, medicineId: string) {
  const pages = [findHistoryPage(context, medicineId, null)];
  while (pages.at(-1).startAt !== null)
    pages.push(findHistoryPage(context, medicineId, pages.at(-1).startAt));
  return pages;
}

function readHistory(app: TestApp, medicineId: string, pages = listPages(app, medicineId)) {
  return pages.flatMap(({ startAt, endAt }) => readHistoryEntries(app.context, medicineId, startAt, endAt));
}

test('history shows the state, time, source, strength and amount that each dose had', async () => {
  const app = await createTestApp({ now: '2026-06-07T12:00' });
  const metformin = addMedicine(app, { strength: '500 mg', amount: '2 tablets' });
  function applyActionAt(now, actionType, doseKey, source) {
    app.clock.setTime(now);
    applyDoseAction(app.context, {
      actionType,
      doseIds: [metformin.getDoseId(doseKey)],
      actedAt: app.clock.getTime(),
      source,
    });
  }
  applyActionAt('2026-06-08T00:10', 'take', '2026-06-07 20:00', 'app');
  applyActionAt('2026-06-09T08:05', 'take', '08:00', 'widget');
  applyActionAt('2026-06-09T20:00', 'skip', '20:00', 'alarm');
  metformin.saveEdit({ strength: '850 mg', amount: '1 tablet' });
  applyActionAt('2026-06-10T08:00', 'snooze', '08:00', 'alarm');
  correctDose(app.context, metformin.getDoseId('2026-06-08 08:00'), {
    state: 'taken',
    takenAt: Date.parse('2026-06-08T06:15Z'),
  });

  const rows = readHistory(app, metformin.id).map((entry) => [
    entry.title,
    describeDoseStatus(entry, app.context),
    entry.detail,
  ]);
  expect(rows).toEqual([
    ['Today, 08:00', 'Snoozed until 08:10', '850 mg · 1 tablet'],
    ['Yesterday, 20:00', 'Skipped from the reminder', '500 mg · 2 tablets'],
    ['Yesterday, 08:00', 'Taken at 08:05 from the widget', '500 mg · 2 tablets'],
    ['Mon 8 June, 20:00', 'Missed', '500 mg · 2 tablets'],
    ['Mon 8 June, 08:00', 'Taken at 08:15 · logged later', '500 mg · 2 tablets'],
    ['Sun 7 June, 20:00', 'Taken on 8 Jun at 00:10', '500 mg · 2 tablets'],
  ]);
});

test('history lists a dose that was logged early, in its own time zone', async () => {
  const app = await createTestApp({ now: '2026-06-10T07:00' });
  const metformin = addMedicine(app);
  expect(readHistory(app, metformin.id)).toEqual([]);
  metformin.applyAction('take', '08:00');
  app.clock.setTimeZone('America/New_York');
  expect(readHistory(app, metformin.id)).toMatchObject([{ title: 'Today, 08:00', detail: 'Berlin time' }]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'pages hold each dose once and in order in %s, also after a correction',
  async (timeZone) => {
    const app = await createTestApp({ now: '2026-06-01T00:00', timeZone });
    const startTime = app.clock.getTime();
    const medicine = addMedicine(app, { times: ['00:05', '12:00', '23:55'] });
    app.clock.setTime('2026-06-07T12:00');
    const asNeededCount = HISTORY_PAGE_SIZE + 2;
    for (let index = 0; index < asNeededCount; index += 1) logAsNeededDose(app.context, medicine.id);
    app.clock.setTime('2026-06-10T23:59');
    const pages = listPages(app, medicine.id);
    expect(readHistory(app, medicine.id, pages.slice(0, 1))).toHaveLength(HISTORY_PAGE_SIZE);

    const movedDoseId = readHistory(app, medicine.id).find(({ kind }) => kind === 'asNeeded').dose.id;
    correctAsNeededDose(app.context, movedDoseId, startTime);
    const doses = readHistory(app, medicine.id, pages).map(({ dose }) => dose);
    const instants = doses.map((dose) => dose.scheduledAt ?? dose.takenAt);
    expect(doses).toHaveLength(30 + asNeededCount);
    expect(new Set(doses.map(({ id }) => id)).size).toBe(doses.length);
    expect(instants).toEqual([...instants].sort((first, second) => second - first));
    expect(doses.at(-1).id).toBe(movedDoseId);
  },
);
