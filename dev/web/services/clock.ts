import { createProfileStore } from '@/dev/web/profile';
import { type TimeZone, toInstant } from '@/lib/core/domain/time/wallTime';
import type { Clock } from '@/lib/core/services/clock';

export const useClockStore = createProfileStore('clock', {
  offsetMs: 0,
  timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
});

export const browserClock: Clock = {
  getTime: () => Date.now() + useClockStore.getState().offsetMs,
  getTimeZone: () => useClockStore.getState().timeZone,
  subscribe: (onChange) => useClockStore.subscribe(() => onChange()),
};

export function setPreviewTime(instant: number): void {
  useClockStore.setState({ offsetMs: instant - Date.now() });
}

/** `wallTimeText` is `YYYY-MM-DDTHH:mm` in the simulated phone's time zone. */
export function setPreviewWallTime(wallTimeText: string): void {
  const wallTime = { localDate: wallTimeText.slice(0, 10), localTime: wallTimeText.slice(11, 16) };
  setPreviewTime(toInstant(wallTime, browserClock.getTimeZone()));
}

export function setPreviewTimeZone(timeZone: TimeZone): void {
  useClockStore.setState({ timeZone });
}
