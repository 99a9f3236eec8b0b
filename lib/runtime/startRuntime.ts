import { createDatabase } from '@/lib/core/db/database';
import { createTransactionRunner } from '@/lib/core/db/transaction';
import { createEventEmitter } from '@/lib/core/domain/eventEmitter';
import { createDisplayFormatter, type DisplayFormatter } from '@/lib/core/domain/text/displayFormatter';
import type { AppServices } from '@/lib/core/services/appServices';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { insertDefaultRecords } from '@/lib/core/usecases/settings/insertDefaultRecords';
import { openDatabase } from '@/lib/core/usecases/storage/openDatabase';
import { translateText } from '@/lib/i18n';

import { subscribeToClockTicks } from './clockTicks';
import { createRevisionCounter, type RevisionCounter } from './revisionCounter';
import { startSubscriptionChecks } from './subscriptionChecks';
import { subscribeToSynchronizationTriggers } from './synchronizationTriggers';
import { createSynchronizer, type Synchronizer } from './synchronizer';
import { tryRefreshMonthSummaries } from './tryRefreshMonthSummaries';

export interface Runtime {
  context: UseCaseContext;
  revisionCounter: RevisionCounter;
  synchronizer: Synchronizer;
  /** Publishes what has been committed, then closes the database. The next `startRuntime` call opens it again. */
  stop: () => Promise<void>;
}

const runtimeByServices = new WeakMap<AppServices, Promise<Runtime>>();

async function createRuntime(services: AppServices): Promise<Runtime> {
  const connection = await openDatabase(services);
  const commitEvents = createEventEmitter();
  const revisionCounter = createRevisionCounter();
  const createFormatter = (): DisplayFormatter =>
    createDisplayFormatter(services.localeProvider.getLocaleSettings(), translateText);

  const context: UseCaseContext = {
    database: createDatabase(connection),
    runTransaction: createTransactionRunner(connection, commitEvents.emit),
    services,
    translateText,
    formatter: createFormatter(),
  };
  insertDefaultRecords(context);
  const synchronizer = createSynchronizer(context);
  await synchronizer.reconcile();
  tryRefreshMonthSummaries(context);

  const subscriptions = [
    commitEvents.subscribe(() => tryRefreshMonthSummaries(context)),
    commitEvents.subscribe(revisionCounter.increment),
    // The locale can change only while the user is in the system settings.
    services.appLifecycle.subscribe((state) => {
      if (state === 'active') context.formatter = createFormatter();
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

/** Starts the runtime once per process, outside React. Screens and headless tasks both await it. */
export function startRuntime(services: AppServices): Promise<Runtime> {
  let runtime = runtimeByServices.get(services);
  if (!runtime) {
    runtime = createRuntime(services);
    runtimeByServices.set(services, runtime);
    runtime.catch(() => runtimeByServices.delete(services));
  }
  return runtime;
}
