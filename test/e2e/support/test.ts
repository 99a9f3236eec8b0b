import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './previewApp';

/**
 * A test's page closes before the code cache, the top-tier compilers and early garbage collection repay their
 * CPU time. V8 ignores every flag after one that it does not know.
 */
const V8_ARGUMENTS = [
  '--v8-cache-options=none',
  '--js-flags=--min-semi-space-size=32 --initial-old-space-size=256 --no-turbofan --liftoff-only',
];

/** Provides `app`, and fails a test that logs a console error or sends a request beyond localhost. */
export const test = baseTest.extend<{ app: PreviewApp }>({
  launchOptions: ({ launchOptions }, provideFixture) =>
    provideFixture({
      ...launchOptions,
      args: [...(launchOptions.args ?? []), ...V8_ARGUMENTS],
    }),
  context: async ({ context }, provideFixture) => {
    const violations: string[] = [];
    context.on('console', (message) => {
      if (message.type() === 'error') violations.push(`Console error: ${message.text()}`);
    });
    context.on('weberror', (webError) => violations.push(`Uncaught error: ${webError.error().stack}`));
    // context.route would turn off the HTTP cache, which shortens each reload.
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
