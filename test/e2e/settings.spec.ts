import appConfig from '@/app.json';

import { expect, test } from './support/test';

test('Settings keeps its preferences, applies the default snooze and shows the version', async ({ app }) => {
  const getSwitch = (name: string) => app.screen.getByRole('switch', { name });
  await app.launch({ fixture: 'subscribed' }, '/more');
  await app.pressButton(/^Settings/);
  await app.pressButton(/^Default snooze/);
  await app.screen.getByRole('radio', { name: '30 minutes' }).click();
  await getSwitch('Repeat reminders').click();
  await getSwitch('Hide medicine names').click();

  await app.reload();
  await expect(getSwitch('Repeat reminders')).not.toBeChecked();
  await expect(getSwitch('Hide medicine names')).toBeChecked();
  await expect(app.getText(appConfig.expo.version)).toBeVisible();
  await app.openLink('/medicine/new');
  await expect(app.getText(/snooze 30 minutes/)).toBeVisible();
});
