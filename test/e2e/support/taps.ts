import type { Locator, Page } from '@playwright/test';

import type { PreviewApp } from './previewApp';

export async function getCenter(target: Locator) {
  const box = await target.boundingBox();
  if (!box) throw new Error('target must be visible');
  return [box.x + box.width / 2, box.y + box.height / 2] as const;
}

/** `pauseAt` rejects a time that has passed while the call was in transit, so this also skips ahead. */
async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5_000);
}

/** Taps where both targets were before the first tap, exactly 150 ms apart on the page's clock. */
export async function tapTwice({ page }: PreviewApp, firstTarget: Locator, secondTarget = firstTarget) {
  await firstTarget.click({ trial: true });
  const points = [await getCenter(firstTarget), await getCenter(secondTarget)];
  await pauseClock(page);
  for (const point of points) {
    await page.mouse.click(...point);
    await page.clock.runFor(150);
  }
  await page.clock.runFor(500);
  await page.clock.resume();
}

/** Taps `target`, then the same point 0, 150 and 400 ms later. Returns the text of each control that was hit. */
export async function tapRepeatedly({ page }: PreviewApp, target: Locator) {
  await target.click({ trial: true });
  const point = await getCenter(target);
  const controlTexts = await page.evaluateHandle(() => {
    const texts: string[] = [];
    const recordClick = (event) => {
      const control = event.target.closest('button, input, textarea, [tabindex]');
      if (control && event.isTrusted) texts.push(control.textContent);
    };
    addEventListener('click', recordClick, { capture: true });
    return texts;
  });
  await pauseClock(page);
  for (const delayToNextTapMs of [0, 150, 250, 1_000]) {
    await page.mouse.click(...point);
    await page.clock.runFor(delayToNextTapMs);
  }
  await page.clock.resume();
  return controlTexts.jsonValue();
}
