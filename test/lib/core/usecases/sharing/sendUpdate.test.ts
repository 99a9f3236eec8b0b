import { createShareProfileSchema } from '@/lib/core/domain/sharing/shareProfile';
import { deleteMedicine } from '@/lib/core/usecases/medicines/deleteMedicine';
import { openPackage } from '@/lib/core/usecases/sharing/importPackage';
import { createShareProfileEditor, readShareProfile } from '@/lib/core/usecases/sharing/readShareProfile';
import {
  confirmPasscode,
  removeShareProfile,
  renewPasscode,
  saveShareProfile,
} from '@/lib/core/usecases/sharing/shareProfiles';
import { setVitalEnabled } from '@/lib/core/usecases/vitals/vitalTypes';
import { fastCrypto } from '@/test/fakes/fastCrypto';
import { createFastCryptoApp } from '@/test/support/backup';
import { addMedicine } from '@/test/support/medicines';
import { addShareProfile } from '@/test/support/sharing';

test('a new profile selects nothing and requires both names', async () => {
  const app = await createFastCryptoApp();
  addMedicine(app);
  const { draft } = createShareProfileEditor(app.context);
  expect(draft).toMatchObject({ medicineIds: [], vitalTypeIds: [] });

  const values = { ...draft, followerLabel: ' \u200B', patientName: 'a'.repeat(81) };
  const { error } = createShareProfileSchema(app.context.translateText).safeParse(values);
  expect(error.issues.map(({ message }) => message)).toEqual([
    'Enter who this is for.',
    'Use at most 80 characters. This has 81.',
  ]);
});

test('a profile keeps one passcode until it is renewed, and shows it only until it is confirmed', async () => {
  const app = await createFastCryptoApp();
  const { draft, getPasscode, sendFile } = addShareProfile(app);
  const readVisiblePasscode = () => readShareProfile(app.context, draft.id).unconfirmedPasscode;
  const initialPasscode = readVisiblePasscode();
  expect(initialPasscode).toMatch(/^\d{6}$/);
  confirmPasscode(app.context, draft.id);
  saveShareProfile(app.context, { ...draft, patientName: 'Mother' });
  expect(readVisiblePasscode()).toBeNull();
  expect(await openPackage(fastCrypto, (await sendFile()).bytes, initialPasscode)).toMatchObject({
    label: 'Mother',
  });

  app.services.crypto = {
    ...fastCrypto,
    getRandomValues: (array) => array.fill(Number(initialPasscode) + 1),
  };
  renewPasscode(app.context, draft.id);
  expect(readVisiblePasscode()).toBe(getPasscode());
  const { bytes } = await sendFile();
  await expect(openPackage(fastCrypto, bytes, initialPasscode)).rejects.toMatchObject({
    code: 'wrongPasscode',
  });
  expect(await openPackage(fastCrypto, bytes, getPasscode())).toMatchObject({ profileId: draft.id });
});

test('a past dose keeps the strength and amount that it had, and a snoozed dose is pending', async () => {
  const app = await createFastCryptoApp({ now: '2026-06-09 07:00' });
  const metformin = addMedicine(app, { strength: '500 mg', amount: '2 tablets', times: ['08:00'] });
  app.clock.setTime('2026-06-09 08:05');
  metformin.applyAction('take', '08:00');
  metformin.saveEdit({ strength: '850 mg', amount: '1 tablet' });
  app.clock.setTime('2026-06-10 08:01');
  metformin.applyAction('snooze', '08:00');

  expect((await addShareProfile(app, { medicineIds: [metformin.id] }).sendAndOpenPackage()).doses).toEqual([
    {
      med: 'Metformin 500 mg',
      at: '2026-06-09T08:00:00+02:00',
      state: 'taken',
      takenAt: '2026-06-09T08:05:00+02:00',
      amount: '2 tablets',
    },
    { med: 'Metformin 850 mg', at: '2026-06-10T08:00:00+02:00', state: 'pending', amount: '1 tablet' },
  ]);
});

test('a selected item stays listed while archived or disabled, but not once deleted', async () => {
  const app = await createFastCryptoApp();
  const [metformin, ramipril] = [addMedicine(app), addMedicine(app, { name: 'Ramipril' })];
  const { draft } = addShareProfile(app, {
    medicineIds: [metformin.id, ramipril.id],
    vitalTypeIds: ['weight'],
  });
  metformin.setStatus('archived');
  deleteMedicine(app.context, ramipril.id);
  setVitalEnabled(app.context, 'weight', false);
  expect(readShareProfile(app.context, draft.id).sharedItems).toMatchObject([
    { title: 'Metformin', subtitle: 'Archived' },
    { title: 'Weight', subtitle: 'Turned off in Vitals' },
  ]);

  removeShareProfile(app.context, draft.id);
  expect(readShareProfile(app.context, draft.id)).toBeNull();
});

test('an update is recorded only when the share sheet opened', async () => {
  const app = await createFastCryptoApp();
  const { draft, sendFile } = addShareProfile(app);
  expect((await sendFile()).fileName).toBe('Dosewren-update-2026-06-10-0700.dosewren');

  app.clock.setTime('2026-06-11 09:00');
  app.services.fileSharing.shareFile = () => Promise.reject(new Error('EIO'));
  await expect(sendFile()).rejects.toThrow('EIO');
  expect(readShareProfile(app.context, draft.id).lastUpdateText).toBe('Last update made yesterday at 07:00');
});
