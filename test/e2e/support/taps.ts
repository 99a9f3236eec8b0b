import type { Locator } from '@playwright/test';

import type { PreviewApp } from './previewApp';

export async function getCenter(target: Locator) {
  const box = await target.boundingBox();
  if (!box) throw new Error('target must be visible');
  return [box.x + box.width / 2, box.y + box.height / 2] as const;
}

/** Taps where both targets were before the first tap, exactly 150 ms apart on the page's clock. */
export async function tapTwice({ page }: PreviewApp, firstTarget: Locator, secondTarget = firstTarget) {
  await firstTarget.click({ trial: true });
  const points = [await getCenter(firstTarget), await getCenter(secondTarget)];
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
  for (const point of points) {
    await page.mouse.click(...point);
    await page.clock.runFor(150);
  }
  await page.clock.runFor(500);
  await page.clock.resume();
}
