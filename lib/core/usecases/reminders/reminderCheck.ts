import { selectActiveMedicines } from '@/lib/core/db/medicines';
import { ALARM_TONES, type AlarmTone } from '@/lib/core/domain/medicines/medicine';
import { buildReminderPlan } from '@/lib/core/domain/reminders/buildReminderPlan';
import { isRunning } from '@/lib/core/domain/schedules/recurrence';
import { SECOND_MS } from '@/lib/core/domain/time/durations';
import type { LocalDate } from '@/lib/core/domain/time/localDate';
import { toLocalDate } from '@/lib/core/domain/time/wallTime';
import type { UseCaseContext } from '@/lib/core/usecases/context';
import { readScheduleTime } from '@/lib/core/usecases/scheduleTime';

import { readReminderInput } from './publishReminders';

export const TEST_ALARM_DELAY_SECONDS = 10;

interface ReminderCoverage {
  today: LocalDate;
  /** The date of the last dose that has a reminder, or null when none has. */
  lastDate: LocalDate | null;
}

export function readReminderCoverage(context: UseCaseContext): ReminderCoverage {
  const { doses: openDoses, options } = readReminderInput(context);
  const timeZone = context.services.clock.getTimeZone();
  const { doses } = buildReminderPlan(openDoses, options).schedule;
  const lastInstant = doses.reduce((latest, dose) => Math.max(latest, dose.remindAt), options.now);
  return {
    today: toLocalDate(options.now, timeZone),
    lastDate: lastInstant > options.now ? toLocalDate(lastInstant, timeZone) : null,
  };
}

/** Returns the tone of a medicine that rings, or null when no medicine does. */
export function readAlarmToneInUse(context: UseCaseContext): AlarmTone | null {
  const { today } = readScheduleTime(context);
  const ringingMedicine = selectActiveMedicines(context.database).find(
    ({ medicine, schedule }) => medicine.alarmEnabled && isRunning(schedule, today),
  );
  return ringingMedicine?.medicine.alarmTone ?? null;
}

export async function scheduleTestAlarm(context: UseCaseContext): Promise<void> {
  const { services, translateText } = context;
  await services.reminders.scheduleTestAlarm({
    fireAt: services.clock.getTime() + TEST_ALARM_DELAY_SECONDS * SECOND_MS,
    alarmTone: readAlarmToneInUse(context) ?? ALARM_TONES[0],
    title: translateText('reminders.testAlarm.title'),
    body: translateText('reminders.testAlarm.body'),
  });
}
