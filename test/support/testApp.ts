import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seedSubscribedUser } from '@/dev/fixtures/subscribedUser';
import { startRuntime } from '@/lib/runtime/startRuntime';
import { createTestServices, type TestServicesOptions } from '@/test/fakes/createTestServices';

const cleanupTasks: (() => unknown)[] = [];

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'dosewren-'));
  cleanupTasks.push(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

interface TestAppOptions extends TestServicesOptions {
  /** By default the user is onboarded and subscribed. */
  isFreshInstall?: boolean;
}

/** Starts the real runtime on fake services and a new SQLCipher file. */
export async function createTestApp(options?: TestAppOptions) {
  const dataDirectory = createTemporaryDirectory();
  const services = createTestServices(dataDirectory, options);
  if (options?.isFreshInstall) services.entitlements.setState({ status: 'expired' });
  let runtime = await startRuntime(services);
  cleanupTasks.push(() => runtime.stop());
  if (!options?.isFreshInstall) await seedSubscribedUser(runtime.context);

  return {
    dataDirectory,
    services,
    clock: services.clock,
    get runtime() {
      return runtime;
    },
    get context() {
      return runtime.context;
    },
    /** Ends the process and launches the app again, at `now` if given. */
    async relaunch(now?: number | string) {
      await runtime.stop();
      if (now !== undefined) services.clock.setTime(now);
      runtime = await startRuntime(services);
    },
  };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Stops every test app and deletes its files. Jest calls it after each test. */
export async function disposeTestApps() {
  for (const runCleanupTask of cleanupTasks.splice(0).reverse()) await runCleanupTask();
}
