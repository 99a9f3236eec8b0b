/** A wall-clock time without a date or time zone, as `HH:mm`. String order is chronological order. */
export type LocalTime = string;

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}
