import type { Database } from '@/lib/core/db/database';
import { selectMedicineDosesFrom } from '@/lib/core/db/doses';
import { type Dose, MAX_DATE_SHIFT_DAYS } from '@/lib/core/domain/doses/dose';
import { planTimeZoneSwitch, type TimeZoneSwitchPlan } from '@/lib/core/domain/schedules/planTimeZoneSwitch';
import type { ScheduledMedicine } from '@/lib/core/domain/schedules/scheduledMedicine';
import { addDays, WEEKDAYS } from '@/lib/core/domain/time/localDate';
import type { ScheduleTime } from '@/lib/core/usecases/scheduleTime';

/** Computes, without writing, how one medicine's doses move to `timeZone`. `doses` are the stored ones. */
export function computeTimeZoneSwitch(
  database: Database,
  { medicine, schedule }: ScheduledMedicine,
  { now, timeZone, today }: ScheduleTime,
): { plan: TimeZoneSwitchPlan; doses: Dose[] } {
  const lookbackDays = (schedule.intervalDays ?? WEEKDAYS.length) + MAX_DATE_SHIFT_DAYS;
  const doses = selectMedicineDosesFrom(database, medicine.id, addDays(today, -lookbackDays));
  return { plan: planTimeZoneSwitch(schedule, doses, timeZone, now), doses };
}
