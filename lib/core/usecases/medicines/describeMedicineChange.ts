import { describeOutcome } from '@/lib/core/domain/schedules/describeOutcome';
import type { IntervalConflict } from '@/lib/core/domain/schedules/intervalConflicts';
import { createScheduleSchema, type ScheduleFormValues } from '@/lib/core/domain/schedules/scheduleForm';
import { formatTimeZoneName } from '@/lib/core/domain/time/timeZoneName';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { formatPhoneInstant } from '@/lib/core/usecases/phoneTime';
import { readTravelStatus } from '@/lib/core/usecases/travel/readTravelStatus';

import type { MedicineEditor } from './readMedicineEditor';
import { previewMedicineSave } from './saveMedicine';

/** Returns the phone's time, such as "today at 14:00", followed during travel by "(20:00 Berlin time)". */
export function describeDoseInstant(context: UseCaseContext, instant: number): string {
  const phoneTime = formatPhoneInstant(context, instant);
  const travelStatus = readTravelStatus(context);
  if (!travelStatus) return phoneTime;
  return context.translateText('medicines.travel.instant', {
    phoneTime,
    scheduleTime: context.formatter.formatInstantTime(instant, travelStatus.scheduleTimeZone),
    city: formatTimeZoneName(travelStatus.scheduleTimeZone),
  });
}

export function describeConflict(context: UseCaseContext, { newDose, neighbor }: IntervalConflict): string {
  const newTime = describeDoseInstant(context, newDose.scheduledAt);
  if (!neighbor) return context.translateText('medicines.conflict.midnight', { newTime });
  return context.translateText(neighbor.isTaken ? 'medicines.conflict.taken' : 'medicines.conflict.open', {
    neighborTime: describeDoseInstant(context, neighbor.instant),
    newTime,
  });
}

/** Returns what a save changes today, then the next reminder. An invalid schedule has no description. */
export function describeMedicineSave(
  context: UseCaseContext,
  { medicineId, status, draft }: MedicineEditor,
  scheduleValues: ScheduleFormValues,
): string[] {
  const { translateText } = context;
  if (status !== 'active') return [translateText(`medicines.outcome.${status}`)];
  const { data: schedule } = createScheduleSchema([], translateText).safeParse(scheduleValues);
  if (!schedule) return [];

  const isNew = medicineId === null;
  const { todayOutcomes, nextDoseAt } = previewMedicineSave(context, medicineId, { ...draft, schedule });
  const now = context.services.clock.getTime();
  const outcomes = isNew
    ? []
    : todayOutcomes.map((outcome) => describeOutcome(outcome, schedule, now, context));
  const nextReminder =
    nextDoseAt === null
      ? translateText(
          schedule.kind === 'asNeeded' ? 'medicines.outcome.asNeeded' : 'medicines.outcome.noReminder',
        )
      : translateText(isNew ? 'medicines.outcome.firstReminder' : 'medicines.outcome.nextReminder', {
          time: describeDoseInstant(context, nextDoseAt),
        });
  return [...outcomes, nextReminder];
}
