import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './scripts/chromium';

/** Set `PREVIEW_URL` to test a running `npm run dev` in place of the output of `npm run build:web`. */
const runningPreviewUrl = process.env.PREVIEW_URL;
const port = process.env.PREVIEW_PORT ?? '4173';
const baseURL = runningPreviewUrl ?? `http://localhost:${port}`;

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  forbidOnly: true,
  // One more than a two-core machine has, because a test idles while it waits for frames and the tap guard.
  workers: 3,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: runningPreviewUrl
    ? undefined
    : { command: `sirv dev/web/dist --single --etag --quiet --port ${port}`, cwd: __dirname, url: baseURL },
});
