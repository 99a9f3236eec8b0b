import { extractText } from 'unpdf';

import type { PreviewApp } from './support/previewApp';
import { expect, test } from './support/test';

const READING_ROW_PATTERN = /2026 \d+:\d\d /g;

/** Presses "Share PDF", prints the shared document with Chromium and returns the text of each sheet. */
async function printReport(app: PreviewApp) {
  await app.pressButton('Share PDF');
  const html = await app.page.locator('#print-frame').getAttribute('srcdoc');
  const printPage = await app.page.context().newPage();
  await printPage.setContent(html ?? '');
  const pdfBytes = await printPage.pdf({ preferCSSPageSize: true });
  const sheets = (await extractText(new Uint8Array(pdfBytes))).text.map((text) => text.replace(/\s+/g, ' '));
  // A page that overflows its sheet shifts the page numbers.
  expect(sheets.map((text) => text.match(/Page \d+ of \d+/)?.[0])).toEqual(
    sheets.map((_, sheetIndex) => `Page ${sheetIndex + 1} of ${sheets.length}`),
  );
  return sheets;
}

async function countSelectedReadings(app: PreviewApp) {
  // The list renders only the rows near the viewport.
  await app.page.setViewportSize({ width: 390, height: 2000 });
  await expect(app.screen.getByRole('checkbox', { name: 'Heart rate' })).toBeVisible();
  const labels = await app.screen
    .getByRole('checkbox', { checked: true })
    .getByText(/^\d+\sreadings?$/)
    .allTextContents();
  return labels.reduce((total, label) => total + Number.parseInt(label), 0);
}

test('acceptance check 10: a 30-day PDF holds adherence, charts and readings, without network traffic', async ({
  app,
  context,
}) => {
  await app.launch({ fixture: 'demo' }, '/more');
  await app.pressButton(/^Reports/);
  await app.getField('Name on the report (optional)').fill('Zoë <Patient>');
  await app.screen.getByRole('checkbox', { name: 'Heart rate' }).uncheck();
  const readingCount = await countSelectedReadings(app);

  const requestUrls: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  await app.getButton('Create PDF').dblclick({ delay: 30 });
  const preview = app.screen.getByTitle('Report preview').contentFrame();
  await expect(
    preview.getByRole('img', { name: 'Target: 110–135 over 65–85 mmHg' }).locator('rect'),
  ).toHaveCount(2);
  await expect(app.page.locator('#print-frame')).toHaveCount(0);

  const sheets = await printReport(app);
  expect(sheets[0]).toContain('Zoë <Patient> 12 May 2026 – 10 Jun 2026 (30 days)');
  expect(sheets[0]).toMatch(/self-reported\. .* gives no medical advice/);
  expect(sheets[0]).toContain('Medicine Strength Schedule Taken Skipped Missed Adherence');
  for (const label of ['Levothyroxine 50 mcg', 'Metformin 500 mg', 'Ramipril 5 mg']) {
    expect(sheets[0]).toMatch(new RegExp(`${label} Every day [^%]* \\d+ \\d+ \\d+ \\d+%`));
  }
  const text = sheets.join(' ');
  expect(text).toContain('Blood pressure Target: 110–135 over 65–85 mmHg. 15 readings');
  expect(text.match(READING_ROW_PATTERN)).toHaveLength(readingCount);
  expect(text).not.toContain('Heart rate');
  expect(requestUrls).toEqual([]);
});

test('a 90-day report of 12 medicines on Letter paper lists every medicine on page one and every reading', async ({
  app,
}) => {
  await app.launch({ fixture: 'history-1-year', locale: 'en-US' }, '/reports');
  await app.screen.getByRole('radio', { name: '90 days' }).check();
  const readingCount = await countSelectedReadings(app);
  await app.pressButton('Create PDF');

  const sheets = await printReport(app);
  expect(sheets[0]?.match(/ \d+ \d+ \d+ \d+%/g)).toHaveLength(12);
  expect(readingCount).toBeGreaterThan(450);
  expect(sheets.join(' ').match(READING_ROW_PATTERN)).toHaveLength(readingCount);
});
