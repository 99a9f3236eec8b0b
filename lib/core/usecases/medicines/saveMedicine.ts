import { selectRequiredMedicine } from '@/lib/core/db/medicines';
import { createDosesOn } from '@/lib/core/domain/doses/createDoses';
import { isUpcoming } from '@/lib/core/domain/doses/dose';
import type { MedicineDraft } from '@/lib/core/domain/medicines/medicineDraft';
import type { ConflictResolution } from '@/lib/core/domain/schedules/intervalConflicts';
import type { TimeOutcome } from '@/lib/core/domain/schedules/planDoses';
import { findScheduledDate } from '@/lib/core/domain/schedules/recurrence';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { addDays } from '@/lib/core/domain/time/localDate';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { computeReplan, type Replan } from '@/lib/core/usecases/doses/computeReplan';
import { readScheduleTime, type ScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { commitMedicineChange, type MedicineChangeResult } from './commitMedicineChange';

interface MedicineSavePreview {
  todayOutcomes: TimeOutcome[];
  nextDoseAt: number | null;
}

function applyDraft(
  { database, services }: UseCaseContext,
  medicineId: string | null,
  { schedule, ...medicineValues }: MedicineDraft,
  { now, today }: ScheduleTime,
): ScheduledMedicine {
  if (medicineId !== null) {
    const { medicine, generation } = selectRequiredMedicine(database, medicineId);
    return { medicine: { ...medicine, ...medicineValues }, schedule, generation };
  }
  return {
    medicine: { ...medicineValues, id: services.crypto.randomUUID(), status: 'active', createdAt: now },
    schedule,
    generation: { generatedThroughDate: today, effectiveDate: today, replannedAt: now },
  };
}

/** Adds a medicine when `medicineId` is null, and otherwise edits it. */
export function saveMedicine(
  context: UseCaseContext,
  medicineId: string | null,
  draft: MedicineDraft,
  conflictResolution?: ConflictResolution,
): MedicineChangeResult {
  return commitMedicineChange(
    context,
    (time) => applyDraft(context, medicineId, draft, time),
    'save',
    conflictResolution,
  );
}

/** A time with a midnight dose that is due today counts as added, whichever dose it pairs with. */
function listTodayOutcomes(
  { plan, midnightDoses }: Replan,
  { timeZone, today }: ScheduleTime,
): TimeOutcome[] {
  const addedTimes = midnightDoses
    .filter(({ scheduledAt }) => toLocalDate(scheduledAt, timeZone) === today)
    .map(({ localTime }) => localTime);
  return plan.outcomes
    .filter(({ localDate }) => localDate === today)
    .map((outcome) =>
      'newTime' in outcome && addedTimes.includes(outcome.newTime)
        ? { kind: 'added', localDate: today, newTime: outcome.newTime }
        : outcome,
    );
}

/** Returns what `saveMedicine` would do, without writing. */
export function previewMedicineSave(
  context: UseCaseContext,
  medicineId: string | null,
  draft: MedicineDraft,
): MedicineSavePreview {
  const time = readScheduleTime(context);
  const changedMedicine = applyDraft(context, medicineId, draft, time);
  const { medicine, schedule } = changedMedicine;
  if (medicine.status !== 'active') return { todayOutcomes: [], nextDoseAt: null };

  const replan = computeReplan(context.database, changedMedicine, 'save', time);
  const { plan, generation, retainedDoses, midnightDoses } = replan;
  const laterDate = findScheduledDate(schedule, addDays(generation.generatedThroughDate, 1));
  const laterDoses = laterDate ? createDosesOn(medicine, schedule, laterDate, time.timeZone) : [];
  const upcomingInstants = [...retainedDoses, ...midnightDoses, ...plan.insertedDoses, ...laterDoses]
    .filter((dose) => isUpcoming(dose, time.now))
    .map(({ scheduledAt }) => scheduledAt);
  return {
    todayOutcomes: listTodayOutcomes(replan, time),
    nextDoseAt: upcomingInstants.length > 0 ? Math.min(...upcomingInstants) : null,
  };
}
