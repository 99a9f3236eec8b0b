import { describeSharedDose } from '@/lib/core/domain/sharing/followedDoses';
import { createTimestamp, getTimestampDate } from '@/lib/core/domain/sharing/timestamp';
import { appendUnit, formatReadingValues } from '@/lib/core/domain/vitals/formatVital';
import { readAdherenceSummary } from '@/lib/core/usecases/progress/readAdherenceSummary';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import { removeFollowedPerson } from '@/lib/core/usecases/sharing/followedPeople';
import { findImportConflict, importPackage } from '@/lib/core/usecases/sharing/importPackage';
import { readSharingOverview } from '@/lib/core/usecases/sharing/readSharingOverview';
import { addSampleRecords, createFastCryptoApp, dumpRecords } from '@/test/support/backup';
import { addShareProfile, followPackage } from '@/test/support/sharing';
import { addReading } from '@/test/support/vitals';

const listPeople = (app) =>
  readSharingOverview(app.context).people.map(({ title, subtitle }) => `${title}: ${subtitle}`);

test('a package is a snapshot in the sender’s local time that never mixes with the follower’s records', async () => {
  const senderApp = await createFastCryptoApp();
  const { shareProfile } = await addSampleRecords(senderApp);
  const follower = await createFastCryptoApp({ now: '2026-06-20 12:00', timeZone: 'America/Los_Angeles' });
  const initialRecords = await dumpRecords(follower);

  const content = followPackage(follower, await shareProfile.sendAndOpenPackage());
  expect(listPeople(follower)).toEqual([expect.stringMatching(/^Mum: As of Tue,? 9 June at 23:05$/)]);
  expect(content).toMatchObject({
    hasOtherUtcOffset: true,
    counts: { takenCount: 1, skippedCount: 0, missedCount: 0 },
    days: [{ date: '2026-06-10', counts: { openCount: 1 } }],
  });
  expect(
    content.days[0].doses.map((dose) => describeSharedDose(dose, content.created, follower.context)),
  ).toEqual(['Taken at 08:05', 'Taken as needed', 'Not due yet']);

  await follower.runtime.synchronizer.synchronize();
  expect({ ...(await dumpRecords(follower)), followed_people: [] }).toEqual(initialRecords);
  expect(follower.services.reminders.getState().pendingNotifications).toEqual([]);
});

test('the follower’s adherence equals the sender’s', async () => {
  const app = await createFastCryptoApp();
  const { metformin, shareProfile } = await addSampleRecords(app);
  await app.relaunch('2026-06-13 08:30');
  metformin.applyAction('skip', '08:00');

  const { counts, days } = followPackage(app, await shareProfile.sendAndOpenPackage());
  expect(counts).toEqual({ takenCount: 1, skippedCount: 1, missedCount: 5 });
  expect(readAdherenceSummary(app.context, metformin.id, 30).counts).toMatchObject(counts);
  expect(days.map(({ date }) => date)).toEqual(['2026-06-13', '2026-06-12', '2026-06-11', '2026-06-10']);
});

test('readings are shown in the follower’s units', async () => {
  const [senderApp, follower] = [await createFastCryptoApp(), await createFastCryptoApp()];
  addReading(senderApp, 'weight', { value1: '71.2', unitSymbol: 'kg' });
  addReading(senderApp, 'bloodSugar', { value1: '146', unitSymbol: 'mg/dL' });
  addReading(senderApp, 'bloodPressure', { value1: '124', value2: '79' });
  addReading(senderApp, 'temperature', { value1: '98.6', unitSymbol: '°F' });
  savePreferences(senderApp.context, { temperatureUnit: '°F' });
  savePreferences(follower.context, { weightUnit: 'lb', concentrationUnit: 'mmol/L', temperatureUnit: '°C' });
  const profile = addShareProfile(senderApp, {
    vitalTypeIds: ['weight', 'bloodSugar', 'bloodPressure', 'temperature'],
  });

  expect(
    followPackage(follower, await profile.sendAndOpenPackage()).vitals.map(({ vital, latestReading }) =>
      appendUnit(formatReadingValues(latestReading, vital.unit, follower.context.formatter), vital.unit),
    ),
  ).toEqual(['124/79 mmHg', '8.1 mmol/L', '37.0 °C', '157.0 lb']);
});

test('only an older package from the same profile is a conflict', async () => {
  const app = await createFastCryptoApp();
  const profile = addShareProfile(app);
  const olderPackage = await profile.sendAndOpenPackage();
  importPackage(app.context, olderPackage);
  app.clock.setTime('2026-06-10 09:00');
  const newerPackage = { ...(await profile.sendAndOpenPackage()), label: 'Mother' };

  expect(findImportConflict(app.context, newerPackage)).toBeNull();
  importPackage(app.context, newerPackage);
  expect(findImportConflict(app.context, newerPackage)).toBeNull();
  expect(findImportConflict(app.context, olderPackage)).toMatchObject({ kind: 'olderPackage' });
  expect(listPeople(app)).toEqual(['Mother: As of today at 09:00']);
});

test('neither of two profiles labelled "Anna" silently replaces the other', async () => {
  const app = await createFastCryptoApp();
  const sendPackageAs = (patientName) => addShareProfile(app, { patientName }).sendAndOpenPackage();
  const olderPackage = await sendPackageAs('Anna');
  app.clock.setTime('2026-06-10 09:00');
  const newerPackage = await sendPackageAs('Anna');
  importPackage(app.context, newerPackage);

  expect(findImportConflict(app.context, olderPackage)).toMatchObject({ kind: 'sameLabel', isOlder: true });
  importPackage(app.context, olderPackage);
  expect(findImportConflict(app.context, newerPackage)).toBeNull();
  importPackage(app.context, newerPackage);
  expect(listPeople(app)).toEqual(['Anna: As of today at 09:00', 'Anna (2): As of today at 07:00']);

  const replacement = await sendPackageAs(' ANNA ');
  expect(findImportConflict(app.context, replacement)).toMatchObject({ people: [{}, {}], isOlder: false });
  importPackage(app.context, replacement, olderPackage.profileId);
  removeFollowedPerson(app.context, newerPackage.profileId);
  expect(listPeople(app)).toEqual(['ANNA (2): As of today at 09:00']);
});

test.each([
  ['UTC', '2026-06-10T01:00:00+00:00'],
  ['Asia/Kathmandu', '2026-06-10T06:45:00+05:45'],
  ['America/St_Johns', '2026-06-09T22:30:00-02:30'],
])('a timestamp in %s keeps its instant and its local date', (timeZone, expectedTimestamp) => {
  const instant = Date.parse('2026-06-10T01:00Z');
  const timestamp = createTimestamp(instant, timeZone);
  expect([timestamp, Date.parse(timestamp), getTimestampDate(timestamp)]).toEqual([
    expectedTimestamp,
    instant,
    expectedTimestamp.slice(0, 10),
  ]);
});
