import { LONG_NAME_IDS } from '@/dev/fixtures/longNames';

import { listRoutePaths } from './support/routes';
import { getCenter, tapRepeatedly } from './support/taps';
import { expect, test } from './support/test';

/** The tabs, and the routes that redirect a subscriber to Today. */
const ROOT_PATH = /^\/(|medicines|progress|vitals|more|home|paywall|onboarding.*)$/;

test('Back leads from every route to a tab, and a link to a missing record says so', async ({ app }) => {
  await app.launch({ fixture: 'subscribed' });

  for (const path of listRoutePaths().filter((routePath) => !ROOT_PATH.test(routePath))) {
    await app.openLinkWithoutRestart(path);
    await expect(app.page).toHaveURL(path.replace('/reports/preview', '/reports'));
    await expect(app.getButton('Back'), path).toBeVisible();
    await expect(app.getText('This is no longer here'), path).toHaveCount(
      /unknown-id|not-found/.test(path) ? 1 : 0,
    );
    await app.activateButton('Back');
    await expect(app.screen.getByRole('tablist'), path).toBeVisible();
  }
});

test('typed text survives the browser’s Back, a reminder’s link and a lapse', async ({ app, page }) => {
  await app.launch({ fixture: 'demo', now: '2026-06-10T07:50', reminders: 'visible' }, '/medicines');
  for (const buttonName of [/^Metformin/, 'Edit', /^20:00/]) await app.activateButton(buttonName);
  const instructionField = app.getField('Instruction (optional)');
  await instructionField.fill('after supper');

  await page.evaluate(() => history.back());
  await app.activateButton('Keep editing');
  await expect(page).toHaveURL(/\/edit$/);

  await app.pressPanelButton('Jump to next reminder');
  await app.systemUi.getByRole('button', { name: /^Choose/ }).click();
  await app.activateButton('Keep editing');

  await app.selectPanelOption('Store state', 'expired');
  await expect(instructionField).toHaveValue('after supper');
  await app.activateButton('Done');
  await app.activateButton('Save');
  await expect(app.getText('Subscription ended')).toBeVisible();
  await app.activateButton('Subscribe');
  await expect(app.getText(/after supper/)).toBeVisible();
});

const SAVE_CASES = [
  {
    path: '/medicine/new',
    buttonNames: ['Twice'],
    fields: { Name: 'Aspirin' },
    expectedText: '08:00 · 20:00',
  },
  {
    path: '/medicines',
    buttonNames: [/^Aspirin/, 'Edit'],
    fields: { 'Notes (optional)': 'Round' },
    expectedText: 'Round',
  },
  {
    path: '/progress/day/2026-06-09',
    buttonNames: [/Levothyroxine/],
    fields: { 'Time taken': '07:41' },
    expectedText: /07:41/,
  },
  {
    path: '/medicines',
    buttonNames: [/^Salbutamol/, /Taken as needed/],
    fields: { 'Time taken': '03:17' },
    expectedText: /03:17/,
  },
  {
    path: '/vitals/weight',
    buttonNames: ['Add a reading'],
    fields: { 'Weight (kg)': '70', 'Note (optional)': 'Barefoot' },
    expectedText: /Barefoot/,
  },
  {
    path: '/vitals/weight',
    buttonNames: [/Barefoot/],
    fields: { 'Note (optional)': 'In shoes' },
    expectedText: /In shoes/,
  },
  {
    path: '/vitals/manage',
    buttonNames: ['Add your own vital'],
    fields: { Name: 'Pain' },
    expectedText: 'Pain',
  },
  {
    path: '/vitals/manage',
    buttonNames: ['Edit Pain'],
    fields: { Name: 'Knee pain' },
    expectedText: 'Knee pain',
  },
  {
    path: '/sharing/profiles/new',
    buttonNames: [],
    fields: { 'Who is this for?': 'My son', 'Your name': 'Dad' },
    expectedText: 'My son',
  },
  {
    path: `/sharing/profiles/${LONG_NAME_IDS.profile}`,
    buttonNames: ['Edit'],
    fields: { 'Who is this for?': 'Clinic' },
    expectedText: 'Clinic',
  },
];

test('repeated taps on every Save store one record and reach nothing else', async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ fixture: 'long-names' }, '/more');

  for (const { path, buttonNames, fields, expectedText } of SAVE_CASES) {
    await app.openLinkWithoutRestart(path);
    for (const buttonName of buttonNames) await app.activateButton(buttonName);
    for (const [label, value] of Object.entries(fields)) await app.getField(label).fill(value);
    expect(await tapRepeatedly(app, app.getButton('Save')), path).toEqual(['Save']);
    await expect(app.getButton('Save'), path).toBeHidden();
    await expect(app.getText(expectedText), path).toHaveCount(1);
  }

  await test.step('a touch that arrives before the previous tap has rendered starts no press', async () => {
    await app.openLinkWithoutRestart('/more');
    const tab = app.screen.getByRole('tab', { name: 'More' });
    await tab.evaluate(
      (element: HTMLElement, [clientX, clientY]) => {
        element.click();
        element.dispatchEvent(new MouseEvent('mousedown', { bubbles: true, buttons: 1, clientX, clientY }));
      },
      await getCenter(tab),
    );
    await page.clock.runFor(100);
    expect(await tab.evaluate((element) => getComputedStyle(element).opacity)).toBe('1');
  });
});
