import isEqual from 'fast-deep-equal';

import { createEventEmitter, type Unsubscribe } from '@/lib/core/domain/eventEmitter';
import type { ReminderStatus } from '@/lib/core/domain/reminders/reminderStatus';
import { waitForAll } from '@/lib/core/domain/waitForAll';
import type { UseCase, UseCaseContext } from '@/lib/core/usecases/context';
import { reconcileDoses } from '@/lib/core/usecases/doses/reconcileDoses';
import { publishReminders } from '@/lib/core/usecases/reminders/publishReminders';
import { publishWidgets } from '@/lib/core/usecases/widgets/publishWidgets';

import { createSerialQueue } from './serialQueue';

/** Each copies part of the database to native code. One that fails does not block the others. */
const PUBLISHERS: UseCase<[], Promise<void>>[] = [publishReminders, publishWidgets];

export interface SynchronizationState {
  /** The reminders may not match the database. The next clock tick tries again. */
  hasFailed: boolean;
  reminderStatus: ReminderStatus;
}

/** Synchronizes the database and native code. Its promises never reject: a failure sets `hasFailed`. */
export interface Synchronizer {
  /** Commits the queued actions, generates doses and reads the reminder status. */
  reconcile: () => Promise<void>;
  /** Runs the publishers, then acknowledges the actions that `reconcile` has committed. */
  publish: () => Promise<void>;
  /** Reconciles, then publishes. */
  synchronize: () => Promise<void>;
  getState: () => SynchronizationState;
  subscribe: (onChange: () => void) => Unsubscribe;
  /** Finishes the requested work and ignores later requests. */
  stop: () => Promise<void>;
}

export function createSynchronizer(context: UseCaseContext): Synchronizer {
  const { doseActionQueue, reminders } = context.services;
  const queue = createSerialQueue();
  const stateEvents = createEventEmitter();
  const failedSteps = new Set<() => Promise<void>>();
  let state: SynchronizationState = { hasFailed: false, reminderStatus: {} };
  let committedActionIds: string[] = [];

  function updateState(changes: Partial<SynchronizationState>): void {
    if (isEqual({ ...state, ...changes }, state)) return;
    state = { ...state, ...changes };
    stateEvents.emit();
  }

  /** Returns a function that enqueues `runStep` and records whether it failed. */
  function defineStep(runStep: () => Promise<void>): () => Promise<void> {
    async function runAndRecordStep(): Promise<void> {
      await runStep().then(
        () => failedSteps.delete(runStep),
        () => failedSteps.add(runStep),
      );
      updateState({ hasFailed: failedSteps.size > 0 });
    }
    return () => queue.enqueueTask(runAndRecordStep);
  }

  const commitQueuedActions = defineStep(async () => {
    const actions = await doseActionQueue.listActions().catch((error: unknown) => {
      // An unreadable queue must not also stop doses from being generated.
      reconcileDoses(context, []);
      throw error;
    });
    reconcileDoses(context, actions);
    committedActionIds = actions.map((action) => action.id);
  });

  const refreshStatus = defineStep(async () => updateState({ reminderStatus: await reminders.getStatus() }));

  const publish = defineStep(async () => {
    await waitForAll(PUBLISHERS.map((runPublisher) => runPublisher(context)));
    // Native code merges an action into its plan until now, so no earlier acknowledgement is safe.
    if (committedActionIds.length > 0) await doseActionQueue.acknowledgeActions(committedActionIds);
    committedActionIds = [];
  });

  async function reconcile(): Promise<void> {
    await Promise.all([commitQueuedActions(), refreshStatus()]);
  }

  return {
    reconcile,
    publish,
    async synchronize() {
      await Promise.all([reconcile(), publish()]);
    },
    getState: () => state,
    subscribe: stateEvents.subscribe,
    stop: queue.close,
  };
}
