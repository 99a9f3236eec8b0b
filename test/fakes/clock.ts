import { createEventEmitter } from '@/lib/core/domain/eventEmitter';
import { toInstant } from '@/lib/core/domain/time/wallTime';

export const DEFAULT_TIME_ZONE = 'Europe/Berlin';

/** Converts `YYYY-MM-DD HH:mm` in `timeZone` to epoch milliseconds. */
export function parseWallTime(wallTimeText: string, timeZone = DEFAULT_TIME_ZONE) {
  return toInstant({ localDate: wallTimeText.slice(0, 10), localTime: wallTimeText.slice(11) }, timeZone);
}

export function createFakeClock(initialWallTime: string, initialTimeZone: string) {
  const { subscribe, emit } = createEventEmitter();
  let timeZone = initialTimeZone;
  let time = parseWallTime(initialWallTime, timeZone);

  return {
    getTime: () => time,
    getTimeZone: () => timeZone,
    subscribe,
    /** Takes an instant, or `YYYY-MM-DD HH:mm` in the current time zone. Like passing time, it emits no event. */
    setTime(newTime: number | string) {
      time = typeof newTime === 'number' ? newTime : parseWallTime(newTime, timeZone);
    },
    advanceTime(durationMs: number) {
      time += durationMs;
    },
    setTimeZone(newTimeZone: string) {
      timeZone = newTimeZone;
    },
    /** Reports a clock or time zone change to a running app. */
    emitChange: emit,
  };
}
