import { type LocalTime, toMinuteOfDay } from '@/lib/core/domain/time/localTime';

export const TIME_PRESETS = ['once', 'twice', 'threeTimes'] as const;
type TimePreset = (typeof TIME_PRESETS)[number];

const PRESET_TIMES = { once: ['08:00'], twice: ['08:00', '20:00'], threeTimes: ['08:00', '14:00', '20:00'] };
const COMMON_TIMES = ['08:00', '20:00', '12:00', '18:00', '22:00'] as const;
const MAX_SNAP_DISTANCE_MINUTES = 60;

/** A nearby time that another medicine uses replaces a preset time, so that both share one reminder. */
export function listPresetTimes(preset: TimePreset, timesInUse: LocalTime[]): LocalTime[] {
  return PRESET_TIMES[preset].map((presetTime) => {
    const getDistance = (time: LocalTime): number =>
      Math.abs(toMinuteOfDay(time) - toMinuteOfDay(presetTime));
    const nearbyTimes = timesInUse.filter((time) => getDistance(time) <= MAX_SNAP_DISTANCE_MINUTES);
    return nearbyTimes.sort((first, second) => getDistance(first) - getDistance(second))[0] ?? presetTime;
  });
}

/** Returns the initial value of the picker for a time that is added to `scheduledTimes`. */
export function suggestNextTime(scheduledTimes: LocalTime[]): LocalTime {
  return COMMON_TIMES.find((time) => !scheduledTimes.includes(time)) ?? COMMON_TIMES[0];
}
