import axe from 'axe-core';

import { MIN_TOUCH_SIZE } from '@/lib/theme/layout';

import { listLayoutViolations } from './layoutViolations';
import type { PreviewApp } from './previewApp';
import { expect } from './test';

/** At 200% all text counts as large, so the ratio for normal text is applied to large text too. */
const CONTRAST_CHECK = {
  'color-contrast': { options: { contrastRatio: { normal: { expected: 4.5 }, large: { expected: 4.5 } } } },
};

async function listAxeViolations({ page }: PreviewApp, runOptions: axe.RunOptions = {}) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(
    async (options) => {
      const { violations } = await window.axe.run('#root', options);
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    },
    { checks: CONTRAST_CHECK, resultTypes: ['violations'], selectors: false, iframes: false, ...runOptions },
  );
}

async function toggleColorScheme({ page, screen }: PreviewApp) {
  const main = screen.locator('[role=main]');
  const backgroundColor = await main.evaluate((element) => getComputedStyle(element).backgroundColor);
  // react-native-web can miss a change that coincides with a render.
  await expect(async () => {
    const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
    await page.emulateMedia({ colorScheme: isDark ? 'light' : 'dark' });
    await expect(main).not.toHaveCSS('background-color', backgroundColor, { timeout: 2_000 });
  }).toPass();
}

/** Checks the layout and every axe-core rule, then the contrast in the other colour scheme. */
export async function auditScreen(app: PreviewApp, screenName: string) {
  await app.page.evaluate(() => document.fonts.ready);
  const violations = [
    ...(await app.screen.evaluate(listLayoutViolations, MIN_TOUCH_SIZE)),
    ...(await listAxeViolations(app)),
  ];
  await toggleColorScheme(app);
  violations.push(...(await listAxeViolations(app, { runOnly: ['color-contrast'] })));
  expect.soft(violations, screenName).toEqual([]);
}
