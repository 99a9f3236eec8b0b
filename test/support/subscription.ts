import type { FakeStoreState } from '@/dev/fakes/entitlements';

import type { TestApp } from './testApp';

/** Waits for the store checks that the runtime has started, then for the reminder plan. */
export async function waitForStoreChecks(app: TestApp) {
  await new Promise(setImmediate);
  await app.runtime.synchronizer.synchronize();
}

export async function relaunchAndCheck(app: TestApp, now: string) {
  await app.relaunch(now);
  await waitForStoreChecks(app);
}

export async function setStoreStatus(app: TestApp, status: FakeStoreState['status']) {
  app.services.entitlements.setState({ status });
  await waitForStoreChecks(app);
}

export const listPendingNotifications = (app: TestApp) =>
  app.services.reminders.getState().pendingNotifications;
