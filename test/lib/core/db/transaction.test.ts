import { selectSettings, updateSettings } from '@/lib/core/db/settings';
import { savePreferences } from '@/lib/core/usecases/settings/settings';
import { createTestApp } from '@/test/support/testApp';

test('a commit survives a relaunch', async () => {
  const app = await createTestApp();
  savePreferences(app.context, { defaultSnoozeMinutes: 30 });
  await app.relaunch();
  expect(selectSettings(app.context.database).defaultSnoozeMinutes).toBe(30);
});

test('a CHECK violation rolls back the outer transaction and every nested one', async () => {
  const { context } = await createTestApp();
  const writeInvalidSettings = () =>
    context.runTransaction(() => {
      savePreferences(context, { weightUnit: 'lb' });
      updateSettings(context.database, { defaultSnoozeMinutes: 7 });
    });

  expect(writeInvalidSettings).toThrow('CHECK constraint failed: settings_default_snooze_minutes');
  expect(selectSettings(context.database).weightUnit).toBe('kg');
});

test('the revision increments once per outermost commit that changes a row', async () => {
  const { context, runtime } = await createTestApp();
  const initialRevision = runtime.revisionCounter.getRevision();

  context.runTransaction(() => selectSettings(context.database));
  context.runTransaction(() => {
    savePreferences(context, { weightUnit: 'lb' });
    savePreferences(context, { defaultSnoozeMinutes: 5 });
  });

  expect(runtime.revisionCounter.getRevision()).toBe(initialRevision + 1);
});
