import { expect, test } from './support/test';

test('acceptance check 12: in airplane mode a medicine and a reading save, and the lookup is unavailable', async ({
  app,
}) => {
  await app.launch({ fixture: 'subscribed' });
  await app.pressButton('Add your first medicine');
  await app.getField('Name').fill('met');
  await app.pressButton('Look up');
  await app.pressButton('Metoprolol');
  await expect(app.getField('Name')).toHaveValue('Metoprolol');

  await app.selectPanelOption('Network', 'airplane mode');
  await app.getField('Name').fill('Metformin');
  await app.pressButton('Look up');
  await expect(app.getText('Lookup unavailable offline')).toBeVisible();
  await app.pressButton('Twice');
  await app.pressButton('Save');
  await expect(app.getButton('Edit')).toBeVisible();

  await app.openLink('/vitals');
  await app.pressButton('Add a reading');
  await app.getField('Systolic (mmHg)').fill('120');
  await app.getField('Diastolic (mmHg)').fill('80');
  await app.pressButton('Save');
  await expect(app.getButton(/^Blood pressure 120\/80/)).toBeVisible();
  await app.openTab('Today');
  await expect(app.getButton(/^Take Metformin/)).toHaveCount(2);
});
