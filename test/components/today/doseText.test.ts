import { formatDoseTime } from '@/components/today/doseText';
import { readDisplayContext } from '@/lib/core/usecases/today/displayContext';
import { parseWallTime } from '@/test/fakes/clock';
import { createTestApp } from '@/test/support/testApp';

test('formatDoseTime puts "at" after a date, which can end in a number', async () => {
  const { context } = await createTestApp({ now: '2026-06-10 07:00' });
  const texts = ['06-08', '06-09', '06-10', '06-11', '06-12'].map((date) =>
    formatDoseTime(parseWallTime(`2026-${date} 08:00`), readDisplayContext(context), context),
  );
  expect(texts).toEqual([
    'Mon 8 June at 08:00',
    'yesterday 08:00',
    '08:00',
    'tomorrow 08:00',
    'Fri 12 June at 08:00',
  ]);
});
