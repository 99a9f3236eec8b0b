import type { Locator } from '@playwright/test';
import axe from 'axe-core';

import { GUTTER, MIN_TOUCH_SIZE } from '@/lib/theme/layout';

import { listLayoutViolations } from './layoutViolations';
import type { PreviewApp } from './previewApp';
import { expect } from './test';

const AXE_OPTIONS = {
  // At 200% all text counts as large, so the ratio for normal text is applied to large text too.
  checks: {
    'color-contrast': { options: { contrastRatio: { normal: { expected: 4.5 }, large: { expected: 4.5 } } } },
  },
  resultTypes: ['violations'],
  selectors: false,
  iframes: false,
  // Only the rules for autoplay and orientation locks read preloaded assets.
  preload: false,
};

/** axe-core does not rate text that is scrolled out of view. */
const CONTRAST_VIEWPORT_HEIGHT = 5_000;

/** The results of `listColorStacks` whose contrast this worker has checked in both color schemes. */
const checkedColorStacks = new Set<string>();

/** Returns the color of each reachable text and input, joined with the backgrounds and opacities behind it. */
function listColorStacks(root: Element) {
  // axe-core does not rate icon glyphs or single characters.
  const isRatedText = (text?: string) => /\w.*\w/.test(text ?? '');
  return [...root.querySelectorAll('*')]
    .filter(
      (element) =>
        isRatedText(element.value) || [...element.childNodes].some((node) => isRatedText(node.nodeValue)),
    )
    .filter((element) => element.checkVisibility() && !element.closest('[inert]'))
    .map((element) => {
      const layers = [getComputedStyle(element).color];
      for (let ancestor = element; ancestor !== root; ancestor = ancestor.parentElement) {
        const { backgroundColor, opacity } = getComputedStyle(ancestor);
        if (opacity !== '1') layers.push(opacity);
        const isCovered = layers.slice(1).some((layer) => layer.startsWith('rgb('));
        if (!isCovered && backgroundColor !== 'rgba(0, 0, 0, 0)') layers.push(backgroundColor);
      }
      return layers.join();
    });
}

async function listAxeViolations(root: Locator, runOptions: axe.RunOptions) {
  if (!(await root.page().evaluate(() => 'axe' in window))) await root.page().evaluate(axe.source);
  return root.evaluate(
    async (element, options) => {
      const { violations } = await window.axe.run(element, options);
      return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    },
    { ...AXE_OPTIONS, ...runOptions },
  );
}

/** Checks the layout of `root` and the axe-core rules, in the current color scheme. */
export async function auditElement(root: Locator, name: string, runOptions: axe.RunOptions = {}) {
  await root.page().evaluate(() => document.fonts.ready);
  const violations = [
    ...(await root.evaluate(listLayoutViolations, { minTouchSize: MIN_TOUCH_SIZE, gutter: GUTTER })),
    ...(await listAxeViolations(root, runOptions)),
  ];
  expect.soft(violations, name).toEqual([]);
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

async function auditContrast(app: PreviewApp, name: string) {
  expect.soft(await listAxeViolations(app.screen, { runOnly: ['color-contrast'] }), name).toEqual([]);
  for (const colorStack of await app.screen.evaluate(listColorStacks)) checkedColorStacks.add(colorStack);
}

/** Audits the app. Contrast takes half of the time, so it is checked, in both schemes, only for new colors. */
export async function auditScreen(app: PreviewApp, name: string) {
  await auditElement(app.screen, name, { rules: { 'color-contrast': { enabled: false } } });

  const colorStacks = await app.screen.evaluate(listColorStacks);
  if (colorStacks.every((colorStack) => checkedColorStacks.has(colorStack))) return;
  const viewport = app.page.viewportSize();
  await app.page.setViewportSize({ ...viewport, height: CONTRAST_VIEWPORT_HEIGHT });
  await auditContrast(app, name);
  await toggleColorScheme(app);
  await auditContrast(app, name);
  await app.page.setViewportSize(viewport);
}
