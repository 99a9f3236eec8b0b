import type { Locator } from '@playwright/test';

import { HOUR_MS } from '@/lib/core/domain/time/durations';

import type { PreviewApp } from './support/previewApp';
import { getCenter, tapTwice } from './support/taps';
import { expect, test } from './support/test';

const TAKE_METFORMIN = 'Take Metformin 500 mg, 08:00';
const TAKE_RAMIPRIL = 'Take Ramipril 5 mg, 08:00';

async function swipeFrom({ page }: PreviewApp, target: Locator, distance: number) {
  await target.hover();
  const [x, y] = await getCenter(target);
  await page.mouse.down();
  await page.mouse.move(x + distance, y, { steps: 10 });
  await page.mouse.up();
}

test('an open row shows its amount, its snooze and when the medicine was last taken', async ({ app }) => {
  await app.launch({ fixture: 'demo', now: '2026-06-10T08:00' });
  await expect(app.getButton('Snooze Metformin 500 mg, 20:00')).toBeDisabled();
  await expect(app.getText('2 tablets · with breakfast')).toBeVisible();
  await app.pressButton(TAKE_METFORMIN);
  await expect(app.getText(/^Last taken at 08:0\d$/)).toBeVisible();

  await app.pressButton('Snooze Ramipril 5 mg, 08:00');
  await expect(app.getText(/^Snoozed until 08:1\d$/)).toBeVisible();
  await expect(app.getText(/^Next reminder 08:1\d$/)).toBeVisible();
});

test('acceptance check 3: Take shows the dose as taken and progress reads 1/2, also after a reload', async ({
  app,
}) => {
  await app.launch({ fixture: 'subscribed', now: '2026-06-10T21:00' });
  await app.pressButton('Add your first medicine');
  await app.getField('Name').fill('Metformin');
  for (const name of ['Twice', 'Save', 'Back']) await app.pressButton(name);
  await expect(app.getText('Before you added this medicine')).toHaveCount(2);

  await app.pressButton('Take Metformin, 08:00');
  await app.reload();
  await expect(app.getText('1/2')).toBeVisible();
  await expect(app.getText(/^Taken at 21:0\d$/)).toBeVisible();
});

test('a double tap logs one dose, and taps on two rows log both', async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ fixture: 'demo', now: '2026-06-10T08:00' });
  const undoButtons = app.getButton(/^Undo [A-Z]/);

  await tapTwice(app, app.getButton('Take Levothyroxine 50 mcg, 07:00'));
  await expect(app.getText('1/4')).toBeVisible();
  await tapTwice(app, app.getButton('Take all 2, 08:00'));
  await expect(undoButtons).toHaveCount(3);
  await tapTwice(app, app.getButton('Undo all 2, 08:00'));
  await expect(undoButtons).toHaveCount(1);
  await tapTwice(app, app.getButton(TAKE_METFORMIN), app.getButton(TAKE_RAMIPRIL));
  await expect(undoButtons).toHaveCount(3);

  await tapTwice(app, app.getButton('Take Salbutamol 100 mcg, as needed'));
  await expect(undoButtons).toHaveCount(4);
  await app.pressButton('Undo Salbutamol 100 mcg, as needed');
  await expect(undoButtons).toHaveCount(3);

  await tapTwice(app, app.getButton('Take Metformin 500 mg, 20:00'));
  await expect(app.getText(/^You logged Metformin at 08:0\d\. Log the 20:00 dose too\?$/)).toBeVisible();
  await tapTwice(app, app.getButton('Log as taken'));
  await expect(app.getText('All done for today')).toBeVisible();
  await expect(undoButtons).toHaveCount(4);
});

test('a swipe takes or skips, and a short one presses no button', async ({ app }) => {
  await app.page.clock.install();
  await app.launch({ fixture: 'demo', now: '2026-06-10T08:00' });
  await swipeFrom(app, app.getButton('Skip Metformin 500 mg, 08:00'), 36);
  // A short swipe locks every row for the double-tap window.
  await app.page.clock.runFor(500);
  await swipeFrom(app, app.getButton('Skip Metformin 500 mg, 08:00'), 200);
  await expect(app.getText(/^Taken at/)).toBeVisible();
  await swipeFrom(app, app.getButton(TAKE_RAMIPRIL), -200);
  await expect(app.getButton('Undo Ramipril 5 mg, 08:00')).toBeVisible();
  await expect(app.getText('Skipped')).toBeVisible();
  await expect(app.getText('1/4')).toBeVisible();
});

test('a day of 30 doses opens at what is due, corrects a missed dose and rolls over', async ({ app }) => {
  await app.launch({ fixture: 'history-30-days', now: '2026-06-10T12:00' });
  for (const time of ['12:00', '18:00']) {
    await app.setTime(`2026-06-10T${time}`);
    await expect(app.getButton(`Take all 7, ${time}`)).toBeInViewport();
    await app.pressButton(`Take all 7, ${time}`);
    await expect(app.getButton(`7 taken, ${time}`)).toHaveAttribute('aria-expanded', 'false');
  }

  await app.setTime('2026-06-10T22:00');
  await app.pressButton('10 missed, 08:00');
  await app.pressButton('Change Apixaban 5 mg, 08:00');
  await app.getField('Time taken').fill('08:15');
  await app.pressButton('Save');
  await expect(app.getText('Taken at 08:15 · logged later')).toBeVisible();
  await expect(app.getText('15/30')).toBeVisible();

  await app.selectPanelOption('App state', 'background');
  await app.setTime('2026-06-11T08:05');
  await app.selectPanelOption('App state', 'active');
  await expect(app.getText('Thursday 11 June')).toBeVisible();
  await expect(app.getButton('Take all 10, 08:00')).toBeInViewport();
  await expect(app.getButton('6 earlier doses not logged')).toBeInViewport();
  await app.pressButton('6 earlier doses not logged');
  await expect(app.getButton('Take all 6, yesterday 22:00')).toBeInViewport();
  await app.pressButton('Take all 6, yesterday 22:00');
  await expect(app.getButton('Undo all 6, yesterday 22:00')).toBeVisible();
  await expect(app.getText('0/30')).toBeVisible();
});

test('a long day lists as-needed medicines first, and promises no reminder that is blocked', async ({
  app,
}) => {
  await app.launch({ fixture: 'demo' }, '/medicine/new');
  await app.getField('Name').fill('Amoxicillin');
  for (const name of ['3 times', 'Save', 'Edit']) await app.pressButton(name);
  await app.openLink('/');
  await expect(app.getButton(/^Take /).first()).toHaveAccessibleName('Take Salbutamol 100 mcg, as needed');

  await app.selectPanelOption('notifications', 'blocked');
  await expect(app.getText('Next dose 08:00')).toBeVisible();
});

test('at 320 px with 200% text, a name takes the full row width', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await app.launch({ fixture: 'demo', textScale: '2' });
  expect((await app.getText('Levothyroxine 50 mcg').boundingBox())?.width).toBeGreaterThan(280);
});

test('a week with 12 medicines takes one tap per dose time, without scrolling', async ({ app, page }) => {
  await page.clock.install();
  await app.launch({ fixture: 'history-30-days', now: '2026-06-10T07:00' });
  let currentHour = 7;
  for (let dayIndex = 0; dayIndex < 7; dayIndex += 1) {
    for (const [hour, doseCount] of [
      [8, 10],
      [12, 7],
      [18, 7],
      [22, 6],
    ] as const) {
      await page.clock.fastForward(((hour - currentHour + 24) % 24) * HOUR_MS);
      currentHour = hour;
      const takeAllButton = app.getField(`Take all ${doseCount}, ${String(hour).padStart(2, '0')}:00`);
      await expect(app.getText(`${doseCount} doses due now`)).toBeVisible();
      await expect(takeAllButton).toBeInViewport({ ratio: 1 });
      await takeAllButton.click();
      await page.clock.fastForward(500);
    }
    await expect(app.getText('30/30')).toBeVisible();
  }
  await expect(app.getText('Tuesday 16 June')).toBeVisible();
});

test('travel shows both choices, and a switch stays available after keeping the old time', async ({
  app,
}) => {
  await app.launch({ fixture: 'demo', zone: 'America/Los_Angeles', now: '2026-06-10T01:00' });
  await app.selectPanelOption('Time zone', 'Europe/Berlin');
  await expect(app.getText('Your phone is on Berlin time')).toBeInViewport();
  await expect(app.getText('Tomorrow, 08:00 · 15 hours later').first()).toBeVisible();
  await expect(app.getText('Tomorrow, 05:00 · 12 hours later')).toBeVisible();
  await expect(app.getText('Keeps its old time, today at 17:00')).toBeVisible();
  await expect(app.getText('Left out today at 20:00')).toBeVisible();
  await expect(app.screen.getByRole('heading', { name: '17:00 08:00 Los Angeles time' })).toBeVisible();

  await app.pressButton('Keep Los Angeles time');
  await expect(app.getText('Reminders follow Los Angeles time')).toBeVisible();
  await expect(app.getText('0 of 4 taken on Wednesday, Los Angeles time')).toBeVisible();
  await app.pressButton('Change the time that reminders follow');
  await app.pressButton('Switch to local time');
  await expect(app.getText(/^(Reminders follow|0 of .*) Los Angeles time/)).toHaveCount(0);
  await expect(app.getButton(/^Take Metformin/)).toHaveAccessibleName('Take Metformin 500 mg, 17:00');
});

test('answering a long travel prompt returns Today to the doses that are due', async ({ app }) => {
  await app.launch({ fixture: 'history-30-days', now: '2026-06-10T12:05' });
  await app.selectPanelOption('Time zone', 'America/Los_Angeles');
  await app.pressButton('Keep Berlin time');
  await expect(app.getButton('Take all 7, 03:00')).toBeInViewport();
});
