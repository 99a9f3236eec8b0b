import { tapTwice } from './support/taps';
import { expect, test } from './support/test';

test('the second tap of a double tap does not reach the next screen or dialog', async ({ app, page }) => {
  const dialog = app.screen.getByRole('dialog');
  await page.clock.install();
  await app.launch({ fixture: 'subscribed' }, '/more');

  await tapTwice(app, app.getButton(/^Settings/));
  await expect(page).toHaveURL('/settings');
  await expect(dialog).toBeHidden();

  await tapTwice(app, app.getButton(/^Default snooze/));
  await tapTwice(app, dialog.getByRole('radio', { name: '30 minutes' }));
  await expect(app.getButton(/^Default snooze/)).toContainText('30 minutes');
  await expect(app.screen.getByRole('switch', { name: 'Hide medicine names' })).not.toBeChecked();

  await tapTwice(app, app.getButton(/^Backup and export/));
  await tapTwice(app, app.getButton('Back'));
  await expect(page).toHaveURL('/settings');
  await app.pressButton('Back');
  await expect(app.getButton(/^Reports/)).toBeVisible();
});
