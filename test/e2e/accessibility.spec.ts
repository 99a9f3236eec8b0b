import { LONG_NAME_IDS } from '@/dev/fixtures/longNames';

import { auditScreen } from './support/auditScreen';
import { openMedicine } from './support/medicines';
import type { PreviewApp } from './support/previewApp';
import { listRoutePaths } from './support/routes';
import { expect, test } from './support/test';

/** 12-hour times are the widest. */
const LAUNCH_OPTIONS = { textScale: '2', locale: 'en-US', now: '2026-06-10T08:05' };
const SHARD_COUNT = 3;
/** A subscriber's link to one of these redirects, so the last two tests reach them by their buttons. */
const REDIRECTED_PATH = /^\/(home|onboarding|paywall|reports\/preview)/;

test.use({ viewport: { width: 320, height: 640 } });

async function expectHeading(app: PreviewApp, name: string) {
  await expect(app.screen.getByRole('heading', { name })).toBeVisible();
}

async function auditState(app: PreviewApp, heading: string) {
  await expectHeading(app, heading);
  await auditScreen(app, heading);
}

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
  test(`every route is accessible at 320 px with 200% text (shard ${shardIndex + 1} of ${SHARD_COUNT})`, async ({
    app,
  }) => {
    await app.launch({ ...LAUNCH_OPTIONS, fixture: 'long-names' });
    await openMedicine(app, 'Amlodipine');
    await expect(app.page).toHaveURL(/\/medicine\//);
    const parameters = {
      medicineId: new URL(app.page.url()).pathname.split('/').at(-1),
      date: '2026-06-09',
      typeId: LONG_NAME_IDS.vitalType,
      vitalId: '0',
      readingId: LONG_NAME_IDS.reading,
      profileId: LONG_NAME_IDS.profile,
      personId: LONG_NAME_IDS.profile,
    };
    const paths = listRoutePaths((name) => parameters[name])
      .filter((path) => !REDIRECTED_PATH.test(path))
      .filter((_, pathIndex) => pathIndex % SHARD_COUNT === shardIndex);

    for (const path of paths) {
      await app.openLinkWithoutRestart(path);
      await expect(app.screen.getByRole('heading').first()).toBeVisible();
      await expect(app.screen.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
      await auditScreen(app, path);
      await expect.soft(app.page).toHaveURL(path);
      await expect
        .soft(app.getText('This is no longer here'), path)
        .toHaveCount(path === '/+not-found' ? 1 : 0);
    }
  });
}

test('onboarding, the Paywall and recovery are accessible', async ({ app }) => {
  await app.launch(LAUNCH_OPTIONS);
  for (const [heading, buttonName] of [
    ['Dosewren', 'Get started'],
    ['Before you start', 'I understand and accept'],
    ['Let Dosewren remind you', 'Skip for now'],
    ['Keep it to yourself', 'Continue'],
  ]) {
    await auditState(app, heading);
    await app.pressButton(buttonName);
  }
  await expect(app.getButton('Start free trial')).toBeVisible();
  await auditState(app, 'Subscribe to Dosewren');

  await app.page.getByText('Delete the database key').dispatchEvent('click');
  await auditState(app, 'Dosewren can’t open your records');
});

test('the report preview, field errors, a dialog and the lock screen are accessible', async ({ app }) => {
  await app.launch({ ...LAUNCH_OPTIONS, fixture: 'long-names' }, '/reports');
  await app.pressButton('Create PDF');
  await auditState(app, 'Preview');

  await app.openLinkWithoutRestart('/vitals/readings/new?typeId=bloodPressure');
  await app.getField(/^Systolic/).fill('12x');
  await app.pressButton('Save');
  await expect(app.screen.getByRole('alert')).toHaveCount(2);
  await auditState(app, 'Add a reading');
  await app.pressButton('Back');
  await auditState(app, 'Discard your changes?');
  await expect.soft(app.screen.getByRole('dialog').locator(':focus')).toHaveText('Discard your changes?');
  await app.pressButton('Discard');

  await app.openLink('/settings');
  const systemPrompt = app.page.getByRole('dialog', { name: 'Confirm it’s you' });
  await app.screen.getByRole('switch', { name: 'App lock' }).click();
  await systemPrompt.getByRole('button', { name: 'Recognize me' }).click();
  await expect(app.screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await app.reload();
  await systemPrompt.getByRole('button', { name: 'Cancel' }).click();
  await auditState(app, 'Dosewren is locked');
});
