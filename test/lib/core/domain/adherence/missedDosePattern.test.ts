import { findMissedDosePattern } from '@/lib/core/domain/adherence/missedDosePattern';

function createGroup(key, doseCount: number, missedCount: number, missedDayCount = missedCount) {
  return {
    key,
    label: key,
    takenCount: doseCount - missedCount,
    skippedCount: 0,
    missedCount,
    missedDayCount,
  };
}

test.each([
  ['6 of 7 missed doses', [createGroup('08:00', 30, 1), createGroup('20:00', 30, 6)], '20:00'],
  ['misses on four days', [createGroup('08:00', 7, 0), createGroup('20:00', 6, 4)], '20:00'],
  ['misses on three days', [createGroup('08:00', 30, 0), createGroup('20:00', 30, 3)], undefined],
  ['twelve misses on one day', [createGroup('08:00', 360, 12, 1), createGroup('20:00', 30, 0)], undefined],
  ['a small difference', [createGroup('08:00', 30, 4), createGroup('20:00', 30, 6)], undefined],
  ['equal rates in unequal groups', [createGroup('08:00', 300, 10), createGroup('20:00', 30, 1)], undefined],
  ['a high rate without a majority', [createGroup('08:00', 300, 5), createGroup('20:00', 30, 5)], undefined],
  ['too few doses to compare with', [createGroup('08:00', 4, 0), createGroup('20:00', 30, 9)], undefined],
  ['a single time of day', [createGroup('20:00', 30, 9)], undefined],
])('pattern by time with %s', (_, byTime, expectedKey) => {
  expect(findMissedDosePattern({ byTime, byMedicine: [], byWeekday: [] })?.group.key).toBe(expectedKey);
});

test('of several patterns, the one with the highest miss rate is named', () => {
  const byTime = [createGroup('08:00', 60, 0), createGroup('20:00', 60, 6)];
  const byMedicine = [createGroup('A', 90, 0), createGroup('B', 30, 6)];
  const byWeekday = [createGroup(1, 104, 0), createGroup(7, 16, 6, 4)];
  expect(findMissedDosePattern({ byTime, byMedicine, byWeekday: [] })).toMatchObject({
    kind: 'medicine',
    group: { key: 'B' },
  });
  expect(findMissedDosePattern({ byTime, byMedicine, byWeekday })).toMatchObject({
    kind: 'weekday',
    group: { key: 7 },
  });
});
