import type { Unsubscribe } from '@/lib/core/domain/eventEmitter';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';

/** The only source of the current time and the phone's time zone. */
export interface Clock {
  /** Returns epoch milliseconds. */
  getTime: () => number;
  getTimeZone: () => TimeZone;
  /** `onChange` runs when the clock is set or the time zone changes, not as time passes. */
  subscribe: (onChange: () => void) => Unsubscribe;
}
