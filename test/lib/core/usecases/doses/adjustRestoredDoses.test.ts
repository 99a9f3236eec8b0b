import { adjustRestoredDoses } from '@/lib/core/usecases/doses/adjustRestoredDoses';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

test('doses missed before the backup stay, later ones are left out, and a due one is unconfirmed', async () => {
  const app = await createTestApp();
  const medicine = addMedicine(app);
  app.clock.setTime('2026-09-01 21:00');
  adjustRestoredDoses(app.context, parseWallTime('2026-06-10 21:00'));

  const dueDoses = medicine.listDoses().filter(({ scheduledAt }) => scheduledAt <= app.clock.getTime());
  expect(dueDoses).toMatchObject([
    { localDate: '2026-06-10', localTime: '08:00', state: 'missed' },
    { localDate: '2026-09-01', localTime: '20:00', state: 'pending', isUnconfirmedAfterRestore: true },
  ]);

  medicine.saveEdit({ times: ['20:00', '23:30'] });
  expect(medicine.describeDay()).toEqual(['20:00 pending']);
});
