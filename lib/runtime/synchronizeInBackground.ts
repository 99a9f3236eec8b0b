import type { AppServices } from '@/lib/core/services/appServices';

import { startRuntime } from './startRuntime';

/** Never rejects: React Native would keep a rejected headless task, and its wake lock, until the timeout. */
export async function synchronizeInBackground(services: AppServices): Promise<void> {
  // If the database cannot be opened, the actions stay queued and the next launch reports the error.
  const runtime = await startRuntime(services).catch(() => null);
  await runtime?.synchronizer.synchronize();
}
