import { createEventEmitter } from '@/lib/core/domain/eventEmitter';
import type { AppServices } from '@/lib/core/services/appServices';
import type { SqlConnection } from '@/lib/core/services/sqlConnection';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { insertDefaultRecords } from '@/lib/core/usecases/settings/insertDefaultRecords';
import { deleteResidualFiles } from '@/lib/core/usecases/storage/deleteResidualFiles';
import { openDatabase } from '@/lib/core/usecases/storage/openDatabase';

import { subscribeToClockTicks } from './clockTicks';
import { createRevisionCounter, type RevisionCounter } from './revisionCounter';
import { startSubscriptionChecks } from './subscriptionChecks';
import { subscribeToSynchronizationTriggers } from './synchronizationTriggers';
import { createSynchronizer, type Synchronizer } from './synchronizer';
import { tryRefreshMonthSummaries } from './tryRefreshMonthSummaries';
import { createFormatter, createUseCaseContext } from './useCaseContext';

export interface Runtime {
  context: UseCaseContext;
  revisionCounter: RevisionCounter;
  synchronizer: Synchronizer;
  /** Publishes what has been committed, then closes the database. The next `startRuntime` call opens it again. */
  stop: () => Promise<void>;
}

const runtimeByServices = new WeakMap<AppServices, Promise<Runtime>>();
const stoppedTaskByServices = new WeakMap<AppServices, Promise<void>>();

async function createRuntime(services: AppServices, connection: SqlConnection): Promise<Runtime> {
  const commitEvents = createEventEmitter();
  const revisionCounter = createRevisionCounter();
  const context = createUseCaseContext(services, connection, commitEvents.emit);
  insertDefaultRecords(context);
  void deleteResidualFiles(context);
  const synchronizer = createSynchronizer(context);
  await synchronizer.reconcile();
  tryRefreshMonthSummaries(context);

  const subscriptions = [
    revisionCounter.subscribe(() => tryRefreshMonthSummaries(context)),
    commitEvents.subscribe(revisionCounter.increment),
    // The locale can change only while the user is in the system settings.
    services.appLifecycle.subscribe((state) => {
      if (state === 'active') context.formatter = createFormatter(services);
    }),
    subscribeToClockTicks(services, revisionCounter.increment),
    startSubscriptionChecks(context),
    subscribeToSynchronizationTriggers(services, synchronizer, commitEvents),
  ];

  async function shutDown(): Promise<void> {
    for (const unsubscribe of subscriptions) unsubscribe();
    await synchronizer.stop();
    connection.close();
    runtimeByServices.delete(services);
  }

  let shutdown: Promise<void> | undefined;
  return { context, revisionCounter, synchronizer, stop: () => (shutdown ??= shutDown()) };
}

async function openRuntime(services: AppServices): Promise<Runtime> {
  const connection = await openDatabase(services);
  return createRuntime(services, connection).catch((error: unknown) => {
    connection.close();
    throw error;
  });
}

/** Starts the runtime once per process, outside React. Screens and headless tasks both await it. */
export function startRuntime(services: AppServices): Promise<Runtime> {
  const stoppedTask = stoppedTaskByServices.get(services);
  if (stoppedTask) return Promise.allSettled([stoppedTask]).then(() => startRuntime(services));

  let runtime = runtimeByServices.get(services);
  if (!runtime) {
    runtime = openRuntime(services);
    runtimeByServices.set(services, runtime);
    runtime.catch(() => runtimeByServices.delete(services));
  }
  return runtime;
}

/** Stops the runtime and runs `task`. Until it settles, `startRuntime` waits, so the database stays closed. */
export function runWhileStopped(services: AppServices, task?: () => Promise<void>): Promise<void> {
  const stoppedTask = Promise.allSettled([runtimeByServices.get(services)])
    .then(([start]) => (start.status === 'fulfilled' ? start.value?.stop() : undefined))
    .then(task)
    .finally(() => stoppedTaskByServices.delete(services));
  stoppedTaskByServices.set(services, stoppedTask);
  return stoppedTask;
}
