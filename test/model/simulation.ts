import { asc } from 'drizzle-orm';

import { selectMedicines } from '@/lib/core/db/medicines';
import { doseExclusions } from '@/lib/core/db/schema/doseExclusions';
import { doses } from '@/lib/core/db/schema/doses';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { checkSubscription } from '@/lib/core/usecases/subscription/checkSubscription';
import { readSubscriptionStatus } from '@/lib/core/usecases/subscription/entitlementState';
import { createTestApp } from '@/test/support/testApp';

import { createSubscriptionModel, recordStoreCheck } from './subscriptionModel';

/** One phone. With `isOpenedOften`, the app also runs after each reminder action and midway through each wait. */
export async function createSimulation(startOptions, isOpenedOften) {
  const app = await createTestApp(startOptions);
  return {
    app,
    isOpenedOften,
    medicines: [],
    processedActions: [],
    latestTime: app.clock.getTime(),
    subscriptionModel: createSubscriptionModel(app.clock.getTime()),
  };
}

export async function openApp(simulation) {
  const { app } = simulation;
  app.services.reminders.deliverDueReminders();
  simulation.processedActions.push(...app.services.reminders.getState().queuedActions);
  simulation.latestTime = Math.max(simulation.latestTime, app.clock.getTime());
  recordStoreCheck(simulation.subscriptionModel, app.clock.getTime());
  await checkSubscription(app.context);
  await app.runtime.synchronizer.synchronize();
}

export function takeSnapshot({ app, latestTime }) {
  const { database } = app.context;
  const time = readScheduleTime(app.context);
  return {
    ...time,
    isClockSetBack: time.now < latestTime,
    hasSynchronizationFailed: app.runtime.synchronizer.getState().hasFailed,
    subscriptionStatus: readSubscriptionStatus(app.context),
    medicines: selectMedicines(database),
    // The driver's arrays come from outside Jest's realm, and node:assert compares prototypes.
    doses: Array.from(
      database.select().from(doses).orderBy(asc(doses.localDate), asc(doses.localTime)).all(),
    ),
    exclusions: database.select().from(doseExclusions).all(),
    notifications: app.services.reminders.getState().pendingNotifications,
  };
}
