import { resolveEditedInstant } from '@/lib/core/domain/time/resolveEditedInstant';

const SECOND_OCCURRENCE = Date.parse('2026-10-25T01:30:42Z');

test('resolveEditedInstant keeps the instant of an unchanged time in a repeated hour', () => {
  const resolveTime = (localTime) =>
    resolveEditedInstant({ localDate: '2026-10-25', localTime }, SECOND_OCCURRENCE, 'Europe/Berlin');
  expect(resolveTime('02:30')).toBe(SECOND_OCCURRENCE);
  expect(resolveTime('08:00')).toBe(Date.parse('2026-10-25T07:00Z'));
});
