import { PreviewApp } from './support/previewApp';
import {
  drawPhoto,
  getPasscodeText,
  pickFile,
  readBrowserStorage,
  readFixtureFile,
  receiveSharedFile,
} from './support/storageFlows';
import { getCenter } from './support/taps';
import { expect, test } from './support/test';

const setPanelCheckbox = (app: PreviewApp, label: string, isChecked: boolean) =>
  app.withDevPanel((panel) => panel.getByLabel(label).setChecked(isChecked));

async function submitPasscode(app: PreviewApp, passcode: string) {
  await app.getField('Passcode').fill(passcode);
  await app.getField('Passcode').press('Enter');
}

async function expectBackToKeepPassphrase(app: PreviewApp) {
  await app.getField('Passphrase').fill('half typed');
  await app.activateButton('Back');
  await app.activateButton('Keep editing');
  await expect(app.getField('Passphrase')).toHaveValue('half typed');
}

/** Records whether a tap at `point` would reach the step with the button `label` when it is first rendered. */
function observeFirstHitTest(app: PreviewApp, label: string, point: readonly [number, number]) {
  return app.screen.evaluateHandle(
    (root, [text, x, y]) => ({
      isTappable: new Promise((resolve) =>
        new MutationObserver(() => {
          const button = [...root.querySelectorAll('[role=button]')].find(
            ({ textContent }) => textContent === text,
          );
          if (!button) return;
          resolve(button.parentElement.contains(document.elementFromPoint(x, y)));
        }).observe(root, { childList: true, subtree: true }),
      ),
    }),
    [label, ...point] as const,
  );
}

test('a backup with a photo restores in another profile, and nothing readable is stored', async ({
  app,
  context,
}) => {
  await app.launch({ fixture: 'demo' }, '/medicine/new');
  await app.getField('Name').fill('Warfarin');
  await app.pressButton('Once');
  await app.getField('Notes (optional)').fill('Blue pill box');
  await setPanelCheckbox(app, 'Camera allowed', false);
  await app.pressButton('Add a photo');
  await app.pressButton('Take a photo');
  await expect(app.getText('Dosewren can’t use the camera')).toBeVisible();
  await pickFile(app, 'Choose from your photos', await drawPhoto(app, 'GPS 52.52N'));
  await expect(app.getButton('Change the photo')).toBeVisible();

  await setPanelCheckbox(app, 'Disk full', true);
  await app.pressButton('Save');
  await expect(app.getText(/storage is full/)).toBeVisible();
  await app.pressButton('OK');
  await setPanelCheckbox(app, 'Disk full', false);
  await app.pressButton('Save');
  await app.getButton('Enlarge the photo of Warfarin').dblclick();
  const photo = app.screen.getByRole('img', { name: 'Photo of Warfarin' });
  await expect(photo).toHaveJSProperty('naturalWidth', 1024);
  const photoUri = await photo.getAttribute('src');
  expect(atob(photoUri.split(',')[1])).not.toContain('GPS 52.52N');

  await app.openLink('/settings/export');
  expect(String(await receiveSharedFile(app, 'Export doses'))).toContain('2026-06-09,08:00,Metformin,500 mg');
  await app.pressButton('Back up now');
  await app.activateButton('Use my own passphrase');
  await app.getField('Passphrase').fill('a long enough passphrase');
  await app.activateButton('Continue');
  await expect(app.getText('Type the passphrase again')).toBeVisible();
  await expectBackToKeepPassphrase(app);
  await app.activateButton('Choose another passphrase');
  await app.activateButton(/^Use .*passcode/);
  const passcode = await getPasscodeText(app).innerText();
  const wrongPasscode = passcode.replace(/\d/, (digit) => String((Number(digit) + 1) % 10));
  await app.pressButton('I’ve written it down');
  await app.pressButton('Back');
  await expect(app.getText(passcode)).toBeVisible();
  await app.pressButton('I’ve written it down');
  await submitPasscode(app, wrongPasscode);
  await expect(app.getText(/not the passcode for this backup/)).toBeVisible();
  await submitPasscode(app, passcode);
  await expect(app.getText('Now save your backup')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton('Stay');
  const backup = await receiveSharedFile(app, 'Save or send the file');
  await app.pressButton('Yes, it’s saved');
  await expect(app.getText('Last backup: today')).toBeVisible();

  const otherApp = new PreviewApp(await context.newPage());
  await otherApp.launch({ profile: 'other', fixture: 'subscribed', now: '2026-06-10T08:05' });
  await otherApp.pressButton('Restore a backup');
  await pickFile(otherApp, 'Choose file', Buffer.from('%PDF-1.7'));
  await expect(otherApp.getText(/not a Dosewren backup/)).toBeVisible();
  await otherApp.pressButton('OK');
  await pickFile(otherApp, 'Choose file', backup);
  await submitPasscode(otherApp, wrongPasscode);
  await expect(otherApp.getText(/didn’t open the backup/)).toBeVisible();
  await submitPasscode(otherApp, passcode);
  await expect(otherApp.getText(/^It holds 5 medicines, .* and 1 photo\.$/)).toBeVisible();
  await otherApp.pressButton('Replace and restore');
  await expect(otherApp.getText(/^4 doses show as due now/)).toBeVisible();
  await otherApp.pressButton('OK');
  await expect(otherApp.getButton('Take Warfarin, 08:00')).toBeVisible();
  await expect(otherApp.getText('May have been logged after this backup').first()).toBeVisible();

  await otherApp.reload();
  await expect(otherApp.getButton('Enlarge the photo of Warfarin').locator('img')).toHaveAttribute(
    'src',
    photoUri,
  );
  const storedText = await readBrowserStorage(otherApp);
  expect(storedText.match(/"files\//g)).toHaveLength(2);
  expect(
    storedText.match(/Warfarin|Metformin|Blue pill box|JFIF\\u0000|\/9j\/4AAQ|SQLite format/)?.[0],
  ).toBeUndefined();
});

test('a lost key leads to the recovery screen, a backup recovers, and Delete all data starts over', async ({
  app,
}) => {
  await app.launch({ fixture: 'subscribed', now: '2026-06-10T09:00' });
  await app.page.getByText('Delete the database key').dispatchEvent('click');
  await app.pressButton('Try again');
  await expect(app.getText(/The key that protects them is missing/)).toBeVisible();

  await app.pressButton('Restore a backup');
  await pickFile(app, 'Choose file', readFixtureFile('backup'));
  await app.activateButton('I used my own passphrase');
  await expectBackToKeepPassphrase(app);
  await app.activateButton('I used a 6-digit passcode');
  const tapPoint = await getCenter(app.getButton('Open backup'));
  const observation = await observeFirstHitTest(app, 'Replace and restore', tapPoint);
  await app.getField('Passcode').fill('048 213');
  await app.pressButton('Open backup');
  // The second tap of a double tap on "Open backup" must not replace the records.
  expect(await observation.evaluate(({ isTappable }) => isTappable)).toBe(false);
  await app.pressButton('Replace and restore');
  await expect(app.getText(/app lock .* is off on this phone/)).toBeVisible();
  await app.pressButton('OK');
  await expect(app.getButton('Undo Metformin 500 mg, 08:00')).toBeVisible();

  await app.openTab('More');
  await app.pressButton(/^Settings/);
  await app.pressButton('Delete all data');
  await app.pressButton('Continue');
  await app.pressButton('Delete everything');
  await expect(app.getButton('Get started')).toBeVisible();
  expect((await readBrowserStorage(app)).includes('"files/')).toBe(false);
});

test('the app lock hides links and dialogs, keeps a form, and survives the removal of the passcode', async ({
  app,
}) => {
  const systemPrompt = app.page.getByRole('dialog', { name: 'Confirm it’s you' });
  const answerPrompt = (name: string) => systemPrompt.getByRole('button', { name }).click();
  async function expectOnlyLockScreen() {
    await expect(app.screen.getByRole('heading')).toHaveText(['Dosewren is locked']);
    await expect(app.screen.getByRole('button')).toHaveText(['Unlock']);
    await expect(app.screen.locator('[inert]').first()).toHaveCSS('opacity', '0');
    await expect(systemPrompt).toBeHidden();
  }

  await app.launch({ fixture: 'subscribed' }, '/settings');
  await app.screen.getByRole('switch', { name: 'App lock' }).click();
  await answerPrompt('Recognize me');
  await expect(app.screen.getByRole('switch', { name: 'Hide medicine names' })).toBeChecked();

  await app.openLink('/medicine/new');
  await answerPrompt('Cancel');
  await expectOnlyLockScreen();
  await app.pressButton('Unlock');
  await answerPrompt('Recognize me');
  await app.getField('Name').fill('Warfarin');
  await app.pressButton('Add a photo');

  await app.selectPanelOption('App state', 'background');
  await app.setTime('2026-06-10T07:10');
  await app.selectPanelOption('App state', 'active');
  await answerPrompt('Cancel');
  await expectOnlyLockScreen();

  await setPanelCheckbox(app, 'Phone has a passcode', false);
  await app.pressButton('Unlock');
  await app.pressButton('Cancel');
  await expect(app.getField('Name')).toHaveValue('Warfarin');
});
