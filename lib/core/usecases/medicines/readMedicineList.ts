import { selectMedicines } from '@/lib/core/db/medicines';
import type { Medicine } from '@/lib/core/domain/medicines/medicine';
import { type EffectiveStatus, getEffectiveStatus } from '@/lib/core/domain/medicines/regimenStatus';
import { describeEnd, describeFrequency, describeStart } from '@/lib/core/domain/schedules/describeSchedule';
import type { Schedule } from '@/lib/core/domain/schedules/schedule';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

export interface MedicineSummary {
  medicine: Medicine;
  scheduleText: string;
}

function summarizeSchedule(schedule: Schedule, today: LocalDate, context: UseCaseContext): string {
  return [
    describeFrequency(schedule, context),
    schedule.times.map(({ time }) => context.formatter.formatTime(time)).join(', '),
    schedule.asNeededAmount,
    schedule.startDate > today && describeStart(schedule, today, context),
    schedule.endDate !== null && describeEnd(schedule, today, context),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Each group is ordered by name. */
export function readMedicineList(context: UseCaseContext): Record<EffectiveStatus, MedicineSummary[]> {
  const { today } = readScheduleTime(context);
  const groups: Record<EffectiveStatus, MedicineSummary[]> = {
    active: [],
    paused: [],
    ended: [],
    archived: [],
  };
  for (const scheduledMedicine of selectMedicines(context.database)) {
    const { medicine, schedule } = scheduledMedicine;
    const status = getEffectiveStatus(scheduledMedicine, today);
    groups[status].push({ medicine, scheduleText: summarizeSchedule(schedule, today, context) });
  }
  return groups;
}
