import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './previewApp';

/** Provides `app`, and fails a test that logs a console error or sends a request beyond localhost. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  context: async ({ context }, provideFixture) => {
    const violations: string[] = [];
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    context.on('weberror', (webError) => violations.push(`Uncaught error: ${webError.error().stack}`));
    // context.route would turn off the HTTP cache, and with it Chromium's cache of compiled code.
    context.on('request', (request) => {
      if (/^https?:\/\/(?!localhost[:/])/.test(request.url()))
        violations.push(`Request beyond localhost: ${request.url()}`);
    });

    await provideFixture(context);
    expect(violations).toEqual([]);
  },
  app: ({ page }, provideFixture) => provideFixture(new PreviewApp(page)),
});

export { expect };
