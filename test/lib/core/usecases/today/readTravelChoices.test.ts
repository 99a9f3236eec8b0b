import { readTravelChoices } from '@/lib/core/usecases/today/readTravelChoices';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

const LOS_ANGELES = 'America/Los_Angeles';

const createNextDose = (wallTime: string, intervalHours: number, timeZone?: string) => ({
  scheduledAt: parseWallTime(wallTime, timeZone),
  intervalMinutes: intervalHours * 60,
});

test('groups medicines with the same next doses and puts the shortest interval first', async () => {
  const app = await createTestApp({ now: '2026-06-10 07:00', timeZone: 'Europe/London' });
  addMedicine(app, { name: 'Aspirin', times: ['08:00'] });
  addMedicine(app, { name: 'Metformin' });
  addMedicine(app, { name: 'Ramipril' });
  app.clock.setTimeZone(LOS_ANGELES);
  app.clock.setTime('2026-06-10 15:00');

  expect(readTravelChoices(app.context)).toMatchObject({
    groups: [
      {
        medicineLabels: ['Metformin', 'Ramipril'],
        nextDoses: {
          keep: [
            createNextDose('2026-06-11 00:00', 12, LOS_ANGELES),
            createNextDose('2026-06-11 12:00', 12, LOS_ANGELES),
          ],
          switch: [
            createNextDose('2026-06-11 08:00', 20, LOS_ANGELES),
            createNextDose('2026-06-11 20:00', 12, LOS_ANGELES),
          ],
        },
      },
      { medicineLabels: ['Aspirin'] },
    ],
    keptDoses: [],
    excludedDoses: [],
  });
});

test('names the doses that a switch keeps and leaves out', async () => {
  const app = await createTestApp({ now: '2026-06-09 07:00', timeZone: LOS_ANGELES });
  addMedicine(app);
  app.clock.setTimeZone('Europe/Berlin');
  app.clock.setTime('2026-06-10 10:00');

  expect(readTravelChoices(app.context)).toMatchObject({
    groups: [
      {
        nextDoses: {
          switch: [createNextDose('2026-06-10 17:00', 12), createNextDose('2026-06-11 08:00', 15)],
        },
      },
    ],
    keptDoses: [{ scheduledAt: parseWallTime('2026-06-10 17:00'), medicineLabels: ['Metformin'] }],
    excludedDoses: [{ scheduledAt: parseWallTime('2026-06-10 20:00'), medicineLabels: ['Metformin'] }],
  });
});
