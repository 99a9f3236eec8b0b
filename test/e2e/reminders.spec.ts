import type { PreviewApp } from './support/previewApp';
import { expect, test } from './support/test';

const getAlarm = (app: PreviewApp) => app.systemUi.getByRole('alertdialog');
const getNotification = (app: PreviewApp) => app.systemUi.getByRole('article');
const pressSystemButton = (app: PreviewApp, name: string) =>
  app.systemUi.getByRole('button', { name, exact: true }).click();

const ONBOARDING_BUTTON_NAMES = [
  'Get started',
  'I understand and accept',
  'Allow reminders',
  'Continue',
  'Start free trial',
];

/** Completes onboarding on a fresh install, adds Metformin at 08:00 and 20:00, and returns to Today. */
async function launchAndAddMetformin(app: PreviewApp, changeAlarmSettings?: () => Promise<unknown>) {
  await app.launch({ reminders: 'visible' });
  for (const buttonName of ONBOARDING_BUTTON_NAMES) await app.pressButton(buttonName);
  await app.pressButton('Add your first medicine');
  await app.getField('Name').fill('Metformin');
  await app.pressButton('Twice');
  await changeAlarmSettings?.();
  await app.pressButton('Save');
  await expect(app.getText('08:00 · 20:00')).toBeVisible();
  await app.pressButton('Back');
}

async function expectToneToPlay(app: PreviewApp, fileName: string) {
  const audio = getAlarm(app).locator('audio');
  await expect(audio).toHaveAttribute('src', new RegExp(fileName));
  await expect
    .poll(() => audio.evaluate((element: HTMLAudioElement) => element.currentTime * element.volume))
    .toBeGreaterThan(0);
}

/** Each notification sound starts one oscillator. Returns a function that reads their count. */
async function recordNotificationSounds({ page }: PreviewApp) {
  await page.addInitScript(() => {
    window.OscillatorNode = class extends OscillatorNode {
      override start() {
        performance.mark('notificationSound');
        super.start();
      }
    };
  });
  return () => page.evaluate(() => performance.getEntriesByName('notificationSound').length);
}

test('a new user adds a medicine, is reminded, and logs the dose with one tap', async ({ app }) => {
  await launchAndAddMetformin(app);
  await expect(app.getButton(/^Take Metformin/)).toHaveCount(2);
  await expect(app.getText('Next reminder 08:00')).toBeVisible();
  await expect(app.getText('You may miss a reminder')).toBeHidden();
  await app.setTime('2026-06-10T08:00');
  await expect(getAlarm(app)).toContainText('Metformin');
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Metformin');

  await pressSystemButton(app, 'Take');
  await expect(app.getText('1/2')).toBeVisible();
  await app.reload();
  await expect(app.getText('1/2')).toBeVisible();
  await expect(app.systemUi).toHaveText('');
});

test('acceptance check 5: a silenced phone rings with the chosen tone, and again after a 10-minute snooze', async ({
  app,
}) => {
  await launchAndAddMetformin(app, async () => {
    await app.pressButton(/^Tone and snooze/);
    await app.screen.getByRole('radio', { name: 'Wren song' }).click();
    await app.pressButton('Stop Wren song');
    await app.screen.getByRole('radio', { name: '10 min' }).click();
    await app.pressButton('Done');
  });
  await app.withDevPanel((panel) => panel.getByLabel('Silent switch').check());
  await app.pressPanelButton('Jump to next reminder');
  await expect(getAlarm(app)).toContainText('08:00');
  await expectToneToPlay(app, 'wren_song');

  await pressSystemButton(app, 'Snooze 10 minutes');
  await app.setTime('2026-06-10T08:09');
  await expect(app.getText('Next reminder 08:10')).toBeVisible();
  await expect(app.systemUi).toHaveText('');
  await app.setTime('2026-06-10T08:11');
  await expectToneToPlay(app, 'wren_song');

  await pressSystemButton(app, 'Stop ringing');
  await expect(getNotification(app)).toContainText('Metformin');
  await expect(app.getText('0/2')).toBeVisible();
  await app.pressButton('Take Metformin, 08:00');
  await expect(app.systemUi).toHaveText('');
});

test('acceptance check 6: with the alarm off, only a standard notification appears, which the silent switch mutes', async ({
  app,
}) => {
  const getSoundCount = await recordNotificationSounds(app);
  await launchAndAddMetformin(app, () => app.screen.getByRole('switch', { name: 'Ring an alarm' }).click());
  await app.pressPanelButton('Jump to next reminder');
  await expect(getNotification(app)).toContainText('Metformin');
  await expect(getAlarm(app)).toHaveCount(0);
  expect(await getSoundCount()).toBe(1);

  await app.withDevPanel((panel) => panel.getByLabel('Silent switch').check());
  await pressSystemButton(app, 'Snooze');
  await expect(app.getText('1 dose snoozed')).toBeVisible();
  await app.pressPanelButton('Jump to next reminder');
  await pressSystemButton(app, 'Take');
  await app.pressPanelButton('Jump to next reminder');
  await pressSystemButton(app, 'Skip');
  await expect(app.getButton(/^Take Metformin/)).toHaveCount(0);
  await expect(app.getText('1/2')).toBeVisible();
  expect(await getSoundCount()).toBe(1);
});

test('Today and Reminder check lead to each missing permission, and the test alarm rings', async ({
  app,
}) => {
  await app.launch({ fixture: 'subscribed', reminders: 'visible' });
  await app.selectPanelOption('notifications', 'requestable');
  await app.selectPanelOption('exactAlarms', 'blocked');
  await app.selectPanelOption('alarmVolume', 'blocked');
  await app.pressButton('Allow reminders');
  await expect(app.getText(/^Alarms are not allowed/)).toBeVisible();

  await app.pressButton('Open Reminder check');
  await expect(app.getText('2 things need your attention')).toBeVisible();
  for (const buttonName of ['Open alarm settings', 'Open sound settings']) {
    await app.pressButton(buttonName);
    await pressSystemButton(app, 'Allow');
  }
  await expect(app.getText('Nothing needs your attention')).toBeVisible();

  await app.pressButton('Ring a test alarm in 10 seconds');
  await app.setTime('2026-06-10T07:02');
  await expect(getAlarm(app)).toContainText('Test alarm');
  await pressSystemButton(app, 'Stop ringing');

  await app.selectPanelOption('System', 'iOS 18');
  await expect(app.getText("Won't ring when your phone is silenced")).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getButton('Add your first medicine')).toBeVisible();
  await expect(app.getButton('Open Reminder check')).toHaveCount(0);
});

test('onboarding promises no alarm on an older iOS, and leads to the alarm setting on Android', async ({
  app,
}) => {
  await app.launch();
  await app.selectPanelOption('System', 'iOS 18');
  await app.pressButton('Get started');
  await app.pressButton('I understand and accept');
  await expect(app.getText("Won't ring when your phone is silenced")).toBeVisible();

  await app.selectPanelOption('System', 'Android');
  await app.selectPanelOption('exactAlarms', 'blocked');
  await app.pressButton('Allow reminders');
  await app.pressButton('Allow alarms');
  await pressSystemButton(app, 'Back to Dosewren');
  await app.pressButton('Allow alarms');
  await pressSystemButton(app, 'Allow');
  await expect(app.getText('Keep it to yourself')).toBeVisible();
});
