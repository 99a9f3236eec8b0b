import { selectMedicines } from '@/lib/core/db/medicines';
import type { Medicine, MedicineStatus } from '@/lib/core/domain/medicines/medicine';
import { describeEnd, describeFrequency, describeStart } from '@/lib/core/domain/schedules/describeSchedule';
import { hasEnded } from '@/lib/core/domain/schedules/recurrence';
import type { Schedule } from '@/lib/core/domain/schedules/schedule';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

/** An `ended` medicine is active but past its end date. */
export type MedicineGroup = MedicineStatus | 'ended';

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
export function readMedicineList(context: UseCaseContext): Record<MedicineGroup, MedicineSummary[]> {
  const { today } = readScheduleTime(context);
  const groups: Record<MedicineGroup, MedicineSummary[]> = {
    active: [],
    paused: [],
    ended: [],
    archived: [],
  };
  for (const { medicine, schedule } of selectMedicines(context.database)) {
    const group = medicine.status === 'active' && hasEnded(schedule, today) ? 'ended' : medicine.status;
    groups[group].push({ medicine, scheduleText: summarizeSchedule(schedule, today, context) });
  }
  return groups;
}
