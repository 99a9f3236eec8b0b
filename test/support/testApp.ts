import { seedSubscribedUser } from '@/dev/fixtures/subscribedUser';
import { startRuntime } from '@/lib/runtime/startRuntime';
import { createTestServices, type TestServicesOptions } from '@/test/fakes/createTestServices';

import { addCleanupTask, createTemporaryDirectory } from './cleanup';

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
  addCleanupTask(() => runtime.stop());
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
