import { selectRadio } from './support/medicines';
import type { PreviewApp } from './support/previewApp';
import { expect, test } from './support/test';

/** Returns the figure that has `caption`. Its text is the value followed by its captions. */
function getFigure(app: PreviewApp, caption: string | RegExp) {
  return app.getText(caption).locator('..');
}

test('acceptance check 9: three full days and a missed one give a streak of 0 and 75%', async ({ app }) => {
  await app.launch({ fixture: 'subscribed' }, '/progress');
  await app.pressButton('Add a medicine');
  await app.getField('Name').fill('Metformin');
  await app.pressButton('Twice');
  await app.pressButton('Save');
  await expect(app.getText('No doses yet').first()).toBeVisible();
  await app.pressButton('Back');

  await app.openTab('Today');
  for (const dayNumber of [1, 2, 3]) {
    await app.setTime(`2026-06-${9 + dayNumber}T19:30`);
    await app.pressButton('Take Metformin, 08:00');
    await app.pressButton('Take Metformin, 20:00');
    await expect(app.getText(`${dayNumber}-day streak`)).toBeVisible();
  }
  await expect(app.getText('All done for today')).toBeVisible();
  await app.setTime('2026-06-14T12:00');
  await expect(app.getText(/-day streak/)).toBeHidden();

  await app.openTab('Progress');
  await expect(getFigure(app, '6 of 8 doses taken')).toHaveText(/^75%.*2\smissed$/);
  await expect(getFigure(app, 'day streak')).toHaveText(/^0day streakYour best is\s3$/);

  await test.step('correcting the day from the calendar updates every figure', async () => {
    await app.pressButton(/^Saturday,? 13 June, 0 of 2 taken/);
    for (const expectedCounts of ['1 of 2 taken · 1 missed', '2 of 2 taken']) {
      await app
        .getButton(/^Metformin.*Missed/)
        .first()
        .click();
      await app.pressButton('Save');
      await expect(app.getText(expectedCounts)).toBeVisible();
    }
    await app.pressButton('Back');
    await expect(getFigure(app, '8 of 8 doses taken')).toHaveText(/^100%/);
    await app.pressButton(/^Metformin.*8 of 8 taken/);
    await expect(getFigure(app, 'taken in 30 days')).toHaveText(/^100%/);
    await expect(getFigure(app, 'day streak')).toHaveText(/^4day streak/);
  });
});

test('Progress has selectable bars with a text summary, a pattern and a calendar of all history', async ({
  app,
}) => {
  await app.launch({ fixture: 'demo' }, '/progress');
  await expect(
    app.screen.getByRole('img', { name: /each month, July 2025 to June 2026\. March 2026: \d+%/ }),
  ).toBeVisible();
  await selectRadio(app, '90 days');
  await expect(app.getText(/^Most missed doses are at 20:00: \d+\sof\s\d+$/)).toBeVisible();

  const chart = app.screen.getByRole('img', { name: /each week, 13 Mar to 10 Jun/ });
  await expect(chart.locator('canvas')).toBeVisible();
  await chart.locator('..').click({ position: { x: 5, y: 30 } });
  await expect(app.getText(/^13 Mar to 18 Mar · \d+%$/)).toBeVisible();
  await app.pressButton('Next week');
  await expect(app.getText(/^19 Mar to 25 Mar · \d+%$/)).toBeVisible();

  await test.step('the bar of an unfinished day has its open doses and no percentage', async () => {
    await app.openTab('Today');
    await app.pressButton(/^Take Levothyroxine/);
    await app.openTab('Progress');
    await selectRadio(app, '7 days');
    await expect(app.getText('Last 7 days')).toHaveCount(3);
    const dailyChart = app.screen.getByRole('img', { name: /each day, 4 Jun to 10 Jun/ });
    await dailyChart.locator('..').click({ position: { x: 340, y: 30 } });
    await expect(app.getText(/^Wed,? 10 June$/)).toBeVisible();
    await expect(app.getText('1 of 4 taken · 3 not logged yet')).toBeVisible();
  });

  await expect(app.getButton('Next month')).toBeDisabled();
  await app.pressButton('June 2026, Choose a month');
  await expect(app.getButton('February 2026')).toBeDisabled();
  await app.pressButton('March 2026');
  await expect(app.getButton('Previous month')).toBeDisabled();
  await app.pressButton(/ 11 March, No doses$/);
  await expect(app.getText('No doses on this day')).toBeVisible();
});
