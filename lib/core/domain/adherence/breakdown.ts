import { groupBy } from '@/lib/core/domain/groupBy';
import { formatMedicineLabel, type Medicine } from '@/lib/core/domain/medicines/medicine';
import { getWeekday, listWeekdays, type LocalDate, type Weekday } from '@/lib/core/domain/time/localDate';
import type { LocalTime } from '@/lib/core/domain/time/localTime';

import { type DoseCounts, getCountedDoseCount, sumDoseCounts } from './adherence';
import type { DayCounts } from './dayCounts';

/** The counts of one medicine at one scheduled time. */
export interface ScheduledTimeCounts extends DoseCounts {
  medicineId: string;
  localTime: LocalTime;
  onTimeCount: number;
  missedDates: LocalDate[];
}

export interface BreakdownGroup<Key> extends DoseCounts {
  key: Key;
  /** The number of dates on which a dose of this group was missed. */
  missedDayCount: number;
}

/** Its `key` is the medicine's id. */
export interface MedicineBreakdownGroup extends BreakdownGroup<string> {
  label: string;
}

export interface Breakdown {
  byMedicine: MedicineBreakdownGroup[];
  byTime: BreakdownGroup<LocalTime>[];
  byWeekday: BreakdownGroup<Weekday>[];
}

function buildGroups<Row extends DoseCounts, Key>(
  rows: readonly Row[],
  getKey: (row: Row) => Key,
  listMissedDates: (row: Row) => LocalDate[],
): BreakdownGroup<Key>[] {
  const countedRows = rows.filter((row) => getCountedDoseCount(row) > 0);
  return [...groupBy(countedRows, getKey)].map(([key, groupRows]) => ({
    key,
    ...sumDoseCounts(groupRows),
    missedDayCount: new Set(groupRows.flatMap(listMissedDates)).size,
  }));
}

/** `timeCounts` and `days` must cover the same period. Groups without a counted dose are left out. */
export function buildBreakdown(
  timeCounts: readonly ScheduledTimeCounts[],
  days: readonly DayCounts[],
  medicines: readonly Medicine[],
  firstWeekday: Weekday,
): Breakdown {
  const weekdayOrder = listWeekdays(firstWeekday);
  const listMissedDates = (row: ScheduledTimeCounts): LocalDate[] => row.missedDates;
  const medicineGroups = buildGroups(timeCounts, (row) => row.medicineId, listMissedDates);
  const groupByMedicineId = new Map(medicineGroups.map((group) => [group.key, group]));
  return {
    byMedicine: medicines.flatMap((medicine) => {
      const group = groupByMedicineId.get(medicine.id);
      return group ? { ...group, label: formatMedicineLabel(medicine) } : [];
    }),
    byTime: buildGroups(timeCounts, (row) => row.localTime, listMissedDates).sort((first, second) =>
      first.key < second.key ? -1 : 1,
    ),
    byWeekday: buildGroups(
      days,
      (day) => getWeekday(day.localDate),
      (day) => (day.missedCount > 0 ? [day.localDate] : []),
    ).sort((first, second) => weekdayOrder.indexOf(first.key) - weekdayOrder.indexOf(second.key)),
  };
}
