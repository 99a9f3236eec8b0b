import { selectDosesBetween } from '@/lib/core/db/doses';
import { selectMedicines } from '@/lib/core/db/medicines';
import { selectSettings } from '@/lib/core/db/settings';
import { selectNextPendingInstant } from '@/lib/core/db/todayDoses';
import { MAX_DATE_SHIFT_DAYS } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import { getRegimenStatus } from '@/lib/core/domain/medicines/regimenStatus';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { addDays } from '@/lib/core/domain/time/localDate';
import { getStartOfDay } from '@/lib/core/domain/time/wallTime';
import { buildWidgetSnapshot } from '@/lib/core/domain/widgets/buildWidgetSnapshot';
import type { WidgetSnapshot } from '@/lib/core/domain/widgets/widgetSnapshot';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';
import { readSubscriptionStatus } from '@/lib/core/usecases/subscription/entitlementState';

/** Ends before the generated doses do, because an evening lists doses of the next date. */
const MAX_COVERED_DAY_COUNT = 13;
const MIN_COVERED_DAY_COUNT = 3;
/** Bounds the cost of a snapshot, which is built after every commit. */
const TARGET_DOSE_COUNT = 60;

/** The count includes today. */
function countCoveredDays(medicines: ScheduledMedicine[]): number {
  const maxDailyDoseCount = medicines.flatMap(({ medicine, schedule }) =>
    medicine.status === 'active' ? schedule.times : [],
  ).length;
  const dayCount = Math.floor(TARGET_DOSE_COUNT / maxDailyDoseCount);
  return Math.max(MIN_COVERED_DAY_COUNT, Math.min(dayCount, MAX_COVERED_DAY_COUNT));
}

export function readWidgetSnapshot(context: UseCaseContext): WidgetSnapshot {
  const { database, formatter, translateText, services } = context;
  const { now, timeZone, today } = readScheduleTime(context);
  const { kind } = readSubscriptionStatus(context);
  const medicines = selectMedicines(database);
  const startDate = addDays(today, -MAX_DATE_SHIFT_DAYS);
  const endDate = addDays(today, countCoveredDays(medicines));
  const dosesByMedicineId = groupBy(
    selectDosesBetween(database, startDate, endDate),
    ({ medicine }) => medicine.id,
  );
  // The sort is stable, so each instant keeps the name order of `medicines`.
  const doses = medicines
    .flatMap(({ medicine }) => dosesByMedicineId.get(medicine.id) ?? [])
    .sort((first, second) => first.dose.scheduledAt - second.dose.scheduledAt);

  return buildWidgetSnapshot({
    status: kind === 'lapsed' || kind === 'unknown' ? 'unsubscribed' : getRegimenStatus(medicines, startDate),
    doses,
    laterDoseAt: selectNextPendingInstant(database, Math.max(now, doses.at(-1)?.dose.scheduledAt ?? now)),
    now,
    endAt: getStartOfDay(endDate, timeZone),
    scheduleTimeZone: timeZone,
    phoneTimeZone: services.clock.getTimeZone(),
    hideMedicineNames: selectSettings(database).hideMedicineNames,
    formatter,
    translateText,
  });
}

export async function publishWidgets(context: UseCaseContext): Promise<void> {
  await context.services.widgetPublisher.publishSnapshot(readWidgetSnapshot(context));
}
