import { changeTime, openMedicine, selectRadio } from './support/medicines';
import { expect, test } from './support/test';

test('acceptance check 2: Metformin at 08:00 and 20:00 gives two pending doses on Today', async ({ app }) => {
  await app.launch({ fixture: 'subscribed' }, '/medicines');
  await app.pressButton('Add medicine');
  await app.getField('Name').fill('  Metformin ');
  await app.pressButton('Twice');
  await expect(app.getText('First reminder today at 08:00')).toBeVisible();
  await app.getButton('Save').dblclick();
  await expect(app.getText('08:00 · 20:00')).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getButton(/^Metformin/)).toHaveCount(1);
  await app.openTab('Today');
  await expect(app.getButton(/^Take Metformin/)).toHaveCount(2);
  await expect(app.getText('0/2')).toBeVisible();

  await test.step('the document order of the list is its visual order', async () => {
    await app.openTab('Medicines');
    await app.pressButton('Add medicine');
    await app.getField('Name').fill('Aspirin');
    await app.pressButton('Once');
    await app.pressButton('Save');
    await expect(app.getButton('Edit')).toBeVisible();
    await app.pressButton('Back');
    await expect(app.getButton(/Every day/)).toHaveText([/^Aspirin/, /^Metformin/]);
  });
});

test('the form shows each error beside its field, keeps the input and saves every setting', async ({
  app,
}) => {
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.launch({ fixture: 'demo' }, '/medicines');
  await app.pressButton('Add medicine');
  await selectRadio(app, 'Certain days');
  await app.getField('Notes (optional)').fill('x'.repeat(2001));
  await app.pressButton('Save');
  await expect(app.getText('Enter the medicine’s name.')).toBeInViewport();

  await app.getField('Name').fill('metformin');
  await app.getField('Strength (optional)').fill('500mg');
  await app.getField('Notes (optional)').scrollIntoViewIfNeeded();
  await app.pressButton('Save');
  await expect(app.getText('Choose at least one day.')).toBeInViewport();
  for (const name of ['Friday', 'Monday']) await app.screen.getByRole('checkbox', { name }).click();

  await app.pressButton('Add a time');
  await selectRadio(app, '07:00');
  await app.getField('Amount (optional)').fill('2  tablets');
  await app.getField('Instruction (optional)').fill('with breakfast');
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await app.pressButton('Done');
  await app.pressButton('Add a time');
  await app.getField('Time').fill('07:00');
  await app.pressButton('Done');
  await expect(app.getText(/already has a dose at that time/)).toBeVisible();
  await app.pressButton('Close');
  await app.pressButton('Discard');

  await app.pressButton(/^Starts today/);
  await app.screen.getByRole('switch', { name: 'Has an end date' }).click();
  await app.getField('Start date').fill('2026-06-20');
  await expect(app.getText('The last day cannot be before the start date.')).toBeVisible();
  await app.getField('Last day').fill('2026-07-31');
  await app.pressButton('Done');
  await app.pressButton(/^Tone and snooze/);
  await selectRadio(app, 'Wren song');
  await selectRadio(app, '15 min');
  await app.pressButton('Done');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await app.getField('Name').scrollIntoViewIfNeeded();
  await app.pressButton('Save');
  await expect(app.getText('Use at most 2,000 characters. This has 2,001.')).toBeInViewport();
  await expect(app.getField('Notes (optional)')).toHaveValue('x'.repeat(2001));
  await app.getField('Notes (optional)').fill('From the clinic');
  await app.pressButton('Save');
  await expect(app.getText('You already have Metformin 500 mg')).toBeVisible();
  await app.pressButton('Keep both');

  await expect(app.getText('Every Mon, Fri')).toBeVisible();
  await app.reload();
  await expect(app.getText('07:00, 2 tablets, with breakfast Next dose Mon 22 June at 07:00')).toBeVisible();
  await expect(app.getText('Last day Fri 31 July')).toBeVisible();
  await expect(app.getText(/^Wren song · snooze 15 minutes/)).toBeVisible();
  await expect(app.getText('From the clinic')).toBeVisible();
});

test('an edit shows its outcome for today and asks about two close doses', async ({ app }) => {
  await app.launch({ fixture: 'demo', now: '2026-06-10T20:05' }, '/medicines');
  await openMedicine(app, 'Metformin');
  await app.pressButton(/^Today, 20:00/);
  await app.pressButton('Save');
  await app.pressButton('Edit');
  await app.pressButton(/^20:00/);
  await app.getField('Time').fill('21:00');
  await app.getButton('Done').dblclick({ delay: 30 });
  await expect(app.getText('Today’s 20:00 dose is already logged. 21:00 starts tomorrow.')).toBeInViewport();
  await app.getButton('Remove 08:00').dblclick();
  await changeTime(app, '21:00', '00:30');
  await selectRadio(app, 'Other');
  await app.getField('Every how many days?').fill('1');
  await app.pressButton('Save');
  await expect(
    app.getText(/You took a dose today at 20:0\d\.\s+A new dose would be due tomorrow at 00:30/),
  ).toBeVisible();
  await app.pressButton('Start with the one after');
  await expect(app.getText(/Next dose Fri 12 June at 00:30/)).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getText('Every day · 00:30')).toBeVisible();
});
