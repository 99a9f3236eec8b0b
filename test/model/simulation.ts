import { asc } from 'drizzle-orm';

import { seedSubscribedUser } from '@/dev/fixtures/subscribedUser';
import { selectMedicines } from '@/lib/core/db/medicines';
import { doseExclusions } from '@/lib/core/db/schema/doseExclusions';
import { doses } from '@/lib/core/db/schema/doses';
import { reconcileDoses } from '@/lib/core/usecases/doses/reconcileDoses';
import { publishReminders } from '@/lib/core/usecases/reminders/publishReminders';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { insertDefaultRecords } from '@/lib/core/usecases/settings/insertDefaultRecords';
import { openDatabase } from '@/lib/core/usecases/storage/openDatabase';
import { checkSubscription } from '@/lib/core/usecases/subscription/checkSubscription';
import { readSubscriptionStatus } from '@/lib/core/usecases/subscription/entitlementState';
import { createUseCaseContext } from '@/lib/runtime/useCaseContext';
import { createTestServices } from '@/test/fakes/createTestServices';
import { createTemporaryDirectory } from '@/test/support/cleanup';

import { createSubscriptionModel, recordStoreCheck } from './subscriptionModel';

/** The use cases without the runtime's timers and listeners, so that only the steps decide when the app runs. */
async function createAppWithoutRuntime(startOptions) {
  const services = createTestServices(createTemporaryDirectory(), startOptions);
  const connection = await openDatabase(services);
  const context = createUseCaseContext(services, connection);
  insertDefaultRecords(context);
  await seedSubscribedUser(context);
  return { services, clock: services.clock, context, connection };
}

/** One phone. With `isOpenedOften`, the app also runs after each reminder action and midway through each wait. */
export async function createSimulation(startOptions, isOpenedOften) {
  const app = await createAppWithoutRuntime(startOptions);
  return {
    app,
    isOpenedOften,
    medicines: [],
    processedActions: [],
    latestTime: app.clock.getTime(),
    subscriptionModel: createSubscriptionModel(app.clock.getTime()),
  };
}

export async function openApp(simulation, { publishesReminders = true } = {}) {
  const { context, clock, services } = simulation.app;
  const actions = await services.doseActionQueue.listActions();
  simulation.processedActions.push(...actions);
  simulation.latestTime = Math.max(simulation.latestTime, clock.getTime());
  recordStoreCheck(simulation.subscriptionModel, clock.getTime());

  reconcileDoses(context, actions);
  await checkSubscription(context);
  if (publishesReminders) await publishReminders(context);
  if (actions.length > 0) await services.doseActionQueue.acknowledgeActions(actions.map(({ id }) => id));
}

export function takeSnapshot({ app, latestTime }) {
  const { database } = app.context;
  const time = readScheduleTime(app.context);
  return {
    ...time,
    isClockSetBack: time.now < latestTime,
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
