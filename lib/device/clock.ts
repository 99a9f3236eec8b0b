import type * as Localization from 'expo-localization';

import { SECOND_MS } from '@/lib/core/domain/time/durations';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';
import type { Clock } from '@/lib/core/services/clock';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

export function createDeviceClock(localization: Pick<typeof Localization, 'getCalendars'>): Clock {
  // Hermes keeps the time zone that the process started with, so the system is queried each time.
  const getTimeZone = (): TimeZone =>
    localization.getCalendars()[0].timeZone ?? new Intl.DateTimeFormat().resolvedOptions().timeZone;

  return {
    getTime: () => Date.now(),
    getTimeZone,
    // React Native has no event for a clock or time zone change.
    subscribe(onChange) {
      let previous = { time: Date.now(), timeZone: getTimeZone() };
      const timer = setInterval(() => {
        const current = { time: Date.now(), timeZone: getTimeZone() };
        const drift = Math.abs(current.time - previous.time - POLL_INTERVAL_MS);
        const hasChanged = drift > POLL_INTERVAL_MS || current.timeZone !== previous.timeZone;
        previous = current;
        if (hasChanged) onChange();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
  };
}
