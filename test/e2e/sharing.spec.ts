import { PreviewApp } from './support/previewApp';
import {
  FIXTURE_PASSCODE,
  getPasscodeText,
  pickFile,
  readBrowserStorage,
  readFixtureFile,
  receiveSharedFile,
} from './support/storageFlows';
import { expect, test } from './support/test';

/** Shares only weight as "Mum" from the Sharing screen, and sends the first update. */
async function shareWeight(app: PreviewApp) {
  await app.pressButton('Share with someone');
  await app.getField('Who is this for?').fill('My daughter');
  await app.pressButton('Save');
  await expect(app.getText('Enter the name that they will see.')).toBeVisible();
  await app.getField('Your name').fill('Mum');
  await expect(app.screen.getByRole('switch', { name: /Metformin/ })).toBeVisible();
  await expect(app.screen.getByRole('switch', { checked: true })).toHaveCount(0);
  await app.screen.getByRole('switch', { name: 'Weight' }).click();
  await app.pressButton('Save');

  await app.getButton('Send update').dblclick();
  const passcode = await getPasscodeText(app).innerText();
  return { passcode, file: await receiveSharedFile(app, 'I’ve written it down') };
}

async function submitPasscode(app: PreviewApp, passcode: string) {
  await app.getField('Passcode').fill(passcode);
  await app.pressButton('Open update');
}

async function followFile(app: PreviewApp, file: Buffer, passcode: string, buttonName = 'Follow someone') {
  await app.pressButton(buttonName);
  await pickFile(app, 'Choose file', file);
  await submitPasscode(app, passcode);
}

test('acceptance check 11: the follower of a weight-only profile sees weight and no medicines', async ({
  app,
  context,
}) => {
  await app.launch({ fixture: 'demo', now: '2026-06-10T12:00' }, '/more');
  await app.pressButton(/Sharing/);
  const { passcode, file } = await shareWeight(app);
  await expect(app.getText('Last update made today at 12:00')).toBeVisible();

  const follower = new PreviewApp(await context.newPage());
  await follower.launch({ profile: 'follower', fixture: 'subscribed', now: '2026-06-11T09:00' });
  await follower.pressButton('Follow someone');
  await followFile(follower, file, passcode === '000 000' ? '111111' : '000000');
  await expect(follower.getText(/^Could not open package/)).toBeVisible();
  await submitPasscode(follower, passcode);

  await expect(follower.getText('As of yesterday at 12:00')).toBeVisible();
  await expect(follower.screen.getByRole('heading')).toHaveText(['Mum', 'Vitals']);
  await expect(follower.getButton(/ · /)).toHaveText([/^Weight[\d.]+\skg/]);
  await expect(follower.screen).not.toContainText(/Metformin|Blood|taken/i);
  await follower.pressButton(/^Weight/);
  await expect(follower.screen.getByRole('img', { name: /^Weight/ })).toBeVisible();
  expect(await readBrowserStorage(follower)).not.toMatch(/My daughter|"Mum"/);

  await follower.openLink('/');
  await expect(follower.getText('Add your first medicine').first()).toBeVisible();
  await follower.openTab('Vitals');
  await expect(follower.getButton(/^Weight/)).toContainText('No readings');
});

test('an older package and a second sender with one name each ask first, and both sides can stop', async ({
  app,
}) => {
  await app.launch({ fixture: 'demo', now: '2026-06-10T12:00' }, '/sharing');
  const olderUpdate = await shareWeight(app);
  await app.setTime('2026-06-10T13:00');
  await app.pressButton('Edit');
  await app.screen.getByRole('switch', { name: /Levothyroxine/ }).click();
  await app.pressButton('Save');
  await app.pressButton('Renew passcode');
  await app.pressButton('Renew');
  const renewedPasscode = await getPasscodeText(app).innerText();
  await app.pressButton('Close');
  // Cancel is above Send update, which a second tap would press, opening the unconfirmed passcode.
  await app.pressButton('Stop sharing');
  await app.getButton('Cancel').dblclick({ delay: 30 });
  await expect(app.screen.getByRole('dialog')).toHaveCount(0);
  await app.pressButton('Send update');
  await expect(getPasscodeText(app)).toHaveText(renewedPasscode);
  await receiveSharedFile(app, 'I’ve written it down');
  await expect(app.getText('Last update made today at 13:00')).toBeVisible();
  const newerFile = await receiveSharedFile(app, 'Send update');
  await app.pressButton('Stop sharing');
  await app.pressButton('Delete');
  await expect(app.getButton('Share with someone')).toBeVisible();
  await expect(app.getText('My daughter')).toHaveCount(0);

  await followFile(app, newerFile, renewedPasscode);
  await expect(app.getText('07:00 · Levothyroxine 50 mcg').first()).toBeVisible();
  await followFile(app, olderUpdate.file, olderUpdate.passcode, 'Open a new update');
  await expect(app.getText('Replace with an older update?')).toBeVisible();
  await app.pressButton('Keep the newer one');

  await pickFile(app, 'Choose file', readFixtureFile('package'));
  await submitPasscode(app, FIXTURE_PASSCODE);
  await app.pressButton('Keep both');
  await expect(app.getText('Mum (2)')).toBeVisible();
  await expect(app.getText('Taken at 08:05 · 2 tablets')).toBeVisible();
  await app.pressButton('Stop following');
  await app.pressButton('Remove');
  await expect(app.getButton(/Mum/)).toHaveText([/MumAs of today at 13:00/]);
});

test('a backup picked for Follow and a package picked for Restore are named as what they are', async ({
  app,
}) => {
  await app.launch({ fixture: 'subscribed' }, '/sharing/follow');
  await pickFile(app, 'Choose file', readFixtureFile('backup'));
  await expect(app.getText(/^This is a backup, not an update/)).toBeVisible();

  await app.openLink('/settings/restore');
  await pickFile(app, 'Choose file', readFixtureFile('package'));
  await expect(app.getText(/^This is someone’s update, not a backup/)).toBeVisible();
});
