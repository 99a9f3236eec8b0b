import { defineConfig } from '@playwright/test';

import baseConfig from '@/playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  use: { ...baseConfig.use, deviceScaleFactor: 2, reducedMotion: 'reduce' },
});
