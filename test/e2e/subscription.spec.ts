import type { PreviewApp } from './support/previewApp';
import { listRoutePaths } from './support/routes';
import { receiveSharedFile } from './support/storageFlows';
import { expect, test } from './support/test';

const LAPSED_TITLE = 'Subscription ended';

const TITLE_BY_PUBLIC_PATH = {
  '/legal/privacy': 'Privacy policy',
  '/legal/terms': 'Terms of use',
  '/settings/backup': 'Back up',
  '/settings/export': 'Backup and export',
};

async function expectMessage(app: PreviewApp, title: string) {
  await expect(app.screen.getByRole('dialog', { name: title })).toBeVisible();
  await app.pressButton('OK');
}

async function exportCsvFiles(app: PreviewApp) {
  const fileContents: string[] = [];
  for (const buttonName of ['Export doses', 'Export readings']) {
    fileContents.push((await receiveSharedFile(app, buttonName)).toString());
  }
  return fileContents;
}

test('acceptance check 1: a fresh install accepts the disclaimer, subscribes and shows the empty Today', async ({
  app,
}) => {
  await app.launch({}, '/paywall');
  await app.pressButton('Get started');
  await expect(app.getText(/It gives no medical advice/)).toBeVisible();
  await app.pressButton('I understand and accept');
  await app.pressButton('Skip for now');
  await expect(app.screen.getByRole('switch', { name: /^App lock/ })).not.toBeChecked();
  await app.pressButton('Continue');

  await expect(app.getText(/^2 weeks free, then €24.99 a year. Renews automatically/)).toBeVisible();
  await app.screen.getByRole('radio', { name: /^Monthly/ }).click();
  await app.pressButton('Subscribe');
  await expect(app.getButton('Add your first medicine')).toBeVisible();
  await app.reload();
  await app.pressButton('Restore a backup');
  await expect(app.page).toHaveURL('/settings/restore');
});

test('on a new phone, double taps and restarts skip no onboarding step, and a subscriber needs no purchase', async ({
  app,
}) => {
  await app.launch();
  for (const [buttonName, expectedText] of [
    ['Get started', 'Step 1 of 3'],
    ['I understand and accept', 'Step 2 of 3'],
    ['Skip for now', 'Step 3 of 3'],
  ]) {
    await app.getButton(buttonName).dblclick({ delay: 60 });
    await app.reload();
    await expect(app.getText(expectedText)).toBeVisible();
  }
  await app.selectPanelOption('Store state', 'active');
  await app.pressButton('Continue');
  await expect(app.getButton('Restore a backup')).toBeVisible();
});

test('the Paywall says why a purchase did not complete, and opens when a pending one is approved', async ({
  app,
}) => {
  await app.launch({ fixture: 'subscribed' });
  await app.withDevPanel((panel) => panel.getByLabel('Store has offers').uncheck());
  await app.selectPanelOption('Store state', 'expired');
  await expect(app.getText('No plans are available')).toBeVisible();
  await app.withDevPanel((panel) => panel.getByLabel('Store has offers').check());
  await app.selectPanelOption('Network', 'airplane mode');
  await expect(app.getText('The store could not be reached')).toBeVisible();
  await app.selectPanelOption('Network', 'online');

  await app.pressButton('Restore purchases');
  await expectMessage(app, 'No subscription found');
  await app.pressButton('Update payment in the store');
  await expectMessage(app, 'The store could not be opened');
  const titleByResult = {
    cancelled: 'Cancelled',
    refused: 'The store declined the request',
    pending: 'Your purchase is waiting',
  };
  for (const [purchaseResult, expectedTitle] of Object.entries(titleByResult)) {
    await app.selectPanelOption('Sandbox purchase', purchaseResult);
    await app.pressButton('Subscribe');
    await expectMessage(app, expectedTitle);
  }
  await app.pressButton('Subscribe');
  await expect(app.getText(titleByResult.pending)).toBeVisible();
  await app.selectPanelOption('Store state', 'active');
  await expect(app.screen.getByRole('dialog')).toBeHidden();
  await expect(app.getButton('Add your first medicine')).toBeVisible();
});

test('offline, Today warns and then the Paywall shows until the phone connects', async ({ app }) => {
  await app.launch({ fixture: 'subscribed' });
  await app.selectPanelOption('Network', 'airplane mode');
  await app.setTime('2026-06-15T09:00');
  await expect(app.getText(/confirm your subscription by Wednesday,? 17 June/)).toBeVisible();
  await app.setTime('2026-06-17T09:00');
  await expect(app.getText('Connect to carry on')).toBeVisible();
  await app.selectPanelOption('Network', 'online');
  await expect(app.getButton('Add your first medicine')).toBeVisible();
  await expect(app.getText('Connect to the internet soon')).toBeHidden();
});

test('a lapse, an export and a renewal lose nothing and add no missed dose', async ({ app }) => {
  await app.launch({ fixture: 'demo', now: '2026-06-10T06:00' }, '/settings/export');
  const expectedFiles = await exportCsvFiles(app);
  await app.selectPanelOption('Store state', 'expired');
  await app.pressButton('Back');
  await expect(app.getText(/^Reminders continue until Wednesday,? 24 June/)).toBeVisible();
  await expect(app.getText(/^€24.99 a year. Renews automatically/)).toBeVisible();
  await app.pressButton('Stop reminders');
  await app.screen.getByRole('dialog').getByRole('button', { name: 'Stop reminders' }).click();
  await expect(app.getText('Reminders are stopped')).toBeVisible();

  await app.setTime('2026-07-01T06:00');
  await app.pressButton('Export your data');
  expect(await exportCsvFiles(app)).toEqual(expectedFiles);
  await app.pressButton('Back');
  await app.pressButton('Subscribe');
  await expect(app.getText(/^Next reminder/)).toBeVisible();
  await app.openLink('/settings/export');
  expect(await exportCsvFiles(app)).toEqual(expectedFiles);
});

test('without a subscription, every URL except export and the legal pages opens the Paywall', async ({
  app,
}) => {
  await app.launch({ fixture: 'subscribed' });
  await app.selectPanelOption('Store state', 'expired');
  await expect(app.getText(LAPSED_TITLE)).toBeVisible();

  async function expectPaywall(path: string) {
    if (path in TITLE_BY_PUBLIC_PATH) {
      await expect(app.screen.getByRole('heading').first()).toHaveText(TITLE_BY_PUBLIC_PATH[path]);
      // App Review rejects text that names another platform.
      await expect(app.screen).not.toContainText(/Android|Google Play/);
      await app.pressButton('Back');
    }
    await expect(app.page, path).toHaveURL(/\/paywall/);
    await expect(app.screen.locator('[role=heading]'), path).toHaveText([LAPSED_TITLE]);
  }

  for (const path of [...listRoutePaths(), '/unknown-page']) {
    await app.openLinkWithoutRestart(path);
    await expectPaywall(path);
  }
  // A start costs seconds and applies the same list of routes, so it gets one URL of each kind.
  for (const path of ['/vitals', '/medicine/unknown-id', '/legal/terms']) {
    await app.openLink(path);
    await expectPaywall(path);
  }

  await app.pressButton('Privacy policy');
  await app.selectPanelOption('Store state', 'active');
  await app.pressButton('Back');
  await expect(app.getButton('Add your first medicine')).toBeVisible();
});
