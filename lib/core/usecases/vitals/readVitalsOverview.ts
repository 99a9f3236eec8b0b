import { selectLatestReadings } from '@/lib/core/db/vitalReadings';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import type { Vital } from '@/lib/core/domain/vitals/resolveVital';
import type { VitalReading } from '@/lib/core/domain/vitals/vital';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { getPhoneDate } from '@/lib/core/usecases/phoneTime';

import { readEnabledVitals } from './vitalTypes';

const SPARKLINE_READING_COUNT = 14;

interface VitalsOverview {
  today: LocalDate;
  /** Vitals with readings come first. `recentReadings` is ordered oldest first. */
  rows: { vital: Vital; recentReadings: VitalReading[] }[];
}

export function readVitalsOverview(context: UseCaseContext): VitalsOverview {
  const { clock } = context.services;
  const rows = readEnabledVitals(context).map((vital) => ({
    vital,
    recentReadings: selectLatestReadings(context.database, vital.id, SPARKLINE_READING_COUNT).reverse(),
  }));
  return {
    today: getPhoneDate(clock),
    rows: [
      ...rows.filter(({ recentReadings }) => recentReadings.length > 0),
      ...rows.filter(({ recentReadings }) => recentReadings.length === 0),
    ],
  };
}
