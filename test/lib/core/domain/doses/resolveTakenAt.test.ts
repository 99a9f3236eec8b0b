import { resolveTakenAt } from '@/lib/core/domain/doses/resolveTakenAt';

const SECOND_OCCURRENCE = Date.parse('2026-10-25T01:30:42Z');
const NOW = Date.parse('2026-10-25T07:00:00Z');

test.each([
  ['02:30', SECOND_OCCURRENCE],
  ['08:00', NOW],
  ['08:01', null],
])('resolveTakenAt of %s on the day that DST ends is %p', (localTime, expectedInstant) => {
  expect(
    resolveTakenAt({ localDate: '2026-10-25', localTime }, SECOND_OCCURRENCE, 'Europe/Berlin', NOW),
  ).toBe(expectedInstant);
});
