import fc from 'fast-check';

import { MINUTE_MS } from '@/lib/core/domain/time/durations';
import { getStartOfDay, toInstant, toWallTime } from '@/lib/core/domain/time/wallTime';

test.each([
  ['before a DST start', 'Europe/Berlin', '2026-03-28', '08:00', '2026-03-28T07:00Z'],
  ['after a DST start', 'Europe/Berlin', '2026-03-29', '08:00', '2026-03-29T06:00Z'],
  ['in a DST gap', 'Europe/Berlin', '2026-03-29', '02:30', '2026-03-29T01:30Z'],
  ['in a repeated hour', 'Europe/Berlin', '2026-10-25', '02:30', '2026-10-25T00:30Z'],
  ['in a 30-minute gap', 'Australia/Lord_Howe', '2026-10-04', '02:15', '2026-10-03T15:45Z'],
  ["at Android's fixed offset", 'GMT+05:30', '2026-06-10', '08:00', '2026-06-10T02:30Z'],
  ["at iOS's fixed offset", 'GMT-0330', '2026-06-10', '08:00', '2026-06-10T11:30Z'],
  ['at UTC+14', 'Pacific/Kiritimati', '2026-06-10', '00:00', '2026-06-09T10:00Z'],
])('toInstant converts a time %s', (_description, timeZone, localDate, localTime, expectedIsoText) => {
  expect(toInstant({ localDate, localTime }, timeZone)).toBe(Date.parse(expectedIsoText));
});

test('getStartOfDay returns 01:00 on a day whose midnight is in a DST gap', () => {
  const startOfDay = getStartOfDay('2026-09-06', 'America/Santiago');
  expect(toWallTime(startOfDay, 'America/Santiago')).toEqual({ localDate: '2026-09-06', localTime: '01:00' });
});

test.each(['Europe/Berlin', 'America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu'])(
  'toWallTime agrees with Intl and toInstant inverts it in %s',
  (timeZone) => {
    const referenceFormat = new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    fc.assert(
      fc.property(fc.noBias(fc.integer({ min: 0, max: 366 * 24 * 60 })), (minuteCount) => {
        const instant = Date.UTC(2026, 0, 1) + minuteCount * MINUTE_MS;
        const wallTime = toWallTime(instant, timeZone);
        expect(`${wallTime.localDate} ${wallTime.localTime}`).toBe(referenceFormat.format(instant));
        expect(toWallTime(toInstant(wallTime, timeZone), timeZone)).toEqual(wallTime);
        expect(toInstant(wallTime, timeZone)).toBeLessThanOrEqual(instant);
      }),
      { numRuns: 500 },
    );
  },
);
