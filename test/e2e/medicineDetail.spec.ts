import { openMedicine, selectRadio } from './support/medicines';
import { expect, test } from './support/test';

test('a medicine can be paused, resumed, archived, restored and deleted', async ({ app }) => {
  await app.launch({ fixture: 'demo' });
  await app.pressButton('Take Ramipril 5 mg, 08:00');
  await openMedicine(app, 'Ramipril');
  await app.pressButton('Pause');
  await app.pressButton('Pause medicine');
  await app.pressButton('Edit');
  await selectRadio(app, 'Certain days');
  await app.screen.getByRole('checkbox', { name: 'Thursday' }).click();
  await app.pressButton('Save');
  await app.pressButton('Resume');
  await app.pressButton('Keep it');
  await expect(app.getText(/Next dose tomorrow at 08:00/)).toBeVisible();
  const detailPath = new URL(app.page.url()).pathname;

  await app.pressButton('Delete');
  await app.pressButton('Archive and keep history');
  await expect(app.getButton(/^Metformin/)).toBeVisible();
  await expect(app.getButton(/^Ramipril/)).toBeHidden();
  await app.pressButton(/^Archived medicines/);
  await app.pressButton(/^Ramipril/);
  await expect(app.getButton(/^Yesterday, 08:00 Taken/)).toBeVisible();
  await app.pressButton('Restore');
  await app.pressButton('Keep it');

  await app.pressButton('Delete');
  await app.getButton('Delete with all its doses').dblclick();
  await app.pressButton('Delete for good');
  await expect(app.getText('No archived medicines')).toBeVisible();
  await app.openLink(detailPath);
  await expect(app.getText('This is no longer here')).toBeVisible();
});

test('history scrolls to the first dose, which can be corrected', async ({ app }) => {
  await app.launch({ fixture: 'history-30-days' }, '/medicines');
  await openMedicine(app, 'Atorvastatin');
  const firstDose = app.getButton(/^Mon 11 May, 22:00/);
  await app.getText('History').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, 5000);
    await expect(firstDose).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 20_000 });

  await firstDose.click();
  await selectRadio(app, 'Missed');
  await app.pressButton('Save');
  await expect(firstDose).toContainText('Missed');
  await firstDose.dblclick();
  await app.getField('Day taken').fill('2026-06-11');
  await app.pressButton('Save');
  await expect(app.getText(/^This time is in the future/)).toBeVisible();
  await app.getField('Day taken').fill('2026-05-11');
  await app.getField('Time taken').fill('22:15');
  await app.pressButton('Save');
  await expect(firstDose).toContainText('Taken at 22:15 · logged later 20 mg · 1 tablet');
});

test('an as-needed dose can be corrected and removed', async ({ app }) => {
  await app.launch({ fixture: 'demo' });
  await app.pressButton(/^Take Salbutamol/);
  await openMedicine(app, 'Salbutamol');
  await app.pressButton(/^Today, 07:0\d Taken as needed 100 mcg · 2 puffs/);
  await app.getField('Time taken').fill('06:05');
  await app.pressButton('Save');
  await app.pressButton(/^Today, 06:05/);
  await app.pressButton('Remove this dose');
  await expect(app.getText('Remove this dose?')).toBeVisible();
  await app.pressButton('Remove this dose');
  await expect(app.getText('Today, 06:05')).toBeHidden();
});
