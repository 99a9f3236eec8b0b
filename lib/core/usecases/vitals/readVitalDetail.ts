import { selectLatestReadings, selectReadingsBetween } from '@/lib/core/db/vitalReadings';
import { toInstantRange } from '@/lib/core/domain/time/instantRange';
import type { DateRange } from '@/lib/core/domain/time/localDate';
import { getPeriodRange, type PeriodDays } from '@/lib/core/domain/time/period';
import type { TimeZone } from '@/lib/core/domain/time/wallTime';
import type { Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { getPhoneDate } from '@/lib/core/usecases/phoneTime';

import { readVital } from './vitalTypes';

export interface VitalDetail {
  vital: Vital;
  /** Ends today. */
  dateRange: DateRange;
  timeZone: TimeZone;
  /** It can precede `dateRange`. */
  latestReading: VitalReading | null;
  /** The readings in `dateRange`, oldest first. */
  chartReadings: VitalReading[];
  /** Newest first. */
  listedReadings: VitalReading[];
  hasEarlierReadings: boolean;
}

/** Lists the period's readings and at most `earlierReadingCount` before it. Returns null for an unknown vital. */
export function readVitalDetail(
  context: UseCaseContext,
  typeId: string,
  periodDays: PeriodDays,
  earlierReadingCount = 0,
): VitalDetail | null {
  const { database, services } = context;
  const vital = readVital(context, typeId);
  if (!vital) return null;

  const timeZone = services.clock.getTimeZone();
  const dateRange = getPeriodRange(getPhoneDate(services.clock), periodDays);
  const { startAt, endAt } = toInstantRange(dateRange, timeZone);
  // No upper bound: a reading saved while the clock was ahead must stay listed, so that it can be corrected.
  const readings = selectReadingsBetween(database, typeId, startAt);
  const earlierReadings = selectLatestReadings(database, typeId, earlierReadingCount + 1, startAt);

  return {
    vital,
    dateRange,
    timeZone,
    latestReading: readings.at(-1) ?? earlierReadings[0] ?? null,
    chartReadings: readings.filter(({ takenAt }) => takenAt < endAt),
    listedReadings: [...readings].reverse().concat(earlierReadings.slice(0, earlierReadingCount)),
    hasEarlierReadings: earlierReadings.length > earlierReadingCount,
  };
}
