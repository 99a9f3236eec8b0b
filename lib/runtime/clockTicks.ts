import type { Unsubscribe } from '@/lib/core/domain/eventEmitter';
import { MINUTE_MS } from '@/lib/core/domain/time/durations';
import type { AppServices } from '@/lib/core/services/appServices';

/** Runs `onTick` at each full minute, on resume and after a clock change, but never in the background. */
export function subscribeToClockTicks({ appLifecycle, clock }: AppServices, onTick: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleTick(): void {
    timer = setTimeout(emitTick, MINUTE_MS - (clock.getTime() % MINUTE_MS));
  }

  function emitTick(): void {
    clearTimeout(timer);
    if (appLifecycle.getState() === 'background') return;
    scheduleTick();
    onTick();
  }

  scheduleTick();
  const subscriptions = [clock.subscribe(emitTick), appLifecycle.subscribe(emitTick)];
  return () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
