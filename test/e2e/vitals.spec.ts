import { COLOR_SCHEMES } from '@/lib/theme/colors';

import { expect, test } from './support/test';

/** Returns the first and last canvas rows that contain `hexColor`, or an empty array. */
function findColorRows(canvas: HTMLCanvasElement, hexColor: string) {
  const { width, height } = canvas;
  const pixels = new DataView(
    (canvas.getContext('2d') as CanvasRenderingContext2D).getImageData(0, 0, width, height).data.buffer,
  );
  const rgba = Number.parseInt(`${hexColor.slice(1)}ff`, 16);
  const rows: number[] = [];
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex += 1) {
    if (pixels.getUint32(4 * pixelIndex) === rgba)
      rows[rows.length === 0 ? 0 : 1] = Math.floor(pixelIndex / width);
  }
  return rows;
}

test('acceptance check 7: blood pressure 120/130 is rejected', async ({ app }) => {
  await app.launch({ fixture: 'subscribed' }, '/vitals');
  await app.pressButton('Add a reading');
  const [systolic, diastolic] = [app.getField('Systolic (mmHg)'), app.getField('Diastolic (mmHg)')];
  await expect(systolic).toBeFocused();
  await expect(systolic).toHaveAttribute('inputmode', 'decimal');
  await systolic.fill('120');
  await diastolic.fill('130');
  await app.pressButton('Save');
  await expect(app.getText('Diastolic must be below systolic.')).toBeVisible();
  await expect(diastolic).toHaveValue('130');

  await systolic.fill('190');
  await expect(app.getText('Diastolic must be below systolic.')).toBeHidden();
  await app.getField('Time').fill('09:00');
  await expect(app.getText(/^This time is in the future/)).toBeVisible();
  await app.getField('Time').fill('06:30');
  await app.getButton('Save').dblclick({ delay: 30 });
  await expect(app.getButton('Blood pressure 190/130 mmHg Today, 06:30')).toBeVisible();
});

test('acceptance check 8: a custom reading is charted outside its target band', async ({ app }) => {
  await app.launch({ fixture: 'subscribed' }, '/vitals');
  await app.pressButton('Manage vitals');
  await app.pressButton('Add your own vital');
  await app.getField('Name').fill('Peak flow');
  await app.getField('Unit (optional)').fill('L/min');
  await app.getField('Target: From (L/min)').fill('400');
  await app.getField('Target: To (L/min)').fill('600');
  await app.getButton('Save').dblclick({ delay: 30 });
  await expect(app.getText('Target: 400–\u2060600 L/min')).toBeVisible();
  await app.pressButton('Back');
  await app.pressButton(/^Peak flow/);
  await app.pressButton('Add a reading');
  await app.getField('Peak flow (L/min)').fill('350');
  await app.pressButton('Save');

  const canvas = app.screen
    .getByRole('img', { name: '1 reading: 350 L/min. 1 outside the target.' })
    .locator('canvas');
  const { warning, actionContainer } = COLOR_SCHEMES.light;
  await expect(async () => {
    const [markerTop] = await canvas.evaluate(findColorRows, warning);
    const [, bandBottom = NaN] = await canvas.evaluate(findColorRows, actionContainer);
    expect(markerTop).toBeGreaterThan(bandBottom);
  }).toPass({ timeout: 10_000 });
  await expect(app.getButton(/^350 L\/min Today, .* Outside target$/)).toBeVisible();

  await test.step('the document order of the readings is their visual order', async () => {
    await app.setTime('2026-06-10T09:00');
    await app.pressButton(/^Add/);
    await app.getField('Peak flow (L/min)').fill('450');
    await app.pressButton('Save');
    await expect(app.getButton(/^\d+ L\/min/)).toHaveText([/^450/, /^350/]);
  });

  await app.pressButton('Change the target');
  await expect(app.getField('Unit (optional)')).not.toBeEditable();
  await app.pressButton('Delete vital');
  await expect(app.getText(/^Its 2 readings will be deleted too/)).toBeVisible();
  await app.pressButton('Delete');
  await expect(app.getText('Weight')).toBeVisible();
  await expect(app.getText('Peak flow')).toBeHidden();
});

test('a reading follows the unit setting, and can be edited and deleted', async ({ app }) => {
  await app.launch({ fixture: 'subscribed' }, '/vitals');
  await app.pressButton('Add a reading');
  await app.pressButton(/^Vital/);
  await app.screen.getByRole('radio', { name: 'Weight' }).click();
  await expect(app.getField('Weight (kg)')).toBeFocused();
  await app.screen.getByRole('radio', { name: 'lb' }).click();
  await expect(app.getText(/^Once saved, it is shown in kg\./)).toBeVisible();
  await app.screen.getByRole('radio', { name: 'kg' }).click();
  await app.getField('Weight (kg)').fill('71,2');
  await app.pressButton('Save');

  await app.openTab('More');
  await app.pressButton(/^Settings/);
  await app.screen.getByRole('radio', { name: 'lb' }).click();
  await app.pressButton('Back');
  await app.openTab('Vitals');
  await app.pressButton(/^Weight 157\.0 lb/);
  await app.pressButton(/^157\.0 lb/);
  await expect(app.getField('Weight (lb)')).not.toBeFocused();
  const readingUrl = app.page.url();
  await app.getField('Weight (lb)').fill('156');
  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await app.pressButton('Save');

  await app.pressButton(/^156\.0 lb/);
  await app.pressButton('Delete reading');
  await app.pressButton('Delete');
  await expect(app.getText('Add your first reading to start the chart.')).toBeVisible();
  await app.openLink(readingUrl);
  await expect(app.getText('This is no longer here')).toBeVisible();
});
