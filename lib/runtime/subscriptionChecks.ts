import type { Unsubscribe } from '@/lib/core/domain/eventEmitter';
import { HOUR_MS } from '@/lib/core/domain/time/durations';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { checkSubscription } from '@/lib/core/usecases/subscription/checkSubscription';

import { subscribeToClockTicks } from './clockTicks';

const CHECK_INTERVAL_MS = HOUR_MS;

/** Queries the store now, on resume, after a network or purchase change, and hourly. Nothing waits for the response. */
export function startSubscriptionChecks(context: UseCaseContext): Unsubscribe {
  const { appLifecycle, clock, entitlements, networkStatus } = context.services;
  let lastStartedAt: number;

  function startCheck(): void {
    lastStartedAt = clock.getTime();
    // A response that cannot be stored, as after the runtime has stopped, is requested again by the next check.
    checkSubscription(context).catch(() => undefined);
  }

  startCheck();
  const subscriptions = [
    entitlements.onChange(startCheck),
    networkStatus.subscribe(startCheck),
    appLifecycle.subscribe((state) => {
      if (state === 'active') startCheck();
    }),
    subscribeToClockTicks(context.services, () => {
      if (Math.abs(clock.getTime() - lastStartedAt) >= CHECK_INTERVAL_MS) startCheck();
    }),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
