import { LONG_NAME_IDS } from '@/dev/fixtures/longNames';

import { auditElement, auditScreen } from './support/auditScreen';
import { openMedicine, selectRadio } from './support/medicines';
import type { PreviewApp } from './support/previewApp';
import { listRoutePaths } from './support/routes';
import { FIXTURE_PASSCODE, getPasscodeText, pickFile, readFixtureFile } from './support/storageFlows';
import { expect, test } from './support/test';

/** 12-hour times are the widest. */
const LAUNCH_OPTIONS = { textScale: '2', locale: 'en-US', now: '2026-06-10T08:05' };
const SHARD_COUNT = 2;
/** A subscriber's link to one of these redirects, so the later tests reach them by their buttons. */
const REDIRECTED_PATH = /^\/(home|onboarding|paywall|reports\/preview)/;

test.use({ viewport: { width: 320, height: 640 } });

/** Audits the screen once it shows `expectedText`. */
async function auditState(app: PreviewApp, expectedText: string | RegExp) {
  await expect(app.getText(expectedText).first()).toBeVisible();
  await auditScreen(app, String(expectedText));
}

/** Opens the dialog of the first button named `buttonName`, audits it and closes it. */
async function auditDialog(app: PreviewApp, buttonName: string | RegExp) {
  await app.activateButton(buttonName);
  await expect(app.screen.locator('[role=dialog] [role=heading]').first()).toBeFocused();
  await auditScreen(app, `dialog of ${buttonName}`);
  await app.getField('Close').dispatchEvent('click');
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
      const previousText = await app.screen.textContent();
      await app.openLinkWithoutRestart(path);
      await expect(app.screen).not.toHaveText(previousText);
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

test('onboarding, the Paywall, the empty tabs, the lock, recovery and restore are accessible', async ({
  app,
}) => {
  await app.launch(LAUNCH_OPTIONS);
  for (const [expectedText, buttonName] of [
    ['Dosewren', 'Get started'],
    ['Before you start', 'I understand and accept'],
    ['Let Dosewren remind you', 'Skip for now'],
    ['Keep it to yourself', 'Continue'],
    ['Start free trial', 'Start free trial'],
  ]) {
    await auditState(app, expectedText);
    await app.pressButton(buttonName);
  }
  for (const [tabName, expectedText] of [
    ['Today', 'Add your first medicine'],
    ['Medicines', 'Add medicine'],
    ['Progress', 'Add a medicine'],
    ['Vitals', 'No readings yet'],
  ]) {
    await app.openTab(tabName);
    await auditState(app, expectedText);
  }

  await app.openLinkWithoutRestart('/settings');
  const systemPrompt = app.page.getByRole('dialog', { name: 'Confirm it’s you' });
  await app.screen.getByRole('switch', { name: 'App lock' }).click();
  await systemPrompt.getByRole('button', { name: 'Recognize me' }).click();
  await expect(app.screen.getByRole('switch', { name: 'App lock' })).toBeChecked();
  await app.selectPanelOption('App state', 'background');
  await app.setTime('2026-06-10T09:00');
  await app.selectPanelOption('App state', 'active');
  await systemPrompt.getByRole('button', { name: 'Cancel' }).click();
  await auditState(app, 'Dosewren is locked');

  await app.page.getByText('Delete the database key').dispatchEvent('click');
  await auditState(app, 'Dosewren can’t open your records');
  await app.pressButton('Restore a backup');
  await pickFile(app, 'Choose file', readFixtureFile('backup'));
  await auditState(app, 'Enter the backup’s passcode');
  await app.getField('Passcode').fill(FIXTURE_PASSCODE);
  await app.pressButton('Open backup');
  await auditState(app, 'Replace and restore');
});

test('the alarm screen, logged doses, banners and the travel prompt are accessible', async ({ app }) => {
  await app.launch({
    ...LAUNCH_OPTIONS,
    fixture: 'long-names',
    now: '2026-06-10T07:55',
    reminders: 'visible',
  });
  await app.setTime('2026-06-10T08:00');
  const alarm = app.systemUi.getByRole('alertdialog');
  const takeButton = alarm.getByRole('button', { name: 'Take all' });
  await expect(alarm.getByText('1 tablet')).toHaveCSS('font-size', '34px');
  const [listBox, takeBox] = [await alarm.getByRole('list').boundingBox(), await takeButton.boundingBox()];
  expect(takeBox.y - listBox.y, 'height available to the medicine names').toBeGreaterThan(300);
  await auditElement(alarm, 'alarm screen');
  await takeButton.click();

  await app.selectPanelOption('notifications', 'blocked');
  await app.selectPanelOption('Time zone', 'America/Los_Angeles');
  await app.activateButton(/^Show \d more/);
  await expect(app.getText('You may miss a reminder')).toBeVisible();
  await auditState(app, /^Taken at/);
  await app.activateButton('Keep Berlin time');
  await auditState(app, 'Reminders follow Berlin time');
  await auditDialog(app, 'Change the time that reminders follow');

  await app.openLinkWithoutRestart('/vitals/bloodPressure');
  await auditState(app, /^Target: 110/);
  await expect(app.screen.getByRole('heading', { name: 'Blood pressure' })).toHaveCSS('width', '284px');
  await app.openLinkWithoutRestart('/progress');
  await auditDialog(app, /Choose a month$/);
  await app.openLinkWithoutRestart('/progress/day/2026-06-09');
  await auditDialog(app, /^Amlodipine/);
  await app.openLinkWithoutRestart(`/sharing/profiles/${LONG_NAME_IDS.profile}`);
  await auditDialog(app, 'Stop sharing');
  await app.openLinkWithoutRestart(`/sharing/people/${LONG_NAME_IDS.profile}/0`);
  await expect(app.getText(/As of today at 10:55 PM your time$/)).toBeVisible();
  await auditState(app, /^They are in another time zone/);
});

test('the report, the backup steps, field errors and the dialogs of a form are accessible', async ({
  app,
  context,
}) => {
  await app.launch({ ...LAUNCH_OPTIONS, fixture: 'long-names' }, '/reports');
  await app.pressButton('Create PDF');
  await auditState(app, 'Share PDF');
  // The iframe's sandbox blocks the timers that axe-core needs.
  const reportPage = await context.newPage();
  await reportPage.setViewportSize({ width: 840, height: 1100 });
  await reportPage.setContent(await app.screen.getByTitle('Report preview').getAttribute('srcdoc'));
  await auditElement(reportPage.locator('html'), 'report document');
  await reportPage.close();

  await app.openLinkWithoutRestart('/settings/backup');
  const passcode = await getPasscodeText(app).innerText();
  await app.pressButton('I’ve written it down');
  await app.getField('Passcode').press('Enter');
  await auditState(app, 'The passcode has 6 digits.');
  await app.getField('Passcode').fill(passcode);
  await app.pressButton('Create backup');
  await auditState(app, 'Now save your backup');
  await app.pressButton('Save or send the file');
  await auditState(app, 'Is the file saved?');
  await app.pressButton('Yes, it’s saved');
  await expect(app.page).not.toHaveURL(/backup/);

  await app.openLinkWithoutRestart('/vitals/readings/new?typeId=bloodPressure');
  await app.pressButton('Save');
  await auditState(app, 'Enter a number.');

  await app.openLinkWithoutRestart('/medicine/new');
  await selectRadio(app, 'Certain days');
  await app.pressButton('Save');
  await auditState(app, 'Choose at least one day.');
  for (const buttonName of [/^Form/, 'Add a time', /^Starts today/, /^Tone and snooze/, 'Back']) {
    await auditDialog(app, buttonName);
  }
});
