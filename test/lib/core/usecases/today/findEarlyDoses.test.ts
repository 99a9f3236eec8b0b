import { findEarlyDoses } from '@/lib/core/usecases/today/findEarlyDoses';
import { parseWallTime } from '@/test/fakes/clock';
import { addMedicine } from '@/test/support/medicines';
import { createTestApp } from '@/test/support/testApp';

test.each([
  ['take', '08:02', '10:30', true],
  ['skip', '08:02', '10:30', true],
  ['snooze', '08:02', '10:30', false],
  ['take', '08:02', '17:59', true],
  ['take', '08:02', '18:00', false],
  ['take', '05:00', '17:00', true],
  ['take', '05:00', '17:01', false],
  // The clock was ahead during the first action.
  ['take', '15:00', '10:30', false],
])(
  'after %s at %s, the 20:00 dose at %s needs a confirmation: %s',
  async (actionType, actionTime, currentTime, isExpected) => {
    const app = await createTestApp({ now: '2026-06-10 04:00' });
    const metformin = addMedicine(app);
    const ramipril = addMedicine(app, { name: 'Ramipril' });
    app.clock.setTime(`2026-06-10 ${actionTime}`);
    metformin.applyAction(actionType, '08:00');
    app.clock.setTime(`2026-06-10 ${currentTime}`);

    const earlyDoses = findEarlyDoses(app.context, [
      metformin.getDoseId('20:00'),
      ramipril.getDoseId('20:00'),
    ]);
    const expectedDose = {
      medicine: { name: 'Metformin' },
      lastLoggedAt: parseWallTime(`2026-06-10 ${actionTime}`),
    };
    expect(earlyDoses).toMatchObject(isExpected ? [expectedDose] : []);
  },
);
