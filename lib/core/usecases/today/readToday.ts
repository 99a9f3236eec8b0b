import { selectLastAsNeededDose } from '@/lib/core/db/asNeededDoses';
import { selectMedicines } from '@/lib/core/db/medicines';
import {
  selectLastTakenInstants,
  selectNextPendingInstant,
  selectTodayDoses,
} from '@/lib/core/db/todayDoses';
import { isExpired } from '@/lib/core/domain/doses/dose';
import { groupBy } from '@/lib/core/domain/groupBy';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { getRegimenStatus, type RegimenStatus } from '@/lib/core/domain/medicines/regimenStatus';
import { hasEnded } from '@/lib/core/domain/schedules/recurrence';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { addDays, type LocalDate } from '@/lib/core/domain/time/localDate';
import { getStartOfDay, toLocalDate } from '@/lib/core/domain/time/wallTime';
import { type DaySummary, summarizeDay } from '@/lib/core/domain/today/daySummary';
import { type DoseGroup, groupDoses } from '@/lib/core/domain/today/doseGroup';
import { createTodayDose, type TodayDose } from '@/lib/core/domain/today/todayDose';
import { getTodayWindow } from '@/lib/core/domain/today/todayWindow';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { type DisplayContext, readDisplayContext } from './displayContext';

export interface AsNeededMedicine {
  medicine: Medicine;
  amount: string | null;
  lastTakenAt: number | null;
  /** The latest dose, if it was taken today. */
  undoableDoseId: string | null;
}

export interface TodayModel {
  display: DisplayContext;
  regimenStatus: RegimenStatus;
  summary: DaySummary;
  nextReminderAt: number | null;
  groups: DoseGroup[];
  asNeededMedicines: AsNeededMedicine[];
}

function findNextReminderAt({ database }: UseCaseContext, doses: TodayDose[], now: number): number | null {
  const instants = [selectNextPendingInstant(database, now), ...doses.map(({ dose }) => dose.snoozeUntil)];
  const futureInstants = instants.flatMap((instant) => (instant && instant > now ? instant : []));
  return futureInstants.length > 0 ? Math.min(...futureInstants) : null;
}

function isAvailableAsNeeded({ medicine, schedule }: ScheduledMedicine, today: LocalDate): boolean {
  const isCurrent = schedule.startDate <= today && !hasEnded(schedule, today);
  return medicine.status === 'active' && schedule.kind === 'asNeeded' && isCurrent;
}

export function readToday(context: UseCaseContext): TodayModel {
  const { database } = context;
  const { now, timeZone, today } = readScheduleTime(context);
  const display = readDisplayContext(context);
  const todayWindow = getTodayWindow(now, timeZone, display.timeZone);
  const medicines = selectMedicines(database);
  const lastTakenInstants = selectLastTakenInstants(database, todayWindow);
  const dosesByMedicineId = groupBy(
    selectTodayDoses(database, todayWindow).filter((dose) => !isExpired(dose, now)),
    ({ medicineId }) => medicineId,
  );

  // The sort is stable, so each group keeps the name order of `medicines`.
  const doses = medicines
    .flatMap(({ medicine }) =>
      (dosesByMedicineId.get(medicine.id) ?? []).map((dose) =>
        createTodayDose({ dose, medicine }, lastTakenInstants.get(medicine.id) ?? null, timeZone, now),
      ),
    )
    .sort((first, second) => first.dose.scheduledAt - second.dose.scheduledAt);

  function readAsNeededMedicine({ medicine, schedule }: ScheduledMedicine): AsNeededMedicine {
    const lastDose = selectLastAsNeededDose(database, medicine.id, now);
    const lastTakenAt = lastTakenInstants.get(medicine.id) ?? lastDose?.takenAt ?? null;
    const isUndoable =
      lastDose?.takenAt === lastTakenAt && toLocalDate(lastDose.takenAt, display.timeZone) === display.today;
    return {
      medicine,
      amount: schedule.asNeededAmount,
      lastTakenAt,
      undoableDoseId: isUndoable ? lastDose.id : null,
    };
  }

  return {
    display,
    regimenStatus: getRegimenStatus(medicines, today),
    summary: summarizeDay(doses, today, getStartOfDay(addDays(display.today, 1), display.timeZone)),
    nextReminderAt: findNextReminderAt(context, doses, now),
    groups: groupDoses(doses, timeZone, now),
    asNeededMedicines: medicines
      .filter((candidate) => isAvailableAsNeeded(candidate, today))
      .map(readAsNeededMedicine),
  };
}
