import { DAY_MS } from '@/lib/core/domain/time/durations';
import { getUtcOffset } from '@/lib/core/domain/time/wallTime';
import { addSampleRecords, createBackupBytes, createFastCryptoApp, dumpRecords } from '@/test/support/backup';

/** The names that IANA has added since release 2017a, which Android 8 has. */
const NEWER_TIME_ZONES = [
  'America/Ciudad_Juarez',
  'America/Coyhaique',
  'America/Nuuk',
  'Asia/Qostanay',
  'Europe/Kyiv',
  'Pacific/Kanton',
];

/** Modules that are loaded afterwards have an empty time zone cache. */
function rejectNewerTimeZones() {
  const { DateTimeFormat } = Intl;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (NEWER_TIME_ZONES.includes(options?.timeZone))
      throw new RangeError(`Invalid timeZone ${options.timeZone}`);
    return new DateTimeFormat(locale, options);
  });
  jest.resetModules();
}

afterEach(() => jest.restoreAllMocks());

test.each(NEWER_TIME_ZONES)('a phone that lacks the name %s computes the same offsets', (timeZone) => {
  const instants = Array.from({ length: 365 }, (_value, dayIndex) => Date.UTC(2026, 0) + dayIndex * DAY_MS);
  const expectedOffsets = instants.map((instant) => getUtcOffset(instant, timeZone));
  rejectNewerTimeZones();
  const wallTime = jest.requireActual('@/lib/core/domain/time/wallTime');
  expect(instants.map((instant) => wallTime.getUtcOffset(instant, timeZone))).toEqual(expectedOffsets);
});

test('a backup from Europe/Kyiv restores on a phone that has only the name Europe/Kiev', async () => {
  const sourceApp = await createFastCryptoApp({ timeZone: 'Europe/Kyiv' });
  await addSampleRecords(sourceApp);
  const { as_needed_doses: expectedAsNeededDoses, doses: expectedDoses } = await dumpRecords(sourceApp);
  const backupBytes = await createBackupBytes(sourceApp);

  rejectNewerTimeZones();
  const backupSupport = jest.requireActual('@/test/support/backup');
  try {
    const app = await backupSupport.createFastCryptoApp({ now: '2026-06-10 08:05', timeZone: 'Europe/Kiev' });
    await backupSupport.restoreBackup(app, backupBytes);
    expect(await backupSupport.dumpRecords(app)).toMatchObject({
      as_needed_doses: expectedAsNeededDoses,
      doses: expectedDoses.map(({ id, scheduled_at }) => ({ id, scheduled_at, time_zone: 'Europe/Kyiv' })),
    });
  } finally {
    await jest.requireActual('@/test/support/cleanup').runCleanupTasks();
  }
});
