import type { EventEmitter, Unsubscribe } from '@/lib/core/domain/eventEmitter';
import type { AppServices } from '@/lib/core/services/appServices';

import { subscribeToClockTicks } from './clockTicks';
import type { Synchronizer } from './synchronizer';

/** A few frames: long enough for the commit to be painted first. */
const FOREGROUND_PUBLISH_DELAY_MS = 100;

/** Decides when `synchronizer` runs. Unsubscribing starts a publication that was still being delayed. */
export function subscribeToSynchronizationTriggers(
  services: AppServices,
  synchronizer: Synchronizer,
  commitEvents: EventEmitter<[]>,
): Unsubscribe {
  const { appLifecycle, clock, doseActionQueue } = services;
  let publishTimer: ReturnType<typeof setTimeout> | undefined;

  function flushPublication(): void {
    if (publishTimer === undefined) return;
    clearTimeout(publishTimer);
    publishTimer = undefined;
    void synchronizer.publish();
  }

  // Timers and animation frames pause in the background, so nothing waits for one there.
  function requestPublication(): void {
    if (appLifecycle.getState() !== 'active') void synchronizer.publish();
    else publishTimer ??= setTimeout(flushPublication, FOREGROUND_PUBLISH_DELAY_MS);
  }

  function requestSynchronization(): void {
    void synchronizer.reconcile();
    requestPublication();
  }

  const subscriptions = [
    commitEvents.subscribe(requestPublication),
    doseActionQueue.subscribe(requestSynchronization),
    clock.subscribe(requestSynchronization),
    appLifecycle.subscribe((state) => (state === 'active' ? requestSynchronization() : flushPublication())),
    // A tick that generates or removes doses, as at midnight, publishes through its commit.
    subscribeToClockTicks(services, () =>
      synchronizer.getState().hasFailed ? requestSynchronization() : void synchronizer.reconcile(),
    ),
  ];
  // The system may have dropped the reminders since the last launch, as it does on a force stop.
  requestPublication();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    flushPublication();
  };
}
