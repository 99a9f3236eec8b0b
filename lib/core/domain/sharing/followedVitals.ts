import { groupBy } from '@/lib/core/domain/groupBy';
import type { UnitSettings } from '@/lib/core/domain/settings';
import type { TranslateText } from '@/lib/core/domain/text/translateText';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import { BUILT_IN_VITALS } from '@/lib/core/domain/vitals/builtInVitals';
import { resolveVital, type Vital } from '@/lib/core/domain/vitals/resolveVital';
import {
  BUILT_IN_VITAL_KEYS,
  listValues,
  UNBOUNDED_RANGE,
  type VitalReading,
} from '@/lib/core/domain/vitals/vital';
import { createBlankVitalType } from '@/lib/core/domain/vitals/vitalTypeForm';

import type { SharedReading } from './sharePackage';
import { DISPLAY_TIME_ZONE, sortByTimestamp, toDisplayInstant } from './timestamp';

type FollowedReading = Omit<VitalReading, 'id' | 'typeId'>;

export interface FollowedVital {
  /** Its `id` is unique only within the package. */
  vital: Vital;
  latestReading: FollowedReading;
  /** Newest first. */
  readings: FollowedReading[];
}

function toFollowedReading({ v1, v2, at }: SharedReading): FollowedReading {
  return {
    value1: v1,
    value2: v2 ?? null,
    takenAt: toDisplayInstant(at),
    timeZone: DISPLAY_TIME_ZONE,
    note: null,
  };
}

/** A reading with an unknown `key` or `unit` is treated as a custom vital: shown as it came, never converted. */
function resolveSharedVital(
  vitalId: string,
  reading: SharedReading,
  unitSettings: UnitSettings,
  translateText: TranslateText,
): Vital {
  const builtInKey =
    BUILT_IN_VITAL_KEYS.find(
      (key) => key === reading.key && BUILT_IN_VITALS[key].units[0].symbol === reading.unit,
    ) ?? null;
  const type = { ...createBlankVitalType(vitalId), builtInKey, name: reading.type, unit: reading.unit };
  return {
    ...resolveVital(type, unitSettings, translateText),
    // A chart draws one series per target.
    targets: listValues(toFollowedReading(reading)).map(() => UNBOUNDED_RANGE),
  };
}

/** Returns the vitals in the follower's units, ordered by name. */
export function groupReadingsByVital(
  readings: readonly SharedReading[],
  unitSettings: UnitSettings,
  translateText: TranslateText,
): FollowedVital[] {
  const groups = groupBy(sortByTimestamp(readings).reverse(), ({ key, type, unit, v2 }) =>
    JSON.stringify([key, type, unit, v2 === undefined]),
  );
  return [...groups.values()]
    .map((group, groupIndex) => ({
      vital: resolveSharedVital(String(groupIndex), group[0], unitSettings, translateText),
      latestReading: toFollowedReading(group[0]),
      readings: group.map(toFollowedReading),
    }))
    .sort((first, second) => first.vital.name.localeCompare(second.vital.name));
}

/** Returns the readings whose wall time is in `dateRange`, in ascending order of that time. */
export function listChartReadings(
  readings: readonly FollowedReading[],
  dateRange: DateRange,
): FollowedReading[] {
  const { startAt, endAt } = toInstantRange(dateRange, DISPLAY_TIME_ZONE);
  return readings
    .filter(({ takenAt }) => takenAt >= startAt && takenAt < endAt)
    .sort((first, second) => first.takenAt - second.takenAt);
}
