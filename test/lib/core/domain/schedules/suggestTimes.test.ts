import { listPresetTimes, suggestNextTime } from '@/lib/core/domain/schedules/suggestTimes';

test('listPresetTimes uses the nearest time in use within an hour', () => {
  expect(listPresetTimes('twice', [])).toEqual(['08:00', '20:00']);
  expect(listPresetTimes('twice', ['07:00', '08:30', '18:00'])).toEqual(['08:30', '20:00']);
});

test('suggestNextTime omits the times of the schedule', () => {
  expect([[], ['08:00'], ['08:00', '20:00']].map(suggestNextTime)).toEqual(['08:00', '20:00', '12:00']);
});
