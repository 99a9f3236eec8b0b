/** Writes the README's screenshots from the `demo` fixture. */
import { test } from '@/test/e2e/support/test';

test('capture the README screenshots', async ({ app, page }) => {
  const captureScreen = (name: string): Promise<unknown> =>
    page.screenshot({ path: `docs/screenshots/${name}.png`, style: '.panel-toggle { display: none }' });
  const waitForCharts = async (): Promise<void> => {
    await page.locator('canvas').filter({ visible: true }).first().waitFor();
    await page.waitForTimeout(1_000);
  };

  await app.launch({ fixture: 'demo', now: '2026-06-18T07:04', reminders: 'visible' });
  await app.pressButton(/^Take Levothyroxine/);
  await app.getText('Taken at 07:04').waitFor();
  await app.pressPanelButton('Jump to next reminder');
  const stopButton = app.systemUi.getByRole('button', { name: 'Stop ringing' });
  await stopButton.waitFor();
  await captureScreen('alarm');

  await stopButton.click();
  await app.openLink('/?reminders=hidden');
  await captureScreen('today');

  await app.openTab('Progress');
  await waitForCharts();
  await captureScreen('progress');

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openTab('Vitals');
  await app.pressButton(/^Blood pressure/);
  await waitForCharts();
  await captureScreen('vitals');
});
